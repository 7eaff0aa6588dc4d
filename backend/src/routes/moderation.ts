import type { Route } from '../middleware/route';

export const moderationRoutes: Route[] = [];
