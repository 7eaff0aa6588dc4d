import type { SignInResponse } from '@marram/core';
import { z } from 'zod';
import { readPersistedState } from '../store/persistence';
import type { AppThunk } from '../store/types';
import { noSessionRestored, persistedSessionSchema, sessionStarted } from './sessionSlice';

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
