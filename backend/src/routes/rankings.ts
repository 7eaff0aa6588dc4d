import type { Route } from '../middleware/route';

export const rankingRoutes: Route[] = [];
