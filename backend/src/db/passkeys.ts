import type { Passkey } from '@marram/core';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

/** `userId` is the user who is adding a passkey, or null for a sign-in. */
interface Challenge {
  challenge: string;
  userId: string | null;
}

export async function insertChallenge(
  db: Queryable,
  { challenge, userId }: Challenge,
  expiresAt: Date,
) {
  await db.execute(sql`
    INSERT INTO passkey_challenges (challenge, user_id, expires_at)
    VALUES (${challenge}, ${userId}, ${expiresAt})`);
}

/** Resolves to true at most once for each challenge, and never after its expiry. */
export async function redeemChallenge(
  db: Queryable,
  { challenge, userId }: Challenge,
  currentTime: Date,
) {
  const rowCount = await db.execute(sql`
    DELETE FROM passkey_challenges
    WHERE challenge = ${challenge}
      AND user_id IS NOT DISTINCT FROM ${userId}
      AND expires_at > ${currentTime}`);
  return rowCount > 0;
}

export async function deleteExpiredChallenges(db: Queryable, currentTime: Date) {
  await db.execute(sql`DELETE FROM passkey_challenges WHERE expires_at <= ${currentTime}`);
}

export function listPasskeys(db: Queryable, userId: string) {
  return db.queryRows<Passkey>(sql`
    SELECT id, created_at, last_used_at FROM passkeys WHERE user_id = ${userId} ORDER BY created_at`);
}

export function listCredentialIds(db: Queryable, userId: string) {
  return db.queryRows<{ id: string }>(
    sql`SELECT credential_id AS id FROM passkeys WHERE user_id = ${userId}`,
  );
}

export function findCredential(db: Queryable, credentialId: string) {
  return db.queryOptionalRow<WebAuthnCredential & { userId: string }>(sql`
    SELECT credential_id AS id, public_key, signature_count AS counter, user_id
    FROM passkeys WHERE credential_id = ${credentialId}`);
}

/** Resolves to null if the credential is already registered. */
export function insertPasskey(db: Queryable, userId: string, credential: WebAuthnCredential) {
  return db.queryOptionalRow<Passkey>(sql`
    INSERT INTO passkeys (user_id, credential_id, public_key, signature_count)
    VALUES (${userId}, ${credential.id}, ${credential.publicKey}, ${credential.counter})
    ON CONFLICT (credential_id) DO NOTHING
    RETURNING id, created_at, last_used_at`);
}

export async function recordPasskeyUse(
  db: Queryable,
  credentialId: string,
  signatureCount: number,
) {
  await db.execute(sql`
    UPDATE passkeys SET signature_count = ${signatureCount}, last_used_at = now()
    WHERE credential_id = ${credentialId}`);
}

export async function deletePasskey(db: Queryable, userId: string, passkeyId: string) {
  const rowCount = await db.execute(
    sql`DELETE FROM passkeys WHERE id = ${passkeyId} AND user_id = ${userId}`,
  );
  return rowCount > 0;
}
