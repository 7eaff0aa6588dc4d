import { hash } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Database } from '../../db/database';
import { createSharedLimiter, type SharedLimit } from '../../db/rateLimits';
import { consumeRateLimit } from '../rateLimits';

interface SignInLimit extends SharedLimit {
  message: string;
}

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

const CODE_MAIL_LIMIT: SignInLimit = {
  name: 'code_mails',
  maxCount: 10,
  windowSeconds: HOUR_SECONDS,
  message: 'We’ve sent too many codes to this address. Try again in an hour.',
};

const GUESS_LIMITS: SignInLimit[] = [
  {
    name: 'guesses_per_quarter_hour',
    maxCount: 10,
    windowSeconds: QUARTER_HOUR_SECONDS,
    message: 'Too many wrong tries. Wait 15 minutes, or sign in another way.',
  },
  {
    name: 'guesses_per_day',
    maxCount: 30,
    windowSeconds: DAY_SECONDS,
    message: 'Too many wrong tries. Wait a day, or sign in another way.',
  },
];

/** Keeps e-mail and IP addresses out of the counters, which outlive a deleted account. */
function hashKey(key: string): string {
  return hash('sha256', key);
}

function consumeLimit(db: Database, limit: SignInLimit, key: string): Promise<void> {
  return consumeRateLimit(createSharedLimiter(db, limit), hashKey(key), limit.message);
}

export function consumeCodeMailLimit(db: Database, email: string): Promise<void> {
  return consumeLimit(db, CODE_MAIL_LIMIT, email);
}

/** Bounds the mails and password hashes that one IP address can cause. */
export function consumeIpLimit({ db, settings }: AppContext, ip: string): Promise<void> {
  const limit: SignInLimit = {
    name: 'sign_ins_per_ip',
    maxCount: settings.REQUESTS_PER_MINUTE,
    windowSeconds: QUARTER_HOUR_SECONDS,
    message: 'Too many sign-ins from this network. Try again in 15 minutes.',
  };
  return consumeLimit(db, limit, ip);
}

/**
 * Counts a guess before `checkGuess` runs, so that concurrent requests cannot exceed the limits,
 * and refunds it if it was correct. Codes and passwords count separately, so a user who has
 * forgotten the password can still reset it.
 */
export async function runLimitedGuess(
  db: Database,
  { email, secretType }: { email: string; secretType: 'code' | 'password' },
  checkGuess: () => Promise<boolean>,
): Promise<boolean> {
  const key = `${secretType}:${email}`;
  for (const limit of GUESS_LIMITS) await consumeLimit(db, limit, key);
  if (!(await checkGuess())) return false;
  for (const limit of GUESS_LIMITS) await createSharedLimiter(db, limit).reward(hashKey(key));
  return true;
}
