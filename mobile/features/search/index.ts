import type { SliceRegistration } from '../../lib/store';

export const searchSlices: SliceRegistration[] = [];
