import type { ProfileUpdate, User } from '@marram/core';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { runWithUserLock } from '../../db/userLock';
import { deleteUser, findUser, isDuplicateHandleError, updateUserProfile } from '../../db/users';
import { ConflictError, UnauthenticatedError } from '../../errors';
import { assertOwnMediaUrl, deleteOwnerlessMedia } from '../media';

export async function getUser(db: Queryable, userId: string): Promise<User> {
  const user = await findUser(db, userId);
  if (!user) throw new UnauthenticatedError();
  return user;
}

export async function updateProfile(
  context: AppContext,
  userId: string,
  changes: ProfileUpdate,
): Promise<User> {
  if (typeof changes.photoUrl === 'string')
    await assertOwnMediaUrl(context, userId, changes.photoUrl);
  try {
    return await runWithUserLock(context.db, userId, async (transaction) => {
      const user = await getUser(transaction, userId);
      // The previous name does not describe a new position.
      const homeName = changes.homeLat === undefined ? user.homeName : null;
      return updateUserProfile(transaction, userId, { ...user, homeName, ...changes });
    });
  } catch (error) {
    if (!isDuplicateHandleError(error)) throw error;
    throw new ConflictError('That handle is taken. Try another.', 'handle_taken');
  }
}

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  // The cascade can deadlock with other writers, and runTransaction retries after a deadlock.
  await context.db.runTransaction((transaction) => deleteUser(transaction, userId));
  context.sessions.evictUser(userId);
  // The account is gone whatever happens to its files. The hourly media job retries them.
  await deleteOwnerlessMedia(context).catch((error: unknown) => {
    context.logger.error({ err: error }, 'Cannot delete the media of a deleted account');
  });
}
