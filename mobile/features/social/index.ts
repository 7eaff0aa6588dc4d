import type { SliceRegistration } from '../../lib/store';

export const socialSlices: SliceRegistration[] = [];
