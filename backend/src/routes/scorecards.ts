import type { Route } from '../middleware/route';

export const scorecardRoutes: Route[] = [];
