export {
  selectIsRestoringSession,
  selectSessionEndReason,
  selectToken,
  selectUser,
  sessionEnded,
  userUpdated,
} from './sessionSlice';
export { deleteAccount, restoreSession, signOut, startSession } from './thunks';
export { useUser, useUserSync } from './useUser';
