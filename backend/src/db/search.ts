import type { Coordinates, SearchResponse } from '@marram/core';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from './database';

const COURSE_LIMIT = sql`15`;
const PLACE_LIMIT = sql`6`;
const COURSES_PER_PASS = sql`40`;
const PLACES_PER_PASS = sql`20`;

/** Every string is tsquery syntax. The two matches select rows, and the other queries score them. */
export interface TextQueries {
  courseMatch: string;
  placeMatch: string;
  /** The query is certain to match too many rows, as "golf" and "gr" do. */
  isBroad: boolean;
  wholeWords: string | null;
  withOptionalWords: string;
  allInName: string;
  anyInName: string;
  /** A place scores higher when its main name, and not an alternate one, starts with one of these. */
  firstWords: string[];
  /** A name scores lower for each word that is not among these. */
  ignoredNameWords: string[];
}

/** Folding runs in PostgreSQL, so that queries and indexed names are folded by the same code. */
export async function foldSearchText(db: Queryable, text: string): Promise<string> {
  const row = await db.queryRow<{ folded: string }>(
    sql`SELECT fold_search_text(${text}) AS folded`,
  );
  return row.folded;
}

/** Known words that are close to a typed word, and pairs of known words that join to form it. */
export function findSpellingCorrections(db: Queryable, typedWords: string[]) {
  return db.queryRows<{ typedWord: string; words: string[] }>(sql`
    SELECT typed_word, words
    FROM unnest((SELECT ${typedWords}::text[])) AS typed_word, LATERAL (
      (
        SELECT ARRAY[word] AS words
        FROM search_words, levenshtein(word, left(typed_word, 100)) AS distance
        WHERE spelling_keys && get_spelling_keys(typed_word)
          AND distance <= greatest(2, length(typed_word) / 3)
        ORDER BY distance - 4 * similarity(word, typed_word) - (soundex(word) = soundex(typed_word))::integer, word
        LIMIT 20
      )
      UNION ALL
      SELECT parts
      FROM generate_series(2, length(typed_word) - 3) AS head_length,
        LATERAL (SELECT ARRAY[left(typed_word, head_length), right(typed_word, -head_length)]) AS split (parts)
      WHERE (SELECT count(*) FROM search_words WHERE word = ANY (parts)) = 2
    ) AS correction
    WHERE length(typed_word) >= 3 AND typed_word !~ '[0-9]'`);
}

/**
 * All matches of a narrow query. A broad query has too many to score, so it yields a sample plus
 * the matches likely to score best: whole words, nearby cells and prominence tiers.
 */
function selectCandidates(table: Sql, match: Sql, limit: Sql): Sql {
  return sql`
    WITH first_pass AS (
      SELECT ctid, * FROM ${table} WHERE NOT input.is_broad AND lexemes @@ ${match} LIMIT ${limit}
    )
    SELECT DISTINCT ON (ctid) * FROM (
      SELECT * FROM first_pass
      UNION ALL
      SELECT narrowed.*
      FROM unnest(input.narrowings) AS narrowing, LATERAL (
        SELECT ctid, * FROM ${table} WHERE lexemes @@ (${match} && narrowing) LIMIT ${limit}
      ) AS narrowed
      WHERE input.is_broad OR (SELECT count(*) FROM first_pass) = ${limit}
    ) AS passes`;
}

const RANKED_COURSES = sql`
  SELECT course_id, earth_point,
    2 * (lexemes @@ input.all_in_name)::integer
      + 1.5 * (lexemes @@ input.any_in_name)::integer::float8
      + (lexemes @@ input.whole_words IS TRUE)::integer
      + 0.7 * (lexemes @@ input.with_optional_words)::integer::float8
      - 0.5 * length(ts_delete(name_words, input.ignored_name_words))::float8
      + prominence
      + coalesce(3.5 / (1 + (earth_point <-> input.origin) / 80), 0) AS score
  FROM (${selectCandidates(sql`course_search_documents`, sql`input.course_match`, COURSES_PER_PASS)}) AS candidate
  ORDER BY score DESC, course_id
  LIMIT ${COURSE_LIMIT}`;

const RANKED_PLACES = sql`
  SELECT id, name, postcode, region, region_code, country, lat, lng,
    postcode IS NOT NULL OR lexemes @@ '#tier1' AS is_prominent,
    log((population + 1)::float8)
      + (lexemes @@ input.all_in_name)::integer
      + 1.5 * (lexemes @@ input.whole_words IS TRUE)::integer::float8
      + 1.5 * (folded_name ^@ ANY (input.first_words))::integer::float8
      - 0.6 * length(ts_delete(to_lexemes(folded_name), input.ignored_name_words))::float8
      -- St Andrews in Scotland is smaller than its namesake in South Carolina, but has the golf.
      + 0.4 * (earth_point <-> best_course_point < 10 IS TRUE)::integer::float8
      + coalesce(2 / (1 + (earth_point <-> input.origin) / 150), 0) AS score
  FROM (${selectCandidates(sql`places`, sql`input.place_match`, PLACES_PER_PASS)}) AS candidate,
    fold_search_text(name) AS folded_name, to_earth_point(lat, lng) AS earth_point
  ORDER BY score DESC, id
  LIMIT ${PLACE_LIMIT}`;

export function findSearchMatches(
  db: Queryable,
  queries: TextQueries,
  { near, includeCourses }: { near?: Coordinates; includeCourses: boolean },
) {
  // Materializing the input hides its values from the planner, which then reuses one generic plan.
  return db.queryRow<SearchResponse & { hasProminentPlace: boolean }>(sql`
    WITH input AS MATERIALIZED (
      SELECT
        ${includeCourses ? queries.courseMatch : null}::tsquery AS course_match,
        ${queries.placeMatch}::tsquery AS place_match,
        ${queries.isBroad}::boolean AS is_broad,
        ${queries.withOptionalWords}::tsquery AS with_optional_words,
        ${queries.allInName}::tsquery AS all_in_name,
        ${queries.anyInName}::tsquery AS any_in_name,
        ${queries.firstWords}::text[] AS first_words,
        ${queries.ignoredNameWords}::text[] AS ignored_name_words,
        whole_words,
        CASE WHEN lat IS NOT NULL THEN to_earth_point(lat, lng) END AS origin,
        ARRAY[whole_words, '#tier1', '#tier2', (
          get_search_cell(lat - 1, lng - 1) || '|' || get_search_cell(lat - 1, lng + 1) || '|' ||
          get_search_cell(lat + 1, lng - 1) || '|' || get_search_cell(lat + 1, lng + 1)
        )::tsquery] AS narrowings
      FROM (
        VALUES (${queries.wholeWords}::tsquery, ${near?.lat}::float8, ${near?.lng}::float8)
      ) AS parameters (whole_words, lat, lng)
    )
    SELECT courses, places, has_prominent_place
    FROM input, LATERAL (
      SELECT coalesce(json_agg(result ORDER BY score DESC, result.name), '[]') AS courses,
        (array_agg(earth_point ORDER BY score DESC))[1] AS best_course_point
      FROM (${RANKED_COURSES}) AS ranked, LATERAL (
        SELECT course.id, club.id AS "clubId", course.name, club.name AS "clubName",
          club.access_type AS "accessType", course.holes, club.town, club.region,
          club.region_code AS "regionCode", club.country, course.lat, course.lng
        FROM courses course JOIN clubs club ON club.id = course.club_id
        WHERE course.id = ranked.course_id
      ) AS result
    ) AS course_results, LATERAL (
      SELECT coalesce(json_agg(result ORDER BY score DESC), '[]') AS places,
        bool_or(is_prominent) IS TRUE AS has_prominent_place
      FROM (${RANKED_PLACES}) AS ranked, LATERAL (
        SELECT id, name, postcode, region, region_code AS "regionCode", country, lat, lng
      ) AS result
    ) AS place_results`);
}
