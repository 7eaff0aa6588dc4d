import { randomUUID } from 'node:crypto';
import { insertClub } from '@marram/dev/database/rowFactories';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { routes } from '../../src/routes';
import { createFeedKey } from '../../src/services/feedKeys';
import { startTestServer } from '../support/testServer';
import { createRouteTable, PRIVATE_TEXT } from './routeTable';

const BOUNDARY_VALUES = [
  null,
  '',
  -1,
  0,
  0.5,
  2 ** 31,
  1e300,
  [],
  {},
  '\'"\\%_',
  'é'.repeat(2500),
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  randomUUID(),
];

const server = await startTestServer();
const { requests, tokens } = await createRouteTable(server);
const strangerTokens = {
  user: (await server.createUser()).token,
  feed: await createFeedKey(server.db, (await insertClub(server.db)).id),
};

const cases = routes.map((route) => {
  const name = `${route.method.toUpperCase()} ${route.path}`;
  const access = route.access ?? 'user';
  return { name, route, access, token: tokens[access], ...requests[name] };
});
const closedCases = cases.filter(({ access }) => access !== 'public');
const bodyCases = cases.filter(({ route }) => route.body);
const jsonCases = bodyCases.filter(({ body }) => typeof body === 'object');

function sendCase({ route, token, params, query, body }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const headers = { 'content-type': route.bodyParser?.contentType ?? 'application/json' };
  return server
    .createClient(token)
    .sendRequest(route.method, path, { query, ...(route.body && { body, headers }) });
}

/** One copy of `value` for each of its leaves, with that leaf replaced. Arrays vary their first item. */
function replaceEachLeaf(value, replacement) {
  if (typeof value !== 'object') return [replacement];
  if (Array.isArray(value))
    return replaceEachLeaf(value[0], replacement).map((item) => value.with(0, item));
  return Object.keys(value).flatMap((key) =>
    replaceEachLeaf(value[key], replacement).map((child) => ({ ...value, [key]: child })),
  );
}

/** One copy of the case for each path parameter, query parameter and body field. */
function replaceEachInput(testCase, replacement) {
  const { route, params, query, body } = testCase;
  const listNames = (schema) =>
    Object.keys(
      (schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties) ?? {},
    );
  // A repeated id would return the stored row before the other fields are used.
  const replaceId = (variant) =>
    variant?.id && variant.id === body.id ? { ...variant, id: randomUUID() } : variant;
  return [
    ...listNames(route.params).map((name) => ({ params: { ...params, [name]: replacement } })),
    ...listNames(route.query).map((name) => ({ query: { ...query, [name]: replacement } })),
    ...(route.body ? replaceEachLeaf(body, replacement) : []).map((variant) => ({
      body: replaceId(variant),
    })),
  ].map((change) => ({ ...testCase, ...change }));
}

function expectClientError({ status, body }) {
  expect(Math.floor(status / 100), JSON.stringify(body)).toBe(4);
  // The public passport page answers in HTML.
  expect(typeof body === 'string' ? body : body.error.message).toMatch(/\w+ \w+/);
}

test('the table lists every route', () => {
  expect(Object.keys(requests).sort()).toEqual(cases.map(({ name }) => name).sort());
});

test.each(closedCases)('$name refuses a request without a token', async (testCase) => {
  expect((await sendCase({ ...testCase, token: undefined })).status).toBe(401);
});

test.each(closedCases)('$name refuses the other kind of bearer token', async (testCase) => {
  const token = testCase.access === 'user' ? tokens.feed : tokens.user;
  expect((await sendCase({ ...testCase, token })).status).toBe(401);
});

test.each(cases.filter(({ isOwned }) => isOwned))(
  "$name refuses another caller's ids",
  async (testCase) => {
    expectClientError(await sendCase({ ...testCase, token: strangerTokens[testCase.access] }));
  },
);

test.each(cases.filter(({ route }) => route.method === 'get'))(
  "$name shows no other user's private text",
  async (testCase) => {
    const { body } = await sendCase({ ...testCase, token: strangerTokens[testCase.access] });
    expect(JSON.stringify(body)).not.toContain(PRIVATE_TEXT);
  },
);

test.each(cases.filter(({ route }) => route.params))(
  '$name refuses malformed ids',
  async (testCase) => {
    const params = Object.fromEntries(
      Object.keys(testCase.params).map((name) => [name, 'not-an-id']),
    );
    expectClientError(await sendCase({ ...testCase, params }));
  },
);

const inputCases = cases.filter(({ route }) => route.params || route.query || route.body);

test.each(inputCases)('$name refuses a NUL character in any input', async (testCase) => {
  for (const variant of replaceEachInput(testCase, 'a\0b'))
    expectClientError(await sendCase(variant));
});

test.each(jsonCases)('$name refuses an oversized body', async (testCase) => {
  const body = { ...testCase.body, padding: 'a'.repeat(3_000_000) };
  expect((await sendCase({ ...testCase, body })).status).toBe(413);
});

test.each(jsonCases)('$name refuses a deeply nested body', async (testCase) => {
  const { body } = await sendCase({ ...testCase, body: '['.repeat(20_000) + ']'.repeat(20_000) });
  expect(body.error.message).toContain('nested');
});

test.each(bodyCases)('$name refuses a truncated body', async (testCase) => {
  expectClientError(await sendCase({ ...testCase, body: '{"id": "' }));
});

test.each(inputCases)('$name answers boundary values without a server error', async (testCase) => {
  for (const variant of BOUNDARY_VALUES.flatMap((value) => replaceEachInput(testCase, value))) {
    const { params, query, body } = variant;
    expect(
      (await sendCase(variant)).status,
      JSON.stringify({ params, query, body }).slice(0, 600),
    ).toBeLessThan(500);
  }
});
