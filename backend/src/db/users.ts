import type { User } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';

const USER_COLUMNS = sql`
  id, email, auth_subject, display_name, handle, photo_url, home_name, home_lat, home_lng,
  muted_notification_types, passport_share_token, handicap_index, created_at`;

export function findUser(db: Queryable, userId: string) {
  return db.queryOptionalRow<User>(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`);
}
