export { DataCreditsScreen as default } from '../../features/settings';
