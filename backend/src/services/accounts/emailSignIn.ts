import type { SignInResponse } from '@marram/core';
import type { AppContext } from '../../context';
import { findPasswordHash, findUserByPasswordHash, upsertEmailUser } from '../../db/users';
import { UnauthenticatedError } from '../../errors';
import { createSession } from '../sessionStore';
import { hashSecret, verifySecret } from './secrets';
import { redeemSignInCode } from './signInCodes';
import { consumeIpLimit, runLimitedGuess } from './signInLimits';

const PASSWORD_HASH_COST = 12;
// A well-formed hash that no password matches. Checking it takes as long as checking a real one.
const UNMATCHABLE_HASH = `$2b$${PASSWORD_HASH_COST}$${'.'.repeat(53)}`;

function createWrongPasswordError(): UnauthenticatedError {
  return new UnauthenticatedError('That e-mail and password don’t match.', 'wrong_password');
}

/** Creates the account if the address is new. Setting `newPassword` ends every other session. */
export async function signInWithCode(
  context: AppContext,
  { email, code, newPassword }: { email: string; code: string; newPassword?: string },
): Promise<SignInResponse> {
  const { db, workers, sessions } = context;
  const isCorrect = await runLimitedGuess(db, { email, secretType: 'code' }, () =>
    redeemSignInCode(context, email, code),
  );
  if (!isCorrect) {
    throw new UnauthenticatedError(
      'That code is wrong or has expired. Check it, or ask for a new one.',
      'wrong_code',
    );
  }

  const passwordHash = newPassword
    ? await hashSecret(workers, newPassword, PASSWORD_HASH_COST)
    : null;
  const user = await upsertEmailUser(db, email, passwordHash);
  if (newPassword) await sessions.endUserSessions(user.id);
  return { token: await createSession(db, user.id), user };
}

export async function signInWithPassword(
  context: AppContext,
  { email, password, ip }: { email: string; password: string; ip: string },
): Promise<SignInResponse> {
  const { db, workers } = context;
  await consumeIpLimit(context, ip);
  const passwordHash = (await findPasswordHash(db, email)) ?? UNMATCHABLE_HASH;
  const isCorrect = await runLimitedGuess(db, { email, secretType: 'password' }, () =>
    verifySecret(workers, password, passwordHash),
  );
  if (!isCorrect) throw createWrongPasswordError();

  return db.runTransaction(async (transaction) => {
    // The password could have been reset while it was being checked.
    const user = await findUserByPasswordHash(transaction, email, passwordHash);
    if (!user) throw createWrongPasswordError();
    return { token: await createSession(transaction, user.id), user };
  });
}
