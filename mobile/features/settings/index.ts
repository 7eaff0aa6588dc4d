export { DataCreditsScreen } from './DataCreditsScreen';
export { SettingsScreen } from './SettingsScreen';
