import type { SliceRegistration } from '../../lib/store';

export const clubSlices: SliceRegistration[] = [];
