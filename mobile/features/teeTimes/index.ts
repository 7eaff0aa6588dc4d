import type { SliceRegistration } from '../../lib/store';

export const teeTimeSlices: SliceRegistration[] = [];
