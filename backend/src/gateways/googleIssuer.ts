import { createRemoteJWKSet } from 'jose';

export function createGoogleIssuer() {
  return {
    names: ['https://accounts.google.com', 'accounts.google.com'],
    getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
  };
}
