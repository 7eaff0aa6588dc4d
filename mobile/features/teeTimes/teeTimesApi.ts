import {
  type DirectBookingResponse,
  formatNearParameter,
  getDistanceKm,
  type TeeTimeArea,
  type TeeTimeScope,
  type TeeTimesResponse,
} from '@marram/core';
import { api, type Cached, type RequestError } from '../../lib/api';
import { i18n } from '../../lib/i18n';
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
      async queryFn(query, _queryApi, _options, baseQuery) {
        const result = await baseQuery({
          url: '/teetimes',
          params: { ...toScopeParameters(query.scope), date: query.date },
          offlineCacheKey: 'near' in query.scope ? AREA_CACHE_KEY : undefined,
        });
        if (result.error) return { error: result.error };
        const response = result.data as Cached<TeeTimesResponse>;
        if (!response.isOutdated || isResponseFor(query, response)) return { data: response };
        const error: RequestError = { kind: 'offline', message: i18n.t('errors.offline') };
        return { error };
      },
    }),
    getDirectBookingClubs: build.query<DirectBookingResponse, TeeTimeArea>({
      query: (area) => ({ url: '/teetimes/direct', params: toScopeParameters(area) }),
    }),
  }),
});

export const { useGetDirectBookingClubsQuery } = teeTimesApi;
