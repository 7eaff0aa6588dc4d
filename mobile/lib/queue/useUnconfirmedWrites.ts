import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useQueuedWrites } from './hooks';
import type { QueuedWrite } from './queueSlice';

/**
 * The writes that a query's data does not reflect yet: the queued ones, and while `isFetching`
 * also those that just synced. Without the latter an item would vanish until the refetch ends.
 */
export function useUnconfirmedWrites(entityType: string, isFetching: boolean): QueuedWrite[] {
  const queuedWrites = useQueuedWrites(entityType);
  const [writes, setWrites] = useState(queuedWrites);
  const nextWrites = isFetching ? [...new Set([...writes, ...queuedWrites])] : queuedWrites;
  if (!shallowEqual(nextWrites, writes)) setWrites(nextWrites);
  return writes;
}
