import { getConversationChannel, messageEventSchema } from '@marram/core';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../../lib/api';
import { useConnectionState, useLiveChannels } from '../../lib/live';
import { useAppDispatch } from '../../lib/store';
import { chatApi, useGetLatestMessagesQuery, useLazyGetOlderMessagesQuery } from './api';
import { type ChatRootState, messagesReceived, selectMessages } from './chatSlice';
import { getContiguousMessages } from './timeline';

const FALLBACK_POLLING_INTERVAL_MS = 15_000;

export type Timeline = ReturnType<typeof useTimeline>;

/** A conversation's stored messages, oldest first, kept current over the socket. */
export function useTimeline(conversationId: string) {
  const dispatch = useAppDispatch();
  const isLive = useConnectionState() === 'open';
  const latestPageQuery = useGetLatestMessagesQuery(conversationId, {
    pollingInterval: isLive ? 0 : FALLBACK_POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const [getOlderMessages, olderPageQuery] = useLazyGetOlderMessagesQuery();
  const fetchLatestPage = chatApi.usePrefetch('getLatestMessages', { force: true });

  const latestPage = latestPageQuery.data?.messages ?? [];
  const loadedMessages = useSelector((state: ChatRootState) =>
    selectMessages(state, conversationId),
  );
  const messages = getContiguousMessages(loadedMessages, latestPage.at(-1)?.sequence ?? 0);
  const firstSequence = messages[0]?.sequence ?? 1;
  const hasGapAtEnd = messages.at(-1) !== loadedMessages.at(-1);

  // Unlike refetch(), an invalidation also repeats a request that is already in flight.
  function reloadLatestPage(): void {
    dispatch(api.util.invalidateTags([{ type: 'Messages', id: conversationId }]));
  }

  useLiveChannels([getConversationChannel(conversationId)], {
    onReady: reloadLatestPage,
    onEvents(events) {
      const received = events.flatMap((event) => messageEventSchema.safeParse(event).data ?? []);
      dispatch(messagesReceived(received.map(({ message }) => message)));
    },
    onRefused: () => dispatch(api.util.invalidateTags(['Circles'])),
  });

  const fillGap = useEffectEvent(reloadLatestPage);
  useEffect(() => {
    if (hasGapAtEnd) fillGap();
  }, [hasGapAtEnd]);

  const refreshOfflineCopy = useEffectEvent(() => {
    // The offline copy is the last page fetched, which lacks the messages that came by socket.
    if (messages.at(-1)?.id !== latestPage.at(-1)?.id) void fetchLatestPage(conversationId);
  });
  useEffect(() => () => refreshOfflineCopy(), []);

  return {
    latestPageQuery,
    messages,
    hasOlderMessages: firstSequence > 1,
    isLoadingOlderMessages: olderPageQuery.isFetching,
    loadOlderMessages: () => getOlderMessages({ conversationId, before: firstSequence }),
  };
}
