export {
  selectIsRestoringSession,
  selectToken,
  selectUser,
  sessionEnded,
  userUpdated,
} from './sessionSlice';
export { restoreSession, startSession } from './thunks';
export { useUser, useUserSync } from './useUser';
