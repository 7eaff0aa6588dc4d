import Toast from 'react-native-toast-message';
import { createErrorReply, installFakeApi, NETWORK_ERROR } from '../../test/fakeApi';
import { createRoundWrite, OTHER_USER } from '../../test/sessionFixtures';
import { createSignedInStore, TEST_USER } from '../../test/testStore';
import { sessionEnded, startSession } from '../session';
import { selectDrafts, selectQueuedWrites } from './queueSlice';
import { replayQueue, submitWrite } from './replay';

const REFUSAL = createErrorReply(400, 'That date is in the future.');

let store;

jest.useFakeTimers();

beforeEach(async () => {
  store = await createSignedInStore();
});

const getQueuedIds = () => selectQueuedWrites(store.getState()).map((write) => write.entityId);
const getSentIds = (requests) => requests.map((request) => request.body.id);
const createEdit = (body) => createRoundWrite('a', { method: 'PATCH', url: '/rounds/a', body });
const createDelete = () =>
  createRoundWrite('a', { method: 'DELETE', url: '/rounds/a', body: undefined });

async function queueOffline(...writes) {
  installFakeApi({});
  for (const write of writes) await store.dispatch(submitWrite(write));
}

/** Resolves to the requests that the replay sent. */
async function replayWith(handlers) {
  const requests = installFakeApi(handlers);
  await store.dispatch(replayQueue());
  return requests;
}

test("an accepted write resolves to the server's response and leaves the queue", async () => {
  installFakeApi({ 'POST /rounds': { differential: 14.2 } });
  expect(await store.dispatch(submitWrite(createRoundWrite('a')))).toEqual({
    status: 'synced',
    data: { differential: 14.2 },
  });
  expect(getQueuedIds()).toEqual([]);
});

test('writes replay in order after a restart, each edit as its own request', async () => {
  await queueOffline(createRoundWrite('a'), createEdit({ totalStrokes: 87 }), createDelete());
  store = await createSignedInStore();
  const handlers = { 'POST /rounds': {}, 'PATCH /rounds/a': {}, 'DELETE /rounds/a': '' };
  expect((await replayWith(handlers)).map((request) => request.route)).toEqual(
    Object.keys(handlers),
  );
});

test.each([
  ['a network error', NETWORK_ERROR],
  ['status 500', createErrorReply(500, 'Failed')],
  ['status 429', createErrorReply(429, 'Too many')],
])('%s keeps the write and does not send those behind it', async (_name, reply) => {
  await queueOffline(createRoundWrite('a'), createRoundWrite('b'));
  expect(getSentIds(await replayWith({ 'POST /rounds': reply }))).toEqual(['a']);
  expect(getQueuedIds()).toEqual(['a', 'b']);
});

test('concurrent submissions and replays send each write once', async () => {
  const requests = installFakeApi({ 'POST /rounds': {} });
  const thunks = [
    submitWrite(createRoundWrite('a')),
    replayQueue(),
    submitWrite(createRoundWrite('b')),
  ];
  await Promise.all(thunks.map((thunk) => store.dispatch(thunk)));
  expect(getSentIds(requests)).toEqual(['a', 'b']);
});

describe('a refused write', () => {
  test('shows its reason', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    await queueOffline(createRoundWrite('a'));
    await replayWith({ 'POST /rounds': REFUSAL });
    expect(showToast).toHaveBeenCalledWith({ type: 'error', text1: 'That date is in the future.' });
  });

  test('does not block the writes behind it', async () => {
    await queueOffline(createRoundWrite('a'), createRoundWrite('b'));
    await replayWith({ 'POST /rounds': ({ body }) => (body.id === 'a' ? REFUSAL : {}) });
    expect(getQueuedIds()).toEqual([]);
  });

  test('is kept as a draft across a restart', async () => {
    await queueOffline(createRoundWrite('a'));
    await replayWith({ 'POST /rounds': REFUSAL });
    expect(selectDrafts((await createSignedInStore()).getState())).toMatchObject([
      { body: { totalStrokes: 88 }, reason: 'That date is in the future.' },
    ]);
  });

  test('merges with the edits queued behind it into one draft', async () => {
    await queueOffline(
      createRoundWrite('a', { preview: 'Bluff' }),
      createEdit({ totalStrokes: 87 }),
    );
    await replayWith({ 'POST /rounds': REFUSAL, 'PATCH /rounds/a': createErrorReply(404, 'Gone') });
    expect(selectDrafts(store.getState())).toMatchObject([
      {
        method: 'POST',
        body: { id: 'a', totalStrokes: 87 },
        preview: 'Bluff',
        reason: 'That date is in the future.',
      },
    ]);
  });

  test('leaves no draft when a delete was queued behind it', async () => {
    await queueOffline(createRoundWrite('a'), createDelete());
    await replayWith({
      'POST /rounds': REFUSAL,
      'DELETE /rounds/a': createErrorReply(404, 'Gone'),
    });
    expect(selectDrafts(store.getState())).toEqual([]);
  });

  test('stops being a draft when it is resent', async () => {
    await queueOffline(createRoundWrite('a'));
    await replayWith({ 'POST /rounds': REFUSAL });
    await queueOffline(createRoundWrite('a'));
    expect(selectDrafts(store.getState())).toEqual([]);
  });
});

test('writes wait through an expired session and sync after the next sign-in', async () => {
  await queueOffline(createRoundWrite('a'));
  await replayWith({ 'POST /rounds': createErrorReply(401, 'Sign in.', 'unauthenticated') });
  expect(await replayWith({ 'POST /rounds': {} })).toEqual([]);
  await store.dispatch(startSession({ token: 'new-token', user: TEST_USER }));
  expect(getSentIds(await replayWith({ 'POST /rounds': {} }))).toEqual(['a']);
});

describe('when another user signs in during a replay', () => {
  /** Starts a replay of writes "a" and "b". Each response waits for releaseResponse[id](). */
  async function switchUserDuringReplay() {
    await queueOffline(createRoundWrite('a'), createRoundWrite('b'));
    const releaseResponse = {};
    const requests = installFakeApi({
      'POST /rounds': ({ body }) => new Promise((resolve) => (releaseResponse[body.id] = resolve)),
    });
    const replay = store.dispatch(replayQueue());
    store.dispatch(sessionEnded('signedOut'));
    await store.dispatch(startSession({ token: 'other-token', user: OTHER_USER }));
    return { requests, releaseResponse, replay };
  }

  test("the first user's remaining writes are not sent", async () => {
    const { requests, releaseResponse, replay } = await switchUserDuringReplay();
    releaseResponse.a();
    await replay;
    expect(getSentIds(requests)).toEqual(['a']);
  });

  test("the second user's write gets its own outcome", async () => {
    const { releaseResponse, replay } = await switchUserDuringReplay();
    const outcome = store.dispatch(submitWrite(createRoundWrite('c')));
    releaseResponse.a();
    await replay;
    releaseResponse.c();
    expect((await outcome).status).toBe('synced');
  });
});
