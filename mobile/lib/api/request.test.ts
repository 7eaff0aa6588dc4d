import axios, { AxiosError } from 'axios';
import { createErrorReply, installFakeApi, NETWORK_ERROR } from '../../test/fakeApi';
import { createSignedInStore, TEST_USER } from '../../test/testStore';
import { selectSessionEndReason, selectToken, startSession } from '../session';
import { sendRequest } from './request';

const EXPIRED_REPLY = createErrorReply(401, 'Sign in to continue.', 'unauthenticated');

async function requestClubs() {
  const store = await createSignedInStore();
  return { store, ...(await store.dispatch(sendRequest({ url: '/clubs' }))) };
}

test('a request has the bearer token and a 15 s timeout', async () => {
  const requests = installFakeApi({ 'GET /clubs': {} });
  const { store } = await requestClubs();
  expect(requests[0].config).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: `Bearer ${selectToken(store.getState())}` },
  });
});

test.each([
  ['a network error', 'offline', NETWORK_ERROR],
  ['status 500', 'server', createErrorReply(500, 'Failed')],
  ['status 429', 'server', createErrorReply(429, 'Too many')],
  ['status 400', 'refused', createErrorReply(400, 'Invalid')],
  ['a wrong password', 'refused', createErrorReply(401, 'Wrong', 'wrong_password')],
])('%s has the kind "%s" and keeps the session', async (_name, expectedKind, reply) => {
  installFakeApi({ 'GET /clubs': reply });
  const { store, error } = await requestClubs();
  expect(error.kind).toBe(expectedKind);
  expect(selectToken(store.getState())).not.toBeNull();
});

test('a timeout has its own kind', async () => {
  axios.defaults.adapter = () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT));
  expect((await requestClubs()).error.kind).toBe('timeout');
});

test.each([200, 401, 404, 502])(
  "a proxy's HTML page with status %i is a server error",
  async (status) => {
    axios.defaults.adapter = async (config) => {
      const response = { status, data: '<html></html>', headers: {}, config };
      if (status === 200) return response;
      throw new AxiosError('Request failed', undefined, config, null, response);
    };
    expect((await requestClubs()).error.kind).toBe('server');
  },
);

test('a rejected token ends the session as expired', async () => {
  installFakeApi({ 'GET /clubs': EXPIRED_REPLY });
  const { store } = await requestClubs();
  expect(selectSessionEndReason(store.getState())).toBe('expired');
});

test('a late rejection of the previous token keeps the new session', async () => {
  const store = await createSignedInStore();
  installFakeApi({
    async 'GET /clubs'() {
      await store.dispatch(startSession({ token: 'new-token', user: TEST_USER }));
      return EXPIRED_REPLY;
    },
  });
  await store.dispatch(sendRequest({ url: '/clubs' }));
  expect(selectToken(store.getState())).toBe('new-token');
});
