CREATE TABLE rounds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses,
  -- The second nine of a round over two nines. It equals course_id for a nine played twice.
  second_course_id uuid REFERENCES courses,
  tee_set_id uuid REFERENCES tee_sets ON DELETE SET NULL,
  played_on date NOT NULL,
  -- Orders the rounds of one day.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  holes_played text NOT NULL DEFAULT 'all' CHECK (holes_played IN ('all', 'front', 'back')),
  -- NULL when the number of holes played is unknown.
  hole_count integer CHECK (hole_count BETWEEN 1 AND 36),
  hole_scores integer[] CHECK (cardinality(hole_scores) = hole_count),
  total_strokes integer NOT NULL CHECK (total_strokes > 0),

  -- A copy of the card for the holes played. A later change to the course leaves it as it is.
  tee_name text,
  rating numeric(5, 2),
  slope integer,
  par integer,
  pars integer[] NOT NULL DEFAULT '{}',
  stroke_indexes integer[] NOT NULL DEFAULT '{}',

  -- True for a round that counts toward the handicap. Only such a round has the columns below.
  is_rated boolean NOT NULL DEFAULT false,
  adjusted_gross integer,
  differential numeric(6, 1),
  -- The index held after this round. NULL until it is established.
  handicap_index numeric(4, 1),
  handicap_computed_at timestamptz,

  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX rounds_timeline_idx ON rounds (user_id, played_on, sequence);
CREATE INDEX rounds_rated_idx ON rounds (user_id, played_on, sequence) WHERE is_rated;
CREATE INDEX ON rounds (user_id, total_strokes) WHERE hole_count = 18;
CREATE INDEX ON rounds (course_id, user_id, played_on);
CREATE INDEX ON rounds (second_course_id) WHERE second_course_id IS NOT NULL;
CREATE INDEX ON rounds (tee_set_id) WHERE tee_set_id IS NOT NULL;

-- The trigger below keeps played_courses and these counts equal to the rounds.
ALTER TABLE users
  ADD COLUMN round_count integer NOT NULL DEFAULT 0,
  ADD COLUMN course_count integer NOT NULL DEFAULT 0,
  ALTER COLUMN handicap_index TYPE numeric(4, 1);

-- One row per user and course that the user has played.
CREATE TABLE played_courses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  round_count integer NOT NULL,
  last_played_on date NOT NULL,
  PRIMARY KEY (user_id, course_id)
);
CREATE INDEX ON played_courses (course_id);

CREATE FUNCTION get_round_course_ids(round rounds) RETURNS uuid[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(ARRAY[round.course_id, nullif(round.second_course_id, round.course_id)], NULL);

CREATE FUNCTION add_round_to_counts(round rounds) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  WITH played AS (
    INSERT INTO played_courses AS existing (user_id, course_id, round_count, last_played_on)
    SELECT round.user_id, unnest(get_round_course_ids(round)), 1, round.played_on
    ON CONFLICT (user_id, course_id) DO UPDATE SET
      round_count = existing.round_count + 1,
      last_played_on = greatest(existing.last_played_on, round.played_on)
    RETURNING round_count
  )
  UPDATE users SET
    round_count = round_count + 1,
    course_count = course_count + (SELECT count(*) FROM played WHERE played.round_count = 1)
  WHERE id = round.user_id;
END $$;

CREATE FUNCTION remove_round_from_counts(round rounds) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  WITH removed AS (
    DELETE FROM played_courses
    WHERE user_id = round.user_id AND course_id = ANY (get_round_course_ids(round))
      AND round_count = 1
    RETURNING course_id
  )
  UPDATE users SET
    round_count = round_count - 1,
    course_count = course_count - (SELECT count(*) FROM removed)
  WHERE id = round.user_id;

  -- No user is found while the account is being deleted.
  IF FOUND THEN
    UPDATE played_courses AS played SET
      round_count = round_count - 1,
      last_played_on = coalesce((
        SELECT max(played_on) FROM rounds
        WHERE user_id = round.user_id AND played.course_id IN (course_id, second_course_id)
      ), last_played_on)
    WHERE user_id = round.user_id AND course_id = ANY (get_round_course_ids(round));
  END IF;
END $$;

CREATE FUNCTION update_round_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    PERFORM remove_round_from_counts(OLD);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM add_round_to_counts(NEW);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_round_counts
AFTER INSERT OR DELETE OR UPDATE OF user_id, course_id, second_course_id, played_on ON rounds
FOR EACH ROW EXECUTE FUNCTION update_round_counts();

CREATE TABLE badges (
  code text PRIMARY KEY,
  name text NOT NULL,
  rule text NOT NULL
);

INSERT INTO badges (code, name, rule) VALUES
  ('first_round', 'First round', 'Log a round'),
  ('ten_courses', '10 courses', 'Play 10 different courses'),
  ('five_ranked_courses', '5 ranked courses', 'Play 5 courses that are on a ranking list'),
  ('under_80', 'Under 80', 'Play 18 holes in under 80 strokes');

CREATE TABLE user_badges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text NOT NULL REFERENCES badges,
  earned_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code)
);
