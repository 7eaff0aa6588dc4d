-- NULL means unknown throughout the catalogue. No column defaults to a plausible golf value.

CREATE TABLE sources (
  code text PRIMARY KEY,
  name text NOT NULL,
  -- The attribution that the licence requires, shown wherever the data is shown.
  credit text NOT NULL,
  url web_url
);

INSERT INTO sources (code, name, credit, url) VALUES
  ('editor', 'Marram editors', 'Marram editors', NULL),
  ('golfer', 'Golfers', 'Entered by a golfer from the printed card', NULL),
  ('opengolfapi', 'OpenGolfAPI', 'Contains data from OpenGolfAPI (opengolfapi.org), ODbL', 'https://opengolfapi.org'),
  ('osm', 'OpenStreetMap', '© OpenStreetMap contributors, ODbL', 'https://www.openstreetmap.org/copyright'),
  ('geonames', 'GeoNames', 'Place names from GeoNames, CC BY 4.0', 'https://www.geonames.org');

-- Towns, and postcodes (rows with a postcode, named after their town).
CREATE TABLE places (
  id text COLLATE "C" PRIMARY KEY,
  name display_name NOT NULL,
  postcode text,
  -- "California", "Scotland".
  region text,
  -- GeoNames' code for the region: "US.CA".
  region_key text,
  -- Set only where addresses abbreviate the region: "CA".
  region_code text,
  country country_code NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  population integer NOT NULL DEFAULT 0 CHECK (population >= 0),
  time_zone text,
  -- Other spellings that search accepts: "München" for Munich.
  alternate_names text[] NOT NULL DEFAULT '{}'
);

CREATE TABLE clubs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name display_name NOT NULL,
  description text CHECK (length(description) <= 10000),
  access_type text CHECK (access_type IN ('public', 'semi_private', 'private', 'resort')),
  -- An empty array means that the facilities are unknown.
  facilities text[] NOT NULL DEFAULT '{}' CHECK (facilities <@ ARRAY[
    'range', 'putting_green', 'short_game', 'pro_shop', 'lessons', 'club_hire', 'carts',
    'trolleys', 'caddies', 'walking', 'dining', 'bar', 'lockers', 'lodging'
  ]),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  earth_point cube GENERATED ALWAYS AS (to_earth_point(lat, lng)) STORED,
  address text,
  town text,
  region text,
  region_code text,
  country country_code,
  time_zone time_zone_name NOT NULL,
  phone text CHECK (phone ~ '^\+?[0-9(][0-9 ().-]{5,24}$'),
  website web_url,
  booking_url web_url,
  photo_urls text[] NOT NULL DEFAULT '{}'
    CHECK (array_to_string(photo_urls, ' ', '?') ~ '^(https?://\S+( |$))*$'),
  architect text,
  year_built integer CHECK (year_built BETWEEN 1400 AND 2100),
  -- Values of sources.code.
  source_codes text[] NOT NULL DEFAULT '{editor}'
);
CREATE INDEX ON clubs USING gist (earth_point);

CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  -- The name within the club ("Black"). A club's only course usually repeats the club's name.
  name display_name NOT NULL,
  holes integer CHECK (holes BETWEEN 1 AND 36),
  -- Published totals, which can be known when the holes are not.
  par integer CHECK (par BETWEEN 3 AND 160),
  length_yards integer CHECK (length_yards BETWEEN 50 AND 16000),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  earth_point cube GENERATED ALWAYS AS (to_earth_point(lat, lng)) STORED,
  -- Set on an 18 that the club publishes for two of its nines. It adds no physical holes.
  first_nine_id uuid REFERENCES courses,
  second_nine_id uuid REFERENCES courses,
  source_codes text[] NOT NULL DEFAULT '{editor}',
  CHECK ((first_nine_id IS NULL) = (second_nine_id IS NULL)),
  CHECK (id NOT IN (first_nine_id, second_nine_id)),
  UNIQUE (club_id, id)
);
CREATE INDEX ON courses USING gist (earth_point);
CREATE INDEX ON courses (first_nine_id) WHERE first_nine_id IS NOT NULL;
CREATE INDEX ON courses (second_nine_id) WHERE second_nine_id IS NOT NULL;

-- True for [[lng, lat], ...] with at least two positions.
CREATE FUNCTION is_position_list(positions jsonb) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN jsonb_array_length(positions) >= 2 AND jsonb_array_length(positions) = jsonb_array_length(
  jsonb_path_query_array(positions, 'strict $[*] ? (@.size() == 2 && @[0].abs() <= 180 && @[1].abs() <= 90)')
);

CREATE TABLE holes (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  number integer NOT NULL CHECK (number BETWEEN 1 AND 36),
  par integer CHECK (par BETWEEN 3 AND 7),
  stroke_index integer CHECK (stroke_index BETWEEN 1 AND 36),
  -- [[lng, lat], ...] from the tee, through each bend, to the green.
  line jsonb CHECK (is_position_list(line)),
  PRIMARY KEY (course_id, number)
);

CREATE TABLE course_shapes (
  course_id uuid PRIMARY KEY REFERENCES courses ON DELETE CASCADE,
  -- [{ "kind": "outline" | "fairway" | "green" | "tee" | "bunker" | "water", "ring": [[lng, lat], ...] }]
  shapes jsonb NOT NULL CHECK (jsonb_typeof(shapes) = 'array')
);

CREATE TABLE ranking_lists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name display_name NOT NULL,
  publisher display_name NOT NULL,
  year integer NOT NULL CHECK (year BETWEEN 1900 AND 2100),
  UNIQUE (name, publisher, year)
);

CREATE TABLE ranking_entries (
  list_id uuid NOT NULL REFERENCES ranking_lists ON DELETE CASCADE,
  rank integer NOT NULL CHECK (rank BETWEEN 1 AND 100),
  -- NULL when no course matched with confidence. The entry then shows printed_name without a link.
  course_id uuid REFERENCES courses ON DELETE SET NULL,
  printed_name display_name,
  printed_place text,
  CHECK (course_id IS NOT NULL OR printed_name IS NOT NULL),
  -- Deferrable constraints are checked after the statement, so one UPDATE can swap two entries.
  PRIMARY KEY (list_id, rank) DEFERRABLE,
  CONSTRAINT course_ranked_once UNIQUE (course_id, list_id) DEFERRABLE
);

-- The triggers below complete an editor's UPDATE. An import writes every affected row itself.
CREATE FUNCTION is_importing() RETURNS boolean LANGUAGE sql STABLE
RETURN current_setting('marram.is_importing', true) IS NOT DISTINCT FROM 'true';

-- A club that moves over 5 km takes the locality of the nearest town, except for the columns that
-- the same UPDATE changes. It keeps its locality if its own town is within 15 km.
CREATE FUNCTION update_club_locality() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  destination cube := to_earth_point(NEW.lat, NEW.lng);
  place places;
BEGIN
  IF get_distance_km(OLD.earth_point, destination) <= 5 THEN
    RETURN NEW;
  END IF;
  SELECT places.* INTO place
  FROM places, get_distance_km(to_earth_point(lat, lng), destination) AS distance_km
  WHERE lat BETWEEN NEW.lat - 1 AND NEW.lat + 1 AND postcode IS NULL AND distance_km <= 60
  ORDER BY (name = NEW.town AND distance_km <= 15) IS TRUE DESC, distance_km
  LIMIT 1;

  IF NEW.town IS NOT DISTINCT FROM OLD.town THEN
    NEW.town := place.name;
  END IF;
  IF (NEW.region, NEW.region_code) IS NOT DISTINCT FROM (OLD.region, OLD.region_code) THEN
    NEW.region := place.region;
    NEW.region_code := place.region_code;
  END IF;
  IF NEW.country IS NOT DISTINCT FROM OLD.country THEN
    NEW.country := place.country;
  END IF;
  IF NEW.time_zone = OLD.time_zone THEN
    NEW.time_zone := coalesce(place.time_zone, OLD.time_zone);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER update_club_locality BEFORE UPDATE OF lat, lng ON clubs
FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION update_club_locality();

-- Courses keep their offset from the club, unless they already lie nearer to its new position than
-- to its old one. A course that repeats the club's name keeps doing so.
CREATE FUNCTION update_club_courses() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE courses SET name = NEW.name WHERE club_id = NEW.id AND name = OLD.name AND name <> NEW.name;
  UPDATE courses
  SET lat = greatest(-90, least(90, NEW.lat + (lat - OLD.lat))),
    lng = greatest(-180, least(180, NEW.lng + (lng - OLD.lng)))
  WHERE club_id = NEW.id AND earth_point <-> OLD.earth_point < earth_point <-> NEW.earth_point;
  RETURN NULL;
END $$;

CREATE TRIGGER update_club_courses AFTER UPDATE OF name, lat, lng ON clubs
FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION update_club_courses();
