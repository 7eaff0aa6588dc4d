import type { Route } from '../middleware/route';

export const feedRoutes: Route[] = [];
