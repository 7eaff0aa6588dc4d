import {
  insertClub,
  insertCourse,
  insertFriendship,
  insertRow,
  insertUser,
} from '@marram/dev/database/rowFactories';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db } = server;
const reader = await server.createUser();

async function insertReview(club, { isFriend = false, ...columns } = {}) {
  const author = await insertUser(db);
  if (isFriend) await insertFriendship(db, author, reader);
  const defaults = { userId: author.id, clubId: club.id, stars: 4, text: 'x'.repeat(20) };
  return { ...(await insertRow(db, 'reviews', { ...defaults, ...columns })), isFriend };
}

async function getPage(club, query = {}) {
  return (await reader.api.get(`/clubs/${club.id}/reviews`, query)).body;
}

async function listAllPages(club, query) {
  const { reviews, next } = await getPage(club, query);
  return next ? [...reviews, ...(await listAllPages(club, { ...query, cursor: next }))] : reviews;
}

test('the pages hold each matching review once, friends first and then in sort order', async () => {
  const club = await insertClub(db);
  const course = await insertCourse(db, club);
  const columnsArbitrary = fc.record({
    isFriend: fc.boolean(),
    stars: fc.integer({ min: 1, max: 5 }),
    courseId: fc.constantFrom(null, course.id),
    createdAt: fc.nat(4).map((index) => `2026-05-01T10:00:00.00${index}4Z`),
  });
  const columnSets = fc.sample(columnsArbitrary, { seed: 1, numRuns: 40 });
  const reviews = await Promise.all(columnSets.map((columns) => insertReview(club, columns)));

  const queryArbitrary = fc.record({
    sort: fc.constantFrom('newest', 'highest', 'lowest'),
    stars: fc.constantFrom(undefined, undefined, 1, 5),
    targetId: fc.constantFrom(undefined, club.id, course.id),
    limit: fc.integer({ min: 3, max: 12 }),
  });
  const property = fc.asyncProperty(queryArbitrary, async (query) => {
    const starDirection = { newest: 0, highest: 1, lowest: -1 }[query.sort];
    const expectedReviews = reviews
      .filter(({ stars }) => !query.stars || stars === query.stars)
      .filter(({ courseId }) => !query.targetId || (courseId ?? club.id) === query.targetId)
      .sort(
        (first, second) =>
          second.isFriend - first.isFriend ||
          starDirection * (second.stars - first.stars) ||
          (first.createdAt + first.id < second.createdAt + second.id ? 1 : -1),
      );
    const listedReviews = await listAllPages(club, query);
    expect(listedReviews).toMatchObject(
      expectedReviews.map(({ id, isFriend }) => ({ id, isFriend })),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a review written between two pages does not shift the second', async () => {
  const club = await insertClub(db);
  const oldestReview = await insertReview(club, { createdAt: '2026-01-01' });
  await insertReview(club, { createdAt: '2026-02-01' });
  const { next } = await getPage(club, { limit: 1 });
  await insertReview(club, { createdAt: '2026-03-01' });
  expect((await getPage(club, { cursor: next })).reviews).toMatchObject([{ id: oldestReview.id }]);
});

test.each([
  { target: 'club', played: 'North', hasPlayed: true },
  { target: 'North', played: 'North', hasPlayed: true },
  { target: 'North', played: 'South', hasPlayed: false },
  { target: 'club', played: 'elsewhere', hasPlayed: false },
])('hasPlayed is $hasPlayed for a review of $target after a round on $played', async (testCase) => {
  const club = await insertClub(db);
  const courses = {
    North: await insertCourse(db, club, { name: 'North' }),
    South: await insertCourse(db, club, { name: 'South' }),
    elsewhere: await insertCourse(db, await insertClub(db)),
  };
  const { userId } = await insertReview(club, { courseId: courses[testCase.target]?.id });
  const courseId = courses[testCase.played].id;
  await insertRow(db, 'rounds', { userId, courseId, playedOn: '2026-05-01', totalStrokes: 90 });
  expect((await getPage(club)).reviews).toMatchObject([{ hasPlayed: testCase.hasPlayed }]);
});

test.each(['x', 'true_4_1', `true_4_9e15_${reader.id}`, `true_9_1_${reader.id}`])(
  'malformed cursor %# is refused',
  async (cursor) => {
    expect((await getPage(await insertClub(db), { cursor })).error.code).toBe('invalid_input');
  },
);
