export { HandicapHistoryScreen as default } from '../../features/passport';
