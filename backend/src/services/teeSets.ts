import { getListedHoleCount, type NewTeeSet, type TeeSet, type TeeSetInput } from '@marram/core';
import type { AppContext } from '../context';
import type { Queryable } from '../db/database';
import {
  deleteOwnTeeSet,
  findVisibleTeeSet,
  insertOwnTeeSet,
  updateOwnTeeSet,
} from '../db/teeSets';
import { insertTombstone } from '../db/tombstones';
import { runWithUserLock } from '../db/userLock';
import { ConflictError, ForbiddenError, InvalidInputError, NotFoundError } from '../errors';
import { getScorecard } from './scorecards';
import { assertNotDeleted } from './tombstones';

const MAX_OWN_TEE_SETS_PER_COURSE = 20;
const DELETED_MESSAGE = 'You deleted these tees.';
const PUBLISHED_MESSAGE = 'These tees are published. Use “Report an error” to have them changed.';

async function validateAgainstCourse(
  db: Queryable,
  userId: string,
  teeSet: NewTeeSet,
): Promise<void> {
  const card = await getScorecard(db, teeSet.courseId, userId);
  const holeCount = getListedHoleCount(card);
  // A nine with a second set of tees has 18 holes on its card.
  if (holeCount !== null && ![holeCount, card.holes.length].includes(teeSet.lengths.length)) {
    throw new InvalidInputError(`This course has ${holeCount} holes.`);
  }

  const otherOwnTeeSets = card.teeSets.filter(({ id, isOwn }) => isOwn && id !== teeSet.id);
  const isNameTaken = otherOwnTeeSets.some(
    ({ name, gender }) =>
      gender === teeSet.gender && name.toLowerCase() === teeSet.name.toLowerCase(),
  );
  if (isNameTaken) throw new ConflictError(`You have already added ${teeSet.name} tees here.`);
  if (otherOwnTeeSets.length >= MAX_OWN_TEE_SETS_PER_COURSE) {
    throw new ConflictError(`You can add up to ${MAX_OWN_TEE_SETS_PER_COURSE} tees to a course.`);
  }
}

async function getOwnTeeSet(db: Queryable, userId: string, teeSetId: string): Promise<TeeSet> {
  const teeSet = await findVisibleTeeSet(db, userId, teeSetId);
  if (!teeSet) throw new NotFoundError('Those tees no longer exist.');
  if (!teeSet.isOwn) throw new ForbiddenError(PUBLISHED_MESSAGE);
  return teeSet;
}

/** A repeated id changes nothing, so the app can replay the request. */
export function addTeeSet({ db, getCurrentTime }: AppContext, userId: string, input: NewTeeSet) {
  return runWithUserLock(db, userId, async (transaction) => {
    const existingTeeSet = await findVisibleTeeSet(transaction, userId, input.id);
    if (existingTeeSet) return existingTeeSet;
    await assertNotDeleted(transaction, userId, input.id, DELETED_MESSAGE);

    await validateAgainstCourse(transaction, userId, input);
    const teeSet = await insertOwnTeeSet(transaction, userId, input, getCurrentTime());
    if (!teeSet) throw new ConflictError('That id is already in use.');
    return teeSet;
  });
}

export function editTeeSet(
  { db, getCurrentTime }: AppContext,
  userId: string,
  teeSetId: string,
  input: TeeSetInput,
) {
  return runWithUserLock(db, userId, async (transaction) => {
    await assertNotDeleted(transaction, userId, teeSetId, DELETED_MESSAGE);
    const { id, courseId } = await getOwnTeeSet(transaction, userId, teeSetId);
    const changedTeeSet = { ...input, id, courseId };
    await validateAgainstCourse(transaction, userId, changedTeeSet);
    const teeSet = await updateOwnTeeSet(transaction, userId, changedTeeSet, getCurrentTime());
    if (!teeSet) throw new ForbiddenError(PUBLISHED_MESSAGE);
    return teeSet;
  });
}

/** Rounds played from the tee set keep their copy of its figures. */
export function removeTeeSet({ db }: AppContext, userId: string, teeSetId: string) {
  return runWithUserLock(db, userId, async (transaction) => {
    await getOwnTeeSet(transaction, userId, teeSetId);
    await deleteOwnTeeSet(transaction, userId, teeSetId);
    await insertTombstone(transaction, userId, teeSetId);
  });
}
