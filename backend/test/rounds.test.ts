import { insertRatedCourse, insertTeeSet } from '@marram/dev/database/cardFactories';
import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { createRoundBody, getDate, getPassport, postRound } from './support/rounds';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const { db } = server;
const tee = await insertRatedCourse(db);
const club = await insertClub(db);
const lakes = await insertRatedCourse(db, { club, name: 'Lakes', holes: 9 });
const hills = await insertRatedCourse(db, { club, name: 'Hills', holes: 9 });

let golfer;
beforeEach(async () => {
  server.setTime(null);
  golfer = await server.createUser();
});

const patchRound = async (id, changes) => (await golfer.api.patch(`/rounds/${id}`, changes)).body;

describe('logging a round', () => {
  test('adds up the hole scores and caps them for the differential', async () => {
    const round = await postRound(golfer, { ...tee, holeScores: Array(18).fill(5).with(0, 12) });
    expect(round).toMatchObject({ totalStrokes: 97, adjustedGross: 94, differential: 22 });
  });

  test('on the back nine keeps holes 10 to 18 and half the rating', async () => {
    const round = await postRound(golfer, { ...tee, holesPlayed: 'back', totalStrokes: 44 });
    expect(round).toMatchObject({
      rating: 36,
      strokeIndexes: [10, 11, 12, 13, 14, 15, 16, 17, 18],
      differential: 16,
    });
  });

  test('on two nines scores them as one 18', async () => {
    const round = await postRound(golfer, { ...lakes, secondCourseId: hills.courseId });
    expect(round).toMatchObject({
      holeCount: 18,
      rating: 72,
      secondCourseName: 'Hills',
      differential: 18,
    });
  });

  test('from women’s tees uses their stroke indexes', async () => {
    const strokeIndexes = Array.from({ length: 18 }, (_, index) => 18 - index);
    const { id } = await insertTeeSet(db, { id: tee.courseId }, { gender: 'women', strokeIndexes });
    expect(await postRound(golfer, { ...tee, teeSetId: id })).toMatchObject({ strokeIndexes });
  });

  test('without tees enters the passport but not the handicap', async () => {
    const round = await postRound(golfer, { courseId: tee.courseId });
    expect([round.differential, (await getPassport(golfer)).roundCount]).toEqual([null, 1]);
  });

  test('of 12 holes has no differential', async () => {
    const round = await postRound(golfer, await insertRatedCourse(db, { holes: 12 }));
    expect(round.differential).toBeNull();
  });

  test('leaves the hole count unknown when nobody states it', async () => {
    const course = await insertCourse(db, club, { holes: null });
    expect((await postRound(golfer, { courseId: course.id })).holeCount).toBeNull();
  });

  test('accepts today’s date at a course that is ahead of UTC', async () => {
    const aucklandClub = await insertClub(db, { timeZone: 'Pacific/Auckland' });
    const course = await insertCourse(db, aucklandClub);
    server.setTime('2026-05-01T20:00:00Z');
    expect(
      (await postRound(golfer, { courseId: course.id, playedOn: '2026-05-02' })).playedOn,
    ).toBe('2026-05-02');
  });

  test.each([
    ['tomorrow’s date', { playedOn: '2026-05-02' }],
    ['no score', { totalStrokes: null }],
    ['fewer strokes than holes', { totalStrokes: 17 }],
    ['17 hole scores', { holeScores: Array(17).fill(4) }],
    [
      'a total that contradicts the hole scores',
      { holeScores: Array(18).fill(4), totalStrokes: 73 },
    ],
    ['a hole count that contradicts the card', { holeCount: 9, totalStrokes: 45 }],
    ['another course’s tees', { teeSetId: lakes.teeSetId }],
    ['a second nine after an 18', { secondCourseId: hills.courseId }],
    ['the back nine of a nine', { ...lakes, holesPlayed: 'back' }],
  ])('is refused with %s', async (_, fields) => {
    server.setTime('2026-05-01T20:00:00Z');
    expect((await golfer.api.post('/rounds', createRoundBody({ ...tee, ...fields }))).status).toBe(
      400,
    );
  });
});

describe('a replayed create', () => {
  test('makes one round when the requests race', async () => {
    const body = createRoundBody(tee);
    await Promise.all(Array.from({ length: 5 }, () => postRound(golfer, body)));
    expect((await getPassport(golfer)).roundCount).toBe(1);
  });

  test('does not undo an edit', async () => {
    const { id } = await postRound(golfer, tee);
    await patchRound(id, { totalStrokes: 85 });
    expect((await postRound(golfer, { ...tee, id })).totalStrokes).toBe(85);
  });

  test('does not restore a deleted round', async () => {
    const { id } = await postRound(golfer, tee);
    await golfer.api.delete(`/rounds/${id}`);
    await golfer.api.post('/rounds', createRoundBody({ ...tee, id }));
    expect((await getPassport(golfer)).roundCount).toBe(0);
  });
});

describe('editing a round', () => {
  test('to a new total drops its hole scores', async () => {
    const { id } = await postRound(golfer, { ...tee, holeScores: Array(18).fill(5) });
    expect(await patchRound(id, { totalStrokes: 80 })).toMatchObject({
      holeScores: null,
      differential: 8,
    });
  });

  test('to a new date keeps its hole scores', async () => {
    const { id, holeScores } = await postRound(golfer, { ...tee, holeScores: Array(18).fill(5) });
    expect(await patchRound(id, { playedOn: getDate(9) })).toMatchObject({ holeScores });
  });

  test('to no tees removes its differential', async () => {
    const { id } = await postRound(golfer, tee);
    expect(await patchRound(id, { teeSetId: null })).toMatchObject({
      teeName: null,
      differential: null,
    });
  });

  test('is the only way that it takes a changed rating', async () => {
    const reratedTee = await insertRatedCourse(db);
    const { id } = await postRound(golfer, { ...reratedTee, playedOn: getDate(5) });
    await db.execute(sql`UPDATE tee_sets SET rating = 70 WHERE id = ${reratedTee.teeSetId}`);
    await postRound(golfer, { ...tee, playedOn: getDate(1) });

    expect((await golfer.api.get(`/rounds/${id}`)).body.differential).toBe(18);
    expect((await patchRound(id, {})).differential).toBe(20);
  });

  test('keeps its rating after its tee set is deleted', async () => {
    const deletedTee = await insertRatedCourse(db);
    const { id } = await postRound(golfer, deletedTee);
    await db.execute(sql`DELETE FROM tee_sets WHERE id = ${deletedTee.teeSetId}`);
    expect(await patchRound(id, { totalStrokes: 82 })).toMatchObject({
      teeName: 'White',
      differential: 10,
    });
  });
});

test('the timeline pages through every round, newest first', async () => {
  const ids = [];
  for (const day of [3, 1, 2, 2, 2])
    ids.push((await postRound(golfer, { ...tee, playedOn: getDate(day) })).id);

  const listedIds = [];
  let cursor;
  do {
    const { body } = await golfer.api.get('/rounds', { limit: 2, cursor });
    listedIds.push(...body.rounds.map(({ id }) => id));
    cursor = body.next;
  } while (cursor);
  expect(listedIds).toEqual([ids[0], ids[4], ids[3], ids[2], ids[1]]);
});

test.each(['x', '2020-01-01_', '2020-02-31_1', '2020-01-01_1e30'])(
  'the cursor %s does not cause a server error',
  async (cursor) => {
    expect((await golfer.api.get('/rounds', { cursor })).status).toBeLessThan(500);
  },
);

test('no golfer can read or change another’s round', async () => {
  const round = await postRound(golfer, tee);
  const { api } = await server.createUser();
  const responses = [
    await api.get(`/rounds/${round.id}`),
    await api.patch(`/rounds/${round.id}`, { totalStrokes: 120 }),
    await api.delete(`/rounds/${round.id}`),
    await api.post('/rounds', createRoundBody({ ...tee, id: round.id })),
  ];
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 409]);
  expect((await api.get('/rounds')).body.rounds).toEqual([]);
  expect((await golfer.api.get('/rounds')).body.rounds).toEqual([round]);
});
