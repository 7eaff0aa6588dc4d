import type { EmailSignIn, ProfileUpdate, SignInResponse, User } from '@marram/core';
import { api } from '../../lib/api';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation<null, string>({
      query: (email) => ({ method: 'POST', url: '/auth/email/code', body: { email } }),
    }),
    signInWithEmail: build.mutation<SignInResponse, EmailSignIn>({
      query: (body) => ({ method: 'POST', url: '/auth/email', body }),
    }),
    signInWithGoogle: build.mutation<SignInResponse, string>({
      query: (idToken) => ({ method: 'POST', url: '/auth/google', body: { idToken } }),
    }),
    requestPasskeyChallenge: build.mutation<object, void>({
      query: () => ({ method: 'POST', url: '/auth/passkey/challenge' }),
    }),
    signInWithPasskey: build.mutation<SignInResponse, object>({
      query: (body) => ({ method: 'POST', url: '/auth/passkey/verify', body }),
    }),
    updateProfile: build.mutation<User, ProfileUpdate>({
      query: (body) => ({ method: 'PATCH', url: '/me', body }),
      // Reviews and member lists show the user's name and photo.
      invalidatesTags: ['Me', 'Reviews', 'Circles'],
    }),
  }),
});

export const { useRequestSignInCodeMutation, useUpdateProfileMutation } = accountApi;
