import type { Route } from '../middleware/route';

export const searchRoutes: Route[] = [];
