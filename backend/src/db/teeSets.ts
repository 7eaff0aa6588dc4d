import type { NewTeeSet, TeeSet, TeeSetInput } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';
import { TEE_SET_COLUMNS } from './scorecards';

const INPUT_COLUMNS = sql`
  name, gender, unit, rating, slope, par, lengths, pars, stroke_indexes, updated_at`;

function toInputValues(input: TeeSetInput, updatedAt: Date) {
  return sql`
    ${input.name}, ${input.gender}, ${input.unit}, ${input.rating}, ${input.slope}, ${input.par},
    ${input.lengths}, ${input.pars}, ${input.strokeIndexes}, ${updatedAt}`;
}

/** A published tee set, or one that `userId` added. */
export function findVisibleTeeSet(db: Queryable, userId: string, teeSetId: string) {
  return db.queryOptionalRow<TeeSet>(sql`
    SELECT ${TEE_SET_COLUMNS} FROM tee_sets
    WHERE id = ${teeSetId} AND (owner_id IS NULL OR owner_id = ${userId})`);
}

/** Resolves to null when the id is taken. */
export function insertOwnTeeSet(db: Queryable, userId: string, teeSet: NewTeeSet, now: Date) {
  return db.queryOptionalRow<TeeSet>(sql`
    INSERT INTO tee_sets (id, course_id, owner_id, source_code, ${INPUT_COLUMNS})
    VALUES (${teeSet.id}, ${teeSet.courseId}, ${userId}, 'golfer', ${toInputValues(teeSet, now)})
    ON CONFLICT (id) DO NOTHING
    RETURNING ${TEE_SET_COLUMNS}`);
}

export function updateOwnTeeSet(db: Queryable, userId: string, teeSet: NewTeeSet, now: Date) {
  return db.queryOptionalRow<TeeSet>(sql`
    UPDATE tee_sets SET (${INPUT_COLUMNS}) = (${toInputValues(teeSet, now)})
    WHERE id = ${teeSet.id} AND owner_id = ${userId}
    RETURNING ${TEE_SET_COLUMNS}`);
}

export async function deleteOwnTeeSet(db: Queryable, userId: string, teeSetId: string) {
  await db.execute(sql`DELETE FROM tee_sets WHERE id = ${teeSetId} AND owner_id = ${userId}`);
}
