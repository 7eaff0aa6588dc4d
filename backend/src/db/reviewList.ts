import type { ListedReview, ReviewListQuery, ReviewSort } from '@marram/core';
import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Queryable } from './database';
import { REVIEW_COLUMNS } from './reviews';

const SORT_COLUMNS = { stars: sql`stars`, createdAt: sql`reviews.created_at`, id: sql`reviews.id` };

/** Each order is descending in all of its keys, and has an index on them. */
function getSortKeys(sort: ReviewSort, { stars, createdAt, id } = SORT_COLUMNS): Sql[] {
  const starKeys = { newest: [], highest: [stars], lowest: [sql`-${stars}`] }[sort];
  return [...starKeys, createdAt, id];
}

function getCursorCondition({ sort, cursor }: ReviewListQuery): Sql {
  if (!cursor) return sql`true`;
  const cursorKeys = getSortKeys(sort, {
    stars: sql`${cursor.stars}::integer`,
    createdAt: sql`${cursor.createdAt}::timestamptz`,
    id: sql`${cursor.id}::uuid`,
  });
  return sql`(${join(getSortKeys(sort))}) < (${join(cursorKeys)})`;
}

/** The reviews by friends of `userId`, then the rest. Each group is in the order query.sort. */
export function listReviews(db: Queryable, userId: string, clubId: string, query: ReviewListQuery) {
  const { targetId, stars, sort, limit, cursor } = query;
  const order = join(getSortKeys(sort).map((key) => sql`${key} DESC`));
  const isPastFriends = cursor?.isFriend === false;
  const isMatch = sql`
    club_id = ${clubId} AND NOT is_hidden
    ${targetId ? sql`AND coalesce(course_id, club_id) = ${targetId}` : empty}
    ${stars ? sql`AND stars = ${stars}` : empty}`;

  return db.queryRows<ListedReview>(sql`
    WITH friend_ids AS (SELECT friend_id FROM friends WHERE user_id = ${userId}),
    candidates AS (
      SELECT *, true AS is_friend FROM reviews
      WHERE ${isMatch} AND user_id IN (TABLE friend_ids)
        AND ${isPastFriends ? sql`false` : getCursorCondition(query)}
      UNION ALL (
        SELECT *, false FROM reviews
        WHERE ${isMatch} AND user_id NOT IN (TABLE friend_ids)
          AND ${isPastFriends ? getCursorCondition(query) : sql`true`}
        ORDER BY ${order} LIMIT ${limit}
      )
    )
    SELECT ${REVIEW_COLUMNS}, is_friend,
      (
        SELECT json_build_object(
          'id', id, 'displayName', display_name, 'handle', handle, 'photoUrl', photo_url
        )
        FROM users WHERE users.id = reviews.user_id
      ) AS author,
      EXISTS (
        SELECT FROM played_courses JOIN courses ON courses.id = played_courses.course_id
        WHERE played_courses.user_id = reviews.user_id AND courses.club_id = reviews.club_id
          AND courses.id = coalesce(reviews.course_id, courses.id)
      ) AS has_played
    FROM (
      SELECT * FROM candidates AS reviews ORDER BY is_friend DESC, ${order} LIMIT ${limit}
    ) AS reviews
    ORDER BY is_friend DESC, ${order}`);
}
