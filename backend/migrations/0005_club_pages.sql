CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  club_id uuid NOT NULL REFERENCES clubs,
  -- NULL for a review of the club itself.
  course_id uuid,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL CHECK (length(text) BETWEEN 20 AND 2000),
  -- Set by an editor. A hidden review is not listed and does not count toward an average.
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (club_id, course_id) REFERENCES courses (club_id, id) ON UPDATE CASCADE,
  UNIQUE NULLS NOT DISTINCT (user_id, club_id, course_id)
);

CREATE FUNCTION count_ratings(star_counts integer[]) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN star_counts[1] + star_counts[2] + star_counts[3] + star_counts[4] + star_counts[5];

CREATE FUNCTION average_ratings(star_counts integer[]) RETURNS numeric
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN round(
  (star_counts[1] + 2 * star_counts[2] + 3 * star_counts[3] + 4 * star_counts[4] + 5 * star_counts[5])::numeric
    / nullif(count_ratings(star_counts), 0),
  1
);

-- star_counts[n] is the number of visible n-star reviews of that club or course.
ALTER TABLE clubs
  ADD COLUMN star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
  ADD COLUMN rating_count integer GENERATED ALWAYS AS (count_ratings(star_counts)) STORED,
  ADD COLUMN rating_average numeric(2, 1) GENERATED ALWAYS AS (average_ratings(star_counts)) STORED;

ALTER TABLE courses
  ADD COLUMN star_counts integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
  ADD COLUMN rating_count integer GENERATED ALWAYS AS (count_ratings(star_counts)) STORED,
  ADD COLUMN rating_average numeric(2, 1) GENERATED ALWAYS AS (average_ratings(star_counts)) STORED;

CREATE FUNCTION adjust_star_count(review reviews, delta integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF review.is_hidden THEN
    RETURN;
  ELSIF review.course_id IS NULL THEN
    UPDATE clubs SET star_counts[review.stars] = star_counts[review.stars] + delta
    WHERE id = review.club_id;
  ELSE
    UPDATE courses SET star_counts[review.stars] = star_counts[review.stars] + delta
    WHERE id = review.course_id;
  END IF;
END $$;

CREATE FUNCTION update_star_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN
    PERFORM adjust_star_count(OLD, -1);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    PERFORM adjust_star_count(NEW, 1);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER update_star_counts
AFTER INSERT OR DELETE OR UPDATE OF stars, is_hidden, club_id, course_id ON reviews
FOR EACH ROW EXECUTE FUNCTION update_star_counts();

CREATE TABLE saved_clubs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, club_id)
);
