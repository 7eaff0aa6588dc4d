import type { ClubDetail, ListedReview } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { spacing } from '../../lib/theme';
import { ContentReportSheet } from '../moderation';
import { ReviewCard, ReviewTag } from './ReviewCard';
import { getTarget } from './targets';

/** Another user's review. */
export function ListedReviewCard({ club, review }: { club: ClubDetail; review: ListedReview }) {
  const { t } = useTranslation('club');
  // An id and not a flag, because the list can reuse this card for another review meanwhile.
  const [reportedReviewId, setReportedReviewId] = useState<string | null>(null);
  const { author } = review;

  return (
    <ReviewCard
      review={review}
      author={author}
      title={author.displayName}
      targetName={getTarget(club, review.targetId).name}
      tags={
        <>
          {review.isFriend && (
            <ReviewTag icon="people" label={t('reviews.friend')} color="accent" />
          )}
          {review.hasPlayed && (
            <ReviewTag icon="checkmark-circle" label={t('reviews.played')} color="good" />
          )}
        </>
      }
      headerAction={
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          color="faint"
          label={t('reviews.reportBy', { name: author.displayName })}
          onPress={() => setReportedReviewId(review.id)}
          style={{ margin: -spacing.sm }}
        />
      }
    >
      {reportedReviewId !== null && (
        <ContentReportSheet
          title={t('reviews.report')}
          contentPath={`/reviews/${reportedReviewId}`}
          onClose={() => setReportedReviewId(null)}
        />
      )}
    </ReviewCard>
  );
}
