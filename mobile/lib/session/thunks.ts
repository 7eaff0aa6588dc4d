import type { SignInResponse } from '@marram/core';
import { z } from 'zod';
import type { RequestError } from '../api/errors';
import { sendRequest } from '../api/request';
import { readPersistedState } from '../store/persistence';
import { getStorageKey, removeStoredKeys } from '../store/storageKeys';
import type { AppThunk } from '../store/types';
import {
  noSessionRestored,
  persistedSessionSchema,
  sessionEnded,
  sessionStarted,
} from './sessionSlice';

const credentialsSchema = z.object({ token: z.string(), userId: z.string() });

export function startSession({ token, user }: SignInResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.write(JSON.stringify({ token, userId: user.id }));
    dispatch(sessionStarted({ token, user, persistedState: await readPersistedState(user.id) }));
  };
}

/** Uses no network, so the app opens offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, crashReporter }) => {
    try {
      const storedCredentials = await tokenStore.read();
      if (storedCredentials !== null) {
        const { token, userId } = credentialsSchema.parse(JSON.parse(storedCredentials));
        const persistedState = await readPersistedState(userId);
        // The iOS keychain outlives an uninstall. A token without its profile is such a leftover.
        const user = persistedSessionSchema.safeParse(persistedState.session).data?.user;
        if (user) {
          dispatch(sessionStarted({ token, user, persistedState }));
          return;
        }
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
    dispatch(noSessionRestored());
  };
}

/** Does not wait for the server. If it is unreachable, the token's only copy is still erased. */
export function signOut(): AppThunk {
  return (dispatch) => {
    void dispatch(sendRequest({ method: 'POST', url: '/auth/signout' }));
    dispatch(sessionEnded('signedOut'));
  };
}

/** Deletes the account and all that the device stores for it. Resolves to the error, if any. */
export function deleteAccount(userId: string): AppThunk<Promise<RequestError | undefined>> {
  return async (dispatch, _getState, { crashReporter }) => {
    const { error } = await dispatch(sendRequest({ method: 'DELETE', url: '/me' }));
    if (error) return error;
    dispatch(sessionEnded('accountDeleted'));
    await removeStoredKeys(getStorageKey(userId, '')).catch((storageError: unknown) =>
      crashReporter.recordError(storageError),
    );
  };
}
