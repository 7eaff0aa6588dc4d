import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@marram/core';
import moment from 'moment';
import type { AppContext } from '../../context';
import { deleteSignInCode, recordCodeAttempt, replaceSignInCode } from '../../db/signInCodes';
import { ApiError } from '../../errors';
import type { Mail } from '../../gateways/mailer';
import { hashSecret, verifySecret } from './secrets';
import { consumeCodeMailLimit, consumeIpLimit } from './signInLimits';

const MAX_ATTEMPTS_PER_CODE = 5;
// Lower than a password's, because the hash has to resist only for the code's lifetime.
const CODE_HASH_COST = 8;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Marram code`,
    text: [
      `Your Marram code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it.`,
      'If you did not ask for a code, you can ignore this message.',
    ].join('\n\n'),
  };
}

/** Never reads the users table, so neither the result nor its timing reveals an account. */
export async function sendSignInCode(context: AppContext, email: string, ip: string) {
  const { db, workers, mailer, logger } = context;
  await consumeIpLimit(context, ip);
  await consumeCodeMailLimit(db, email);

  const code = generateCode();
  await replaceSignInCode(db, {
    email,
    codeHash: await hashSecret(workers, code, CODE_HASH_COST),
    expiresAt: moment(context.getCurrentTime())
      .add(SIGN_IN_CODE_LIFETIME_MINUTES, 'minutes')
      .toDate(),
  });

  try {
    await mailer.sendMail(createCodeMail(email, code));
  } catch (error) {
    logger.warn({ err: error }, 'The SMTP server did not accept a sign-in mail');
    throw new ApiError(
      503,
      'mail_failed',
      'We couldn’t send the code. Check the address and try again.',
    );
  }
}

/** Resolves to true at most once for each mailed code. */
export async function redeemSignInCode(
  context: AppContext,
  email: string,
  code: string,
): Promise<boolean> {
  const { db, workers } = context;
  const storedCode = await recordCodeAttempt(db, email, context.getCurrentTime());
  if (!storedCode || storedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) return false;
  if (!(await verifySecret(workers, code, storedCode.codeHash))) return false;
  return deleteSignInCode(db, email, storedCode.codeHash);
}
