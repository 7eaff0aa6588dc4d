-- A flat array whose element n belongs to hole n.
CREATE DOMAIN hole_values AS integer[] CHECK (
  array_ndims(VALUE) = 1 AND array_lower(VALUE, 1) = 1 AND cardinality(VALUE) BETWEEN 1 AND 36
);

CREATE FUNCTION has_distinct_elements(elements integer[]) RETURNS boolean
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN (SELECT count(DISTINCT element) = count(element) FROM unnest(elements) AS element);

CREATE TABLE tee_sets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  name display_name NOT NULL,
  gender text NOT NULL CHECK (gender IN ('men', 'women')),
  unit text NOT NULL CHECK (unit IN ('yd', 'm')),
  rating numeric(4, 1) CHECK (rating BETWEEN 15 AND 95),
  slope integer CHECK (slope BETWEEN 55 AND 155),
  -- Set where the card of an 18 also rates each half.
  front_rating numeric(3, 1) CHECK (front_rating BETWEEN 15 AND 50),
  front_slope integer CHECK (front_slope BETWEEN 55 AND 155),
  back_rating numeric(3, 1) CHECK (back_rating BETWEEN 15 AND 50),
  back_slope integer CHECK (back_slope BETWEEN 55 AND 155),
  par integer CHECK (par BETWEEN 3 AND 160),
  -- One element per hole, NULL where unknown. A NULL pars or stroke_indexes array defers to holes.
  lengths hole_values CHECK (10 <= ALL (lengths) AND 1200 >= ALL (lengths)),
  pars hole_values CHECK (3 <= ALL (pars) AND 7 >= ALL (pars)),
  stroke_indexes hole_values CHECK (1 <= ALL (stroke_indexes) AND 36 >= ALL (stroke_indexes)),
  -- A tee set with an owner is visible to that user only. An editor publishes it by setting NULL.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  source_code text NOT NULL DEFAULT 'editor' REFERENCES sources,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT stroke_indexes_are_distinct CHECK (has_distinct_elements(stroke_indexes)),
  UNIQUE NULLS NOT DISTINCT (course_id, name, gender, owner_id)
);
CREATE INDEX ON tee_sets (owner_id) WHERE owner_id IS NOT NULL;

-- The card shows updated_at as the date on which its figures were checked.
CREATE FUNCTION stamp_tee_set() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  RETURN NEW;
END $$;

CREATE TRIGGER stamp_tee_set
BEFORE UPDATE OF unit, rating, slope, par, lengths, pars, stroke_indexes ON tee_sets
FOR EACH ROW WHEN (NEW.updated_at = OLD.updated_at) EXECUTE FUNCTION stamp_tee_set();

-- NULL unless every element is known.
CREATE FUNCTION sum_complete_array(elements integer[]) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (SELECT sum(element) FROM unnest(elements) AS element HAVING count(element) = count(*));

ALTER TABLE tee_sets
  -- In the tee set's own unit.
  ADD COLUMN total_length integer GENERATED ALWAYS AS (sum_complete_array(lengths)) STORED,
  ADD COLUMN total_yards integer GENERATED ALWAYS AS (
    round(sum_complete_array(lengths) / CASE unit WHEN 'm' THEN 0.9144 ELSE 1 END)
  ) STORED;

-- The ids of what a user has deleted, so that a replayed create does not restore it.
CREATE TABLE tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity_id uuid NOT NULL,
  PRIMARY KEY (user_id, entity_id)
);
