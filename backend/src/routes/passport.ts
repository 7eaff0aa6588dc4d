import type { Route } from '../middleware/route';

export const passportRoutes: Route[] = [];
