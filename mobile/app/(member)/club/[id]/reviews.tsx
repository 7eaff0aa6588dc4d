export { ClubReviewsScreen as default } from '../../../../features/club';
