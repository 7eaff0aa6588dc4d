import { type ClubDetail, type Review, type ReviewContent, type ReviewTarget } from '@marram/core';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import {
  type Draft,
  draftDiscarded,
  type QueuedWrite,
  submitWrite,
  useDrafts,
  useUnconfirmedWrites,
  type WriteOutcome,
} from '../../lib/queue';
import type { AppThunk } from '../../lib/store';
import { listTargets } from './targets';

const ENTITY_TYPE = 'review';

const previewSchema = z.object({ targetId: z.string(), stars: z.number(), text: z.string() });
type ReviewPreview = z.infer<typeof previewSchema>;

/** The user's review of one target, with the changes that have not reached the server. */
export interface OwnReview extends ReviewPreview {
  /** Null for a draft that has no review behind it. */
  id: string | null;
  createdAt: string;
  isHidden?: boolean;
  isPending?: boolean;
  /** The refused write that `stars` and `text` come from. */
  draft?: Draft;
}

/** Applies drafts and then queued writes to the stored reviews. The result is keyed by targetId. */
export function mergeOwnReviews(storedReviews: Review[], drafts: Draft[], writes: QueuedWrite[]) {
  const reviews = new Map<string, OwnReview>(
    storedReviews.map((review) => [review.targetId, review]),
  );
  for (const draft of drafts) {
    const preview = previewSchema.parse(draft.preview);
    const id = reviews.get(preview.targetId)?.id ?? null;
    reviews.set(preview.targetId, { ...preview, id, createdAt: draft.createdAt, draft });
  }
  for (const write of writes) {
    const preview = previewSchema.parse(write.preview);
    const { createdAt } = reviews.get(preview.targetId) ?? write;
    if (write.method === 'DELETE') reviews.delete(preview.targetId);
    else
      reviews.set(preview.targetId, { ...preview, id: write.entityId, createdAt, isPending: true });
  }
  return reviews;
}

/** While `isClubFetching`, a write that has just synced still applies, because `club` lacks it. */
export function useOwnReviews(club: ClubDetail, isClubFetching = false): OwnReview[] {
  const drafts = useDrafts(ENTITY_TYPE);
  const writes = useUnconfirmedWrites(ENTITY_TYPE, isClubFetching);
  const reviews = mergeOwnReviews(club.ownReviews, drafts, writes);
  return listTargets(club).flatMap(({ targetId }) => reviews.get(targetId) ?? []);
}

export function saveReview(
  { targetType, targetId }: ReviewTarget,
  content: ReviewContent,
  ownReview: OwnReview | undefined,
): AppThunk<Promise<WriteOutcome>> {
  return (dispatch) => {
    if (ownReview?.draft) dispatch(draftDiscarded(ownReview.draft.entityId));
    const id = ownReview?.id ?? randomUUID();
    const request = ownReview?.id
      ? { method: 'PATCH' as const, url: `/reviews/${id}`, body: content }
      : {
          method: 'POST' as const,
          url: '/reviews',
          body: { id, targetType, targetId, ...content },
        };

    return dispatch(
      submitWrite({
        ...request,
        entityType: ENTITY_TYPE,
        entityId: id,
        preview: { targetId, ...content } satisfies ReviewPreview,
        invalidatedTags: ['Reviews'],
      }),
    );
  };
}

export function deleteReview(id: string, review: ReviewPreview) {
  return submitWrite({
    method: 'DELETE',
    url: `/reviews/${id}`,
    entityType: ENTITY_TYPE,
    entityId: id,
    preview: previewSchema.parse(review),
    invalidatedTags: ['Reviews'],
  });
}
