import type { Passkey, PasskeyList, Source } from '@marram/core';
import { api, type Cached } from '../../lib/api';

export const {
  useGetPasskeysQuery,
  useGetSourcesQuery,
  useRegisterPasskeyMutation,
  useRemovePasskeyMutation,
  useRequestRegistrationChallengeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getPasskeys: build.query<Cached<PasskeyList>, void>({
      query: () => ({ url: '/auth/passkey/credentials', offlineCacheKey: 'passkeys' }),
      providesTags: ['Passkeys'],
    }),
    requestRegistrationChallenge: build.mutation<object, void>({
      query: () => ({ method: 'POST', url: '/auth/passkey/register/challenge' }),
    }),
    registerPasskey: build.mutation<Passkey, object>({
      query: (body) => ({ method: 'POST', url: '/auth/passkey/register/verify', body }),
      invalidatesTags: ['Passkeys'],
    }),
    removePasskey: build.mutation<null, string>({
      query: (passkeyId) => ({ method: 'DELETE', url: `/auth/passkey/credentials/${passkeyId}` }),
      invalidatesTags: ['Passkeys'],
    }),
    getSources: build.query<Cached<{ sources: Source[] }>, void>({
      query: () => ({ url: '/sources', offlineCacheKey: 'sources' }),
    }),
  }),
});
