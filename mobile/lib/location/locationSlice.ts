import type { Coordinates } from '@marram/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface LocationState {
  /** "unavailable" covers a denied permission and a device that gives no fix. */
  status: 'pending' | 'available' | 'unavailable';
  position: Coordinates | null;
}

const initialState: LocationState = { status: 'pending', position: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionReceived(state, { payload }: PayloadAction<Coordinates | null>) {
      state.status = payload ? 'available' : 'unavailable';
      state.position = payload;
    },
  },
  selectors: { selectLocation: (state) => state },
});

export const { positionReceived } = locationSlice.actions;
export const { selectLocation } = locationSlice.selectors;
