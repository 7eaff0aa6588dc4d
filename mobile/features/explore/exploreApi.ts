import type { ClubListResponse, CourseCounts, CoursePinsResponse } from '@marram/core';
import { api, type Cached, type CacheTag } from '../../lib/api';
import type { ExploreParameters } from './filters/filterParameters';

const RESULT_TAGS: CacheTag[] = ['Friends', 'Reviews', 'Rounds', 'SavedClubs'];
// Each pan of the map is a new cache entry, and is rarely requested again.
const AREA_QUERY_OPTIONS = { providesTags: RESULT_TAGS, keepUnusedDataFor: 30 };
const PAGE_SIZE = 40;

export const exploreApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCoursePins: build.query<Cached<CoursePinsResponse>, ExploreParameters>({
      ...AREA_QUERY_OPTIONS,
      query: (params) => ({ url: '/clubs/pins', params, offlineCacheKey: 'explore/pins' }),
    }),
    getCourseCounts: build.query<CourseCounts, ExploreParameters>({
      ...AREA_QUERY_OPTIONS,
      query: (params) => ({ url: '/clubs/counts', params }),
    }),
    getClubPages: build.infiniteQuery<Cached<ClubListResponse>, ExploreParameters, string | null>({
      ...AREA_QUERY_OPTIONS,
      infiniteQueryOptions: {
        initialPageParam: null,
        // A stored page can belong to other parameters, so its cursor is not followed.
        getNextPageParam: ({ next, isOutdated }) => (isOutdated ? null : next),
      },
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/clubs',
        params: { ...queryArg, limit: PAGE_SIZE, cursor: cursor ?? undefined },
        offlineCacheKey: cursor === null ? 'explore/clubs' : undefined,
      }),
    }),
    getNearestClubs: build.query<ClubListResponse, ExploreParameters>({
      ...AREA_QUERY_OPTIONS,
      query: (params) => ({ url: '/clubs', params }),
    }),
    getCoursePreview: build.query<Cached<ClubListResponse>, ExploreParameters>({
      providesTags: ['Reviews'],
      query: (params) => ({
        url: '/clubs',
        params,
        offlineCacheKey: `explore/course/${params.courseId}`,
      }),
    }),
  }),
});

export const {
  useGetClubPagesInfiniteQuery,
  useGetCourseCountsQuery,
  useGetCoursePinsQuery,
  useGetCoursePreviewQuery,
  useGetNearestClubsQuery,
} = exploreApi;
