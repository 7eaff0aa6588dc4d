import type { Route } from '../middleware/route';
import { authRoutes } from './auth';
import { bagRoutes } from './bag';
import { circleRoutes } from './circles';
import { clubRoutes } from './clubs';
import { conversationRoutes } from './conversations';
import { courseShapeRoutes } from './courseShapes';
import { exploreRoutes } from './explore';
import { feedRoutes } from './feeds';
import { friendshipRoutes } from './friendships';
import { healthRoutes } from './health';
import { meRoutes } from './me';
import { mediaRoutes } from './media';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { passkeyRoutes } from './passkeys';
import { passportRoutes } from './passport';
import { rankingRoutes } from './rankings';
import { reviewRoutes } from './reviews';
import { roundRoutes } from './rounds';
import { scorecardRoutes } from './scorecards';
import { searchRoutes } from './search';
import { sourceRoutes } from './sources';
import { teeTimeRoutes } from './teeTimes';

// Express matches in this order: /clubs/pins (explore) must precede /clubs/:id (clubs).
export const routes: Route[] = [
  ...healthRoutes,
  ...searchRoutes,
  ...exploreRoutes,
  ...clubRoutes,
  ...scorecardRoutes,
  ...teeTimeRoutes,
  ...feedRoutes,
  ...reviewRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...courseShapeRoutes,
  ...rankingRoutes,
  ...sourceRoutes,
  ...authRoutes,
  ...passkeyRoutes,
  ...meRoutes,
  ...roundRoutes,
  ...passportRoutes,
  ...bagRoutes,
  ...friendshipRoutes,
  ...circleRoutes,
  ...conversationRoutes,
  ...notificationRoutes,
];
