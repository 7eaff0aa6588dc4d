import type { SavedClubs } from '@marram/core';
import { api, type Cached } from '../../lib/api';

export const clubApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSavedClubs: build.query<Cached<SavedClubs>, void>({
      query: () => ({ url: '/me/saved-clubs', offlineCacheKey: 'saved-clubs' }),
      providesTags: ['SavedClubs', 'Reviews'],
    }),
  }),
});

export const { useGetSavedClubsQuery } = clubApi;
