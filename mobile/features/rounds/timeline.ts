import { type Round, roundSchema } from '@marram/core';
import type { Draft, QueuedWrite } from '../../lib/queue';

export const ROUND_ENTITY_TYPE = 'round';

export interface TimelineEntry {
  round: Round;
  isPending?: boolean;
  /** Set when the server refused the round or its latest edit. */
  draft?: Draft;
}

interface LocalChanges {
  drafts: Draft[];
  /** Every write that the server's rounds do not reflect yet. */
  writes: QueuedWrite[];
  /** Those of `writes` that the server has not accepted yet. */
  queuedWrites: QueuedWrite[];
}

/** The server's rounds with the device's own changes applied, newest first. */
export function buildTimeline(rounds: Round[], { drafts, writes, queuedWrites }: LocalChanges) {
  // Oldest first, so that a round added to the map counts as the latest of its day.
  const entriesById = new Map<string, TimelineEntry>(
    [...rounds].reverse().map((round) => [round.id, { round }]),
  );
  for (const draft of drafts) {
    const { data: round } = roundSchema.safeParse(draft.preview);
    if (round) entriesById.set(round.id, { round, draft });
  }
  for (const write of writes) {
    const { data: round } = roundSchema.safeParse(write.preview);
    if (round) entriesById.set(round.id, { round, isPending: queuedWrites.includes(write) });
    if (write.method === 'DELETE') entriesById.delete(write.entityId);
  }
  return [...entriesById.values()]
    .reverse()
    .sort((a, b) => b.round.playedOn.localeCompare(a.round.playedOn));
}
