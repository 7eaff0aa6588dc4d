CREATE TABLE friendships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (requester_id <> addressee_id)
);
CREATE INDEX ON friendships (requester_id);
CREATE INDEX ON friendships (addressee_id);
CREATE UNIQUE INDEX friendships_one_active_per_pair
  ON friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
  WHERE status IN ('pending', 'accepted');

-- Each accepted friendship, once in each direction.
CREATE VIEW friends AS
SELECT requester_id AS user_id, addressee_id AS friend_id FROM friendships WHERE status = 'accepted'
UNION ALL
SELECT addressee_id, requester_id FROM friendships WHERE status = 'accepted';
