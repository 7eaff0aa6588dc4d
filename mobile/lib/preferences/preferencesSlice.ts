import { distanceUnitSchema, genderSchema, lengthUnitSchema } from '@marram/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Only what the user has chosen. The remaining values follow the device's locale. */
export const preferencesSchema = z
  .object({ distanceUnit: distanceUnitSchema, lengthUnit: lengthUnitSchema, gender: genderSchema })
  .partial();
export type ChosenPreferences = z.infer<typeof preferencesSchema>;

const initialState: ChosenPreferences = {};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<ChosenPreferences>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectChosenPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectChosenPreferences } = preferencesSlice.selectors;
