-- All four extensions are trusted, so the database owner can create them without superuser rights.
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN display_name AS text CHECK (btrim(VALUE) <> '' AND length(VALUE) <= 200);
CREATE DOMAIN web_url AS text CHECK (VALUE ~ '^https?://\S+$' AND length(VALUE) <= 2000);
CREATE DOMAIN country_code AS text CHECK (VALUE ~ '^[A-Z]{2}$');

-- An IANA name. AT TIME ZONE raises an error for a name that PostgreSQL does not know.
CREATE DOMAIN time_zone_name AS text CHECK (
  VALUE ~ '^([A-Za-z_]+(/[A-Za-z0-9_+-]+)+|UTC)$'
  AND (timestamp '2000-01-01' AT TIME ZONE VALUE) IS NOT NULL
  OR VALUE IS NULL
);

-- Cartesian coordinates in kilometres on a spherical Earth. Chord length (<->) sorts in the same
-- order as great-circle distance, so a GiST index on this value serves nearest-neighbour queries.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371.0088 * cosd(lat) * cosd(lng),
  6371.0088 * cosd(lat) * sind(lng),
  6371.0088 * sind(lat)
]);

-- Great-circle distance between two to_earth_point values.
CREATE FUNCTION get_distance_km(origin cube, destination cube) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371.0088 * asin(least(1, cube_distance(origin, destination) / (2 * 6371.0088)));

-- Lower-case words without accents or punctuation, separated by spaces. Chinese, Japanese and
-- Korean names have no spaces, so each of their characters is a word.
CREATE FUNCTION fold_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  regexp_replace(
    -- Apostrophes, and the full stops inside initials (T.P.C.), do not separate words.
    regexp_replace(
      lower(unaccent('unaccent'::regdictionary, normalize(input, NFKC))), '''|\.(?=[a-z]\.)', '', 'g'
    ),
    '[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]', ' \& ', 'g'
  ),
  '[\x01-/:-@[-`{-\u00bf\u2000-\u303f\u30fb]+', ' ', 'g'
));
