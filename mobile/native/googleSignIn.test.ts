import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { redirectSystemPath } from '../app/+native-intent';
import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) => crypto.hash('sha256', text, 'base64'),
  };
});

const REDIRECT_URI = 'test.marram.app:/oauthredirect';
const googleSignIn = createGoogleSignIn('client-id', 'test.marram.app');

/** The link by which Google answers the authorization request at `authUrl`. */
function createRedirect(authUrl, query = 'code=the-code') {
  return `${REDIRECT_URI}?state=${new URL(authUrl).searchParams.get('state')}&${query}`;
}

/** Runs a sign-in past all of its timeouts, so that one that would hang fails the test. */
async function runSignIn() {
  const [idToken] = await Promise.all([
    googleSignIn.requestIdToken(),
    jest.advanceTimersByTimeAsync(20_000),
  ]);
  return idToken;
}

beforeEach(() => {
  jest.useFakeTimers();
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: createRedirect(url),
  }));
  globalThis.fetch = jest.fn(async () =>
    Response.json({ access_token: 'unused', id_token: 'the-id-token' }),
  );
});

test('the code of a completed sign-in is exchanged for an ID token', async () => {
  expect(await runSignIn()).toBe('the-id-token');
  expect(Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body))).toEqual({
    grant_type: 'authorization_code',
    client_id: 'client-id',
    redirect_uri: REDIRECT_URI,
    code: 'the-code',
    code_verifier: expect.stringMatching(/^\w{43,128}$/),
  });
});

test('"dismiss" followed by the redirect still signs in', async () => {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const [, deliverLink] = Linking.addEventListener.mock.lastCall;
    setTimeout(() => deliverLink({ url: createRedirect(url) }), 300);
    return { type: 'dismiss' };
  });
  expect(await runSignIn()).toBe('the-id-token');
});

test.each(['dismiss', 'cancel'])('"%s" without a redirect is a cancellation', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await runSignIn()).toBeNull();
});

test('refusing consent is a cancellation', async () => {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: createRedirect(url, 'error=access_denied'),
  }));
  expect(await runSignIn()).toBeNull();
});

test('a redirect with another request’s state is rejected', async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: `${REDIRECT_URI}?state=other&code=the-code`,
  });
  await expect(runSignIn()).rejects.toMatchObject({ code: 'state_mismatch' });
});

test('a code exchange that never answers times out', async () => {
  fetch.mockReturnValue(new Promise(() => undefined));
  await expect(runSignIn()).rejects.toThrow('no ID token');
});

test('the router ignores the redirect, and no other link', () => {
  expect(redirectSystemPath({ path: `${REDIRECT_URI}?code=the-code` })).toBeNull();
  expect(redirectSystemPath({ path: 'marram://passport' })).toBe('marram://passport');
});
