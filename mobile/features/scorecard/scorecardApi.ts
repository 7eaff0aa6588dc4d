import type { RoundsPage, Scorecard } from '@marram/core';
import { useEffect } from 'react';
import { api, type Cached } from '../../lib/api';

const scorecardApi = api.injectEndpoints({
  endpoints: (build) => ({
    getScorecard: build.query<Cached<Scorecard>, string>({
      query: (courseId) => ({
        url: `/courses/${encodeURIComponent(courseId)}/holes`,
        offlineCacheKey: `scorecard/${courseId}`,
      }),
      providesTags: ['TeeSets'],
    }),
    getLatestRoundAtCourse: build.query<RoundsPage, string>({
      query: (courseId) => ({
        url: '/rounds',
        params: { courseId, limit: 1 },
        offlineCacheKey: `latestRound/${courseId}`,
      }),
      providesTags: ['Rounds'],
    }),
  }),
});

export const { useGetScorecardQuery, useGetLatestRoundAtCourseQuery } = scorecardApi;

/** Loads the courses' cards, which also stores them on the device. */
export function usePrefetchScorecards(courses: { id: string }[]): void {
  const prefetchScorecard = scorecardApi.usePrefetch('getScorecard');
  useEffect(() => {
    for (const { id } of courses) void prefetchScorecard(id);
  }, [courses, prefetchScorecard]);
}
