export { ClubScreen } from './ClubScreen';
export { ClubReviewsScreen, WriteReviewScreen } from './ReviewScreens';
export { SavedClubsSection } from './SavedClubsSection';
