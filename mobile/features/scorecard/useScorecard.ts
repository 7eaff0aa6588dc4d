import { useUnconfirmedWrites } from '../../lib/queue';
import { useGetScorecardQuery } from './scorecardApi';
import { applyTeeSetWrites, TEE_SET_ENTITY_TYPE } from './teeSetWrites';

/** The course's card, with the golfer's tee sets that have not synced yet. */
export function useScorecard(courseId: string) {
  const query = useGetScorecardQuery(courseId);
  const writes = useUnconfirmedWrites(TEE_SET_ENTITY_TYPE, query.isFetching);
  const scorecard = query.currentData && {
    ...applyTeeSetWrites(query.currentData, writes),
    relatedCards: query.currentData.relatedCards.map((card) => applyTeeSetWrites(card, writes)),
  };
  return { query, scorecard };
}
