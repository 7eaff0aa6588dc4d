import type { ClubDetail } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmDialog, DiscardDialog, Row, TextButton } from '../../components';
import { draftDiscarded } from '../../lib/queue';
import { useUser } from '../../lib/session';
import { useAppDispatch } from '../../lib/store';
import { spacing } from '../../lib/theme';
import { showSuccessToast } from '../../lib/toast';
import { deleteReview, type OwnReview } from './ownReviews';
import { ReviewCard, ReviewTag } from './ReviewCard';
import { openReviewForm } from './reviewRoutes';
import { getTarget } from './targets';

export function OwnReviewCard({ club, review }: { club: ClubDetail; review: OwnReview }) {
  const { t } = useTranslation(['club', 'common']);
  const user = useUser();
  const [isRemoving, setIsRemoving] = useState(false);
  const { draft } = review;

  return (
    <ReviewCard
      review={review}
      author={user}
      title={t('reviews.own')}
      targetName={getTarget(club, review.targetId).name}
      tags={
        review.isPending && (
          <ReviewTag icon="cloud-upload" label={t('common:pendingSync')} color="accent" />
        )
      }
    >
      {review.isHidden && <Banner icon="eye-off" message={t('reviews.hidden')} />}
      {draft && (
        <Banner
          icon="alert-circle"
          tone="bad"
          message={t('reviews.refused', { reason: draft.reason })}
        />
      )}
      <Row wrap style={{ columnGap: spacing.gutter, marginVertical: -spacing.sm }}>
        <TextButton
          label={t('reviews.edit')}
          onPress={() => openReviewForm(club.id, review.targetId)}
        />
        <TextButton
          label={t(draft ? 'reviews.discardDraft' : 'reviews.delete')}
          color="secondary"
          onPress={() => setIsRemoving(true)}
        />
      </Row>
      {isRemoving && <RemovalDialog review={review} onClose={() => setIsRemoving(false)} />}
    </ReviewCard>
  );
}

/** Discards the draft if there is one, and otherwise deletes the review. */
function RemovalDialog({ review, onClose }: { review: OwnReview; onClose: () => void }) {
  const { t } = useTranslation(['club', 'common']);
  const dispatch = useAppDispatch();

  async function confirmRemoval() {
    onClose();
    if (review.draft) {
      dispatch(draftDiscarded(review.draft.entityId));
    } else if (review.id) {
      const { status } = await dispatch(deleteReview(review.id, review));
      if (status !== 'refused') showSuccessToast(t('reviews.deleted'));
    }
  }

  const handlers = { onConfirm: () => void confirmRemoval(), onCancel: onClose };
  if (review.draft) return <DiscardDialog {...handlers} />;
  return (
    <ConfirmDialog
      title={t('reviews.deleteTitle')}
      message={t('reviews.deleteMessage')}
      confirmLabel={t('common:delete')}
      {...handlers}
    />
  );
}
