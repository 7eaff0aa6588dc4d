import type { Queryable } from '../db/database';
import { hasTombstone } from '../db/tombstones';
import { ConflictError } from '../errors';

/** The error's code, "deleted", tells the app to resend its draft under a new id. */
export async function assertNotDeleted(
  db: Queryable,
  userId: string,
  entityId: string,
  message: string,
): Promise<void> {
  if (await hasTombstone(db, userId, entityId)) throw new ConflictError(message, 'deleted');
}
