export { CourseScreen as default } from '../../../features/scorecard';
