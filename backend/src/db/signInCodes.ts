import sql from 'sql-template-tag';
import type { Queryable } from './database';

export async function replaceSignInCode(
  db: Queryable,
  { email, codeHash, expiresAt }: { email: string; codeHash: string; expiresAt: Date },
) {
  await db.execute(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at)
    VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Resolves to the address's unexpired code. `attemptCount` includes this attempt. */
export function recordCodeAttempt(db: Queryable, email: string, currentTime: Date) {
  return db.queryOptionalRow<{ codeHash: string; attemptCount: number }>(sql`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email} AND expires_at > ${currentTime}
    RETURNING code_hash, attempt_count`);
}

/** Resolves to false if a concurrent request used or replaced the code first. */
export async function deleteSignInCode(db: Queryable, email: string, codeHash: string) {
  const rowCount = await db.execute(
    sql`DELETE FROM sign_in_codes WHERE email = ${email} AND code_hash = ${codeHash}`,
  );
  return rowCount > 0;
}

export async function deleteExpiredSignInCodes(db: Queryable, currentTime: Date) {
  await db.execute(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${currentTime}`);
}
