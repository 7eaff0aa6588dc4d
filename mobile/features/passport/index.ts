export { HandicapHistoryScreen } from './HandicapHistoryScreen';
export { PassportScreen } from './PassportScreen';
export { PlayedCoursesScreen } from './PlayedCoursesScreen';
