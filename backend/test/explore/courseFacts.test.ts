import { insertClub, insertCourse, insertRow } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { insertClubCourse, insertRankingList, insertReview, insertTeeSet } from './fixtures';

const server = await startTestServer();
const { db } = server;
const golfer = await server.createUser();

async function isMatch(course, filters = {}) {
  const { body } = await golfer.api.get('/clubs', { courseId: course.id, ...filters });
  return body.clubs.length === 1;
}

async function insertRankedCourse() {
  const course = await insertClubCourse(db);
  const { id: listId } = await insertRankingList(db);
  await insertRow(db, 'ranking_entries', { listId, courseId: course.id, rank: 1 });
  return course;
}

test("an editor's change to a club reaches the filters", async () => {
  const course = await insertClubCourse(db, { accessType: 'private' });
  await db.execute(sql`UPDATE clubs SET access_type = 'public' WHERE id = ${course.clubId}`);
  expect(await isMatch(course, { access: 'public' })).toBe(true);
});

test('a deleted club leaves the list', async () => {
  const course = await insertClubCourse(db);
  await db.execute(sql`DELETE FROM clubs WHERE id = ${course.clubId}`);
  const { pins } = (await golfer.api.get('/clubs/pins')).body;
  expect(pins.map((pin) => pin.courseId)).not.toContain(course.id);
});

test('moving a course changes the hole count of both clubs', async () => {
  const remainingCourse = await insertClubCourse(db);
  const movedCourse = await insertCourse(db, remainingCourse.club, { name: 'Nine', holes: 9 });
  const otherCourse = await insertClubCourse(db);
  await db.execute(
    sql`UPDATE courses SET club_id = ${otherCourse.clubId} WHERE id = ${movedCourse.id}`,
  );
  expect(await isMatch(remainingCourse, { holes: 27 })).toBe(false);
  expect(await isMatch(otherCourse, { holes: 27 })).toBe(true);
});

test("publishing a golfer's tee set makes it count", async () => {
  const course = await insertClubCourse(db);
  const teeSet = await insertTeeSet(db, course, { slope: 130, ownerId: golfer.id });
  await db.execute(sql`UPDATE tee_sets SET owner_id = NULL WHERE id = ${teeSet.id}`);
  expect(await isMatch(course, { minSlope: 125 })).toBe(true);
});

test('a hidden review no longer counts toward the rating filter', async () => {
  const course = await insertClubCourse(db);
  const review = await insertReview(db, { clubId: course.clubId, stars: 5 });
  await db.execute(sql`UPDATE reviews SET is_hidden = true WHERE id = ${review.id}`);
  expect(await isMatch(course, { minRating: 4 })).toBe(false);
});

test('deleting a ranking list unranks its courses', async () => {
  const course = await insertRankedCourse();
  await db.execute(sql`DELETE FROM ranking_lists`);
  expect(await isMatch(course, { ranked: true })).toBe(false);
});

test('truncating the ranking entries unranks their courses', async () => {
  const course = await insertRankedCourse();
  await db.execute(sql`TRUNCATE ranking_entries`);
  expect(await isMatch(course, { ranked: true })).toBe(false);
});

test('concurrent changes to different tables of one club all reach the filters', async () => {
  const list = await insertRankingList(db);
  for (let rank = 1; rank <= 15; rank += 1) {
    const club = await insertClub(db);
    const course = await insertCourse(db, club);
    await Promise.all([
      db.execute(sql`UPDATE clubs SET access_type = 'resort' WHERE id = ${club.id}`),
      insertCourse(db, club, { name: 'Nine', holes: 9 }),
      insertTeeSet(db, course, { slope: 130 }),
      insertReview(db, { userId: golfer.id, clubId: club.id, courseId: course.id, stars: 5 }),
      insertRow(db, 'ranking_entries', { listId: list.id, courseId: course.id, rank }),
    ]);
    const filters = { access: 'resort', holes: 27, minSlope: 130, minRating: 5, ranked: true };
    expect(await isMatch(course, filters)).toBe(true);
  }
});
