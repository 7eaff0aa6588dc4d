import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorReply, installFakeApi } from '../../test/fakeApi';
import { createRoundWrite, OTHER_USER } from '../../test/sessionFixtures';
import { createSignedInStore, createTestServices, TEST_USER } from '../../test/testStore';
import { writeCachedResponse } from '../api/responseCache';
import { preferencesChanged } from '../preferences';
import { submitWrite } from '../queue';
import { createStore } from '../store/createStore';
import {
  deleteAccount,
  restoreSession,
  selectSessionEndReason,
  selectToken,
  selectUser,
  sessionEnded,
  signOut,
  startSession,
  userUpdated,
} from '.';

let services;
let store;

jest.useFakeTimers();

beforeEach(async () => {
  installFakeApi({});
  services = createTestServices();
  store = await createSignedInStore({ services });
});

/** Resolves to the user that the next launch restores. */
async function restoreUser() {
  const restartedStore = createStore(services, []);
  await restartedStore.dispatch(restoreSession());
  return selectUser(restartedStore.getState());
}

async function signOutAndSettle() {
  store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(0);
}

async function readAllStorage() {
  await jest.advanceTimersByTimeAsync(0);
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

test('an offline launch restores the latest profile', async () => {
  const user = { ...TEST_USER, displayName: 'New Name' };
  store.dispatch(userUpdated(user));
  expect(await restoreUser()).toEqual(user);
});

test('the token is only in the secure store', async () => {
  const token = selectToken(store.getState());
  expect(await services.tokenStore.read()).toContain(token);
  expect(await readAllStorage()).not.toContain(token);
});

test('a token that outlived an uninstall restores no session', async () => {
  await AsyncStorage.clear();
  expect(await restoreUser()).toBeNull();
});

test('an unreadable secure store restores no session', async () => {
  services.tokenStore.read = () => Promise.reject(new Error('Keystore failure'));
  expect(await restoreUser()).toBeNull();
});

test("another user's late profile response is ignored", () => {
  store.dispatch(userUpdated(OTHER_USER));
  expect(selectUser(store.getState())).toEqual(TEST_USER);
});

describe('sign-out', () => {
  test('sends the token to the server to be revoked', async () => {
    const token = selectToken(store.getState());
    const requests = installFakeApi({ 'POST /auth/signout': '' });
    await signOutAndSettle();
    expect(requests).toMatchObject([
      { route: 'POST /auth/signout', config: { headers: { Authorization: `Bearer ${token}` } } },
    ]);
  });

  test('erases the token, the profile and the cache even when offline', async () => {
    await writeCachedResponse(TEST_USER.id, 'passport', {});
    await signOutAndSettle();
    expect(await readAllStorage()).toBe('');
    expect(await services.tokenStore.read()).toBeNull();
  });

  test('persists when the secure store cannot delete the token', async () => {
    services.tokenStore.clear = () => Promise.reject(new Error('Keystore failure'));
    await signOutAndSettle();
    expect(await restoreUser()).toBeNull();
  });

  test('is not reported as an expiry when the server has already ended the session', async () => {
    installFakeApi({ 'POST /auth/signout': createErrorReply(401, 'Sign in.', 'unauthenticated') });
    await signOutAndSettle();
    expect(selectSessionEndReason(store.getState())).toBe('signedOut');
  });

  test('leaves the next user with none of the previous state', async () => {
    store.dispatch(preferencesChanged({ gender: 'women' }));
    await store.dispatch(submitWrite(createRoundWrite('round-1')));
    await signOutAndSettle();
    await store.dispatch(startSession({ token: 'other-token', user: OTHER_USER }));
    expect(store.getState().preferences).toEqual({});
    expect(store.getState().queue.writes).toEqual([]);
  });
});

describe('account deletion', () => {
  test.each([
    ['', () => ''],
    [
      ' when a concurrent request gets 401 first',
      () => void store.dispatch(sessionEnded('expired')),
    ],
  ])('erases the queue and the preferences%s', async (_name, reply) => {
    store.dispatch(preferencesChanged({ gender: 'women' }));
    await store.dispatch(submitWrite(createRoundWrite('round-1')));
    installFakeApi({ 'DELETE /me': reply });
    await store.dispatch(deleteAccount(TEST_USER.id));
    expect(await readAllStorage()).toBe('');
  });

  test('keeps the session when the server fails', async () => {
    installFakeApi({ 'DELETE /me': createErrorReply(500, 'Try again.') });
    expect(await store.dispatch(deleteAccount(TEST_USER.id))).toMatchObject({
      message: 'Try again.',
    });
    expect(await restoreUser()).toEqual(TEST_USER);
  });
});
