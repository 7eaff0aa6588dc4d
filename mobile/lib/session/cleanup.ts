import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { clearCachedResponses } from '../api/responseCache';
import type { Services } from '../services';
import { getStorageKey, removeStoredKeys } from '../store/storageKeys';
import type { AppState } from '../store/types';
import { selectUserId, sessionEnded } from './sessionSlice';

/**
 * Removes the token and the cached responses when a session ends. The account's write queue and
 * preferences stay for its next sign-in, unless the account was deleted.
 */
export function createSessionCleanupMiddleware({
  tokenStore,
  crashReporter,
}: Services): Middleware {
  const listener = createListenerMiddleware({
    onError: (error) => crashReporter.recordError(error),
  });
  listener.startListening({
    actionCreator: sessionEnded,
    async effect({ payload: reason }, { dispatch, getOriginalState }) {
      const userId = selectUserId(getOriginalState() as AppState);
      dispatch(api.util.resetApiState());
      await tokenStore.clear();
      if (userId === null) return;
      await clearCachedResponses(userId);
      if (reason === 'accountDeleted') await removeStoredKeys(getStorageKey(userId, ''));
    },
  });
  return listener.middleware;
}
