export { preferencesChanged } from './preferencesSlice';
export { type Preferences, usePreferences } from './usePreferences';
