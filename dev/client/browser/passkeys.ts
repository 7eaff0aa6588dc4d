import type { Passkeys } from '@marram/mobile/lib/services';
import {
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

/** Browsers report a dismissed prompt as NotAllowedError. */
function ignoreCancellation(error: unknown): null {
  if (error instanceof Error && error.name === 'NotAllowedError') return null;
  throw error;
}

export const browserPasskeys: Passkeys = {
  createCredential: (options) =>
    startRegistration({ optionsJSON: options as PublicKeyCredentialCreationOptionsJSON }).catch(
      ignoreCancellation,
    ),
  getCredential: (options) =>
    startAuthentication({ optionsJSON: options as PublicKeyCredentialRequestOptionsJSON }).catch(
      ignoreCancellation,
    ),
};
