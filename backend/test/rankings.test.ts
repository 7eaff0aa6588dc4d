import { randomUUID } from 'node:crypto';
import { insertClub, insertCourse, insertRow } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const { db } = server;
const user = await server.createUser();
const club = await insertClub(db, { name: 'Cormorant Point' });
const bluffCourse = await insertCourse(db, club, { name: 'Bluff' });
const duneCourse = await insertCourse(db, club, { name: 'Dune' });

beforeEach(() => db.execute(sql`DELETE FROM ranking_lists`));

async function insertList(entries, year = 2026) {
  const list = await insertRow(db, 'ranking_lists', {
    name: 'Top 100',
    publisher: 'Links Review',
    year,
  });
  for (const entry of entries)
    await insertRow(db, 'ranking_entries', { listId: list.id, ...entry });
  return list;
}

const getEntries = async (list, viewer = user) =>
  (await viewer.api.get(`/rankings/${list.id}`)).body.entries;

test('lists come newest first, with their publisher and year', async () => {
  const [olderList, newerList] = [await insertList([], 2017), await insertList([], 2025)];
  expect((await user.api.get('/rankings')).body.lists).toEqual([newerList, olderList]);
});

test('each list gives its own ranks in order', async () => {
  await insertList([{ rank: 1, courseId: bluffCourse.id }], 2017);
  const list = await insertList([
    { rank: 100, courseId: bluffCourse.id },
    { rank: 9, courseId: duneCourse.id },
  ]);
  expect(await getEntries(list)).toMatchObject([
    {
      rank: 9,
      courseId: duneCourse.id,
      clubId: club.id,
      name: 'Dune',
      clubName: 'Cormorant Point',
      lat: club.lat,
      lng: club.lng,
    },
    { rank: 100, name: 'Bluff' },
  ]);
});

test('an entry without a matched course keeps its rank and printed name', async () => {
  const list = await insertList([
    { rank: 4, printedName: 'Lost Links', printedPlace: 'Mullen, NE' },
  ]);
  expect(await getEntries(list)).toMatchObject([
    { rank: 4, name: 'Lost Links', printedPlace: 'Mullen, NE', clubId: null, lat: null },
  ]);
});

test('isPlayed marks only the courses that the caller has played', async () => {
  const list = await insertList([
    { rank: 1, courseId: bluffCourse.id },
    { rank: 2, courseId: duneCourse.id },
  ]);
  const [player, otherPlayer] = [await server.createUser(), await server.createUser()];
  const round = { playedOn: '2026-05-01', totalStrokes: 88 };
  await player.api.post('/rounds', { ...round, id: randomUUID(), courseId: duneCourse.id });
  await otherPlayer.api.post('/rounds', { ...round, id: randomUUID(), courseId: bluffCourse.id });
  expect((await getEntries(list, player)).map((entry) => entry.isPlayed)).toEqual([false, true]);
});

test('a list without entries is empty', async () => {
  expect(await getEntries(await insertList([]))).toEqual([]);
});

test('an unknown list gets 404', async () => {
  expect((await user.api.get(`/rankings/${randomUUID()}`)).status).toBe(404);
});
