import type { Database } from '@marram/backend/db/database';
import { insertRows } from '../database/rowFactories';
import { pickInteger, random } from './random';
import { SHOWCASE } from './showcase';

/** Logs rounds at showcase clubs for each of `userIds`, the first test login first. */
export async function loadSampleRounds(db: Database, userIds: string[]): Promise<void> {
  const courses = SHOWCASE.flatMap((club) => club.courses).filter(
    (course) => course.holeCount === 18,
  );
  const rounds = userIds.flatMap((userId) =>
    random.helpers.arrayElements(courses, 4).map((course) => ({
      userId,
      courseId: course.id,
      playedOn: random.date.recent({ days: 300 }).toISOString().slice(0, 10),
      holeCount: 18,
      totalStrokes: pickInteger(79, 96),
    })),
  );
  await insertRows(db, 'rounds', rounds);
}
