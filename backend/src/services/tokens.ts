import { hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast unsalted hash is sufficient, because a token has 256 bits of entropy. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
