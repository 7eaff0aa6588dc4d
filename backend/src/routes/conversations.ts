import type { Route } from '../middleware/route';

export const conversationRoutes: Route[] = [];
