import type { Database } from '@marram/backend/db/database';
import { logRound } from '@marram/backend/services/rounds';
import { getScorecard } from '@marram/backend/services/scorecards';
import { pickInteger, pickOne, random } from './random';
import { SHOWCASE } from './showcase';

const STROKES_OVER_PAR = [-1, 0, 0, 0, 0, 0, 1, 1, 1, 1, 1, 1, 2, 2, 2, 3];
const DAYS_BETWEEN_ROUNDS = 12;
const MILLISECONDS_PER_DAY = 86_400_000;
const REGULAR_PLAYER = { roundCount: 24, courseCount: 7 };
const OCCASIONAL_PLAYER = { roundCount: 6, courseCount: 4 };

async function logSampleRound(db: Database, userId: string, courseId: string, daysAgo: number) {
  const playedAt = new Date(Date.now() - daysAgo * MILLISECONDS_PER_DAY);
  const { teeSets, holes } = await getScorecard(db, courseId, userId);
  await logRound({ db, getCurrentTime: () => playedAt }, userId, {
    id: random.string.uuid(),
    courseId,
    teeSetId: teeSets.find(({ name }) => name === 'White')?.id ?? null,
    playedOn: playedAt.toISOString().slice(0, 10),
    holeScores: holes.flatMap(({ par }) => (par ? par + pickOne(STROKES_OVER_PAR) : [])),
  });
}

/** Logs rounds at showcase clubs through the server's own service. The first user plays the most. */
export async function loadSampleRounds(db: Database, userIds: string[]): Promise<void> {
  const allCourses = SHOWCASE.flatMap((club) => club.courses).filter(
    (course) => course.holeCount === 18,
  );
  for (const [userIndex, userId] of userIds.entries()) {
    const { roundCount, courseCount } = userIndex === 0 ? REGULAR_PLAYER : OCCASIONAL_PLAYER;
    const courses = random.helpers.arrayElements(allCourses, courseCount);
    for (let remainingCount = roundCount; remainingCount > 0; remainingCount--) {
      const daysAgo =
        remainingCount * DAYS_BETWEEN_ROUNDS - pickInteger(0, DAYS_BETWEEN_ROUNDS - 2);
      await logSampleRound(db, userId, pickOne(courses).id, daysAgo);
    }
  }
}
