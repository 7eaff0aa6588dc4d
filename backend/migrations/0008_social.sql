-- Golfer search

-- A space precedes every word, so LIKE '% ma%' matches the start of any of them.
CREATE INDEX users_search_words ON users
  USING gin ((' ' || fold_search_text(display_name || ' ' || handle)) gin_trgm_ops);

-- All that one user can see of another. The handle is the display name until profile setup.
CREATE VIEW public_profiles AS
SELECT id, display_name,
  json_build_object(
    'id', id,
    'displayName', coalesce(nullif(display_name, ''), handle),
    'handle', handle,
    'photoUrl', photo_url
  ) AS profile
FROM users;

-- Friendships and blocks

CREATE TABLE friendships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for a cancellation that arrived before its request.
  addressee_id uuid REFERENCES users ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled')),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (requester_id <> addressee_id),
  CHECK (addressee_id IS NOT NULL OR status = 'cancelled')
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

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- Each block, once in each direction.
CREATE VIEW blocked_pairs AS
SELECT blocker_id AS user_id, blocked_id AS peer_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

-- Circles

CREATE TABLE circles (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (length(name) BETWEEN 2 AND 40),
  -- erase_social_data passes a circle on before this cascade can reach it.
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON circles (owner_id);

CREATE TABLE circle_members (
  circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (circle_id, user_id)
);
CREATE INDEX ON circle_members (user_id);

CREATE TABLE circle_invitations (
  circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  inviter_id uuid REFERENCES users ON DELETE SET NULL,
  PRIMARY KEY (circle_id, user_id)
);
CREATE INDEX ON circle_invitations (user_id);
CREATE INDEX ON circle_invitations (inviter_id);

-- When the owner goes, the longest-standing member takes over. A circle without members is deleted.
CREATE FUNCTION transfer_circle() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  successor_id uuid;
BEGIN
  -- Serializes the owner and the successor leaving at the same time.
  PERFORM FROM circles WHERE id = OLD.circle_id FOR NO KEY UPDATE;
  SELECT user_id INTO successor_id FROM circle_members
  WHERE circle_id = OLD.circle_id ORDER BY joined_at, user_id LIMIT 1;

  IF successor_id IS NULL THEN
    DELETE FROM circles WHERE id = OLD.circle_id;
  ELSE
    UPDATE circles SET owner_id = successor_id WHERE id = OLD.circle_id AND owner_id = OLD.user_id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER transfer_circle AFTER DELETE ON circle_members
FOR EACH ROW EXECUTE FUNCTION transfer_circle();

-- Conversations

-- Either a circle's, with the circle's id, or that of two users.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  circle_id uuid UNIQUE REFERENCES circles ON DELETE CASCADE CHECK (circle_id = id),
  first_user_id uuid REFERENCES users ON DELETE SET NULL,
  second_user_id uuid REFERENCES users ON DELETE SET NULL,
  last_sequence integer NOT NULL DEFAULT 0,
  -- The account deletions that have erased messages here. Nothing else changes a stored message.
  erasure_count integer NOT NULL DEFAULT 0,
  UNIQUE (first_user_id, second_user_id),
  CHECK (first_user_id < second_user_id),
  CHECK (circle_id IS NULL OR num_nonnulls(first_user_id, second_user_id) = 0)
);
CREATE INDEX ON conversations (second_user_id);

-- PL/pgSQL caches the plan, which a SQL function with subqueries would rebuild for each statement.
CREATE FUNCTION can_message(sender_id uuid, recipient_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN sender_id <> recipient_id
    AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = sender_id AND peer_id = recipient_id)
    AND (
      EXISTS (SELECT FROM friends WHERE user_id = sender_id AND friend_id = recipient_id)
      OR EXISTS (
        SELECT FROM circle_members sender JOIN circle_members recipient USING (circle_id)
        WHERE sender.user_id = sender_id AND recipient.user_id = recipient_id
      )
    );
END $$;

-- The access rule of every read, write, subscription and delivery.
CREATE VIEW conversation_members AS
SELECT circle_id AS conversation_id, user_id, NULL::uuid AS peer_id FROM circle_members
UNION ALL
SELECT id, first_user_id, second_user_id FROM conversations
WHERE first_user_id IS NOT NULL
  AND (second_user_id IS NULL OR can_message(first_user_id, second_user_id))
UNION ALL
SELECT id, second_user_id, first_user_id FROM conversations
WHERE second_user_id IS NOT NULL
  AND (first_user_id IS NULL OR can_message(second_user_id, first_user_id));

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence integer NOT NULL CHECK (sequence > 0),
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL CHECK (length(text) <= 4000),
  mentions uuid[] NOT NULL DEFAULT '{}',
  -- { courseId, date, slotId, startsAt }
  tee_time jsonb,
  sent_at timestamptz NOT NULL,
  UNIQUE (conversation_id, sequence)
);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages USING gin (mentions) WHERE mentions <> '{}';

-- The sequence of the last message that the user has read.
CREATE TABLE read_markers (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence integer NOT NULL,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON read_markers (user_id);

CREATE TABLE message_reports (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason report_reason NOT NULL,
  details text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (message_id, reporter_id)
);
CREATE INDEX ON message_reports (reporter_id);

-- Notifications

-- One row per user, cause and target, which a repeated event updates. It stores no user's name or
-- text, so deleting an account leaves none behind.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('message', 'mention', 'friend_request', 'circle_activity')),
  cause text NOT NULL,
  conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
  friendship_id uuid REFERENCES friendships ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  -- The name at the time of the event. A former member must not learn a later one.
  circle_name text,
  message_sequence integer,
  event_count integer NOT NULL DEFAULT 1,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (user_id, cause, conversation_id, friendship_id)
);
CREATE INDEX ON notifications (conversation_id);
CREATE INDEX ON notifications (friendship_id);
CREATE INDEX ON notifications (actor_id);

-- Account deletion

CREATE FUNCTION erase_social_data() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  conversation_ids uuid[] :=
    ARRAY(SELECT DISTINCT conversation_id FROM messages WHERE sender_id = OLD.id);
BEGIN
  DELETE FROM circle_members WHERE user_id = OLD.id;
  DELETE FROM conversations
  WHERE (first_user_id = OLD.id AND second_user_id IS NULL)
    OR (second_user_id = OLD.id AND first_user_id IS NULL);
  UPDATE conversations SET erasure_count = erasure_count + 1 WHERE id = ANY(conversation_ids);
  -- This includes the members of a circle that the user has already left.
  PERFORM notify_relations_changed(user_id) FROM conversation_members
  WHERE conversation_id = ANY(conversation_ids);
  UPDATE messages SET sender_id = NULL, text = '', mentions = '{}', tee_time = NULL
  WHERE sender_id = OLD.id;
  UPDATE messages SET mentions = array_remove(mentions, OLD.id)
  WHERE mentions <> '{}' AND mentions @> ARRAY[OLD.id];
  RETURN OLD;
END $$;

CREATE TRIGGER erase_social_data BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION erase_social_data();

-- Change notifications. As triggers, they also cover cascades and changes made in SQL.

CREATE FUNCTION notify_relations_changed(VARIADIC user_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('relations_changed', json_build_object('userId', user_id)::text)
  FROM unnest(user_ids) AS user_id WHERE user_id IS NOT NULL;
END $$;

CREATE FUNCTION notify_circle_users(changed_circle_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM notify_relations_changed(user_id) FROM circle_members WHERE circle_id = changed_circle_id;
  PERFORM notify_relations_changed(user_id) FROM circle_invitations
  WHERE circle_id = changed_circle_id;
END $$;

CREATE FUNCTION notify_affected_users() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_row record := coalesce(NEW, OLD);
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'friendships' THEN
      PERFORM notify_relations_changed(changed_row.requester_id, changed_row.addressee_id);
    WHEN 'blocks' THEN
      PERFORM notify_relations_changed(changed_row.blocker_id, changed_row.blocked_id);
    WHEN 'circles' THEN
      PERFORM notify_circle_users(changed_row.id);
    WHEN 'circle_members', 'circle_invitations' THEN
      PERFORM notify_relations_changed(changed_row.user_id);
      PERFORM notify_circle_users(changed_row.circle_id);
  END CASE;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_affected_users AFTER INSERT OR UPDATE OR DELETE ON friendships
FOR EACH ROW EXECUTE FUNCTION notify_affected_users();
CREATE TRIGGER notify_affected_users AFTER INSERT OR DELETE ON blocks
FOR EACH ROW EXECUTE FUNCTION notify_affected_users();
CREATE TRIGGER notify_affected_users AFTER UPDATE ON circles
FOR EACH ROW EXECUTE FUNCTION notify_affected_users();
CREATE TRIGGER notify_affected_users AFTER INSERT OR DELETE ON circle_members
FOR EACH ROW EXECUTE FUNCTION notify_affected_users();
CREATE TRIGGER notify_affected_users AFTER INSERT OR DELETE ON circle_invitations
FOR EACH ROW EXECUTE FUNCTION notify_affected_users();
