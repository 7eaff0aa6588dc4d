import type { Route } from '../middleware/route';

export const courseShapeRoutes: Route[] = [];
