import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Middleware } from '@reduxjs/toolkit';
import { i18n } from '../i18n';
import type { CrashReporter } from '../services';
import { selectUserId } from '../session/sessionSlice';
import { showErrorToast } from '../toast';
import { getStorageKey } from './storageKeys';
import type { AppState, SliceRegistration } from './types';

function getSliceKey(userId: string, sliceName: string): string {
  return getStorageKey(userId, `state/1/${sliceName}`);
}

/** One corrupt slice must not stop the account from signing in on this device. */
function parseStoredSlice(json: string | null): unknown {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/** The account's stored slices by name, not yet validated. */
export async function readPersistedState(userId: string): Promise<Record<string, unknown>> {
  const prefix = getSliceKey(userId, '');
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const state: Record<string, unknown> = {};
  for (const key of keys) {
    state[key.slice(prefix.length)] = parseStoredSlice(await AsyncStorage.getItem(key));
  }
  return state;
}

export function removePersistedSlice(userId: string, sliceName: string): Promise<void> {
  return AsyncStorage.removeItem(getSliceKey(userId, sliceName));
}

/** The initial state of every slice, with the stored fields applied. */
export function hydrateState(
  registrations: SliceRegistration[],
  persistedState: Record<string, unknown>,
): Record<string, object> {
  return Object.fromEntries(
    registrations.map(({ slice, persistedSchema }) => [
      slice.name,
      {
        ...slice.getInitialState(),
        ...persistedSchema?.safeParse(persistedState[slice.name]).data,
      },
    ]),
  );
}

/** Writes a slice to the signed-in account's storage as soon as its persisted fields change. */
export function createPersistenceMiddleware(
  registrations: SliceRegistration[],
  crashReporter: CrashReporter,
): Middleware {
  function reportWriteError(error: unknown): void {
    crashReporter.recordError(error);
    showErrorToast(i18n.t('errors.storage'));
  }

  return (store) => (next) => (action) => {
    const previousState = store.getState() as Record<string, unknown>;
    const result = next(action);
    const state = store.getState() as AppState & Record<string, unknown>;
    const userId = selectUserId(state);
    if (userId === null) return result;

    for (const { slice, persistedSchema } of registrations) {
      if (!persistedSchema || state[slice.name] === previousState[slice.name]) continue;
      const json = JSON.stringify(persistedSchema.parse(state[slice.name]));
      if (json === JSON.stringify(persistedSchema.parse(previousState[slice.name]))) continue;
      AsyncStorage.setItem(getSliceKey(userId, slice.name), json).catch(reportWriteError);
    }
    return result;
  };
}
