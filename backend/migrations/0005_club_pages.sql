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
  -- Millisecond precision, which a paging cursor holds exactly.
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (club_id, course_id) REFERENCES courses (club_id, id) ON UPDATE CASCADE,
  UNIQUE NULLS NOT DISTINCT (user_id, club_id, course_id)
);
-- One index for each sort order: newest, highest and lowest.
CREATE INDEX ON reviews (club_id, created_at, id);
CREATE INDEX ON reviews (club_id, stars, created_at, id);
CREATE INDEX ON reviews (club_id, (-stars), created_at, id);

-- The user deleted a hidden review of this club or course, so their next review of it starts hidden.
CREATE TABLE deleted_hidden_reviews (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL,
  PRIMARY KEY (user_id, target_id)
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
CREATE INDEX ON saved_clubs (club_id);

-- An uploaded photo, whose files are in MEDIA_DIR.
CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL marks the photo for deletion. The server removes its files, and then this row.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  -- A data URI of a 16-pixel copy, shown while the photo loads.
  placeholder text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media (user_id, created_at);

CREATE TABLE club_photos (
  id uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
  club_id uuid NOT NULL REFERENCES clubs,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set by an editor. A hidden photo is neither listed nor served.
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON club_photos (club_id, created_at, id);
CREATE INDEX ON club_photos (user_id, club_id);

CREATE DOMAIN report_reason AS text CHECK (VALUE IN ('spam', 'offensive', 'misleading', 'other'));

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  photo_id uuid REFERENCES club_photos ON DELETE CASCADE,
  reason report_reason NOT NULL,
  details text CHECK (length(details) <= 500),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Set by an editor who leaves the content visible.
  dismissed_at timestamptz,
  CHECK (num_nonnulls(review_id, photo_id) = 1),
  UNIQUE NULLS NOT DISTINCT (reporter_id, review_id, photo_id)
);
CREATE INDEX ON reports (review_id);
CREATE INDEX ON reports (photo_id);

-- The editors' queue. A report leaves it when it is dismissed or its content is hidden.
CREATE VIEW open_reports AS
SELECT reports.id, reports.created_at, reason, details, clubs.name AS club_name,
  review_id, reviews.text AS review_text, photo_id, '/media/' || photo_id || '/large.jpg' AS photo_path
FROM reports
LEFT JOIN reviews ON reviews.id = review_id
LEFT JOIN club_photos ON club_photos.id = photo_id
JOIN clubs ON clubs.id = coalesce(reviews.club_id, club_photos.club_id)
WHERE dismissed_at IS NULL AND NOT coalesce(reviews.is_hidden, club_photos.is_hidden);

CREATE TABLE corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  course_id uuid,
  topic text NOT NULL CHECK (topic IN ('details', 'location', 'scorecard', 'closed', 'other')),
  text text NOT NULL CHECK (length(text) BETWEEN 5 AND 2000),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Set by an editor.
  resolved_at timestamptz,
  FOREIGN KEY (club_id, course_id) REFERENCES courses (club_id, id)
    ON UPDATE CASCADE ON DELETE SET NULL (course_id)
);
CREATE INDEX ON corrections (user_id);
CREATE INDEX ON corrections (club_id, course_id);
