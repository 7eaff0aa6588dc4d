import {
  type DirectBookingResponse,
  formatNearParameter,
  getDistanceKm,
  type TeeTimeArea,
  type TeeTimeScope,
  type TeeTimesResponse,
} from '@marram/core';
import { api, type Cached } from '../../lib/api';
import type { SheetQuery } from './sync/teeSheetSync';

// One key for all areas and days: a fortnight of sheets would evict every other stored response.
const AREA_CACHE_KEY = 'teetimes/area';

function toScopeParameters(scope: TeeTimeScope) {
  return 'near' in scope ? { ...scope, near: formatNearParameter(scope.near) } : scope;
}

function isResponseFor({ scope, date }: SheetQuery, { courses }: TeeTimesResponse): boolean {
  if (!('near' in scope) || courses.length === 0) return false;
  return courses.every(
    (course) => course.date === date && getDistanceKm(scope.near, course) <= scope.radiusKm,
  );
}

export const teeTimesApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A query would share a request that began before the caller's subscription was acknowledged.
    loadTeeSheets: build.mutation<Cached<TeeTimesResponse>, SheetQuery>({
      query: (query) => ({
        url: '/teetimes',
        params: { ...toScopeParameters(query.scope), date: query.date },
        offlineCacheKey: 'near' in query.scope ? AREA_CACHE_KEY : undefined,
        isCachedResponseUsable: (response) => isResponseFor(query, response as TeeTimesResponse),
      }),
    }),
    getDirectBookingClubs: build.query<DirectBookingResponse, TeeTimeArea>({
      query: (area) => ({ url: '/teetimes/direct', params: toScopeParameters(area) }),
    }),
  }),
});

export const { useGetDirectBookingClubsQuery } = teeTimesApi;
