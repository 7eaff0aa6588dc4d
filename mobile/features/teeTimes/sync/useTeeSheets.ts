import type { TeeTimeScope } from '@marram/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useIsForeground, useIsOnline } from '../../../lib/connectivity';
import { useLiveClient } from '../../../lib/live';
import { useAppDispatch } from '../../../lib/store';
import { teeTimesApi } from '../teeTimesApi';
import { type SheetQuery, type SyncState, TeeSheetSync } from './teeSheetSync';

export interface TeeSheets extends SyncState {
  refetch: () => void;
}

/** The unfiltered sheets of `scope` on `date`, kept live while the screen is in view. */
export function useTeeSheets(scope: TeeTimeScope, date: string): TeeSheets {
  const dispatch = useAppDispatch();
  const liveClient = useLiveClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  // Serialized, so that a new `scope` object with the same values keeps the same instance.
  const queryJson = JSON.stringify({ scope, date });
  const sync = useMemo(
    () =>
      new TeeSheetSync(JSON.parse(queryJson) as SheetQuery, liveClient, (query) =>
        dispatch(teeTimesApi.endpoints.loadTeeSheets.initiate(query, { track: false })).unwrap(),
      ),
    [queryJson, liveClient, dispatch],
  );

  // A change of isOnline restarts it too, which loads without waiting for the socket.
  useEffect(() => {
    if (isFocused && isForeground) return sync.start();
  }, [sync, isFocused, isForeground, isOnline]);

  const state = useSyncExternalStore(sync.addStateListener, sync.getState);
  return { ...state, isOutdated: state.isOutdated || !isOnline, refetch: sync.reload };
}
