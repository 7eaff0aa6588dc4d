import type { Route } from '../middleware/route';

export const circleRoutes: Route[] = [];
