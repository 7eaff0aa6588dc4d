import type { ClubDetail } from '@marram/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  OutdatedBanner,
  QueryFallback,
  Screen,
  ScreenFooter,
} from '../../components';
import { spacing } from '../../lib/theme';
import { ListedReviewCard } from './ListedReviewCard';
import { OwnReviewCard } from './OwnReviewCard';
import { useOwnReviews } from './ownReviews';
import { ReviewFilters } from './ReviewFilters';
import { DEFAULT_REVIEW_FILTER, type ReviewFilter } from './reviewsApi';
import { useListedReviews } from './useListedReviews';
import { WriteReviewButton } from './WriteReviewButton';

interface ReviewListProps {
  club: ClubDetail;
  isClubFetching: boolean;
  initialStars?: number;
}

/** A full screen of the reviews of `club` and its courses. */
export function ReviewList({ club, isClubFetching, initialStars }: ReviewListProps) {
  const { t } = useTranslation('club');
  const [filter, setFilter] = useState<ReviewFilter>({
    ...DEFAULT_REVIEW_FILTER,
    stars: initialStars,
  });
  const { query, reviews, totalCount, isLoaded, isOutdated } = useListedReviews(club, filter);
  const ownReviews = useOwnReviews(club, isClubFetching)
    .filter(({ targetId }) => !filter.targetId || targetId === filter.targetId)
    .filter(({ stars }) => !filter.stars || stars === filter.stars);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function renderFooter() {
    if (!isLoaded) return <QueryFallback query={query} />;
    if (query.hasNextPage) {
      return <QueryFallback query={{ ...query, refetch: query.fetchNextPage }} skeletonCount={1} />;
    }
    if (reviews.length + ownReviews.length > 0) return null;
    if (totalCount === 0) {
      return <EmptyState icon="star" title={t('reviews.none')} message={t('reviews.invitation')} />;
    }
    return (
      <EmptyState icon="funnel" title={t('reviews.noMatch')}>
        <Button
          variant="tinted"
          label={t('reviews.clearFilters')}
          onPress={() => setFilter({ sort: filter.sort })}
        />
      </EmptyState>
    );
  }

  return (
    <Screen title={t('reviews.title')} subtitle={club.name}>
      <FlashList
        data={reviews}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ListedReviewCard club={club} review={item} />
          </View>
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.item}>
            {isOutdated && <OutdatedBanner />}
            {totalCount > 0 && <ReviewFilters club={club} filter={filter} onChange={setFilter} />}
            {ownReviews.map((review) => (
              <OwnReviewCard key={review.targetId} club={club} review={review} />
            ))}
          </Column>
        }
        ListFooterComponent={renderFooter()}
        // After a change of sort order, the list would otherwise scroll to follow its first row.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.list}
      />
      <ScreenFooter>
        <WriteReviewButton club={club} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.md },
});
