import type { Route } from '../middleware/route';

export const exploreRoutes: Route[] = [];
