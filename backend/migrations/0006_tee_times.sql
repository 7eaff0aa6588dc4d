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
