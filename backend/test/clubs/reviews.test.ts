import { randomUUID } from 'node:crypto';
import { toStarRating } from '@marram/core';
import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const TEXT = 'Firm greens and a warm welcome.';
const server = await startTestServer();
const { db } = server;
const reader = await server.createUser();
let author, club, course;

beforeEach(async () => {
  author = await server.createUser();
  club = await insertClub(db);
  course = await insertCourse(db, club);
});

function postReview(fields = {}, user = author) {
  const defaults = { targetType: 'club', targetId: club.id, stars: 4, text: TEXT };
  return user.api.post('/reviews', { ...defaults, ...fields });
}

async function createReview(fields?, user?) {
  return (await postReview(fields, user)).body;
}

async function getClub(user = author) {
  return (await user.api.get(`/clubs/${club.id}`)).body;
}

function hideReview(review) {
  return db.execute(sql`UPDATE reviews SET is_hidden = true WHERE id = ${review.id}`);
}

describe('writing', () => {
  test.each([
    ['19 characters', { text: 'x'.repeat(19) }, 400],
    ['20 characters', { text: 'x'.repeat(20) }, 201],
    ['2,000 emoji', { text: '😀'.repeat(2000) }, 201],
    ['2,001 characters', { text: 'x'.repeat(2001) }, 400],
    ['text padded with spaces', { text: `Good${' '.repeat(30)}` }, 400],
    ['0 stars', { stars: 0 }, 400],
    ['6 stars', { stars: 6 }, 400],
    ['4.5 stars', { stars: 4.5 }, 400],
    ["a club's id as a course", { targetType: 'course' }, 404],
  ])('a review with %s', async (_name, fields, expectedStatus) => {
    expect((await postReview(fields)).status).toBe(expectedStatus);
  });

  test('a club and its course are separate targets', async () => {
    await postReview();
    expect((await postReview({ targetType: 'course', targetId: course.id })).status).toBe(201);
  });

  test('one of several concurrent reviews of a target is stored', async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => postReview()));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  });

  test('concurrent replays of one id all succeed and count once', async () => {
    const id = randomUUID();
    const responses = await Promise.all(Array.from({ length: 3 }, () => postReview({ id })));
    expect(responses.map(({ body }) => body.id)).toEqual([id, id, id]);
    expect((await getClub()).rating.count).toBe(1);
  });

  test('a replay does not undo an edit', async () => {
    const { id } = await createReview();
    await author.api.patch(`/reviews/${id}`, { stars: 2 });
    expect(await createReview({ id })).toMatchObject({ stars: 2, text: TEXT });
  });

  test('a replay does not revive a deleted review', async () => {
    const { id } = await createReview();
    await author.api.delete(`/reviews/${id}`);
    expect((await postReview({ id })).status).toBe(409);
    expect((await getClub()).ownReviews).toEqual([]);
  });

  test('a target can be reviewed again after a deletion', async () => {
    await author.api.delete(`/reviews/${(await createReview()).id}`);
    expect((await postReview()).status).toBe(201);
  });

  test('another user can neither replace, edit nor delete a review', async () => {
    const { id } = await createReview();
    const responses = [
      await postReview({ id, stars: 1 }, reader),
      await reader.api.patch(`/reviews/${id}`, { stars: 1 }),
      await reader.api.delete(`/reviews/${id}`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([409, 404, 404]);
    expect((await getClub()).rating).toEqual({ average: 4, count: 1 });
  });
});

describe('averages', () => {
  test('the average follows a create, an edit and a delete', async () => {
    await postReview({ stars: 5 }, reader);
    const { id } = await createReview({ stars: 4 });
    expect((await getClub()).rating).toEqual({ average: 4.5, count: 2 });
    await author.api.patch(`/reviews/${id}`, { stars: 2 });
    expect((await getClub()).rating).toEqual({ average: 3.5, count: 2 });
    await author.api.delete(`/reviews/${id}`);
    expect((await getClub()).rating).toEqual({ average: 5, count: 1 });
  });

  test("a course's review does not count toward its club", async () => {
    await postReview({ targetType: 'course', targetId: course.id });
    expect(await getClub()).toMatchObject({
      rating: { average: null, count: 0 },
      courses: [{ rating: { average: 4, count: 1 }, starCounts: [0, 0, 0, 1, 0] }],
    });
  });

  test("Explore's rating filter follows an edit at once", async () => {
    const isListed = async () => {
      const { body } = await reader.api.get('/clubs', {
        near: '36.6,-121.9',
        minRating: 4.5,
        limit: 100,
      });
      return body.clubs.some(({ id }) => id === club.id);
    };
    const { id } = await createReview({ stars: 5 });
    expect(await isListed()).toBe(true);
    await author.api.patch(`/reviews/${id}`, { stars: 3 });
    expect(await isListed()).toBe(false);
  });

  test("deleting an account removes the user's stars", async () => {
    await postReview();
    await author.api.delete('/me');
    expect((await getClub(reader)).rating).toEqual({ average: null, count: 0 });
  });

  test('the app and the database round an average alike', async () => {
    const starCountsArbitrary = fc.array(fc.nat(12), { minLength: 5, maxLength: 5 });
    const property = fc.asyncProperty(starCountsArbitrary, async (starCounts) => {
      const { average } = await db.queryRow(sql`SELECT average_ratings(${starCounts}) AS average`);
      expect(toStarRating(starCounts).average).toBe(average);
    });
    await fc.assert(property, { seed: 1, examples: [[[0, 0, 0, 13, 7]], [[0, 0, 0, 0, 0]]] });
  });
});

describe('moderation', () => {
  function listOpenReports(review) {
    return db.queryRows(sql`SELECT * FROM open_reports WHERE review_id = ${review.id}`);
  }

  test('a second report by one user replaces the first', async () => {
    const review = await createReview();
    await reader.api.post(`/reviews/${review.id}/reports`, { reason: 'spam' });
    await reader.api.post(`/reviews/${review.id}/reports`, {
      reason: 'other',
      details: 'Wrong club',
    });
    expect(await listOpenReports(review)).toMatchObject([
      { reason: 'other', details: 'Wrong club', reviewText: TEXT },
    ]);
  });

  test('an author cannot report their own review', async () => {
    const { id } = await createReview();
    expect((await author.api.post(`/reviews/${id}/reports`, { reason: 'spam' })).status).toBe(400);
  });

  test('hiding a review closes its reports', async () => {
    const review = await createReview();
    await reader.api.post(`/reviews/${review.id}/reports`, { reason: 'spam' });
    await hideReview(review);
    expect(await listOpenReports(review)).toEqual([]);
  });

  test('a hidden review is neither listed nor counted, even after an edit', async () => {
    const review = await createReview();
    await hideReview(review);
    await author.api.patch(`/reviews/${review.id}`, { stars: 1 });
    expect((await reader.api.get(`/clubs/${club.id}/reviews`)).body.reviews).toEqual([]);
    expect((await getClub()).starCounts).toEqual([0, 0, 0, 0, 0]);
  });

  test('the author sees that the review is hidden', async () => {
    await hideReview(await createReview());
    expect((await getClub()).ownReviews).toMatchObject([{ isHidden: true }]);
  });

  describe('after its author deletes a hidden review', () => {
    beforeEach(async () => {
      const review = await createReview();
      await hideReview(review);
      await author.api.delete(`/reviews/${review.id}`);
    });

    test('the next review of that target starts hidden', async () => {
      expect(await createReview()).toMatchObject({ isHidden: true });
    });

    test('a review of another target is visible', async () => {
      const review = await createReview({ targetType: 'course', targetId: course.id });
      expect(review).toMatchObject({ isHidden: false });
    });

    test('later reviews are visible once an editor has restored one', async () => {
      const { id } = await createReview();
      await db.execute(sql`UPDATE reviews SET is_hidden = false WHERE id = ${id}`);
      await author.api.delete(`/reviews/${id}`);
      expect(await createReview()).toMatchObject({ isHidden: false });
    });
  });
});
