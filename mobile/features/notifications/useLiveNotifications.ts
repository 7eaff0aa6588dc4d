import { getUserChannel } from '@marram/core';
import { useThrottledCallback } from 'use-debounce';
import { api, type CacheTag } from '../../lib/api';
import { useLiveChannels } from '../../lib/live';
import { useUser } from '../../lib/session';
import { useAppDispatch } from '../../lib/store';

// Keeps a busy conversation from using up the user's request limit.
const REFETCH_INTERVAL_MS = 1000;

function useThrottledInvalidation(tags: CacheTag[]) {
  const dispatch = useAppDispatch();
  return useThrottledCallback(() => dispatch(api.util.invalidateTags(tags)), REFETCH_INTERVAL_MS);
}

/** Keeps notifications, friends, circles and unread counts current while the app is open. */
export function useLiveNotifications(): void {
  const refetchUnreadCounts = useThrottledInvalidation(['Conversations', 'Notifications']);
  const refetchRelations = useThrottledInvalidation(['Friends', 'Circles', 'Messages']);

  useLiveChannels([getUserChannel(useUser().id)], {
    onReady() {
      refetchUnreadCounts();
      refetchRelations();
    },
    onEvents(events) {
      refetchUnreadCounts();
      if (events.some(({ type }) => type === 'relations_changed')) refetchRelations();
    },
  });
}
