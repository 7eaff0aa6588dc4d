import type { Queryable } from '../db/database';
import { countOtherSavedClubs, insertSavedClub } from '../db/savedClubs';
import { ConflictError } from '../errors';

const MAX_SAVED_CLUBS = 500;

export async function saveClub(db: Queryable, userId: string, clubId: string): Promise<void> {
  if ((await countOtherSavedClubs(db, userId, clubId)) >= MAX_SAVED_CLUBS) {
    throw new ConflictError(
      `Your want-to-play list holds ${MAX_SAVED_CLUBS} clubs. Remove one to save another.`,
      'limit_reached',
    );
  }
  await insertSavedClub(db, userId, clubId);
}
