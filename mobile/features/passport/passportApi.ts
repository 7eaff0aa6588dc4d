import type { HandicapHistory, Passport, PassportShare } from '@marram/core';
import { api, type Cached } from '../../lib/api';

export const {
  useGetPassportQuery,
  useGetHandicapHistoryQuery,
  useSharePassportMutation,
  useRevokePassportLinkMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getPassport: build.query<Cached<Passport>, void>({
      query: () => ({ url: '/me/passport', offlineCacheKey: 'passport' }),
      providesTags: ['Me', 'Rounds'],
    }),
    getHandicapHistory: build.query<Cached<HandicapHistory>, void>({
      query: () => ({ url: '/me/handicap', offlineCacheKey: 'handicapHistory' }),
      providesTags: ['Rounds'],
    }),
    sharePassport: build.mutation<PassportShare, void>({
      query: () => ({ url: '/me/passport/share', method: 'POST' }),
      invalidatesTags: ['Me'],
    }),
    revokePassportLink: build.mutation<null, void>({
      query: () => ({ url: '/me/passport/share', method: 'DELETE' }),
      invalidatesTags: ['Me'],
    }),
  }),
});
