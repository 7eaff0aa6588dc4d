import { randomUUID } from 'node:crypto';
import { createDevGoogleIssuer } from '@marram/dev/server/googleIssuer';
import { decodeJwt, errors, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createGoogleIssuer } from '../../src/gateways/googleIssuer';
import { signInWithGoogle } from '../../src/services/accounts/googleSignIn';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { signIdToken, gateway } = server.googleIssuer;

const createIdentity = () => ({ sub: randomUUID(), email: `${randomUUID()}@marram.test` });
const postIdToken = (idToken) => server.anonymous.post('/auth/google', { idToken });
const signIn = async (claims) => postIdToken(await signIdToken(claims));

test('a first sign-in creates a user with the subject and an empty display name', async () => {
  const { sub, email } = createIdentity();
  const { body } = await signIn({ sub, email, name: 'Ada Lovelace' });
  const { body: user } = await server.createClient(body.token).get('/me');
  expect(user).toMatchObject({ authSubject: sub, email, displayName: '' });
});

test('concurrent first sign-ins create one user', async () => {
  const identity = createIdentity();
  const responses = await Promise.all(Array.from({ length: 6 }, () => signIn(identity)));
  expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
});

test('the subject selects the account after its address changes', async () => {
  const identity = createIdentity();
  const { body } = await signIn(identity);
  const otherUser = await server.createUser();
  expect((await signIn({ ...identity, email: otherUser.email })).body.user.id).toBe(body.user.id);
});

test('a verified address links to its e-mail account', async () => {
  const user = await server.createUser();
  const { body } = await signIn({ sub: randomUUID(), email: user.email.toUpperCase() });
  expect(body.user.id).toBe(user.id);
});

test('an unverified address does not link to its e-mail account', async () => {
  const user = await server.createUser();
  const { body } = await signIn({ sub: randomUUID(), email: user.email, email_verified: false });
  expect(body.user.id).not.toBe(user.id);
});

test('an unverified address is not stored', async () => {
  const { body } = await signIn({ ...createIdentity(), email_verified: undefined });
  expect(body.user.email).toBeNull();
});

test('a second subject cannot take over a linked address', async () => {
  const identity = createIdentity();
  await signIn(identity);
  expect((await signIn({ ...identity, sub: randomUUID() })).status).toBe(409);
});

test.each([
  ['an expired token', () => signIdToken({ exp: Math.floor(Date.now() / 1000) - 1 })],
  ['a token without an expiry', () => signIdToken({ exp: undefined })],
  ['a token without a subject', () => signIdToken({ sub: undefined })],
  ['a token for another audience', () => signIdToken({ aud: 'another-app' })],
  ['a token from another issuer', () => signIdToken({ iss: 'https://other.marram.test' })],
  ['a token signed with another key', async () => (await createDevGoogleIssuer()).signIdToken()],
  ['an unsigned token', async () => new UnsecuredJWT(decodeJwt(await signIdToken())).encode()],
  ['text that is not a token', () => 'not a token'],
])('%s gets 401', async (_name, createToken) => {
  const response = await postIdToken(await createToken());
  expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_id_token' } } });
});

test('the release issuer refuses a dev token, even given the key that signed it', async () => {
  const googleIssuer = { names: createGoogleIssuer().names, getKey: gateway.getKey };
  const result = signInWithGoogle({ ...server.context, googleIssuer }, await signIdToken());
  await expect(result).rejects.toMatchObject({ code: 'invalid_id_token' });
});

test('a server without client ids refuses every token', async () => {
  const settings = { ...server.settings, GOOGLE_CLIENT_IDS: [] };
  const result = signInWithGoogle({ ...server.context, settings }, await signIdToken());
  await expect(result).rejects.toMatchObject({ status: 401, code: 'google_disabled' });
});

test('a failed key download gets 503', async () => {
  const googleIssuer = { ...gateway, getKey: () => Promise.reject(new errors.JWKSTimeout()) };
  const result = signInWithGoogle({ ...server.context, googleIssuer }, await signIdToken());
  await expect(result).rejects.toMatchObject({ status: 503 });
});
