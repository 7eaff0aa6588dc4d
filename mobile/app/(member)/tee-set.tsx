export { TeeSetScreen as default } from '../../features/scorecard';
