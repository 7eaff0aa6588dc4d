import { newRoundSchema, type Round } from '@marram/core';
import { submitWrite } from '../../lib/queue';
import { ROUND_ENTITY_TYPE } from './timeline';

/** `round` is what the timeline shows until the server has answered. */
export function submitRound(method: 'POST' | 'PATCH', round: Round) {
  return submitWrite({
    entityType: ROUND_ENTITY_TYPE,
    entityId: round.id,
    method,
    url: method === 'POST' ? '/rounds' : `/rounds/${round.id}`,
    body: newRoundSchema.parse(round),
    preview: round,
    invalidatedTags: ['Rounds'],
  });
}

export function submitRoundDeletion(roundId: string) {
  return submitWrite({
    entityType: ROUND_ENTITY_TYPE,
    entityId: roundId,
    method: 'DELETE',
    url: `/rounds/${roundId}`,
    invalidatedTags: ['Rounds'],
  });
}
