CREATE TABLE feed_keys (
  club_id uuid PRIMARY KEY REFERENCES clubs ON DELETE CASCADE,
  key_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Both dates are inclusive and local to the club.
CREATE TABLE club_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  text text NOT NULL CHECK (btrim(text) <> '' AND length(text) <= 200),
  starts_on date NOT NULL,
  ends_on date NOT NULL,
  origin text NOT NULL DEFAULT 'editor' CHECK (origin IN ('editor', 'feed')),
  CHECK (starts_on <= ends_on)
);
CREATE INDEX ON club_notices (club_id);

-- One course's tee times on one local date. Only the feed routes write this table.
CREATE TABLE tee_sheets (
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  date date NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'closed', 'not_released')),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  -- Increases by one when the status or a slot changes.
  version integer NOT NULL,
  -- The sender's timestamp on the last accepted batch, and the time at which that batch arrived.
  generated_at timestamptz NOT NULL,
  checked_at timestamptz NOT NULL,
  -- TeeTimeSlot objects in order of start time. Sold-out slots are not stored.
  slots json[] NOT NULL,
  -- Element n of each array describes slots[n], so that filters run without parsing JSON.
  start_times timestamptz[] NOT NULL,
  start_minutes smallint[] NOT NULL, -- 460 is 07:40 on the course's clock.
  min_players smallint[] NOT NULL,
  open_spots smallint[] NOT NULL,
  lowest_prices integer[] NOT NULL,
  -- For each of the latest versions, newest first, the ids of the slots that it changed.
  changed_slot_ids json NOT NULL,
  PRIMARY KEY (course_id, date)
) WITH (toast_tuple_target = 4080); -- Keeps a typical day's compressed slots in the row.

-- lz4 is several times faster than the default method, but not every PostgreSQL build has it.
DO $$ BEGIN
  ALTER TABLE tee_sheets ALTER slots SET COMPRESSION lz4, ALTER changed_slot_ids SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN NULL;
END $$;

-- True while the course has a tee sheet. Most courses have none, and queries skip them by this flag.
ALTER TABLE courses ADD COLUMN has_feed boolean NOT NULL DEFAULT false;
CREATE INDEX courses_with_feed_earth_point_idx ON courses USING gist (earth_point) WHERE has_feed;

CREATE FUNCTION update_has_feed() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sheet_course_id uuid := coalesce(NEW.course_id, OLD.course_id);
  has_sheet boolean := EXISTS (SELECT FROM tee_sheets WHERE course_id = sheet_course_id);
BEGIN
  -- An UPDATE that matched no row would still run the statement triggers of courses.
  IF has_sheet <> (SELECT has_feed FROM courses WHERE id = sheet_course_id) THEN
    UPDATE courses SET has_feed = has_sheet WHERE id = sheet_course_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_has_feed AFTER INSERT OR UPDATE OR DELETE ON tee_sheets
FOR EACH ROW EXECUTE FUNCTION update_has_feed();
