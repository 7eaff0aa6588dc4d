import type { EmailSignIn, SignInResponse } from '@marram/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRequestError } from '../../lib/api';
import type { GoogleSignIn, Passkeys } from '../../lib/services';
import { startSession } from '../../lib/session';
import { type AppThunk, useAppDispatch } from '../../lib/store';
import { showErrorToast } from '../../lib/toast';
import { accountApi } from './accountApi';

type SignInMethod = 'email' | 'google' | 'passkey';

/** Resolves to null when the user cancels. */
type SignInRequest = AppThunk<Promise<SignInResponse | null>>;

const { endpoints } = accountApi;

function requestEmailSignIn(credentials: EmailSignIn): SignInRequest {
  return (dispatch) => dispatch(endpoints.signInWithEmail.initiate(credentials)).unwrap();
}

function requestGoogleSignIn(googleSignIn: GoogleSignIn): SignInRequest {
  return async (dispatch) => {
    const idToken = await googleSignIn.requestIdToken();
    return idToken === null
      ? null
      : dispatch(endpoints.signInWithGoogle.initiate(idToken)).unwrap();
  };
}

function requestPasskeySignIn(passkeys: Passkeys): SignInRequest {
  return async (dispatch) => {
    const options = await dispatch(endpoints.requestPasskeyChallenge.initiate()).unwrap();
    const credential = await passkeys.getCredential(options);
    return credential && dispatch(endpoints.signInWithPasskey.initiate(credential)).unwrap();
  };
}

/** Each function either starts the session or shows the reason in a toast. None of them rejects. */
export function useSignIn() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [pendingMethod, setPendingMethod] = useState<SignInMethod | null>(null);

  async function signIn(method: SignInMethod, request: SignInRequest): Promise<void> {
    setPendingMethod(method);
    try {
      const response = await dispatch(request);
      if (response) await dispatch(startSession(response));
      else showErrorToast(t('signIn.cancelled'));
    } catch (error) {
      showErrorToast(isRequestError(error) ? error : t(`signIn.failed.${method}`));
    }
    setPendingMethod(null);
  }

  return {
    pendingMethod,
    signInWithEmail: (credentials: EmailSignIn) => signIn('email', requestEmailSignIn(credentials)),
    signInWithGoogle: (service: GoogleSignIn) => signIn('google', requestGoogleSignIn(service)),
    signInWithPasskey: (service: Passkeys) => signIn('passkey', requestPasskeySignIn(service)),
  };
}
