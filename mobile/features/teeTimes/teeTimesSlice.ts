import {
  coordinatesSchema,
  dateSchema,
  DEFAULT_TEE_TIME_RADIUS_KM,
  partySizeSchema,
  rateHolesSchema,
  type TeeTimeFilter,
  toClockTime,
} from '@marram/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { useAppDispatch } from '../../lib/store';

/** Null means not chosen. Explore and the club page share `date` and `players` with the tab. */
export const teeTimeSearchSchema = z.object({
  date: dateSchema.nullable(),
  players: partySizeSchema.nullable(),
  fromHour: z.int().nullable(),
  toHour: z.int().nullable(),
  holes: rateHolesSchema.nullable(),
  priceLimit: z.object({ maxPriceCents: z.int(), currency: z.string() }).nullable(),
  place: coordinatesSchema.extend({ label: z.string() }).nullable(),
  radiusKm: z.number(),
  sort: z.enum(['distance', 'time', 'price']),
  view: z.enum(['list', 'map']),
});
export type TeeTimeSearch = z.infer<typeof teeTimeSearchSchema>;

export const NO_FILTERS = {
  players: null,
  fromHour: null,
  toHour: null,
  holes: null,
  priceLimit: null,
};

const initialState: TeeTimeSearch = {
  ...NO_FILTERS,
  date: null,
  place: null,
  radiusKm: DEFAULT_TEE_TIME_RADIUS_KM,
  sort: 'distance',
  view: 'list',
};

export const teeTimesSlice = createSlice({
  name: 'teeTimes',
  initialState,
  reducers: {
    searchChanged: (state, { payload }: PayloadAction<Partial<TeeTimeSearch>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectSearch: (state) => state },
});

export function useTeeTimeSearch() {
  const dispatch = useAppDispatch();
  const search = useSelector(teeTimesSlice.selectors.selectSearch);
  function updateSearch(changes: Partial<TeeTimeSearch>): void {
    dispatch(teeTimesSlice.actions.searchChanged(changes));
  }
  return { search, updateSearch };
}

export function toTeeTimeFilter({
  fromHour,
  toHour,
  players,
  holes,
  priceLimit,
}: TeeTimeSearch): TeeTimeFilter {
  return {
    from: fromHour === null ? undefined : toClockTime(fromHour * 60),
    to: toHour === null ? undefined : toClockTime(toHour * 60),
    players: players ?? undefined,
    holes: holes ?? undefined,
    ...priceLimit,
  };
}
