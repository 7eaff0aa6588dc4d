import type { Route } from '../middleware/route';

export const bagRoutes: Route[] = [];
