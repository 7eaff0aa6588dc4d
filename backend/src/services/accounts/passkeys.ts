import type { Passkey, PasskeyAssertion, PasskeyRegistration, SignInResponse } from '@marram/core';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import type { AppContext } from '../../context';
import {
  findCredential,
  insertChallenge,
  insertPasskey,
  listCredentialIds,
  recordPasskeyUse,
  redeemChallenge,
} from '../../db/passkeys';
import { runWithUserLock } from '../../db/userLock';
import { ConflictError, InvalidInputError, UnauthenticatedError } from '../../errors';
import { createSession } from '../sessionStore';
import { getUser } from './profile';
import { getPasskeyOrigins, getRelyingPartyId } from './relyingParty';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;
const MAX_PASSKEYS_PER_USER = 20;
// What authenticators send when no attestation is requested. Verifying another format would
// download revocation lists from URLs that the client chose.
const ACCEPTED_ATTESTATION_FORMATS = ['none', 'packed'];

function storeChallenge(context: AppContext, challenge: string, userId: string | null) {
  const expiresAt = new Date(context.getCurrentTime().getTime() + CHALLENGE_LIFETIME_MS);
  return insertChallenge(context.db, { challenge, userId }, expiresAt);
}

function createExpectations(context: AppContext, userId: string | null) {
  return {
    expectedRPID: getRelyingPartyId(context.settings),
    expectedOrigin: getPasskeyOrigins(context.settings),
    expectedChallenge: (challenge: string) =>
      redeemChallenge(context.db, { challenge, userId }, context.getCurrentTime()),
  };
}

/** The library throws for a failed check. Its message tells an operator which setting is wrong. */
function logFailedVerification({ logger }: AppContext, error: unknown): null {
  logger.info({ err: error }, 'Passkey verification failed');
  return null;
}

function assertBelowPasskeyLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEYS_PER_USER) {
    throw new ConflictError(`You can keep ${MAX_PASSKEYS_PER_USER} passkeys. Remove one first.`);
  }
}

export async function createRegistrationOptions(context: AppContext, userId: string) {
  const user = await getUser(context.db, userId);
  const existingCredentials = await listCredentialIds(context.db, userId);
  assertBelowPasskeyLimit(existingCredentials.length);

  const options = await generateRegistrationOptions({
    rpName: 'Marram',
    rpID: getRelyingPartyId(context.settings),
    userID: Buffer.from(user.id),
    userName: user.email ?? user.handle,
    userDisplayName: user.displayName,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: existingCredentials,
    // A discoverable credential signs in without an address, so no request reveals an account.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(context, options.challenge, userId);
  return options;
}

async function verifyRegistration(
  context: AppContext,
  userId: string,
  registration: PasskeyRegistration,
) {
  const attestation = isoBase64URL.toBuffer(registration.response.attestationObject);
  const format = decodeAttestationObject(attestation).get('fmt');
  if (!ACCEPTED_ATTESTATION_FORMATS.includes(format)) {
    throw new Error(`Unexpected attestation format "${format}"`);
  }
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...registration, clientExtensionResults: {} },
    ...createExpectations(context, userId),
  });
  return registrationInfo?.credential;
}

export async function addPasskey(
  context: AppContext,
  userId: string,
  registration: PasskeyRegistration,
): Promise<Passkey> {
  const credential = await verifyRegistration(context, userId, registration).catch(
    (error: unknown) => logFailedVerification(context, error),
  );
  if (credential?.id !== registration.id) {
    throw new InvalidInputError('That passkey couldn’t be added. Try again.', 'invalid_passkey');
  }
  const passkey = await runWithUserLock(context.db, userId, async (transaction) => {
    assertBelowPasskeyLimit((await listCredentialIds(transaction, userId)).length);
    return insertPasskey(transaction, userId, credential);
  });
  if (!passkey) throw new ConflictError('That passkey has already been added.');
  return passkey;
}

export async function createSignInOptions(context: AppContext) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.settings),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await storeChallenge(context, options.challenge, null);
  return options;
}

export async function signInWithPasskey(
  context: AppContext,
  assertion: PasskeyAssertion,
): Promise<SignInResponse> {
  const { db } = context;
  const credential = await findCredential(db, assertion.id);
  if (!credential) {
    throw new UnauthenticatedError(
      'That passkey no longer works here. Sign in another way.',
      'unknown_passkey',
    );
  }

  const verification = await verifyAuthenticationResponse({
    response: { ...assertion, clientExtensionResults: {} },
    credential,
    ...createExpectations(context, null),
  }).catch((error: unknown) => logFailedVerification(context, error));
  if (!verification?.verified) {
    throw new UnauthenticatedError(
      'That passkey couldn’t be confirmed. Try again.',
      'invalid_passkey',
    );
  }

  await recordPasskeyUse(db, credential.id, verification.authenticationInfo.newCounter);
  const user = await getUser(db, credential.userId);
  return { token: await createSession(db, user.id), user };
}
