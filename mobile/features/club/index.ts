import type { SliceRegistration } from '../../lib/store';

export { SavedClubsSection } from './SavedClubsSection';

export const clubSlices: SliceRegistration[] = [];
