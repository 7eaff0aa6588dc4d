export { useDrafts, useQueuedWrites, useQueueReplay, useWriteSynced } from './hooks';
export {
  type Draft,
  draftDiscarded,
  type QueuedWrite,
  selectQueuedWrites,
  writeSynced,
} from './queueSlice';
export { submitWrite, type WriteOutcome } from './replay';
export { useUnconfirmedWrites } from './useUnconfirmedWrites';
