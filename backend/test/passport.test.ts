import { insertRatedCourse } from '@marram/dev/database/cardFactories';
import { insertClub, insertCourse, insertRow } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { getDate, getPassport, postRound } from './support/rounds';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const { db } = server;
const club = await insertClub(db, { name: 'Heath & <Gorse>' });
const tee = await insertRatedCourse(db, { club });
const courseIds = [];
for (let count = 1; count <= 10; count++) {
  courseIds.push((await insertCourse(db, club, { name: `Nine ${count}`, holes: 9 })).id);
}

let golfer;
beforeEach(async () => {
  golfer = await server.createUser({ displayName: '"><script>alert(1)</script>' });
});

const getBadgeCodes = async () => (await getPassport(golfer)).badges.map(({ code }) => code);
const getPlayedCourses = async () => (await golfer.api.get('/me/played-courses')).body.courses;

test('a new passport is empty and private', async () => {
  expect(await getPassport(golfer)).toEqual({
    handicapIndex: null,
    roundCount: 0,
    courseCount: 0,
    badges: [],
    shareUrl: null,
  });
});

describe('courses played', () => {
  test('count a course once', async () => {
    await postRound(golfer, { courseId: courseIds[0] });
    await postRound(golfer, { courseId: courseIds[0], secondCourseId: courseIds[0] });
    expect(await getPassport(golfer)).toMatchObject({ roundCount: 2, courseCount: 1 });
  });

  test('include both of two nines', async () => {
    await postRound(golfer, { courseId: courseIds[0], secondCourseId: courseIds[1] });
    expect(await getPassport(golfer)).toMatchObject({ roundCount: 1, courseCount: 2 });
  });

  test('follow a round that moves to another course', async () => {
    const { id } = await postRound(golfer, tee);
    await golfer.api.patch(`/rounds/${id}`, { courseId: courseIds[0] });
    expect(await getPlayedCourses()).toMatchObject([{ id: courseIds[0], roundCount: 1 }]);
  });

  test('return to the earlier date when the latest round is deleted', async () => {
    await postRound(golfer, { ...tee, playedOn: getDate(1) });
    const { id } = await postRound(golfer, { ...tee, playedOn: getDate(2) });
    await golfer.api.delete(`/rounds/${id}`);
    expect(await getPlayedCourses()).toMatchObject([{ roundCount: 1, lastPlayedOn: getDate(1) }]);
  });

  test('follow an editor who merges two courses in SQL', async () => {
    for (const courseId of [courseIds[0], courseIds[0], courseIds[1]])
      await postRound(golfer, { courseId });
    await db.execute(
      sql`UPDATE rounds SET course_id = ${courseIds[1]} WHERE course_id = ${courseIds[0]}`,
    );
    expect(await getPlayedCourses()).toMatchObject([{ id: courseIds[1], roundCount: 3 }]);
  });
});

describe('badges', () => {
  test('the first round earns one', async () => {
    await postRound(golfer, tee);
    expect(await getBadgeCodes()).toEqual(['first_round']);
  });

  test('the tenth course earns one', async () => {
    for (const courseId of courseIds.slice(1)) await postRound(golfer, { courseId });
    expect(await getBadgeCodes()).not.toContain('ten_courses');
    await postRound(golfer, { courseId: courseIds[0] });
    expect(await getBadgeCodes()).toContain('ten_courses');
  });

  test('the fifth ranked course earns one, however many lists rank the others', async () => {
    for (const year of [2025, 2026]) {
      const list = await insertRow(db, 'ranking_lists', {
        name: 'Top 100',
        publisher: 'Links Review',
        year,
      });
      for (const [index, courseId] of courseIds.slice(0, 5).entries()) {
        await insertRow(db, 'ranking_entries', { listId: list.id, rank: index + 1, courseId });
      }
    }
    for (const courseId of courseIds.slice(1, 7)) await postRound(golfer, { courseId });
    expect(await getBadgeCodes()).not.toContain('five_ranked_courses');
    await postRound(golfer, { courseId: courseIds[0] });
    expect(await getBadgeCodes()).toContain('five_ranked_courses');
  });

  test.each([
    [79, 'all', true],
    [80, 'all', false],
    [45, 'front', false],
  ])('a %i over holes "%s" is under 80: %s', async (totalStrokes, holesPlayed, expected) => {
    await postRound(golfer, { ...tee, totalStrokes, holesPlayed });
    expect((await getBadgeCodes()).includes('under_80')).toBe(expected);
  });

  test('an edit can earn one', async () => {
    const { id } = await postRound(golfer, tee);
    await golfer.api.patch(`/rounds/${id}`, { totalStrokes: 79 });
    expect(await getBadgeCodes()).toContain('under_80');
  });

  test('deleting the round revokes none', async () => {
    const { id } = await postRound(golfer, { ...tee, totalStrokes: 79 });
    await golfer.api.delete(`/rounds/${id}`);
    expect(await getBadgeCodes()).toEqual(['first_round', 'under_80']);
  });
});

describe('a shared passport', () => {
  const createLink = async () =>
    new URL((await golfer.api.post('/me/passport/share')).body.url).pathname;
  const getPage = async () => (await server.anonymous.get(await createLink())).body;

  test('has link-preview tags with the index and counts', async () => {
    for (const totalStrokes of [90, 87, 95]) await postRound(golfer, { ...tee, totalStrokes });
    expect(await getPage()).toContain(
      '<meta property="og:description" content="13.0 unofficial index · 1 course · 1 badge">',
    );
  });

  test('shows names as text', async () => {
    await postRound(golfer, tee);
    const page = await getPage();
    expect(page).toContain('Heath &amp; &lt;Gorse&gt;');
    expect(page).not.toContain('<script>');
  });

  test('exposes no account or round details', async () => {
    const round = await postRound(golfer, { ...tee, totalStrokes: 137 });
    const path = await createLink();
    const page = (await getPage()).replace(path, '');
    const privateValues = [
      golfer.id,
      golfer.email,
      golfer.handle,
      golfer.homeName,
      round.id,
      '2020',
      '137',
    ];
    expect(privateValues.filter((value) => page.includes(value))).toEqual([]);
  });

  test('keeps its link when it is shared again', async () => {
    expect(await createLink()).toBe(await createLink());
  });

  test('stays unreachable at a revoked link after it is shared again', async () => {
    const revokedPath = await createLink();
    await golfer.api.delete('/me/passport/share');
    await createLink();
    expect((await server.anonymous.get(revokedPath)).status).toBe(404);
  });

  test('has no token after it is revoked', async () => {
    await createLink();
    await golfer.api.delete('/me/passport/share');
    expect((await golfer.api.get('/me')).body.passportShareToken).toBeNull();
  });
});

test('deleting the account removes its rounds and the tees that they were played from', async () => {
  const { courseId, teeSetId } = await insertRatedCourse(db);
  await db.execute(sql`UPDATE tee_sets SET owner_id = ${golfer.id} WHERE id = ${teeSetId}`);
  for (const day of [1, 2, 3])
    await postRound(golfer, { courseId, teeSetId, playedOn: getDate(day) });

  await golfer.api.delete('/me');
  const remainingRows = await db.queryRows(sql`
    SELECT course_id FROM rounds WHERE user_id = ${golfer.id}
    UNION ALL SELECT course_id FROM played_courses WHERE user_id = ${golfer.id}
    UNION ALL SELECT course_id FROM tee_sets WHERE id = ${teeSetId}`);
  expect(remainingRows).toEqual([]);
});
