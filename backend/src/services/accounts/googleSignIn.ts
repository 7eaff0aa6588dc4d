import type { SignInResponse } from '@marram/core';
import { decodeJwt, errors, type JWTPayload, jwtVerify } from 'jose';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { findGoogleUser, upsertGoogleUser } from '../../db/users';
import { ApiError, ConflictError, UnauthenticatedError } from '../../errors';
import { createSession } from '../sessionStore';

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().toLowerCase().nullable().default(null),
  email_verified: z.boolean().catch(false),
});

// Any other error means that Google's keys could not be downloaded.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** Checks the issuer, signature, audience and expiry. Resolves to null for an invalid token. */
async function verifyIdToken(context: AppContext, idToken: string): Promise<JWTPayload | null> {
  const { googleIssuer, settings, logger } = context;
  try {
    // The issuer is checked first, so that a foreign token causes no key download.
    if (!googleIssuer.names.includes(decodeJwt(idToken).iss ?? '')) return null;
    const { payload } = await jwtVerify(idToken, googleIssuer.getKey, {
      algorithms: ['RS256'],
      audience: settings.GOOGLE_CLIENT_IDS,
      requiredClaims: ['exp'],
      currentDate: context.getCurrentTime(),
    });
    return payload;
  } catch (error) {
    if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
    logger.warn({ err: error }, 'Cannot download the Google signing keys');
    throw new ApiError(503, 'google_unreachable', 'We couldn’t reach Google. Try again shortly.');
  }
}

export async function signInWithGoogle(
  context: AppContext,
  idToken: string,
): Promise<SignInResponse> {
  const { db, settings } = context;
  if (settings.GOOGLE_CLIENT_IDS.length === 0) {
    throw new UnauthenticatedError(
      'Google sign-in isn’t available. Use your e-mail instead.',
      'google_disabled',
    );
  }
  const { data: claims } = claimsSchema.safeParse(await verifyIdToken(context, idToken));
  if (!claims) {
    throw new UnauthenticatedError(
      'Google couldn’t confirm that sign-in. Try again.',
      'invalid_id_token',
    );
  }

  const verifiedEmail = claims.email_verified ? claims.email : null;
  const user =
    (await findGoogleUser(db, claims.sub)) ??
    (await upsertGoogleUser(db, claims.sub, verifiedEmail));
  if (!user) {
    throw new ConflictError(
      'This address is linked to another Google account. Sign in by e-mail instead.',
    );
  }
  return { token: await createSession(db, user.id), user };
}
