export { PlayedCoursesScreen as default } from '../../features/passport';
