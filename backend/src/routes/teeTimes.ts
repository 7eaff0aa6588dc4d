import type { Route } from '../middleware/route';

export const teeTimeRoutes: Route[] = [];
