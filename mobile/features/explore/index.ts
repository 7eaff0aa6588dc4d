import type { SliceRegistration } from '../../lib/store';

export const exploreSlices: SliceRegistration[] = [];
