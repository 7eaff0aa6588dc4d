import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from './database';

const IDLE_LIMIT = sql`interval '90 days'`;

export const sessionEndedTopic = {
  name: 'session_ended',
  schema: z.object({ sessionId: z.string(), tokenHash: z.string() }),
};

export interface Session {
  sessionId: string;
  userId: string;
}

export async function insertSession(db: Queryable, userId: string, tokenHash: string) {
  await db.execute(
    sql`INSERT INTO sessions (user_id, token_hash) VALUES (${userId}, ${tokenHash})`,
  );
}

/** Also advances last_used_at, at most once an hour. */
export function findActiveSession(db: Queryable, tokenHash: string) {
  return db.queryOptionalRow<Session>(sql`
    WITH active AS (
      SELECT id, user_id, last_used_at FROM sessions
      WHERE token_hash = ${tokenHash} AND last_used_at > now() - ${IDLE_LIMIT}
    ), touched AS (
      UPDATE sessions SET last_used_at = now()
      WHERE id = (SELECT id FROM active WHERE last_used_at < now() - interval '1 hour')
    )
    SELECT id AS session_id, user_id FROM active`);
}

export function deleteSession(db: Queryable, sessionId: string) {
  return db.queryRows<{ tokenHash: string }>(
    sql`DELETE FROM sessions WHERE id = ${sessionId} RETURNING token_hash`,
  );
}

export async function deleteUserSessions(db: Queryable, userId: string) {
  await db.execute(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export async function deleteExpiredSessions(db: Queryable) {
  await db.execute(sql`DELETE FROM sessions WHERE last_used_at <= now() - ${IDLE_LIMIT}`);
}
