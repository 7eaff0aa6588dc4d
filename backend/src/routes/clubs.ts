import type { Route } from '../middleware/route';

export const clubRoutes: Route[] = [];
