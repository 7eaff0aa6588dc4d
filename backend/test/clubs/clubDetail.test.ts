import { randomUUID } from 'node:crypto';
import {
  insertClub,
  insertCourse,
  insertFriendship,
  insertRow,
  insertRows,
  insertUser,
} from '@marram/dev/database/rowFactories';
import { insertTeeSheet } from '@marram/dev/database/teeSheets';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db } = server;
let user, club;

beforeEach(async () => {
  server.setTime('2027-05-15T13:00:00Z');
  user = await server.createUser();
  club = await insertClub(db);
});

async function getClub(query?) {
  return (await user.api.get(`/clubs/${club.id}`, query)).body;
}

async function getConnections({ id } = club) {
  return (await user.api.get(`/clubs/${id}/connections`)).body;
}

async function insertRank(course, rank, year) {
  const list = await insertRow(db, 'ranking_lists', {
    name: randomUUID(),
    publisher: 'Test',
    year,
  });
  await insertRow(db, 'ranking_entries', { listId: list.id, courseId: course.id, rank });
}

function insertRound(player, course, columns = {}) {
  const defaults = { playedOn: '2026-05-01', holeCount: 18, totalStrokes: 90 };
  return insertRow(db, 'rounds', {
    userId: player.id,
    courseId: course.id,
    ...defaults,
    ...columns,
  });
}

describe('GET /clubs/:id', () => {
  test('an unknown club is not found', async () => {
    expect((await user.api.get(`/clubs/${randomUUID()}`)).status).toBe(404);
  });

  test('unknown facts are null', async () => {
    await insertCourse(db, club, { holes: null });
    expect(await getClub()).toMatchObject({
      accessType: null,
      description: null,
      rating: { average: null, count: 0 },
      courses: [{ holes: null, par: null, lengthYards: null, tees: [], hasGeometry: false }],
      ranks: [],
    });
  });

  test('courses are ordered by rank, then by name, with short courses last', async () => {
    await insertCourse(db, club, { name: 'Cradle', holes: 9 });
    await insertCourse(db, club, { name: 'No. 10' });
    await insertCourse(db, club, { name: 'No. 3' });
    await insertRank(await insertCourse(db, club, { name: 'No. 4' }), 30, 2025);
    const names = (await getClub()).courses.map(({ name }) => name);
    expect(names).toEqual(['No. 4', 'No. 3', 'No. 10', 'Cradle']);
  });

  test('ranks come from every list, newest list first', async () => {
    const course = await insertCourse(db, club);
    await insertRank(course, 8, 2017);
    await insertRank(course, 38, 2025);
    expect((await getClub()).ranks).toMatchObject([
      { courseId: course.id, rank: 38, year: 2025 },
      { courseId: course.id, rank: 8, year: 2017 },
    ]);
  });

  test.each([
    [9, 36],
    [8, null],
  ])('a nine with %i known par 4s has the par %s', async (knownCount, expectedPar) => {
    const { id: courseId } = await insertCourse(db, club, { holes: 9 });
    const holes = Array.from({ length: knownCount }, (_, index) => ({
      courseId,
      number: index + 1,
      par: 4,
    }));
    await insertRows(db, 'holes', holes);
    expect((await getClub()).courses[0].par).toBe(expectedPar);
  });

  test("another user's private tee set is left out", async () => {
    const { id: courseId } = await insertCourse(db, club);
    const teeSet = { courseId, name: 'Blue', gender: 'men', unit: 'yd', slope: 120 };
    await insertRow(db, 'tee_sets', { ...teeSet, rating: 70.1, ownerId: user.id });
    await insertRow(db, 'tee_sets', { ...teeSet, rating: 75, ownerId: (await insertUser(db)).id });
    expect((await getClub()).courses[0].tees).toMatchObject([{ rating: 70.1 }]);
  });

  test('the tee times of the requested date are included', async () => {
    const course = await insertCourse(db, club);
    const slots = [{ id: 'a', time: '07:40', openSpots: 4 }];
    await insertTeeSheet(db, course.id, '2027-05-16', slots, {
      now: server.context.getCurrentTime(),
    });
    const { teeTimes } = await getClub({ date: '2027-05-16' });
    expect(teeTimes.courses).toMatchObject([{ courseId: course.id, slots: [{ time: '07:40' }] }]);
  });

  test.each([
    ['2027-05-19T06:59:00Z', 1],
    ['2027-05-19T07:01:00Z', 0],
  ])('at %s, %i notices that end on 18 May in California remain', async (time, expectedCount) => {
    const dates = { startsOn: '2027-05-10', endsOn: '2027-05-18' };
    await insertRow(db, 'club_notices', { clubId: club.id, text: 'Greens aerated', ...dates });
    server.setTime(time);
    expect((await getClub()).notices).toHaveLength(expectedCount);
  });
});

describe('GET /clubs/:id/connections', () => {
  test('the best round is the lowest 18, although a nine has fewer strokes', async () => {
    const course = await insertCourse(db, club);
    await insertRound(user, course, { totalStrokes: 91 });
    await insertRound(user, course, { totalStrokes: 84 });
    await insertRound(user, course, { totalStrokes: 41, holeCount: 9 });
    await insertRound(user, course, { totalStrokes: 50, holeCount: null });
    await insertRound(await insertUser(db), course, { totalStrokes: 70 });
    expect(await getConnections()).toMatchObject({
      roundCount: 4,
      bestRound: { totalStrokes: 84 },
    });
  });

  test('only friends who have played the club are listed, once each', async () => {
    const [player, nonPlayer, stranger] = [
      await insertUser(db),
      await insertUser(db),
      await insertUser(db),
    ];
    await insertFriendship(db, user, player);
    await insertFriendship(db, user, nonPlayer);
    for (const name of ['North', 'South']) {
      const course = await insertCourse(db, club, { name });
      await insertRound(player, course);
      await insertRound(stranger, course);
    }
    expect((await getConnections()).friends).toMatchObject([{ id: player.id }]);
  });

  test('nearby clubs are within 100 km, by great-circle distance', async () => {
    const origin = await insertClub(db, { lat: 60, lng: 0 });
    await insertClub(db, { name: '33 km north', lat: 60.3, lng: 0 });
    await insertClub(db, { name: '28 km east', lat: 60, lng: 0.5 });
    await insertClub(db, { name: '111 km south', lat: 59, lng: 0 });
    const names = (await getConnections(origin)).nearbyClubs.map(({ name }) => name);
    expect(names).toEqual(['28 km east', '33 km north']);
  });
});

describe('saved clubs', () => {
  test('a club saved twice is listed once', async () => {
    await user.api.put(`/me/saved-clubs/${club.id}`);
    await user.api.put(`/me/saved-clubs/${club.id}`);
    expect((await user.api.get('/me/saved-clubs')).body.clubs).toMatchObject([{ id: club.id }]);
    expect((await getClub()).isSaved).toBe(true);
  });

  test("removing a saved club leaves another user's list alone", async () => {
    const otherUser = await server.createUser();
    await otherUser.api.put(`/me/saved-clubs/${club.id}`);
    await user.api.put(`/me/saved-clubs/${club.id}`);
    await user.api.delete(`/me/saved-clubs/${club.id}`);
    expect((await getClub()).isSaved).toBe(false);
    expect((await otherUser.api.get('/me/saved-clubs')).body.clubs).toHaveLength(1);
  });

  test('an unknown club cannot be saved', async () => {
    expect((await user.api.put(`/me/saved-clubs/${randomUUID()}`)).status).toBe(404);
  });
});

describe('corrections', () => {
  const correction = { topic: 'scorecard', text: 'The 4th is now a par 5.' };

  test('a correction is stored for the editors', async () => {
    const body = { ...correction, clubId: club.id, courseId: (await insertCourse(db, club)).id };
    await user.api.post('/corrections', body);
    const rows = await db.queryRows(sql`SELECT * FROM corrections WHERE user_id = ${user.id}`);
    expect(rows).toMatchObject([{ ...body, resolvedAt: null }]);
  });

  test("a correction cannot name another club's course", async () => {
    const course = await insertCourse(db, await insertClub(db));
    const body = { ...correction, clubId: club.id, courseId: course.id };
    expect((await user.api.post('/corrections', body)).status).toBe(404);
  });
});
