export { useDrafts, useQueuedWrites, useQueueReplay } from './hooks';
export { type Draft, draftDiscarded, type QueuedWrite, selectQueuedWrites } from './queueSlice';
export { submitWrite, type WriteOutcome } from './replay';
