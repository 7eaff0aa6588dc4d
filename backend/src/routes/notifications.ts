import type { Route } from '../middleware/route';

export const notificationRoutes: Route[] = [];
