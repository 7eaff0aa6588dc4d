import type { Coordinates } from '@marram/core';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useIsForeground } from '../connectivity';
import { useUser } from '../session';
import { type AppThunk, useAppDispatch } from '../store';
import { type LocationState, positionReceived, selectLocation } from './locationSlice';

/** Reads the device's position again. Resolves to null when it is unavailable. */
export function locateDevice(): AppThunk<Promise<Coordinates | null>> {
  return async (dispatch, _getState, { locator }) => {
    const position = await locator.getPosition();
    dispatch(positionReceived(position));
    return position;
  };
}

function refreshPosition(): AppThunk {
  return (dispatch, getState) => {
    // Android's permission dialog backgrounds the app, which resumes before the result arrives.
    // Reading again without a position would show the dialog a second time.
    if (selectLocation(getState()).status === 'available') void dispatch(locateDevice());
  };
}

/** Reads the position at launch and on each return to the foreground. */
export function useLocationSync(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) dispatch(refreshPosition());
  }, [dispatch, isForeground]);
  useEffect(() => void dispatch(locateDevice()), [dispatch]);
}

export function useDeviceLocation(): LocationState {
  return useSelector(selectLocation);
}

export function useHomePosition(): Coordinates | null {
  const { homeLat: lat, homeLng: lng } = useUser();
  return useMemo(() => (lat === null || lng === null ? null : { lat, lng }), [lat, lng]);
}

/** The point that distances are measured from: the device, or else the home region. */
export function useOrigin(): Coordinates | null {
  const { position } = useDeviceLocation();
  const homePosition = useHomePosition();
  return position ?? homePosition;
}
