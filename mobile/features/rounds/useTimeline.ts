import { skipToken } from '@reduxjs/toolkit/query';
import { useDrafts, useQueuedWrites, useUnconfirmedWrites } from '../../lib/queue';
import { useGetRoundQuery, useListRoundsInfiniteQuery } from './roundsApi';
import { buildTimeline, ROUND_ENTITY_TYPE, type TimelineEntry } from './timeline';

export function useTimeline() {
  const query = useListRoundsInfiniteQuery();
  const drafts = useDrafts(ROUND_ENTITY_TYPE);
  const queuedWrites = useQueuedWrites(ROUND_ENTITY_TYPE);
  const writes = useUnconfirmedWrites(ROUND_ENTITY_TYPE, query.isFetching);
  const rounds = query.data?.pages.flatMap((page) => page.rounds) ?? [];
  return { query, entries: buildTimeline(rounds, { drafts, writes, queuedWrites }) };
}

/** Reads the round from the timeline, and fetches it only when it lies beyond the loaded pages. */
export function useTimelineEntry(roundId: string) {
  const timeline = useTimeline();
  const listedEntry = timeline.entries.find(({ round }) => round.id === roundId);
  const query = useGetRoundQuery(listedEntry ? skipToken : roundId);
  const fetchedRound = query.isError ? undefined : query.currentData;
  const entry: TimelineEntry | undefined = listedEntry ?? (fetchedRound && { round: fetchedRound });
  return { query, entry };
}
