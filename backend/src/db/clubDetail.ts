import type { ClubDetail } from '@marram/core';
import sql, { raw, type Sql } from 'sql-template-tag';
import { CLUB_HEADING_COLUMNS } from './clubHeadings';
import { selectClubNotices } from './clubNotices';
import { type GolferPhotoRow, selectGolferPhotos } from './clubPhotos';
import type { Queryable } from './database';
import { toJsonArray } from './jsonArray';
import { REVIEW_COLUMNS } from './reviews';

// A literal, because a generic plan cannot take the value of a LIMIT parameter into account.
const FIRST_PHOTO_COUNT = raw('6');

export type ClubDetailRow = Omit<ClubDetail, 'teeTimes' | 'golferPhotos'> & {
  golferPhotos: GolferPhotoRow[];
  hasFeed: boolean;
};

const SELECT_RANKS = sql`
  SELECT list.id AS "listId", list.name AS "listName", list.publisher, list.year,
    entry.rank, entry.course_id AS "courseId"
  FROM courses
  JOIN ranking_entries AS entry ON entry.course_id = courses.id
  JOIN ranking_lists AS list ON list.id = entry.list_id
  WHERE courses.club_id = clubs.id
  ORDER BY list.year DESC, entry.rank, list.name`;

const SELECT_SOURCES = sql`
  SELECT code, name, credit, url FROM sources WHERE code = ANY (clubs.source_codes) ORDER BY name`;

function selectCourses(userId: string): Sql {
  const selectTees = sql`
    SELECT gender, total_yards AS "lengthYards", par, rating, slope FROM tee_sets
    WHERE course_id = courses.id AND (owner_id IS NULL OR owner_id = ${userId})
    ORDER BY total_yards DESC NULLS LAST, rating DESC NULLS LAST`;

  return sql`
    SELECT id, club_id AS "clubId", name, holes, length_yards AS "lengthYards", lat, lng,
      coalesce(par, (
        SELECT sum(hole.par) FROM holes AS hole WHERE hole.course_id = courses.id
        HAVING count(hole.par) = courses.holes
      )) AS par,
      json_build_object('average', rating_average, 'count', rating_count) AS rating,
      star_counts AS "starCounts",
      ${toJsonArray(selectTees)} AS tees,
      coalesce(
        (SELECT true FROM course_shapes WHERE course_id = courses.id),
        (SELECT true FROM holes WHERE course_id = courses.id AND line IS NOT NULL LIMIT 1),
        false
      ) AS "hasGeometry"
    FROM courses WHERE club_id = clubs.id`;
}

export async function findClubDetail(db: Queryable, userId: string, clubId: string, now: Date) {
  const selectFirstPhotos = sql`${selectGolferPhotos(sql`clubs.id`)} LIMIT ${FIRST_PHOTO_COUNT}`;
  const selectOwnReviews = sql`
    SELECT ${REVIEW_COLUMNS} FROM reviews WHERE user_id = ${userId} AND club_id = clubs.id`;
  const localDate = sql`(${now}::timestamptz AT TIME ZONE clubs.time_zone)::date`;

  const row = await db.queryOptionalRow<{ club: ClubDetailRow }>(sql`
    SELECT row_to_json(club) AS club FROM (
      SELECT ${CLUB_HEADING_COLUMNS},
        description, facilities, address, time_zone AS "timeZone", architect,
        year_built AS "yearBuilt", phone, website, booking_url AS "bookingUrl",
        photo_urls AS "photoUrls", star_counts AS "starCounts",
        ${toJsonArray(selectCourses(userId))} AS courses,
        ${toJsonArray(SELECT_RANKS)} AS ranks,
        ${toJsonArray(SELECT_SOURCES)} AS sources,
        ${toJsonArray(selectOwnReviews)} AS "ownReviews",
        ${toJsonArray(selectFirstPhotos)} AS "golferPhotos",
        ${selectClubNotices(sql`clubs.id`, localDate)} AS notices,
        (SELECT count(*) FROM club_photos WHERE club_id = clubs.id AND NOT is_hidden)
          AS "golferPhotoCount",
        EXISTS (SELECT FROM saved_clubs WHERE user_id = ${userId} AND club_id = clubs.id)
          AS "isSaved",
        EXISTS (SELECT FROM courses WHERE club_id = clubs.id AND has_feed) AS "hasFeed"
      FROM clubs WHERE id = ${clubId}
    ) AS club`);
  return row?.club ?? null;
}
