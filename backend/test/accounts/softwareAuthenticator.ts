import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const CREDENTIAL_DATA_FLAG = 0x40;

/** The COSE encoding of a P-256 key for ES256. */
function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** The signature counter stays 0, as it does in passkeys that sync between devices. */
function encodeAuthenticatorData(relyingPartyId, flags) {
  return Buffer.concat([
    hash('sha256', relyingPartyId, 'buffer'),
    Buffer.from([flags, 0, 0, 0, 0]),
  ]);
}

/** A WebAuthn authenticator that holds one credential. */
export function createAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');

  function toCredentialJson(fields) {
    const entries = Object.entries(fields).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString('base64url'),
    ]);
    return { id, rawId: id, type: 'public-key', response: Object.fromEntries(entries) };
  }

  return {
    createRegistration({ challenge, rp }, { format = 'none' } = {}) {
      const flags = USER_PRESENT_FLAG | USER_VERIFIED_FLAG | CREDENTIAL_DATA_FLAG;
      const emptyAaguid = Buffer.alloc(16);
      const authData = Buffer.concat([
        encodeAuthenticatorData(rp.id, flags),
        emptyAaguid,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodePublicKey(publicKey),
      ]);
      return toCredentialJson({
        clientDataJSON: JSON.stringify({
          type: 'webauthn.create',
          challenge,
          origin: defaultOrigin,
        }),
        attestationObject: isoCBOR.encode(
          new Map(Object.entries({ fmt: format, attStmt: new Map(), authData })),
        ),
      });
    },

    createAssertion({ challenge, rpId }, { origin = defaultOrigin, isUserVerified = true } = {}) {
      const flags = USER_PRESENT_FLAG | (isUserVerified ? USER_VERIFIED_FLAG : 0);
      const authenticatorData = encodeAuthenticatorData(rpId, flags);
      const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const signedData = Buffer.concat([
        authenticatorData,
        hash('sha256', clientDataJSON, 'buffer'),
      ]);
      return toCredentialJson({
        clientDataJSON,
        authenticatorData,
        signature: sign('sha256', signedData, privateKey),
      });
    },
  };
}
