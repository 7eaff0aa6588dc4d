import { randomUUID } from 'node:crypto';
import { MAX_BAG_CLUBS } from '@marram/core';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function createClub(fields = {}) {
  return {
    id: randomUUID(),
    type: 'iron',
    marking: '7',
    brand: 'Dunlin',
    model: 'Forged',
    loft: 30.5,
    ...fields,
  };
}

/** Resolves to a new user, and a club in that user's bag for each of `models`. */
async function createBag(...models) {
  const user = await server.createUser();
  const clubs = models.map((model) => createClub({ model }));
  for (const club of clubs) await user.api.post('/me/bag', club);
  return { user, clubs };
}

const getClubs = async (user) => (await user.api.get('/me/bag')).body.clubs;
const getModels = async (user) => (await getClubs(user)).map((club) => club.model);

test('clubs are listed in the order they were added', async () => {
  const { user, clubs } = await createBag('A', 'B');
  expect(await getClubs(user)).toEqual(
    clubs.map((club, position) => ({ ...club, userId: user.id, position })),
  );
});

test('a club needs only an id and a type', async () => {
  const { user } = await createBag();
  const { body } = await user.api.post('/me/bag', { id: randomUUID(), type: 'putter' });
  expect(body.clubs).toMatchObject([{ type: 'putter', brand: '', loft: null }]);
});

test.each([{ type: 'spoon' }, { loft: 81 }, { loft: -1 }, { brand: 'x'.repeat(61) }])(
  'a club with %j gets 400',
  async (fields) => {
    const { user } = await createBag();
    expect((await user.api.post('/me/bag', createClub(fields))).status).toBe(400);
  },
);

test('concurrent replays of a create add one club', async () => {
  const { user } = await createBag();
  const club = createClub();
  await Promise.all([1, 2, 3, 4].map(() => user.api.post('/me/bag', club)));
  expect(await getClubs(user)).toHaveLength(1);
});

test('a replayed create does not undo an edit', async () => {
  const { user, clubs } = await createBag('A');
  await user.api.patch(`/me/bag/${clubs[0].id}`, { model: 'B' });
  await user.api.post('/me/bag', clubs[0]);
  expect(await getModels(user)).toEqual(['B']);
});

test('a replayed create does not restore a deleted club', async () => {
  const { user, clubs } = await createBag('A');
  await user.api.delete(`/me/bag/${clubs[0].id}`);
  expect(await user.api.post('/me/bag', clubs[0])).toMatchObject({
    status: 200,
    body: { clubs: [] },
  });
});

test('an edit of a deleted club gets 404', async () => {
  const { user, clubs } = await createBag('A');
  await user.api.delete(`/me/bag/${clubs[0].id}`);
  expect((await user.api.patch(`/me/bag/${clubs[0].id}`, { model: 'B' })).status).toBe(404);
});

test.each([{ brand: '' }, { loft: null }, { type: 'wedge', loft: 56 }])(
  'the edit %j leaves the other fields unchanged',
  async (changes) => {
    const { user, clubs } = await createBag('A');
    await user.api.patch(`/me/bag/${clubs[0].id}`, changes);
    expect(await getClubs(user)).toMatchObject([{ ...clubs[0], ...changes }]);
  },
);

test('a reorder sets the order', async () => {
  const { user, clubs } = await createBag('A', 'B', 'C');
  await user.api.put('/me/bag/order', { ids: [clubs[2].id, clubs[0].id, clubs[1].id] });
  expect(await getModels(user)).toEqual(['C', 'A', 'B']);
});

test('an outdated reorder skips deleted clubs and keeps unlisted ones', async () => {
  const { user, clubs } = await createBag('A', 'B', 'C', 'D');
  await user.api.delete(`/me/bag/${clubs[1].id}`);
  await user.api.put('/me/bag/order', { ids: [clubs[3].id, clubs[1].id] });
  expect(await getModels(user)).toEqual(['D', 'A', 'C']);
});

test('concurrent creates cannot exceed the size limit', async () => {
  const { user } = await createBag();
  await Promise.all(
    Array.from({ length: MAX_BAG_CLUBS + 3 }, () => user.api.post('/me/bag', createClub())),
  );
  expect(await getClubs(user)).toHaveLength(MAX_BAG_CLUBS);
});

test.each([
  ['a create with the same id', (api, id) => api.post('/me/bag', createClub({ id, model: 'X' }))],
  ['an edit', (api, id) => api.patch(`/me/bag/${id}`, { model: 'X' })],
  ['a delete', (api, id) => api.delete(`/me/bag/${id}`)],
  ['a reorder', (api, id) => api.put('/me/bag/order', { ids: [id] })],
  ['a read', (api) => api.get('/me/bag')],
])("%s neither reveals nor changes another user's bag", async (_name, sendRequest) => {
  const { user, clubs } = await createBag('Private A', 'Private B');
  const otherUser = await server.createUser();
  const { body } = await sendRequest(otherUser.api, clubs[1].id);
  expect(JSON.stringify(body)).not.toContain('Private');
  expect(await getModels(user)).toEqual(['Private A', 'Private B']);
});
