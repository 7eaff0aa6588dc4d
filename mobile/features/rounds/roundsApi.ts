import type { ClubListResponse, PlayedCourses, Round, RoundsPage } from '@marram/core';
import { api } from '../../lib/api';

const NEARBY_CLUB_COUNT = 8;

export const {
  useListRoundsInfiniteQuery,
  useGetRoundQuery,
  useGetPlayedCoursesQuery,
  useGetSuggestedClubsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listRounds: build.infiniteQuery<RoundsPage, void, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query: ({ pageParam }) => ({
        url: '/rounds',
        params: { cursor: pageParam ?? undefined },
        offlineCacheKey: `rounds/${pageParam ?? 'latest'}`,
      }),
      providesTags: ['Rounds'],
    }),
    getRound: build.query<Round, string>({
      query: (id) => ({ url: `/rounds/${encodeURIComponent(id)}` }),
      providesTags: ['Rounds'],
    }),
    getPlayedCourses: build.query<PlayedCourses, void>({
      query: () => ({ url: '/me/played-courses', offlineCacheKey: 'playedCourses' }),
      providesTags: ['Rounds'],
    }),
    getSuggestedClubs: build.query<ClubListResponse, string>({
      query: (near) => ({
        url: '/clubs',
        params: { near, limit: NEARBY_CLUB_COUNT },
        offlineCacheKey: 'suggestedClubs',
      }),
    }),
  }),
});
