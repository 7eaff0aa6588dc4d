import type { ClubConnections, ClubDetail, SavedClubs } from '@marram/core';
import { api, type Cached } from '../../lib/api';
import { useChosenTeeTimeDate } from '../teeTimes';

const clubApi = api.injectEndpoints({
  endpoints: (build) => ({
    getClub: build.query<Cached<ClubDetail>, { clubId: string; date?: string }>({
      query: ({ clubId, date }) => ({
        url: `/clubs/${encodeURIComponent(clubId)}`,
        params: { date },
        offlineCacheKey: `club/${clubId}`,
      }),
      // The tee times section loads any other date itself, so a club has one cache entry.
      serializeQueryArgs: ({ queryArgs: { clubId } }) => ({ clubId }),
      providesTags: ['Reviews', 'Photos', 'SavedClubs', 'TeeSets'],
    }),
    getClubConnections: build.query<Cached<ClubConnections>, string>({
      query: (clubId) => ({
        url: `/clubs/${clubId}/connections`,
        offlineCacheKey: `club/${clubId}/connections`,
      }),
      providesTags: ['Rounds', 'Friends', 'Reviews'],
    }),
    getSavedClubs: build.query<Cached<SavedClubs>, void>({
      query: () => ({ url: '/me/saved-clubs', offlineCacheKey: 'saved-clubs' }),
      providesTags: ['SavedClubs', 'Reviews'],
    }),
  }),
});

export const { useGetClubConnectionsQuery, useGetSavedClubsQuery } = clubApi;

export function useClubQuery(clubId: string) {
  return clubApi.useGetClubQuery({ clubId, date: useChosenTeeTimeDate() });
}
