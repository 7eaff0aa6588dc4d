import { DETAIL, type SampleClub } from './clubRows';
import { pickBoolean, pickFloat, pickInteger, random } from './random';

const PRAISE = [
  'The greens were quick and true.',
  'Round in just under four hours on a Saturday.',
  'A lovely walk, with each tee close to the last green.',
  'The closing three holes are worth the fee on their own.',
  'The starter could not have been more helpful.',
  'It makes you think on every tee without beating you up.',
  'Superb set of short holes.',
  'Drained well after a night of rain.',
  'Twilight rate is a bargain.',
];

const CRITICISM = [
  'The bunkers could do with more sand.',
  'Slow going on the back nine.',
  'A few of the tees were bare.',
  'Pricey at the weekend for what it is.',
  'The signs between holes are easy to miss.',
  'Greens were bumpy by the afternoon.',
];

function generateText(stars: number): string {
  return [
    ...random.helpers.arrayElements(PRAISE, Math.max(0, stars - 2)),
    ...random.helpers.arrayElements(CRITICISM, Math.min(2, 5 - stars)),
  ].join(' ');
}

function pickReviewCount({ detail, quality }: SampleClub, isCourse: boolean): number {
  if (detail === DETAIL.shapes)
    return Math.round((quality - 3) ** 3 * (isCourse ? 6 : 20)) + pickInteger(2, 8);
  if (detail === DETAIL.nameOnly || !pickBoolean(isCourse ? 0.15 : 0.45)) return 0;
  return pickInteger(1, 4);
}

export function generateReviews(club: SampleClub, userIds: string[]) {
  const reviewedCourses = club.courses.filter((course) => course.kind !== 'par3');
  const courseIds = club.courses.length > 1 ? reviewedCourses.map((course) => course.id) : [];

  return [null, ...courseIds].flatMap((courseId) =>
    random.helpers
      .arrayElements(userIds, pickReviewCount(club, courseId !== null))
      .map((userId) => {
        const stars = Math.min(5, Math.round(club.quality + pickFloat(-1, 1)));
        const createdAt = random.date.recent({ days: 700 });
        return {
          userId,
          clubId: club.id,
          courseId,
          stars,
          text: generateText(stars),
          createdAt,
          updatedAt: createdAt,
        };
      }),
  );
}
