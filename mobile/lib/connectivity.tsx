import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useServices } from './services';
import { useAppDispatch } from './store';

const OnlineContext = createContext(true);
const ForegroundContext = createContext(true);

export function useIsOnline(): boolean {
  return use(OnlineContext);
}

export function useIsForeground(): boolean {
  return use(ForegroundContext);
}

/** Also makes RTK Query refetch on reconnect and on return to the foreground. */
export function ConnectivityProvider({ children }: PropsWithChildren) {
  const { network } = useServices();
  const dispatch = useAppDispatch();
  const [isOnline, setIsOnline] = useState(true);
  const [isForeground, setIsForeground] = useState(true);

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onOnline, onOffline }) => {
        let wasOnline = true;
        return network.subscribe((isNowOnline) => {
          if (isNowOnline === wasOnline) return;
          wasOnline = isNowOnline;
          setIsOnline(isNowOnline);
          dispatch(isNowOnline ? onOnline() : onOffline());
        });
      }),
    [dispatch, network],
  );

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost }) => {
        const subscription = AppState.addEventListener('change', (appState) => {
          // iOS reports "inactive" behind system dialogs, while the app is still visible.
          if (appState === 'inactive') return;
          setIsForeground(appState === 'active');
          dispatch(appState === 'active' ? onFocus() : onFocusLost());
        });
        return () => subscription.remove();
      }),
    [dispatch],
  );

  return (
    <OnlineContext value={isOnline}>
      <ForegroundContext value={isForeground}>{children}</ForegroundContext>
    </OnlineContext>
  );
}
