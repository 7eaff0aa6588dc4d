import type { ProfileUpdate, User } from '@marram/core';
import pg from 'pg';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

const USER_COLUMNS = sql`
  id, email, auth_subject, display_name, handle, photo_url, home_name, home_lat, home_lng,
  muted_notification_types, passport_share_token, handicap_index, created_at`;

export function findUser(db: Queryable, userId: string) {
  return db.queryOptionalRow<User>(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`);
}

export async function findPasswordHash(db: Queryable, email: string): Promise<string | null> {
  const row = await db.queryOptionalRow<{ passwordHash: string | null }>(
    sql`SELECT password_hash FROM users WHERE email = ${email}`,
  );
  return row?.passwordHash ?? null;
}

/** A password change waits until the transaction ends. */
export function findUserByPasswordHash(
  transaction: Queryable,
  email: string,
  passwordHash: string,
) {
  return transaction.queryOptionalRow<User>(sql`
    SELECT ${USER_COLUMNS} FROM users
    WHERE email = ${email} AND password_hash = ${passwordHash}
    FOR SHARE`);
}

/** A null `passwordHash` keeps the current password. */
export function upsertEmailUser(db: Queryable, email: string, passwordHash: string | null) {
  return db.queryRow<User>(sql`
    INSERT INTO users (email, password_hash) VALUES (${email}, ${passwordHash})
    ON CONFLICT (email) DO UPDATE
    SET password_hash = coalesce(excluded.password_hash, users.password_hash)
    RETURNING ${USER_COLUMNS}`);
}

export function findGoogleUser(db: Queryable, subject: string) {
  return db.queryOptionalRow<User>(
    sql`SELECT ${USER_COLUMNS} FROM users WHERE auth_subject = ${subject}`,
  );
}

/**
 * Creates the user, or links `subject` to the user who has `verifiedEmail`. Resolves to null when
 * that user is linked to another subject.
 */
export async function upsertGoogleUser(
  db: Queryable,
  subject: string,
  verifiedEmail: string | null,
) {
  await db.execute(sql`
    INSERT INTO users (auth_subject, email) VALUES (${subject}, ${verifiedEmail})
    ON CONFLICT DO NOTHING`);
  await db.execute(sql`
    UPDATE users SET auth_subject = ${subject}
    WHERE email = ${verifiedEmail} AND auth_subject IS NULL`);
  return findGoogleUser(db, subject);
}

export function updateUserProfile(db: Queryable, userId: string, profile: Required<ProfileUpdate>) {
  return db.queryRow<User>(sql`
    UPDATE users SET
      display_name = ${profile.displayName},
      handle = ${profile.handle},
      photo_url = ${profile.photoUrl},
      home_name = ${profile.homeName},
      home_lat = ${profile.homeLat},
      home_lng = ${profile.homeLng},
      muted_notification_types = ${profile.mutedNotificationTypes}
    WHERE id = ${userId}
    RETURNING ${USER_COLUMNS}`);
}

export function isDuplicateHandleError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'users_handle_key';
}

/** Foreign keys and triggers remove or anonymize every row that refers to the user. */
export async function deleteUser(db: Queryable, userId: string) {
  await db.execute(sql`
    WITH deleted AS (DELETE FROM users WHERE id = ${userId} RETURNING email)
    DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted)`);
}
