CREATE TABLE rounds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses,
  -- The second nine of a round over two nines. It equals course_id for a nine played twice.
  second_course_id uuid REFERENCES courses,
  tee_set_id uuid REFERENCES tee_sets ON DELETE SET NULL,
  played_on date NOT NULL,
  -- NULL when the number of holes played is unknown.
  hole_count integer CHECK (hole_count BETWEEN 1 AND 36),
  total_strokes integer NOT NULL CHECK (total_strokes > 0),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON rounds (user_id, course_id);
CREATE INDEX ON rounds (course_id);

-- One row per user and course that the user has played.
CREATE VIEW played_courses AS
SELECT user_id, played.course_id, count(*)::integer AS round_count, max(played_on) AS last_played_on
FROM rounds,
  LATERAL (SELECT course_id UNION SELECT second_course_id) AS played
WHERE played.course_id IS NOT NULL
GROUP BY user_id, played.course_id;
