import type { SliceRegistration } from '../../lib/store';

export { ClubScreen } from './ClubScreen';
export { ClubReviewsScreen, WriteReviewScreen } from './ReviewScreens';
export { SavedClubsSection } from './SavedClubsSection';

export const clubSlices: SliceRegistration[] = [];
