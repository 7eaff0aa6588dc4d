import type { BadgeCode, Passport, PlayedCourse, PlayingRecord } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';
import { toJsonArray } from './jsonArray';

export interface SharedProfile {
  id: string;
  displayName: string;
  photoUrl: string | null;
  handicapIndex: number | null;
  badgeCount: number;
}

const EARNED_BADGES = toJsonArray(sql`
  SELECT code, name, rule, earned_at AS "earnedAt" FROM user_badges JOIN badges USING (code)
  WHERE user_id = users.id
  ORDER BY earned_at, code`);

export function findPassport(db: Queryable, userId: string) {
  return db.queryOptionalRow<Omit<Passport, 'shareUrl'> & { shareToken: string | null }>(sql`
    SELECT handicap_index, round_count, course_count, passport_share_token AS share_token,
      ${EARNED_BADGES} AS badges
    FROM users WHERE id = ${userId}`);
}

/** The most recently played first. */
export function listPlayedCourses(db: Queryable, userId: string) {
  return db.queryRows<PlayedCourse>(sql`
    SELECT courses.id, courses.club_id, courses.name, clubs.name AS club_name,
      courses.lat, courses.lng, clubs.town, clubs.region, clubs.region_code, clubs.country,
      played.round_count, played.last_played_on
    FROM played_courses AS played
    JOIN courses ON courses.id = played.course_id
    JOIN clubs ON clubs.id = courses.club_id
    WHERE played.user_id = ${userId}
    ORDER BY played.last_played_on DESC, clubs.name, courses.name`);
}

export function getPlayingRecord(db: Queryable, userId: string) {
  return db.queryRow<PlayingRecord>(sql`
    SELECT round_count, course_count,
      (
        SELECT count(*) FROM played_courses AS played
        WHERE user_id = users.id
          AND EXISTS (SELECT FROM ranking_entries WHERE course_id = played.course_id)
      ) AS ranked_course_count,
      (
        SELECT min(total_strokes) FROM rounds WHERE user_id = users.id AND hole_count = 18
      ) AS best_score
    FROM users WHERE id = ${userId}`);
}

/** A badge that the user already holds keeps its date. */
export async function insertBadges(db: Queryable, userId: string, codes: BadgeCode[], now: Date) {
  await db.execute(sql`
    INSERT INTO user_badges (user_id, code, earned_at)
    SELECT ${userId}, unnest(${codes}::text[]), ${now}
    ON CONFLICT DO NOTHING`);
}

/** Stores `newToken` unless the user has a token, and resolves to the one in effect. */
export function ensureShareToken(db: Queryable, userId: string, newToken: string) {
  return db.queryOptionalRow<{ token: string }>(sql`
    UPDATE users SET passport_share_token = coalesce(passport_share_token, ${newToken})
    WHERE id = ${userId}
    RETURNING passport_share_token AS token`);
}

export async function clearShareToken(db: Queryable, userId: string) {
  await db.execute(sql`UPDATE users SET passport_share_token = NULL WHERE id = ${userId}`);
}

export function findSharedProfile(db: Queryable, token: string) {
  return db.queryOptionalRow<SharedProfile>(sql`
    SELECT id, display_name, photo_url, handicap_index,
      (SELECT count(*) FROM user_badges WHERE user_id = users.id) AS badge_count
    FROM users WHERE passport_share_token = ${token}`);
}
