CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Verified addresses only.
  email text UNIQUE CHECK (email = lower(email)),
  password_hash text,
  -- The "sub" claim of the Google account.
  auth_subject text UNIQUE,
  -- Empty until profile setup is complete.
  display_name text NOT NULL DEFAULT '' CHECK (length(display_name) <= 40),
  handle text NOT NULL UNIQUE DEFAULT 'golfer_' || left(md5(gen_random_uuid()::text), 12)
    CHECK (handle ~ '^[a-z0-9_]{3,20}$'),
  photo_url web_url,
  home_name text,
  home_lat latitude,
  home_lng longitude,
  muted_notification_types text[] NOT NULL DEFAULT '{}'
    CHECK (muted_notification_types <@ '{message,mention,friend_request,circle_activity}'),
  passport_share_token text UNIQUE,
  -- Written with each round change. NULL until the index is established.
  handicap_index numeric(3, 1),
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- Every server evicts the token from its cache and closes the session's sockets.
CREATE FUNCTION notify_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(
    'session_ended',
    json_build_object('sessionId', OLD.id, 'tokenHash', OLD.token_hash)::text
  );
  RETURN NULL;
END $$;

CREATE TRIGGER notify_session_ended AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_session_ended();

-- The latest code mailed to each address, whether or not the address has an account.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- Counters that all servers share. rate-limiter-flexible defines the columns.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  -- Milliseconds since the Unix epoch.
  expire bigint
);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The authenticator's identifier, in base64url.
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  -- The user who is adding a passkey. NULL for a sign-in challenge.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON passkey_challenges (user_id) WHERE user_id IS NOT NULL;
