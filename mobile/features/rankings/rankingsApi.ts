import type { RankingEntriesResponse, RankingListsResponse } from '@marram/core';
import { api, type Cached } from '../../lib/api';

export const { useGetRankingListsQuery, useGetRankingEntriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getRankingLists: build.query<Cached<RankingListsResponse>, void>({
      query: () => ({ url: '/rankings', offlineCacheKey: 'rankings' }),
    }),
    getRankingEntries: build.query<Cached<RankingEntriesResponse>, string>({
      query: (listId) => ({ url: `/rankings/${listId}`, offlineCacheKey: `rankings/${listId}` }),
      providesTags: ['Rounds'],
    }),
  }),
});
