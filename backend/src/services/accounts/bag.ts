import { type Bag, type BagClubFields, MAX_BAG_CLUBS, type NewBagClub } from '@marram/core';
import {
  deleteBagClub,
  insertBagClub,
  listBagClubs,
  updateBagClub,
  updateBagOrder,
} from '../../db/bag';
import type { Database, Queryable } from '../../db/database';
import { hasTombstone, insertTombstone } from '../../db/tombstones';
import { runWithUserLock } from '../../db/userLock';
import { ConflictError, NotFoundError } from '../../errors';

const CLUB_NOT_FOUND_MESSAGE = 'That club is no longer in your bag.';

/** Runs one user's bag changes in sequence, and resolves to the bag after `applyChange`. */
function changeBag(
  db: Database,
  userId: string,
  applyChange: (transaction: Queryable) => Promise<void>,
): Promise<Bag> {
  return runWithUserLock(db, userId, async (transaction) => {
    await applyChange(transaction);
    const clubs = await listBagClubs(transaction, userId);
    if (clubs.length > MAX_BAG_CLUBS) {
      throw new ConflictError(`Your bag holds up to ${MAX_BAG_CLUBS} clubs. Remove one first.`);
    }
    return { clubs };
  });
}

export function addBagClub(db: Database, userId: string, club: NewBagClub) {
  return changeBag(db, userId, async (transaction) => {
    const wasDeleted = await hasTombstone(transaction, userId, club.id);
    if (!wasDeleted) await insertBagClub(transaction, userId, club);
  });
}

export function editBagClub(
  db: Database,
  userId: string,
  clubId: string,
  changes: Partial<BagClubFields>,
) {
  return changeBag(db, userId, async (transaction) => {
    const wasFound = await updateBagClub(transaction, userId, clubId, changes);
    if (!wasFound) throw new NotFoundError(CLUB_NOT_FOUND_MESSAGE);
  });
}

export function removeBagClub(db: Database, userId: string, clubId: string) {
  return changeBag(db, userId, async (transaction) => {
    const wasFound = await deleteBagClub(transaction, userId, clubId);
    if (!wasFound) throw new NotFoundError(CLUB_NOT_FOUND_MESSAGE);
    await insertTombstone(transaction, userId, clubId);
  });
}

export function reorderBag(db: Database, userId: string, clubIds: string[]) {
  return changeBag(db, userId, (transaction) => updateBagOrder(transaction, userId, clubIds));
}
