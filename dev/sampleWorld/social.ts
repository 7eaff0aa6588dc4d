import type { Database } from '@marram/backend/db/database';
import { insertRows } from '../database/rowFactories';
import { TEST_LOGINS } from './users';

/** Makes the first test login a friend of each of `friendIds`, the second login included. */
export async function loadSampleSocial(db: Database, friendIds: string[]): Promise<void> {
  const [{ id: requesterId }] = TEST_LOGINS;
  await insertRows(
    db,
    'friendships',
    friendIds.map((addresseeId) => ({ requesterId, addresseeId, status: 'accepted' })),
  );
}
