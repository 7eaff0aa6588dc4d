import { SESSION_ENDED_CLOSE_CODE } from '@marram/core';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { openSocket } from './support/socketClient';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const peerServer = await startTestServer({ peer: server });

function setSessionIdleDays(userId, dayCount) {
  return server.db.execute(sql`
    UPDATE sessions SET last_used_at = now() - make_interval(days => ${dayCount})
    WHERE user_id = ${userId}`);
}

test('a bearer token identifies its user', async () => {
  const user = await server.createUser();
  expect((await user.api.get('/me')).body.id).toBe(user.id);
});

test('the sessions table does not contain the token', async () => {
  const user = await server.createUser();
  const rows = await server.db.queryRows(sql`SELECT * FROM sessions WHERE user_id = ${user.id}`);
  expect(JSON.stringify(rows)).not.toContain(user.token);
});

test('a token is rejected after sign-out', async () => {
  const user = await server.createUser();
  await user.api.post('/auth/signout');
  expect((await user.api.get('/me')).status).toBe(401);
});

test("sign-out evicts the token from another server's cache", async () => {
  const user = await server.createUser();
  const peerClient = peerServer.createClient(user.token);
  await peerClient.get('/me');
  await user.api.post('/auth/signout');
  await expect.poll(async () => (await peerClient.get('/me')).status).toBe(401);
});

test("sign-out closes the session's socket on another server", async () => {
  const user = await server.createUser();
  const { closeCode } = await openSocket(peerServer, user.token);
  await user.api.post('/auth/signout');
  expect(await closeCode).toBe(SESSION_ENDED_CLOSE_CODE);
});

test.each([
  [89, 200],
  [91, 401],
])('a token unused for %i days gets status %i', async (dayCount, expectedStatus) => {
  const user = await server.createUser();
  await setSessionIdleDays(user.id, dayCount);
  expect((await user.api.get('/me')).status).toBe(expectedStatus);
});

test('a socket upgrade with an unknown token gets 401', async () => {
  await expect(openSocket(server, 'unknown')).rejects.toThrow('401');
});
