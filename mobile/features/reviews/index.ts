export { ReviewForm } from './ReviewForm';
export { ReviewList } from './ReviewList';
export { ReviewsSection } from './ReviewsSection';
export { openReviewList } from './reviewRoutes';
