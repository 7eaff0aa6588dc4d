import type { ReviewListQuery, ReviewPage } from '@marram/core';
import { api, type Cached } from '../../lib/api';

export type ReviewFilter = Pick<ReviewListQuery, 'targetId' | 'stars' | 'sort'>;

export const DEFAULT_REVIEW_FILTER: ReviewFilter = { sort: 'newest' };

export const { useListReviewsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listReviews: build.infiniteQuery<
      Cached<ReviewPage>,
      ReviewFilter & { clubId: string },
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query({ queryArg: { clubId, targetId, stars, sort }, pageParam }) {
        const isOpeningPage =
          !pageParam && !targetId && !stars && sort === DEFAULT_REVIEW_FILTER.sort;
        return {
          url: `/clubs/${clubId}/reviews`,
          params: { targetId, stars, sort, cursor: pageParam ?? undefined },
          offlineCacheKey: isOpeningPage ? `club/${clubId}/reviews` : undefined,
        };
      },
      providesTags: ['Reviews', 'Friends'],
    }),
  }),
});
