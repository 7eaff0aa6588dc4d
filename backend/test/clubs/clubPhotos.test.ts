import { existsSync } from 'node:fs';
import { insertClub } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { getMediaDirectory } from '../../src/gateways/mediaFiles';
import { deleteUnusedMedia } from '../../src/services/media';
import { startTestServer } from '../support/testServer';
import { downloadMedia, storeMedia } from './photoFixtures';

const server = await startTestServer();
const { db } = server;
const visitor = await server.createUser();
let owner, club, photo;

beforeEach(async () => {
  owner = await server.createUser({ displayName: 'Ada Byrne' });
  club = await insertClub(db);
  photo = await storeMedia(server, owner);
  await addPhoto(owner, photo);
});

function addPhoto(user, media) {
  return user.api.post(`/clubs/${club.id}/photos`, { mediaId: media.id });
}

async function getClub() {
  return (await visitor.api.get(`/clubs/${club.id}`)).body;
}

function hasFiles() {
  return existsSync(getMediaDirectory(server.settings.MEDIA_DIR, photo.id));
}

function hidePhoto() {
  return db.execute(sql`UPDATE club_photos SET is_hidden = true WHERE id = ${photo.id}`);
}

function insertPhotos(count) {
  return db.execute(sql`
    WITH uploads AS (
      INSERT INTO media (user_id, width, height, placeholder)
      SELECT ${owner.id}, 1, 1, '' FROM generate_series(1, ${count}) RETURNING id, user_id
    )
    INSERT INTO club_photos (id, user_id, club_id) SELECT id, user_id, ${club.id} FROM uploads`);
}

test("a golfer's photo is on the club with its credit", async () => {
  expect((await getClub()).golferPhotos).toMatchObject([{ ...photo, displayName: 'Ada Byrne' }]);
});

test('adding the same upload again changes nothing', async () => {
  expect((await addPhoto(owner, photo)).status).toBe(204);
  expect((await getClub()).golferPhotoCount).toBe(1);
});

test("another user's upload cannot be added", async () => {
  expect((await addPhoto(visitor, await storeMedia(server, owner))).status).toBe(400);
});

test('a user can add 30 photos to a club', async () => {
  await insertPhotos(29);
  expect((await addPhoto(owner, await storeMedia(server, owner))).body.error.code).toBe(
    'limit_reached',
  );
});

test('paging returns each photo once', async () => {
  await insertPhotos(49);
  const firstPage = (await visitor.api.get(`/clubs/${club.id}/photos`)).body;
  const lastPage = (await visitor.api.get(`/clubs/${club.id}/photos`, { cursor: firstPage.next }))
    .body;
  const photoIds = [...firstPage.photos, ...lastPage.photos].map(({ id }) => id);
  expect([photoIds.length, new Set(photoIds).size, lastPage.next]).toEqual([50, 50, null]);
});

test('removing a photo deletes its files', async () => {
  await owner.api.delete(`/photos/${photo.id}`);
  expect((await getClub()).golferPhotos).toEqual([]);
  expect(hasFiles()).toBe(false);
});

test('removing a photo keeps files that the profile also uses', async () => {
  await owner.api.patch('/me', { photoUrl: photo.thumbnailUrl });
  await owner.api.delete(`/photos/${photo.id}`);
  expect(hasFiles()).toBe(true);
});

test('only its owner can remove a photo', async () => {
  expect((await visitor.api.delete(`/photos/${photo.id}`)).status).toBe(404);
  expect(hasFiles()).toBe(true);
});

test('a club photo is not deleted as unused', async () => {
  await db.execute(sql`UPDATE media SET created_at = '2020-01-01' WHERE id = ${photo.id}`);
  await deleteUnusedMedia(server.context);
  expect(hasFiles()).toBe(true);
});

test("deleting an account deletes the user's club photos", async () => {
  await owner.api.delete('/me');
  expect((await getClub()).golferPhotoCount).toBe(0);
  expect(hasFiles()).toBe(false);
});

test('a reported photo reaches the editors', async () => {
  await visitor.api.post(`/photos/${photo.id}/reports`, { reason: 'offensive' });
  const report = await db.queryRow(sql`SELECT * FROM open_reports WHERE photo_id = ${photo.id}`);
  expect(server.settings.PUBLIC_URL + report.photoPath).toBe(photo.url);
});

test('a hidden photo is neither listed nor served', async () => {
  await hidePhoto();
  expect(await getClub()).toMatchObject({ golferPhotos: [], golferPhotoCount: 0 });
  expect((await downloadMedia(server, photo.url)).response.status).toBe(404);
});

test('removing a hidden photo that the profile also uses does not serve it again', async () => {
  await owner.api.patch('/me', { photoUrl: photo.thumbnailUrl });
  await hidePhoto();
  await owner.api.delete(`/photos/${photo.id}`);
  expect((await downloadMedia(server, photo.url)).response.status).toBe(404);
});
