import { type Coordinates, getDistanceKm } from '@marram/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// A new position restarts every search around the device, so GPS jitter is ignored.
const MIN_MOVE_KM = 0.2;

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
      if (payload && state.position && getDistanceKm(state.position, payload) < MIN_MOVE_KM) return;
      state.status = payload ? 'available' : 'unavailable';
      state.position = payload;
    },
  },
  selectors: { selectLocation: (state) => state },
});

export const { positionReceived } = locationSlice.actions;
export const { selectLocation } = locationSlice.selectors;
