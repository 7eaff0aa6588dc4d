import { type ClubDetail, STAR_VALUES } from '@marram/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, Screen, ScreenScrollView } from '../../components';
import { ReviewForm, ReviewList } from '../reviews';
import { useClubQuery } from './clubApi';

function ClubLoader({
  title,
  children,
}: {
  title: string;
  children: (club: ClubDetail, isFetching: boolean) => ReactNode;
}) {
  const query = useClubQuery(useLocalSearchParams<{ id: string }>().id);
  if (query.currentData) return children(query.currentData, query.isFetching);
  return (
    <Screen title={title}>
      <ScreenScrollView>
        <QueryFallback query={query} />
      </ScreenScrollView>
    </Screen>
  );
}

export function ClubReviewsScreen() {
  const { t } = useTranslation('club');
  const { stars } = useLocalSearchParams<{ stars?: string }>();
  const initialStars = STAR_VALUES.find((value) => String(value) === stars);
  return (
    <ClubLoader title={t('reviews.title')}>
      {(club, isFetching) => (
        <ReviewList club={club} isClubFetching={isFetching} initialStars={initialStars} />
      )}
    </ClubLoader>
  );
}

export function WriteReviewScreen() {
  const { t } = useTranslation('club');
  const { targetId } = useLocalSearchParams<{ targetId?: string }>();
  return (
    <ClubLoader title={t('reviews.write')}>
      {(club) => <ReviewForm club={club} targetId={targetId} />}
    </ClubLoader>
  );
}
