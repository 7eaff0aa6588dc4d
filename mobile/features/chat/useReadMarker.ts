import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useIsForeground, useIsOnline } from '../../lib/connectivity';
import { useMarkConversationReadMutation } from './api';

const UPDATE_INTERVAL_MS = 1000;

/** Marks the conversation as read up to `lastSequence` while it is on screen. */
export function useReadMarker(conversationId: string, lastSequence: number): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [markConversationRead] = useMarkConversationReadMutation();
  const markRead = useThrottledCallback(
    (sequence: number) => void markConversationRead({ conversationId, sequence }),
    UPDATE_INTERVAL_MS,
    { flushOnExit: true },
  );

  useEffect(() => {
    if (isFocused && isForeground && isOnline) markRead(lastSequence);
  }, [isFocused, isForeground, isOnline, markRead, lastSequence]);
}
