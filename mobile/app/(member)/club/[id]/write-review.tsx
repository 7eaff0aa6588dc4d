export { WriteReviewScreen as default } from '../../../../features/club';
