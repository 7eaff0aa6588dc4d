export { NewCircleScreen as default } from '../../features/social';
