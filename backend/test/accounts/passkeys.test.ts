import { afterEach, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createAuthenticator } from './softwareAuthenticator';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`;

const server = await startTestServer({
  environment: {
    IOS_APP_ID: 'A1B2C3D4E5.test.marram',
    ANDROID_PACKAGE: 'test.marram',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});

afterEach(() => server.setTime(null));

const getRegistrationOptions = async (user) =>
  (await user.api.post('/auth/passkey/register/challenge')).body;
const postRegistration = (user, registration) =>
  user.api.post('/auth/passkey/register/verify', registration);
const getSignInOptions = async () => (await server.anonymous.post('/auth/passkey/challenge')).body;
const postAssertion = (assertion) => server.anonymous.post('/auth/passkey/verify', assertion);

async function createPasskeyUser() {
  const user = await server.createUser();
  const authenticator = createAuthenticator(server.settings.PUBLIC_URL);
  const registration = authenticator.createRegistration(await getRegistrationOptions(user));
  const { status, body: passkey } = await postRegistration(user, registration);
  expect(status).toBe(201);
  const signChallenge = async (overrides?) =>
    authenticator.createAssertion(await getSignInOptions(), overrides);
  return { user, authenticator, registration, passkey, signChallenge };
}

test('a registered passkey signs its user in', async () => {
  const { user, signChallenge } = await createPasskeyUser();
  const { body } = await postAssertion(await signChallenge());
  expect((await server.createClient(body.token).get('/me')).body.id).toBe(user.id);
});

test('the list shows when a passkey was last used', async () => {
  const { user, passkey, signChallenge } = await createPasskeyUser();
  await postAssertion(await signChallenge());
  const { body } = await user.api.get('/auth/passkey/credentials');
  expect(body.passkeys).toEqual([{ ...passkey, lastUsedAt: expect.any(String) }]);
});

test('a sign-in challenge works once, also under concurrent requests', async () => {
  const assertion = await (await createPasskeyUser()).signChallenge();
  const responses = await Promise.all([1, 2, 3].map(() => postAssertion(assertion)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('a challenge expires after five minutes', async () => {
  const { signChallenge } = await createPasskeyUser();
  server.setTime('2027-05-01T12:00:00Z');
  const assertion = await signChallenge();
  server.setTime('2027-05-01T12:05:00Z');
  expect((await postAssertion(assertion)).status).toBe(401);
});

test.each([
  [{ origin: ANDROID_ORIGIN }, 200],
  [{ origin: 'https://other.marram.test' }, 401],
  [{ isUserVerified: false }, 401],
])('an assertion with %j gets %i', async (overrides, expectedStatus) => {
  const { signChallenge } = await createPasskeyUser();
  expect((await postAssertion(await signChallenge(overrides))).status).toBe(expectedStatus);
});

test('a signature from another key gets 401', async () => {
  const { id } = (await createPasskeyUser()).registration;
  const assertion = await (await createPasskeyUser()).signChallenge();
  expect((await postAssertion({ ...assertion, id, rawId: id })).status).toBe(401);
});

test('a removed passkey does not sign in', async () => {
  const { user, passkey, signChallenge } = await createPasskeyUser();
  await user.api.delete(`/auth/passkey/credentials/${passkey.id}`);
  expect((await postAssertion(await signChallenge())).body.error.code).toBe('unknown_passkey');
});

test("a user cannot remove another user's passkey", async () => {
  const { passkey, signChallenge } = await createPasskeyUser();
  const otherUser = await server.createUser();
  expect((await otherUser.api.delete(`/auth/passkey/credentials/${passkey.id}`)).status).toBe(404);
  expect((await postAssertion(await signChallenge())).status).toBe(200);
});

test('a registration challenge works once', async () => {
  const { user, registration } = await createPasskeyUser();
  expect((await postRegistration(user, registration)).status).toBe(400);
});

test("a user cannot answer another user's registration challenge", async () => {
  const options = await getRegistrationOptions(await server.createUser());
  const registration = createAuthenticator(server.settings.PUBLIC_URL).createRegistration(options);
  expect((await postRegistration(await server.createUser(), registration)).status).toBe(400);
});

test('a credential cannot move to a second account', async () => {
  const { authenticator } = await createPasskeyUser();
  const otherUser = await server.createUser();
  const registration = authenticator.createRegistration(await getRegistrationOptions(otherUser));
  expect((await postRegistration(otherUser, registration)).status).toBe(409);
});

test('an attestation format with a certificate chain is refused before it is verified', async () => {
  const user = await server.createUser();
  const options = await getRegistrationOptions(user);
  const authenticator = createAuthenticator(server.settings.PUBLIC_URL);
  await postRegistration(
    user,
    authenticator.createRegistration(options, { format: 'android-key' }),
  );
  expect(server.logLines.join('')).toContain('Unexpected attestation format');
});

test('an account holds at most 20 passkeys', async () => {
  const user = await server.createUser();
  const allOptions = await Promise.all(
    Array.from({ length: 21 }, () => getRegistrationOptions(user)),
  );
  for (const options of allOptions) {
    await postRegistration(
      user,
      createAuthenticator(server.settings.PUBLIC_URL).createRegistration(options),
    );
  }
  expect((await user.api.get('/auth/passkey/credentials')).body.passkeys).toHaveLength(20);
});

test('a malformed attestation gets 400', async () => {
  const { user, registration } = await createPasskeyUser();
  const response = { clientDataJSON: 'AAAA', attestationObject: 'AAAA' };
  expect((await postRegistration(user, { ...registration, response })).status).toBe(400);
});

test('the Apple association file names the iOS app', async () => {
  const { body } = await server.anonymous.get('/.well-known/apple-app-site-association');
  expect(body).toEqual({ webcredentials: { apps: ['A1B2C3D4E5.test.marram'] } });
});

test('the asset links file grants credentials to the Android app', async () => {
  const { body } = await server.anonymous.get('/.well-known/assetlinks.json');
  expect(body).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'test.marram',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
