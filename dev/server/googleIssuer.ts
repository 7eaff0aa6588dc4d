import type { Gateways } from '@marram/backend/context';
import { createLocalJWKSet, exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';

export const DEV_GOOGLE_CLIENT_ID = 'marram-dev-client';
const DEV_ISSUER = 'https://issuer.marram.test';

export interface DevGoogleIssuer {
  gateway: Gateways['googleIssuer'];
  /** Signs an ID token for a fixed user. `claims` override the defaults. */
  signIdToken(claims?: JWTPayload): Promise<string>;
}

/** The key pair exists only in this process, so no other server accepts its tokens. */
export async function createDevGoogleIssuer(): Promise<DevGoogleIssuer> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const getKey = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });

  return {
    gateway: { names: [DEV_ISSUER], getKey },
    signIdToken(claims) {
      const issuedAt = Math.floor(Date.now() / 1000);
      const payload = {
        iss: DEV_ISSUER,
        aud: DEV_GOOGLE_CLIENT_ID,
        sub: 'dev-google-user',
        email: 'google.golfer@marram.test',
        email_verified: true,
        iat: issuedAt,
        exp: issuedAt + 3600,
        ...claims,
      };
      return new SignJWT(payload).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
    },
  };
}
