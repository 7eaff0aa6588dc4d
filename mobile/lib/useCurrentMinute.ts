import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

function subscribeToMinutes(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function handleTick(): void {
    scheduleTick();
    onChange();
  }

  scheduleTick();
  // Timers pause while the app is in the background.
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The start of the current minute, in epoch milliseconds. Re-renders as each minute begins. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
}
