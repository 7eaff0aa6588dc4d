import {
  findRetainedCard,
  formatRoundCursor,
  listQualifyingBadges,
  type NewRound,
  type Round,
  type RoundChanges,
  type RoundInput,
  type RoundPosition,
  type RoundsPage,
  type RoundsQuery,
} from '@marram/core';
import type { AppContext } from '../context';
import type { Queryable } from '../db/database';
import { getPlayingRecord, insertBadges } from '../db/passport';
import {
  deleteRound,
  findRound,
  insertRound,
  listRounds,
  type RoundRow,
  updateRound,
} from '../db/rounds';
import { insertTombstone } from '../db/tombstones';
import { runWithUserLock } from '../db/userLock';
import { ConflictError, NotFoundError } from '../errors';
import { recomputeHandicap } from './handicap';
import { resolveRoundValues } from './roundValues';
import { assertNotDeleted } from './tombstones';

type RoundContext = Pick<AppContext, 'db' | 'getCurrentTime'>;

const NOT_FOUND_MESSAGE = 'That round isn’t in your passport.';
const DELETED_MESSAGE = 'This round was deleted.';
const NO_SCORES = { holeScores: null, totalStrokes: null };
const WHOLE_COURSE = {
  secondCourseId: null,
  teeSetId: null,
  holesPlayed: 'all',
  holeCount: null,
} as const;

function toRound({ sequence, ...round }: RoundRow): Round {
  return round;
}

export async function getRound(db: Queryable, userId: string, roundId: string): Promise<Round> {
  const row = await findRound(db, userId, roundId);
  if (!row) throw new NotFoundError(NOT_FOUND_MESSAGE);
  return toRound(row);
}

export async function getRoundsPage(
  db: Queryable,
  userId: string,
  query: RoundsQuery,
): Promise<RoundsPage> {
  const rows = await listRounds(db, userId, { ...query, limit: query.limit + 1 });
  const pageRows = rows.slice(0, query.limit);
  const lastRow = pageRows.at(-1);
  const next = lastRow && rows.length > query.limit ? formatRoundCursor(lastRow) : null;
  return { rounds: pageRows.map(toRound), next };
}

async function updatePassport(
  db: Queryable,
  userId: string,
  changedPositions: RoundPosition[],
  now: Date,
): Promise<void> {
  await recomputeHandicap(db, userId, changedPositions, now);
  await insertBadges(db, userId, listQualifyingBadges(await getPlayingRecord(db, userId)), now);
}

/** A repeated id changes nothing, so the app can replay the request. */
export function logRound(context: RoundContext, userId: string, { id, ...fields }: NewRound) {
  const input = { ...WHOLE_COURSE, ...NO_SCORES, ...fields };
  const now = context.getCurrentTime();
  return runWithUserLock(context.db, userId, async (db) => {
    const existingRow = await findRound(db, userId, id);
    if (existingRow) return toRound(existingRow);
    await assertNotDeleted(db, userId, id, DELETED_MESSAGE);

    const values = await resolveRoundValues(db, userId, input, { now });
    const position = await insertRound(db, userId, id, values);
    if (!position) throw new ConflictError('That id is already in use.');
    await updatePassport(db, userId, [position], now);
    return getRound(db, userId, id);
  });
}

/** Drops the fields of `round` that `changes` makes obsolete, such as the old course's tees. */
function applyChanges(round: Round, changes: RoundChanges): RoundInput {
  const isChanged = (key: keyof RoundInput) => key in changes && changes[key] !== round[key];
  const hasOtherHoles = (['courseId', 'secondCourseId', 'holesPlayed'] as const).some(isChanged);
  return {
    ...round,
    ...(isChanged('courseId') && WHOLE_COURSE),
    ...((hasOtherHoles || changes.holeScores) && { holeCount: null }),
    ...((changes.holeScores || isChanged('totalStrokes')) && NO_SCORES),
    ...changes,
  };
}

export function editRound(
  context: RoundContext,
  userId: string,
  roundId: string,
  changes: RoundChanges,
) {
  const now = context.getCurrentTime();
  return runWithUserLock(context.db, userId, async (db) => {
    await assertNotDeleted(db, userId, roundId, DELETED_MESSAGE);
    const row = await findRound(db, userId, roundId);
    if (!row) throw new NotFoundError(NOT_FOUND_MESSAGE);

    const input = applyChanges(row, changes);
    const retainedCard = findRetainedCard(row, input);
    const values = await resolveRoundValues(db, userId, input, { now, retainedCard });
    const position = await updateRound(db, roundId, values);
    const changedPositions = position.playedOn === row.playedOn ? [position] : [position, row];
    await updatePassport(db, userId, changedPositions, now);
    return getRound(db, userId, roundId);
  });
}

export function removeRound(context: RoundContext, userId: string, roundId: string) {
  return runWithUserLock(context.db, userId, async (db) => {
    const position = await deleteRound(db, userId, roundId);
    if (!position) throw new NotFoundError(NOT_FOUND_MESSAGE);
    await insertTombstone(db, userId, roundId);
    await updatePassport(db, userId, [position], context.getCurrentTime());
  });
}
