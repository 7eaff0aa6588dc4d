import { defineRoute } from '../middleware/route';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    summary: 'End this session and close its sockets',
    handle: ({ sessionId }, { sessions }) => sessions.endSession(sessionId),
  }),
];
