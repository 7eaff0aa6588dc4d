import type { Queryable } from '../db/database';
import { upsertFeedKey } from '../db/feedKeys';
import { generateToken, hashToken } from './tokens';

// Lets people and secret scanners recognize a key.
const KEY_PREFIX = 'marram_feed_';

/** Replaces the club's previous key. Only the hash is stored. */
export async function createFeedKey(db: Queryable, clubId: string): Promise<string> {
  const key = KEY_PREFIX + generateToken();
  await upsertFeedKey(db, clubId, hashToken(key));
  return key;
}
