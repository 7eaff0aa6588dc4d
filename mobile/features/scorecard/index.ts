import type { SliceRegistration } from '../../lib/store';

export const scorecardSlices: SliceRegistration[] = [];
