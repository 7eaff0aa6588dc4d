import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { clearCachedResponses } from '../api/responseCache';
import type { Services } from '../services';
import { removePersistedSlice } from '../store/persistence';
import type { AppState } from '../store/types';
import { selectUserId, sessionEnded, sessionSlice } from './sessionSlice';

/**
 * Removes the token, the profile and the cached responses when a session ends. The account's write
 * queue and preferences stay for its next sign-in.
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
    async effect(_action, { dispatch, getOriginalState }) {
      const userId = selectUserId(getOriginalState() as AppState);
      dispatch(api.util.resetApiState());
      if (userId === null) return;
      // A launch needs both the token and the profile, so either removal alone keeps it signed out.
      await Promise.all([
        tokenStore.clear(),
        removePersistedSlice(userId, sessionSlice.name),
        clearCachedResponses(userId),
      ]);
    },
  });
  return listener.middleware;
}
