export { CircleMembersScreen as default } from '../../../features/social';
