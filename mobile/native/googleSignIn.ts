import { AuthRequest, type AuthSessionResult, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Linking } from 'react-native';
import { type GoogleSignIn, OAUTH_REDIRECT_PATH } from '../lib/services';
import { waitWithTimeout } from './timeout';

const LATE_REDIRECT_TIMEOUT_MS = 1500;
const EXCHANGE_TIMEOUT_MS = 15_000;

/** On Android, the app can resume, which reads as "dismiss", just before the redirect arrives. */
async function promptForCode(request: AuthRequest): Promise<AuthSessionResult> {
  let subscription: { remove(): void } | undefined;
  const redirect = new Promise<string>((resolve) => {
    subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(request.redirectUri)) resolve(url);
    });
  });

  try {
    const result = await request.promptAsync(discovery, { showInRecents: true });
    if (result.type !== 'dismiss') return result;
    const url = await waitWithTimeout(redirect, LATE_REDIRECT_TIMEOUT_MS);
    return url === null ? result : request.parseReturnUrl(url);
  } finally {
    subscription?.remove();
  }
}

/** The authorization code flow with PKCE, for which Google's iOS and Android clients need no secret. */
export function createGoogleSignIn(clientId: string, appId: string): GoogleSignIn {
  const client = { clientId, redirectUri: `${appId}:/${OAUTH_REDIRECT_PATH}` };
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        ...client,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await promptForCode(request);
      if (!('params' in result) || result.params.error === 'access_denied') return null;
      if (result.error) throw result.error;

      const exchange = exchangeCodeAsync(
        {
          ...client,
          code: result.params.code ?? '',
          extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        discovery,
      );
      const tokens = await waitWithTimeout(exchange, EXCHANGE_TIMEOUT_MS);
      if (!tokens?.idToken)
        throw new Error(`Google returned no ID token within ${EXCHANGE_TIMEOUT_MS} ms`);
      return tokens.idToken;
    },
  };
}
