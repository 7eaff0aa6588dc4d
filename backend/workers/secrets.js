import { hash } from 'node:crypto';
import bcrypt from 'bcryptjs';

/**
 * Keyboards encode "é" in more than one way, so the text is normalized. bcrypt ignores input past
 * 72 bytes, so a longer secret is replaced by its digest.
 *
 * @param {string} secret
 */
function toBcryptInput(secret) {
  const text = secret.normalize('NFKC');
  return bcrypt.truncates(text) ? hash('sha256', text, 'base64') : text;
}

/** @param {{ secret: string, cost: number }} input */
export function hashSecret({ secret, cost }) {
  return bcrypt.hashSync(toBcryptInput(secret), cost);
}

/** @param {{ secret: string, secretHash: string }} input */
export function verifySecret({ secret, secretHash }) {
  return bcrypt.compareSync(toBcryptInput(secret), secretHash);
}
