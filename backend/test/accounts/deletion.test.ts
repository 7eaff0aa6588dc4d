import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { SESSION_ENDED_CLOSE_CODE } from '@marram/core';
import {
  insertClub,
  insertCourse,
  insertFriendship,
  insertRow,
} from '@marram/dev/database/rowFactories';
import sharp from 'sharp';
import sql, { raw } from 'sql-template-tag';
import { expect, test } from 'vitest';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const peerServer = await startTestServer({ peer: server });
const { db } = server;

/** Resolves to the response body, and fails the test unless the request succeeds. */
async function postAs(user, path, body?) {
  const response = await user.api.post(path, body);
  expect(response.body.error, path).toBeUndefined();
  return response.body;
}

function postReview(user, club, fields = {}) {
  const review = {
    targetType: 'club',
    targetId: club.id,
    stars: 5,
    text: 'Firm fairways and true greens.',
  };
  return postAs(user, '/reviews', { ...review, ...fields });
}

async function uploadPhoto(user) {
  const image = sharp({ create: { width: 32, height: 32, channels: 3, background: 'green' } });
  const form = new FormData();
  form.append('file', new Blob([await image.png().toBuffer()]), 'photo.png');
  return postAs(user, '/media', form);
}

async function addSignInRows(user) {
  await postAs(user, '/auth/email/code', { email: user.email });
  await postAs(user, '/auth/passkey/register/challenge');
  await insertRow(db, 'passkeys', {
    userId: user.id,
    credentialId: 'id',
    publicKey: 'key',
    signatureCount: 0,
  });
}

async function addPassportRows(user, text) {
  const course = await insertCourse(db, await insertClub(db));
  const teeSet = await insertRow(db, 'tee_sets', {
    courseId: course.id,
    ownerId: user.id,
    name: text,
    gender: 'men',
    unit: 'yd',
  });
  await postAs(user, '/rounds', {
    id: randomUUID(),
    courseId: course.id,
    teeSetId: teeSet.id,
    playedOn: '2026-05-01',
    totalStrokes: 88,
  });
  await postAs(user, '/me/bag', { id: randomUUID(), type: 'driver', model: text });
  await insertRow(db, 'tombstones', { userId: user.id, entityId: randomUUID() });
}

async function addClubPageRows(user, text) {
  const club = await insertClub(db);
  const otherReview = await postReview(await server.createUser(), club);
  await postReview(user, club, { text });
  await postAs(user, `/reviews/${otherReview.id}/reports`, { reason: 'other', details: text });
  await postAs(user, `/clubs/${club.id}/photos`, { mediaId: (await uploadPhoto(user)).id });
  await postAs(user, '/corrections', { clubId: club.id, topic: 'other', text });
  await user.api.put(`/me/saved-clubs/${club.id}`);
  await insertRow(db, 'deleted_hidden_reviews', { userId: user.id, targetId: club.id });
}

async function addSocialRows(user, text) {
  const [friend, invitee, stranger] = await Promise.all([1, 2, 3].map(() => server.createUser()));
  await insertFriendship(db, user, friend);
  await insertFriendship(db, invitee, user);
  await user.api.put(`/blocks/${stranger.id}`);

  const circleId = randomUUID();
  await postAs(user, '/circles', {
    id: circleId,
    name: 'Saturday four',
    inviteeIds: [friend.id, invitee.id],
  });
  await postAs(friend, `/circles/${circleId}/members`);
  const conversation = await postAs(user, '/conversations', { peerId: friend.id });
  for (const conversationId of [circleId, conversation.id]) {
    const path = `/conversations/${conversationId}/messages`;
    await postAs(user, path, { id: randomUUID(), text });
    const reply = await postAs(friend, path, {
      id: randomUUID(),
      text: `@${user.handle} at nine?`,
    });
    await user.api.put(`/conversations/${conversationId}/read-marker`, {
      sequence: reply.sequence,
    });
    await postAs(user, `/messages/${reply.id}/reports`, { reason: 'other', details: text });
  }
}

/** The tables that have a foreign key to users, or a column that is named like one. */
async function listUserTables() {
  const rows = await db.queryRows(sql`
    SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass
    UNION
    SELECT table_name::text FROM information_schema.columns
    JOIN pg_tables ON (schemaname, tablename) = (table_schema, table_name)
    WHERE table_schema = 'public' AND column_name LIKE '%user_id'`);
  return rows.map((row) => row.name);
}

async function listTablesMatching(pattern) {
  const tables = await db.queryRows(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const names = [];
  for (const { name } of tables) {
    const rowCount = await db.execute(
      sql`SELECT FROM ${raw(name)} AS record WHERE record::text ~ ${pattern}`,
    );
    if (rowCount > 0) names.push(name);
  }
  return names;
}

test("no table keeps a deleted user's id, address, name or text", async () => {
  const text = randomUUID();
  const user = await server.createUser({ displayName: text });
  for (const addRows of [addSignInRows, addPassportRows, addClubPageRows, addSocialRows])
    await addRows(user, text);
  const pattern = [user.id, user.email, text].join('|');
  const populatedTables = await listTablesMatching(pattern);
  const uncoveredTables = (await listUserTables()).filter(
    (name) => !populatedTables.includes(name),
  );
  expect(uncoveredTables, 'tables that this test must add a row to').toEqual([]);

  expect((await user.api.delete('/me')).status).toBe(204);
  expect(await listTablesMatching(pattern)).toEqual([]);
});

test("the user's photo files are deleted, and no others", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const [photo, otherPhoto] = [await uploadPhoto(user), await uploadPhoto(otherUser)];
  await user.api.delete('/me');
  const paths = (await readdir(server.settings.MEDIA_DIR, { recursive: true })).join('\n');
  expect(paths).not.toContain(photo.id);
  expect(paths).toContain(otherPhoto.id);
});

test("a club's average drops the deleted user's review", async () => {
  const club = await insertClub(db);
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  await postReview(user, club, { stars: 1 });
  await postReview(otherUser, club, { stars: 4 });
  await user.api.delete('/me');
  expect((await otherUser.api.get(`/clubs/${club.id}`)).body.rating).toMatchObject({
    average: 4,
    count: 1,
  });
});

test('the token is rejected immediately', async () => {
  const user = await server.createUser();
  await user.api.delete('/me');
  expect((await user.api.get('/rankings')).status).toBe(401);
});

test("the user's socket on another server closes", async () => {
  const user = await server.createUser();
  const { closeCode } = await openSocket(peerServer, user.token);
  await user.api.delete('/me');
  expect(await closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
});
