import type { Request } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { AppContext } from '../context';
import { findFeedKey } from '../db/feedKeys';
import { UnauthenticatedError } from '../errors';
import { consumeRateLimit } from '../services/rateLimits';
import { hashToken } from '../services/tokens';
import type { Access, CallerByAccess } from './route';

// Many users can share one address behind a carrier's NAT.
const USERS_PER_IP_ADDRESS = 10;

function getBearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Identifies the caller and counts the request against the caller's rate limit. */
export function createAuthenticator({ settings, sessions, db }: AppContext) {
  const points = settings.REQUESTS_PER_MINUTE;
  const callerLimiter = new RateLimiterMemory({ points, duration: 60 });
  const ipLimiter = new RateLimiterMemory({ points: points * USERS_PER_IP_ADDRESS, duration: 60 });

  return async function authenticateRequest(
    request: Request,
    access: Access,
  ): Promise<CallerByAccess[Access]> {
    const token = getBearerToken(request);

    const session = token && access === 'user' ? await sessions.findSession(token) : null;
    if (session) {
      await consumeRateLimit(callerLimiter, session.userId);
      return session;
    }

    const feedKey = token && access === 'feed' ? await findFeedKey(db, hashToken(token)) : null;
    if (feedKey) {
      await consumeRateLimit(callerLimiter, feedKey.clubId);
      return feedKey;
    }

    await consumeRateLimit(ipLimiter, request.ip ?? '');
    if (access === 'public') return {};
    if (access === 'user') throw new UnauthenticatedError();
    throw new UnauthenticatedError("Send the club's current feed key as the bearer token.");
  };
}
