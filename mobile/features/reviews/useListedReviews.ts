import { type ClubDetail, sumStarCounts, toStarRating } from '@marram/core';
import { useUser } from '../../lib/session';
import { type ReviewFilter, useListReviewsInfiniteQuery } from './reviewsApi';
import { listTargets } from './targets';

/** Other users' reviews. A club with no review at all costs no request. */
export function useListedReviews(club: ClubDetail, filter: ReviewFilter) {
  const user = useUser();
  const totalCount = toStarRating(sumStarCounts(listTargets(club))).count;
  const query = useListReviewsInfiniteQuery(
    { clubId: club.id, ...filter },
    { skip: totalCount === 0 },
  );
  const pages = query.currentData?.pages ?? [];

  return {
    query,
    totalCount,
    isLoaded: totalCount === 0 || pages.length > 0,
    isOutdated: pages.some((page) => page.isOutdated),
    reviews: pages.flatMap((page) => page.reviews).filter(({ userId }) => userId !== user.id),
  };
}
