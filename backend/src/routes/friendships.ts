import type { Route } from '../middleware/route';

export const friendshipRoutes: Route[] = [];
