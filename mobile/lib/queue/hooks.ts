import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useIsForeground, useIsOnline } from '../connectivity';
import { useAppDispatch } from '../store';
import {
  type Draft,
  type QueuedWrite,
  selectDrafts,
  selectQueuedWrites,
  writeSynced,
} from './queueSlice';
import { replayQueue } from './replay';

const RETRY_INTERVAL_MS = 15_000;

/** The unsent writes of one entity type, oldest first. */
export function useQueuedWrites(entityType: string): QueuedWrite[] {
  const writes = useSelector(selectQueuedWrites);
  return useMemo(
    () => writes.filter((write) => write.entityType === entityType),
    [writes, entityType],
  );
}

export function useDrafts(entityType: string): Draft[] {
  const drafts = useSelector(selectDrafts);
  return useMemo(
    () => drafts.filter((draft) => draft.entityType === entityType),
    [drafts, entityType],
  );
}

/**
 * Calls `onSynced` with the server's response at the moment a write leaves the queue. The response
 * is null when it has no body, and for a delete of something that was already gone.
 */
export function useWriteSynced<Response>(
  entityType: string,
  onSynced: (response: Response) => void,
): void {
  const dispatch = useAppDispatch();
  const handleSynced = useEffectEvent(onSynced);

  useEffect(() => {
    const listener = {
      actionCreator: writeSynced,
      effect({ payload }: ReturnType<typeof writeSynced>) {
        if (payload.entityType === entityType) handleSynced(payload.response as Response);
      },
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, entityType]);
}

/** Replays at launch, on reconnect, on return to the foreground, and on a timer. */
export function useQueueReplay(): void {
  const dispatch = useAppDispatch();
  const hasWrites = useSelector(selectQueuedWrites).length > 0;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!hasWrites || !isOnline || !isForeground) return;
    void dispatch(replayQueue());
    const timer = setInterval(() => void dispatch(replayQueue()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasWrites, isOnline, isForeground]);
}
