import { type SignInResponse, type User, userSchema } from '@marram/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export interface SessionState {
  isRestoring: boolean;
  token: string | null;
  user: User | null;
  /** Why the previous session ended. Set only while signed out. */
  endReason?: SessionEndReason;
}

/** The profile is stored for an offline launch. The token is only in the secure store. */
export const persistedSessionSchema = z.object({ user: userSchema.nullable() });

const SIGNED_OUT: SessionState = { isRestoring: false, token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, isRestoring: true },
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<SignInResponse & { persistedState: Record<string, unknown> }>,
    ) => ({ isRestoring: false, token: payload.token, user: payload.user }),
    sessionEnded: (_state, { payload }: PayloadAction<SessionEndReason>) => ({
      ...SIGNED_OUT,
      endReason: payload,
    }),
    noSessionRestored: () => SIGNED_OUT,
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
  selectors: {
    selectIsRestoringSession: (state) => state.isRestoring,
    selectSessionEndReason: (state) => state.endReason,
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
  },
});

export const { sessionStarted, sessionEnded, noSessionRestored, userUpdated } =
  sessionSlice.actions;
export const {
  selectIsRestoringSession,
  selectSessionEndReason,
  selectToken,
  selectUser,
  selectUserId,
} = sessionSlice.selectors;
