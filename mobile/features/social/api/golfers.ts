import type { GolferList, PublicProfile } from '@marram/core';
import { api, type Cached } from '../../../lib/api';

export const {
  useSearchGolfersQuery,
  useGetBlocksQuery,
  useBlockGolferMutation,
  useUnblockGolferMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    searchGolfers: build.query<GolferList, string>({
      query: (q) => ({ url: '/golfers', params: { q } }),
    }),
    getBlocks: build.query<Cached<GolferList>, void>({
      query: () => ({ url: '/blocks', offlineCacheKey: 'blocks' }),
      providesTags: ['Friends'],
    }),
    blockGolfer: build.mutation<void, string>({
      query: (golferId) => ({ url: `/blocks/${golferId}`, method: 'PUT' }),
      invalidatesTags: ['Friends', 'Circles', 'Notifications'],
    }),
    unblockGolfer: build.mutation<void, string>({
      query: (golferId) => ({ url: `/blocks/${golferId}`, method: 'DELETE' }),
      invalidatesTags: ['Friends'],
    }),
  }),
});

export function useBlockedGolfers(): PublicProfile[] {
  return useGetBlocksQuery().data?.golfers ?? [];
}
