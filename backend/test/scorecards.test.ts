import { insertCourseWithHoles, insertTeeSet } from '@marram/dev/database/cardFactories';
import { insertClub, insertCourse, insertRow } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const { db } = server;
const golfer = await server.createUser();
const otherGolfer = await server.createUser();

async function getCard(courseId, user = golfer) {
  return (await user.api.get(`/courses/${courseId}/holes`)).body;
}

describe('GET /courses/:id/holes', () => {
  test('answers 404 for an unknown course', async () => {
    expect((await golfer.api.get(`/courses/${crypto.randomUUID()}/holes`)).status).toBe(404);
  });

  test('invents no holes for a course without a card', async () => {
    const course = await insertCourse(db, await insertClub(db));
    expect(await getCard(course.id)).toMatchObject({ teeSets: [], holes: [] });
  });

  test('gives a metric tee’s lengths as printed, and in yards by hole', async () => {
    const course = await insertCourseWithHoles(db, { holes: 2 });
    const teeSet = await insertTeeSet(db, course, { unit: 'm', lengths: [337, null] });
    const { teeSets, holes } = await getCard(course.id);
    expect(teeSets[0].lengths).toEqual([337, null]);
    expect(holes.map((hole) => hole.yardsByTee)).toEqual([{ [teeSet.id]: 369 }, {}]);
  });

  test('gives the ends of a hole’s line as its tee and green', async () => {
    const course = await insertCourse(db, await insertClub(db));
    await insertRow(db, 'holes', {
      courseId: course.id,
      number: 1,
      line: '[[-121.9,36.6],[-121.9,36.602],[-121.901,36.603]]',
    });
    expect((await getCard(course.id)).holes).toMatchObject([
      { par: null, teeLng: -121.9, teeLat: 36.6, greenLng: -121.901, greenLat: 36.603 },
    ]);
  });

  test('lists the longest tee first', async () => {
    const course = await insertCourseWithHoles(db, { holes: 1 });
    await insertTeeSet(db, course, { name: '57', lengths: [380] });
    await insertTeeSet(db, course, { name: 'Gold/Blue', unit: 'm', lengths: [370] });
    expect((await getCard(course.id)).teeSets.map(({ name }) => name)).toEqual(['Gold/Blue', '57']);
  });

  test('includes the club’s other nines with a nine', async () => {
    const club = await insertClub(db);
    const lakes = await insertCourseWithHoles(db, { club, name: 'Lakes', holes: 9 });
    await insertCourseWithHoles(db, { club, name: 'Hills', holes: 9 });
    await insertCourseWithHoles(db, { club, name: 'Championship' });
    expect((await getCard(lakes.id)).relatedCards.map(({ course }) => course.name)).toEqual([
      'Hills',
    ]);
  });
});

describe('an editor’s SQL', () => {
  test('cannot repeat a stroke index', async () => {
    const course = await insertCourseWithHoles(db, { holes: 2 });
    await expect(insertTeeSet(db, course, { strokeIndexes: [1, 1] })).rejects.toThrow(
      'stroke_indexes_are_distinct',
    );
  });

  test('updates the date of a tee set whose figures it changes', async () => {
    const course = await insertCourseWithHoles(db, { holes: 2 });
    const { id } = await insertTeeSet(db, course, { updatedAt: '2020-06-01T00:00:00Z' });
    await db.execute(sql`UPDATE tee_sets SET slope = 120 WHERE id = ${id}`);
    expect((await getCard(course.id)).teeSets[0].updatedAt).not.toMatch(/^2020/);
  });
});

describe('a golfer’s own tee set', () => {
  async function createInput(overrides = {}) {
    const course = await insertCourseWithHoles(db, { holes: 9 });
    const figures = { rating: 35.2, slope: 121, par: 36, lengths: Array(9).fill(null) };
    return {
      id: crypto.randomUUID(),
      courseId: course.id,
      name: 'Yellow',
      gender: 'men',
      unit: 'yd',
      ...figures,
      ...overrides,
    };
  }

  async function addTeeSet() {
    const input = await createInput();
    expect((await golfer.api.post('/tee-sets', input)).status).toBe(200);
    return input;
  }

  const publishTeeSet = (id) =>
    db.execute(sql`UPDATE tee_sets SET owner_id = NULL WHERE id = ${id}`);

  test('is on their card at once', async () => {
    const input = await addTeeSet();
    expect((await getCard(input.courseId)).teeSets).toMatchObject([{ ...input, isOwn: true }]);
  });

  test('is hidden from other golfers', async () => {
    const { courseId } = await addTeeSet();
    expect(await getCard(courseId, otherGolfer)).toMatchObject({ teeSets: [] });
  });

  test('cannot be read, edited, deleted or played by another golfer', async () => {
    const input = await addTeeSet();
    const round = {
      id: crypto.randomUUID(),
      courseId: input.courseId,
      teeSetId: input.id,
      playedOn: '2026-05-01',
      totalStrokes: 44,
    };
    const responses = [
      await otherGolfer.api.post('/tee-sets', input),
      await otherGolfer.api.put(`/tee-sets/${input.id}`, input),
      await otherGolfer.api.delete(`/tee-sets/${input.id}`),
      await otherGolfer.api.post('/rounds', round),
    ];
    expect(responses.map(({ status }) => status)).toEqual([409, 404, 404, 400]);
  });

  test('is everyone’s once an editor publishes it', async () => {
    const { id, courseId } = await addTeeSet();
    await publishTeeSet(id);
    expect((await getCard(courseId, otherGolfer)).teeSets).toMatchObject([{ id, isOwn: false }]);
  });

  test('can no longer be edited once it is published', async () => {
    const input = await addTeeSet();
    await publishTeeSet(input.id);
    expect((await golfer.api.put(`/tee-sets/${input.id}`, input)).status).toBe(403);
  });

  test('keeps an edit when its creation is replayed', async () => {
    const input = await addTeeSet();
    await golfer.api.put(`/tee-sets/${input.id}`, { ...input, slope: 125 });
    await golfer.api.post('/tee-sets', input);
    expect((await getCard(input.courseId)).teeSets).toMatchObject([{ slope: 125 }]);
  });

  test('stays deleted when its creation is replayed', async () => {
    const input = await addTeeSet();
    await golfer.api.delete(`/tee-sets/${input.id}`);
    await golfer.api.post('/tee-sets', input);
    expect((await getCard(input.courseId)).teeSets).toEqual([]);
  });

  test('answers an edit after its deletion with the code "deleted"', async () => {
    const input = await addTeeSet();
    await golfer.api.delete(`/tee-sets/${input.id}`);
    expect((await golfer.api.put(`/tee-sets/${input.id}`, input)).body.error.code).toBe('deleted');
  });

  test('cannot repeat the name of another of theirs', async () => {
    const input = { ...(await addTeeSet()), id: crypto.randomUUID(), name: 'yellow' };
    expect((await golfer.api.post('/tee-sets', input)).status).toBe(409);
  });

  test.each([
    ['a repeated stroke index', { strokeIndexes: [1, 2, 3, 4, 5, 6, 7, 8, 8] }],
    ['an 18-hole rating on a nine', { rating: 70.4 }],
    ['a rating in hundredths', { rating: 35.25 }],
    ['pars that do not add up to its par', { pars: Array(9).fill(3) }],
    ['another hole count than the course’s', { lengths: Array(10).fill(300) }],
    ['a slope of 156', { slope: 156 }],
  ])('is refused with %s', async (_, overrides) => {
    expect((await golfer.api.post('/tee-sets', await createInput(overrides))).status).toBe(400);
  });
});
