import type { Route } from '../middleware/route';

export const roundRoutes: Route[] = [];
