import { insertRow } from '@marram/dev/database/rowFactories';
import { expect, test } from 'vitest';
import { getMediaUrls } from '../../src/services/media';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function updateNewUser(changes) {
  return (await server.createUser()).api.patch('/me', changes);
}

async function createPhotoUrl(user) {
  const media = await insertRow(server.db, 'media', {
    userId: user.id,
    width: 1,
    height: 1,
    placeholder: '',
  });
  return getMediaUrls(server.settings, media.id).thumbnailUrl;
}

test.each([
  {},
  { displayName: '李娜' },
  { displayName: "<b>O'Neill</b>" },
  { displayName: '😀'.repeat(40) },
  { homeName: 'Null Island', homeLat: 0, homeLng: 0 },
  { homeName: null, homeLat: null, homeLng: null },
  { mutedNotificationTypes: ['mention'] },
])('the update %j changes nothing else', async (changes) => {
  const { api } = await server.createUser();
  const { body: original } = await api.get('/me');
  await api.patch('/me', changes);
  expect((await api.get('/me')).body).toEqual({ ...original, ...changes });
});

test.each([
  { displayName: ' A ' },
  { displayName: 'A'.repeat(41) },
  { displayName: 'Two\nlines' },
  { displayName: '\u200b\u200b' },
  { handle: 'ab' },
  { handle: 'two words' },
  { homeLat: 56.3 },
  { homeLat: 56.3, homeLng: null },
  { homeLat: 91, homeLng: 0 },
  { mutedNotificationTypes: ['weather'] },
  { photoUrl: 'https://other.marram.test/me.jpg' },
])('the update %j gets 400', async (changes) => {
  expect((await updateNewUser(changes)).status).toBe(400);
});

test('the address, subject and handicap index cannot be set', async () => {
  const user = await server.createUser();
  const { body } = await user.api.patch('/me', {
    email: 'other@marram.test',
    authSubject: 'other',
    handicapIndex: 1,
  });
  expect(body).toMatchObject({ email: user.email, authSubject: null, handicapIndex: null });
});

test('a handle is stored in lower case without its "@"', async () => {
  expect((await updateNewUser({ handle: ' @Ada_L ' })).body.handle).toBe('ada_l');
});

test('of two concurrent claims to a handle, one gets 409', async () => {
  const responses = await Promise.all(
    ['contested', 'Contested'].map((handle) => updateNewUser({ handle })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a new home position without a name clears the previous name', async () => {
  expect((await updateNewUser({ homeLat: 56.3, homeLng: -2.8 })).body.homeName).toBeNull();
});

test("the user's own upload becomes the profile photo", async () => {
  const user = await server.createUser();
  const photoUrl = await createPhotoUrl(user);
  expect((await user.api.patch('/me', { photoUrl })).body.photoUrl).toBe(photoUrl);
});

test("another user's upload cannot be the profile photo", async () => {
  const photoUrl = await createPhotoUrl(await server.createUser());
  expect((await updateNewUser({ photoUrl })).status).toBe(400);
});
