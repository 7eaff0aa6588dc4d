import type { User } from '@marram/core';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../api';
import { useAppDispatch } from '../store';
import { selectUser, userUpdated } from './sessionSlice';

const { useGetMeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me', 'Rounds'],
    }),
  }),
});

/** The signed-in user. Only for screens behind the sign-in guard. */
export function useUser(): User {
  // Screens stay mounted during the sign-out transition, so the last user is kept until unmount.
  const user = useSelector(selectUser, (previous, next) => next === null || previous === next);
  if (!user) throw new Error('useUser was called without a session');
  return user;
}

/** Keeps the stored profile equal to the server's. */
export function useUserSync(): void {
  const dispatch = useAppDispatch();
  const { data: user } = useGetMeQuery();
  useEffect(() => {
    if (user) dispatch(userUpdated(user));
  }, [dispatch, user]);
}
