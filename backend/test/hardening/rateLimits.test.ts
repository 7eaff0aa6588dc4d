import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ environment: { REQUESTS_PER_MINUTE: '3' } });

async function sendRequests(api, path, count) {
  const responses = [];
  while (responses.length < count) responses.push(await api.get(path));
  return responses;
}

test('a request past REQUESTS_PER_MINUTE gets 429 with Retry-After', async () => {
  const responses = await sendRequests((await server.createUser()).api, '/me', 4);
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 429]);
  expect(Number(responses[3].headers.get('retry-after'))).toBeGreaterThan(0);
});

test("one user's requests do not count against another's limit", async () => {
  await sendRequests((await server.createUser()).api, '/me', 4);
  expect((await (await server.createUser()).api.get('/me')).status).toBe(200);
});

test('requests with unknown tokens are limited by IP address', async () => {
  const responses = await sendRequests(server.createClient('unknown'), '/me', 31);
  expect(responses.slice(-2).map(({ status }) => status)).toEqual([401, 429]);
});
