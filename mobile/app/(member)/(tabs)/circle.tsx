export { CircleTabScreen as default } from '../../../features/social';
