import { type RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors';

/** Counts one use against `key`. Throws a RateLimitError with `message` past the limit. */
export async function consumeRateLimit(
  limiter: RateLimiterAbstract,
  key: string,
  message?: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000), message);
  }
}
