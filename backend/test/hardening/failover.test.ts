import { randomUUID } from 'node:crypto';
import { addDaysToDate } from '@marram/core';
import { insertClub, insertCourse, insertFriendship } from '@marram/dev/database/rowFactories';
import { startReleaseServer } from '@marram/dev/server/releaseServer';
import sql, { raw } from 'sql-template-tag';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createFeedKey } from '../../src/services/feedKeys';
import { createApiClient } from '../support/apiClient';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const WRITE_COUNT = 60;
const APPLICATION_NAME = 'release_under_test';

// The test server provides the database and fixtures. The failures hit two release processes.
const { db, settings, createUser } = await startTestServer();
const environment = {
  DATABASE_URL: settings.DATABASE_URL,
  MEDIA_DIR: settings.MEDIA_DIR,
  PGAPPNAME: APPLICATION_NAME,
};
const [killedServer, survivingServer] = await Promise.all([
  startReleaseServer(environment),
  startReleaseServer(environment),
]);
afterAll(() => Promise.all([killedServer.stop(), survivingServer.stop()]));

const [user, friend] = [await createUser(), await createUser()];
await insertFriendship(db, user, friend);
const conversation = (await user.api.post('/conversations', { peerId: friend.id })).body;
const clubs = await Promise.all(Array.from({ length: WRITE_COUNT }, () => insertClub(db)));
const course = await insertCourse(db, clubs[0]);
const feedKey = await createFeedKey(db, course.clubId);
const date = addDaysToDate(new Date().toISOString().slice(0, 10), 2);
const dayPath = `/feeds/courses/${course.id}/days/${date}`;
const ids = clubs.map(() => randomUUID());

function terminateDatabaseConnections() {
  return db.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${APPLICATION_NAME}`);
}

let attemptCount = 0;
let acknowledgedCount = 0;

/** Alternates between the servers, as a load balancer does, and retries as the app's queue does. */
async function sendUntilAcknowledged(token, method, path, body) {
  await vi.waitFor(
    async () => {
      attemptCount += 1;
      const { url } = attemptCount % 2 === 0 ? killedServer : survivingServer;
      const response = await createApiClient(url, token)[method](path, body);
      expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
    },
    { timeout: 20_000, interval: 10 },
  );
  acknowledgedCount += 1;
}

function addSlot(id) {
  const batch = {
    generatedAt: new Date().toISOString(),
    upsert: [{ id, time: '07:40', openSpots: 4 }],
  };
  return sendUntilAcknowledged(feedKey, 'patch', dayPath, batch);
}

const WRITERS = [
  addSlot,
  (id) =>
    sendUntilAcknowledged(user.token, 'post', '/rounds', {
      id,
      courseId: course.id,
      playedOn: '2026-05-01',
      totalStrokes: 85,
    }),
  (id, index) =>
    sendUntilAcknowledged(user.token, 'post', '/reviews', {
      id,
      targetType: 'club',
      targetId: clubs[index].id,
      stars: 4,
      text: id,
    }),
  (id) =>
    sendUntilAcknowledged(user.token, 'post', `/conversations/${conversation.id}/messages`, {
      id,
      text: id,
    }),
];

function guessCode(server) {
  return createApiClient(server.url).post('/auth/email', { email: user.email, code: '000000' });
}

async function injectFailures() {
  const waitForWrites = (count) =>
    vi.waitUntil(() => acknowledgedCount >= count, { timeout: 60_000, interval: 1 });
  await waitForWrites(WRITE_COUNT);
  await terminateDatabaseConnections();
  await waitForWrites(WRITE_COUNT * 2);
  killedServer.process.kill('SIGKILL');
  await waitForWrites(WRITE_COUNT * 3);
  await terminateDatabaseConnections();
}

beforeAll(async () => {
  for (let index = 0; index < 5; index += 1)
    await Promise.all([killedServer, survivingServer].map(guessCode));
  await sendUntilAcknowledged(feedKey, 'put', dayPath, {
    generatedAt: new Date().toISOString(),
    slots: [],
  });
  const writeLoops = WRITERS.map(async (write) => {
    for (const [index, id] of ids.entries()) await write(id, index);
  });
  await Promise.all([...writeLoops, injectFailures()]);
});

test.each(['rounds', 'reviews', 'messages'])(
  'every acknowledged row of %s is stored once',
  async (table) => {
    const rows = await db.queryRows(sql`SELECT id FROM ${raw(table)}`);
    expect(rows.map(({ id }) => id).sort()).toEqual(ids.toSorted());
  },
);

test('every acknowledged slot is stored once', async () => {
  const { courses } = (await user.api.get('/teetimes', { clubId: course.clubId, date })).body;
  expect(courses[0].slots.map(({ id }) => id).sort()).toEqual(ids.toSorted());
});

test('the passport counts each round once', async () => {
  expect((await user.api.get('/me/passport')).body.roundCount).toBe(WRITE_COUNT);
});

test('wrong guesses on the killed server still count toward the sign-in limit', async () => {
  expect((await guessCode(survivingServer)).status).toBe(429);
});

test('an open socket receives events again after its server loses the database', async () => {
  const socket = await openSocket(survivingServer, user.token);
  await socket.subscribe(`teetimes:${course.id}:${date}`);
  await terminateDatabaseConnections();
  await socket.waitForEvent({ type: 'resync' }, socket.events.length);

  await addSlot('after-reconnect');
  expect(await socket.waitForEvent({ type: 'slot_upsert' })).toMatchObject({
    slot: { id: 'after-reconnect' },
  });
});

test('SIGTERM stops a server with exit code 0', async () => {
  await survivingServer.stop();
  expect(survivingServer.process.exitCode).toBe(0);
});
