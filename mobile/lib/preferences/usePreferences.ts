import { getLocales } from 'expo-localization';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { type ChosenPreferences, selectChosenPreferences } from './preferencesSlice';

export type Preferences = Required<ChosenPreferences>;

const MILE_REGIONS = ['US', 'GB'];
// Several otherwise metric countries print their scorecards in yards.
const YARD_REGIONS = [...MILE_REGIONS, 'CA', 'IE', 'JP', 'MX', 'CN', 'TW', 'TH', 'IN', 'PH', 'AR'];

const selectPreferences = createSelector(selectChosenPreferences, (chosen): Preferences => {
  const region = getLocales()[0].regionCode ?? '';
  return {
    distanceUnit: MILE_REGIONS.includes(region) ? 'mi' : 'km',
    lengthUnit: YARD_REGIONS.includes(region) ? 'yd' : 'm',
    gender: 'men',
    ...chosen,
  };
});

export function usePreferences(): Preferences {
  return useSelector(selectPreferences);
}
