import { type ClubDetail, sumStarCounts } from '@marram/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, QueryFallback, Row, Section, Text } from '../../components';
import { ListedReviewCard } from './ListedReviewCard';
import { OwnReviewCard } from './OwnReviewCard';
import { useOwnReviews } from './ownReviews';
import { RatingSummary } from './RatingSummary';
import { openReviewList } from './reviewRoutes';
import { DEFAULT_REVIEW_FILTER } from './reviewsApi';
import { listTargets } from './targets';
import { useListedReviews } from './useListedReviews';
import { WriteReviewButton } from './WriteReviewButton';

const PREVIEW_COUNT = 3;

interface ReviewsSectionProps {
  club: ClubDetail;
  isClubFetching: boolean;
}

/** The club page's summary and first few reviews. */
export function ReviewsSection({ club, isClubFetching }: ReviewsSectionProps) {
  const { t } = useTranslation('club');
  const ownReviews = useOwnReviews(club, isClubFetching);
  const { query, reviews, totalCount, isLoaded } = useListedReviews(club, DEFAULT_REVIEW_FILTER);
  const isCombined = club.rating.count > 0 && totalCount > club.rating.count;

  return (
    <Section title={t(reviews[0]?.isFriend ? 'reviews.friendsFirstTitle' : 'reviews.title')}>
      {totalCount > 0 && (
        <RatingSummary
          starCounts={sumStarCounts(listTargets(club))}
          scope={isCombined ? t('reviews.combined') : undefined}
          onStarsPress={(stars) => openReviewList(club.id, stars)}
        />
      )}
      {totalCount === 0 && ownReviews.length === 0 && (
        <Text variant="small" color="secondary">
          {t('reviews.invitation')}
        </Text>
      )}
      {ownReviews.map((review) => (
        <OwnReviewCard key={review.targetId} club={club} review={review} />
      ))}
      {reviews.slice(0, PREVIEW_COUNT).map((review) => (
        <ListedReviewCard key={review.id} club={club} review={review} />
      ))}
      {!isLoaded && <QueryFallback query={query} skeletonCount={1} />}
      <Row gap="xs" wrap>
        {totalCount > PREVIEW_COUNT && (
          <Button
            label={t('reviews.seeAll', { count: totalCount })}
            hint={t('reviews.openHint')}
            onPress={() => openReviewList(club.id)}
            style={styles.button}
          />
        )}
        <WriteReviewButton club={club} style={styles.button} />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
