import type { Route } from '../middleware/route';

export const passkeyRoutes: Route[] = [];
