import {
  convertLength,
  type CourseCard,
  type Hole,
  type Scorecard,
  type TeeSet,
} from '@marram/core';
import type { Queryable } from '../db/database';
import { type CardRow, findCard, listRelatedCards } from '../db/scorecards';
import { NotFoundError } from '../errors';

function getYardsByTee(teeSets: TeeSet[], holeNumber: number): Hole['yardsByTee'] {
  const yardsByTee: Hole['yardsByTee'] = {};
  for (const { id, lengths, unit } of teeSets) {
    const length = lengths?.[holeNumber - 1];
    if (length) yardsByTee[id] = convertLength(length, unit, 'yd');
  }
  return yardsByTee;
}

function toHoles({ id: courseId, teeSets, holeTuples }: CardRow): Hole[] {
  const tuplesByNumber = new Map(holeTuples.map((tuple) => [tuple[1], tuple]));
  const lengthCounts = teeSets.map((teeSet) => teeSet.lengths?.length ?? 0);
  const holeCount = Math.max(0, ...tuplesByNumber.keys(), ...lengthCounts);

  return Array.from({ length: holeCount }, (_, index) => {
    const number = index + 1;
    const [id = null, , par = null, strokeIndex = null, line = null] =
      tuplesByNumber.get(number) ?? [];
    const [teeLng = null, teeLat = null] = line?.[0] ?? [];
    const [greenLng = null, greenLat = null] = line?.at(-1) ?? [];
    const yardsByTee = getYardsByTee(teeSets, number);
    return {
      id,
      courseId,
      number,
      par,
      strokeIndex,
      yardsByTee,
      teeLat,
      teeLng,
      greenLat,
      greenLng,
      line,
    };
  });
}

function toCourseCard(row: CardRow): CourseCard {
  const { teeSets, holeTuples, sources, ...course } = row;
  return { course, teeSets, holes: toHoles(row), sources };
}

/** The course's card with the published tee sets and those that `userId` added. */
export async function getScorecard(
  db: Queryable,
  courseId: string,
  userId: string,
): Promise<Scorecard> {
  const row = await findCard(db, courseId, userId);
  if (!row) throw new NotFoundError('That course is no longer listed.');

  const card = toCourseCard(row);
  const isMadeOfNines = row.holes === 9 || row.firstNineId !== null;
  const relatedRows = isMadeOfNines ? await listRelatedCards(db, card.course, userId) : [];
  return { ...card, relatedCards: relatedRows.map(toCourseCard) };
}
