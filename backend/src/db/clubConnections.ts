import type { ClubConnections } from '@marram/core';
import sql, { raw } from 'sql-template-tag';
import { CLUB_HEADING_COLUMNS } from './clubHeadings';
import type { Queryable } from './database';
import { toJsonArray } from './jsonArray';

const LATEST_ROUND_COUNT = raw('3');
const NEARBY_CLUB_COUNT = raw('5');
const NEARBY_RADIUS_KM = 100;

const ROUND_COLUMNS = sql`
  id, course_name AS "courseName", played_on AS "playedOn", hole_count AS "holeCount",
  total_strokes AS "totalStrokes"`;

const SELECT_LATEST_ROUNDS = sql`
  SELECT ${ROUND_COLUMNS} FROM own_rounds
  ORDER BY played_on DESC, sequence DESC LIMIT ${LATEST_ROUND_COUNT}`;

const SELECT_BEST_ROUND = sql`
  SELECT ${ROUND_COLUMNS} FROM own_rounds
  ORDER BY abs(hole_count - 18), hole_count, total_strokes, played_on LIMIT 1`;

const SELECT_NEARBY_CLUBS = sql`
  SELECT ${CLUB_HEADING_COLUMNS}
  FROM (
    SELECT * FROM clubs WHERE id <> origin.id
    ORDER BY earth_point <-> origin.earth_point LIMIT ${NEARBY_CLUB_COUNT}
  ) AS clubs
  WHERE get_distance_km(earth_point, origin.earth_point) <= ${NEARBY_RADIUS_KM}`;

export function findClubConnections(db: Queryable, userId: string, clubId: string) {
  const selectFriends = sql`
    SELECT users.id, display_name AS "displayName", handle, photo_url AS "photoUrl"
    FROM friends
    JOIN played_courses AS played ON played.user_id = friend_id
    JOIN courses ON courses.id = played.course_id
    JOIN users ON users.id = friend_id
    WHERE friends.user_id = ${userId} AND courses.club_id = origin.id
    GROUP BY users.id
    ORDER BY max(played.last_played_on) DESC, users.id`;

  return db.queryOptionalRow<ClubConnections>(sql`
    WITH own_rounds AS (
      SELECT rounds.id, played_on, sequence, hole_count, total_strokes,
        concat_ws(' / ', courses.name, (SELECT name FROM courses WHERE id = second_course_id))
          AS course_name
      FROM courses JOIN rounds ON rounds.course_id = courses.id
      WHERE courses.club_id = ${clubId} AND rounds.user_id = ${userId}
    )
    SELECT (SELECT count(*) FROM own_rounds) AS round_count,
      ${toJsonArray(SELECT_LATEST_ROUNDS)} AS latest_rounds,
      (SELECT row_to_json(round) FROM (${SELECT_BEST_ROUND}) AS round) AS best_round,
      ${toJsonArray(selectFriends)} AS friends,
      ${toJsonArray(SELECT_NEARBY_CLUBS)} AS nearby_clubs
    FROM clubs AS origin WHERE id = ${clubId}`);
}
