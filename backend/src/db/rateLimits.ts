import { RateLimiterPostgres } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';
import type { Database, Queryable } from './database';

export interface SharedLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** A limiter whose counters are in PostgreSQL, so that it holds across servers and restarts. */
export function createSharedLimiter(db: Database, limit: SharedLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

export async function deleteExpiredRateLimits(db: Queryable) {
  await db.execute(sql`DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000`);
}
