import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorReply, installFakeApi, NETWORK_ERROR } from '../../test/fakeApi';
import { createRoundWrite, OTHER_USER } from '../../test/sessionFixtures';
import { createSignedInStore, TEST_USER } from '../../test/testStore';
import { selectQueuedWrites, submitWrite } from '../queue';
import { sessionEnded } from '../session';
import { api } from './api';
import { readCachedResponse, writeCachedResponse } from './responseCache';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const ANDROID_MAX_TOTAL_BYTES = 6_000_000;
const QUEUE_RESERVE_BYTES = 1_000_000;

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    getCachedItem: build.query({ query: () => ({ url: '/item', offlineCacheKey: 'item' }) }),
  }),
});

jest.useFakeTimers();

/** Each call uses a new store, so only the device's storage carries over. */
async function fetchItem(reply, user = TEST_USER) {
  installFakeApi({ 'GET /item': reply });
  const store = await createSignedInStore({ user });
  const result = await store.dispatch(endpoints.getCachedItem.initiate());
  await jest.advanceTimersByTimeAsync(0);
  return result;
}

async function getStoredByteCounts() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([key, value]) => Buffer.byteLength(key + value));
}

test.each([
  ['a network error', NETWORK_ERROR],
  ['status 503', createErrorReply(503, 'Unavailable')],
])('%s gives the stored response, marked as outdated', async (_name, reply) => {
  await fetchItem({ name: 'Bluff' });
  expect((await fetchItem(reply)).data).toEqual({ name: 'Bluff', isOutdated: true });
});

test('a refusal is not hidden by the stored response', async () => {
  await fetchItem({ name: 'Bluff' });
  expect((await fetchItem(createErrorReply(404, 'Gone'))).error.status).toBe(404);
});

test('a response that the server has since refused does not return offline', async () => {
  await fetchItem({ name: 'Bluff' });
  await fetchItem(createErrorReply(404, 'Gone'));
  expect((await fetchItem(NETWORK_ERROR)).data).toBeUndefined();
});

test("one account cannot read another's stored response", async () => {
  await fetchItem({ name: 'Bluff' });
  expect((await fetchItem(NETWORK_ERROR, OTHER_USER)).data).toBeUndefined();
});

test('a late response does not overwrite that of a later request with the same key', async () => {
  const store = await createSignedInStore();
  let releaseOlderResponse;
  const olderResponse = new Promise((resolve) => (releaseOlderResponse = resolve));
  installFakeApi({
    'GET /item': jest.fn(() => ({ name: 'Newer' })).mockReturnValueOnce(olderResponse),
  });
  store.dispatch(endpoints.getCachedItem.initiate('older'));
  await store.dispatch(endpoints.getCachedItem.initiate('newer'));
  releaseOlderResponse({ name: 'Older' });
  await jest.advanceTimersByTimeAsync(0);
  expect(await readCachedResponse(TEST_USER.id, 'item')).toEqual({ name: 'Newer' });
});

test('a response that arrives after sign-out is not stored', async () => {
  const store = await createSignedInStore();
  installFakeApi({
    'GET /item'() {
      store.dispatch(sessionEnded('signedOut'));
      return { name: 'Bluff' };
    },
  });
  await store.dispatch(endpoints.getCachedItem.initiate());
  await jest.advanceTimersByTimeAsync(0);
  expect(await readCachedResponse(TEST_USER.id, 'item')).toBeNull();
});

test('a response too large for Android to read leaves no stored copy', async () => {
  await fetchItem({ name: 'Bluff' });
  await fetchItem({ name: '球'.repeat(ANDROID_MAX_VALUE_BYTES / 3) });
  expect(await readCachedResponse(TEST_USER.id, 'item')).toBeNull();
});

test('a round queued after caching 3,000 clubs survives a restart within the limits of Android', async () => {
  for (let index = 0; index < 3000; index += 1) {
    await writeCachedResponse(TEST_USER.id, `clubs/${index}`, { description: '球'.repeat(8000) });
  }
  installFakeApi({});
  const store = await createSignedInStore();
  await store.dispatch(submitWrite(createRoundWrite('round-1')));

  const byteCounts = await getStoredByteCounts();
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(
    ANDROID_MAX_TOTAL_BYTES - QUEUE_RESERVE_BYTES,
  );
  expect(selectQueuedWrites((await createSignedInStore()).getState())).toMatchObject([
    { entityId: 'round-1' },
  ]);
});

test('the least recently written response is evicted first', async () => {
  for (const key of ['first', 'second', 'first', 'third']) {
    await writeCachedResponse(TEST_USER.id, key, { text: 'x'.repeat(550_000) });
  }
  const responses = await Promise.all(
    ['first', 'second', 'third'].map((key) => readCachedResponse(TEST_USER.id, key)),
  );
  expect(responses.map((response) => response !== null)).toEqual([true, false, true]);
});
