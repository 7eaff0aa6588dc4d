export { TeeTimesScreen as default } from '../../../features/teeTimes';
