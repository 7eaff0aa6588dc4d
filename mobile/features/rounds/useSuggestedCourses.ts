import { formatNearParameter } from '@marram/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useOrigin } from '../../lib/location';
import { usePrefetchScorecards } from '../scorecard';
import { useGetPlayedCoursesQuery, useGetSuggestedClubsQuery } from './roundsApi';

const RECENT_COURSE_COUNT = 5;
const PREFETCHED_CARD_COUNT = 8;

/** The courses at which the golfer is most likely to log a round. */
export function useSuggestedCourses() {
  const origin = useOrigin();
  const playedCourses = useGetPlayedCoursesQuery().data?.courses ?? [];
  const nearbyQuery = useGetSuggestedClubsQuery(origin ? formatNearParameter(origin) : skipToken);

  const recentCourses = playedCourses.slice(0, RECENT_COURSE_COUNT);
  const nearbyCourses = (nearbyQuery.data?.clubs ?? [])
    .flatMap(({ courses, ...club }) =>
      courses.map((course) => ({ ...club, ...course, clubName: club.name })),
    )
    .filter((course) => !recentCourses.some(({ id }) => id === course.id));
  return { recentCourses, nearbyCourses, nearbyQuery };
}

/** Stores the suggested courses and their cards, so that a rated round can be logged offline. */
export function useOfflineRoundPreparation(): void {
  const { recentCourses, nearbyCourses } = useSuggestedCourses();
  usePrefetchScorecards([...recentCourses, ...nearbyCourses].slice(0, PREFETCHED_CARD_COUNT));
}
