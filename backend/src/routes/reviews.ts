import type { Route } from '../middleware/route';

export const reviewRoutes: Route[] = [];
