import type { GoogleSignIn } from '@marram/mobile/lib/services';
import { devConfig } from './config';

/** Signs in as the dev issuer's fixed user. */
export const devGoogleSignIn: GoogleSignIn = {
  async requestIdToken() {
    const response = await fetch(`${devConfig.standInUrl}/google/id-token`, { method: 'POST' });
    const { idToken } = (await response.json()) as { idToken: string };
    return idToken;
  },
};
