import type { Route } from '../middleware/route';

export const mediaRoutes: Route[] = [];
