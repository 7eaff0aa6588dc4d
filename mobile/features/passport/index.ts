import type { SliceRegistration } from '../../lib/store';

export const passportSlices: SliceRegistration[] = [];
