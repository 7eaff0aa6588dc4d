import { type CourseCard, type NewTeeSet, newTeeSetSchema, type TeeSet } from '@marram/core';
import { type QueuedWrite, submitWrite, useDrafts } from '../../lib/queue';

export const TEE_SET_ENTITY_TYPE = 'teeSet';

export function submitTeeSetWrite(method: 'POST' | 'PUT' | 'DELETE', id: string, body?: NewTeeSet) {
  return submitWrite({
    entityType: TEE_SET_ENTITY_TYPE,
    entityId: id,
    method,
    url: method === 'POST' ? '/tee-sets' : `/tee-sets/${id}`,
    body,
    invalidatedTags: ['TeeSets', 'Rounds'],
  });
}

/** Null for a deletion. */
function toTeeSet({ body, createdAt }: QueuedWrite): TeeSet | null {
  const { data: input } = newTeeSetSchema.safeParse(body);
  if (!input) return null;
  return {
    ...input,
    frontRating: null,
    frontSlope: null,
    backRating: null,
    backSlope: null,
    isOwn: true,
    sourceCode: 'golfer',
    updatedAt: createdAt,
  };
}

/** The card as it will be once the server has accepted `writes`. */
export function applyTeeSetWrites<Card extends CourseCard>(
  card: Card,
  writes: QueuedWrite[],
): Card {
  const teeSetsById = new Map(card.teeSets.map((teeSet) => [teeSet.id, teeSet]));
  for (const write of writes) {
    const teeSet = toTeeSet(write);
    if (!teeSet) teeSetsById.delete(write.entityId);
    else if (teeSet.courseId === card.course.id) teeSetsById.set(teeSet.id, teeSet);
  }
  return { ...card, teeSets: [...teeSetsById.values()] };
}

/** The tee sets that the server refused. */
export function useTeeSetDrafts() {
  return useDrafts(TEE_SET_ENTITY_TYPE).flatMap((draft) => {
    const teeSet = toTeeSet(draft);
    return teeSet ? { ...draft, teeSet } : [];
  });
}
