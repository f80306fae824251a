export const accounts = `
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- led_at marks the first token of its generation to be used.
CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  issued_at timestamptz NOT NULL,
  led_at timestamptz
);
CREATE INDEX ON refresh_tokens (session_id, generation);
CREATE INDEX ON refresh_tokens (issued_at);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  tries_left smallint NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  counter bigint NOT NULL,
  name text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

-- A challenge for signing in belongs to nobody; one for adding a passkey, to whoever asked.
CREATE TABLE passkey_challenges (
  challenge_hash text PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- The shape that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE devices (
  push_token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  registered_at timestamptz NOT NULL
);
CREATE INDEX ON devices (user_id);
CREATE INDEX ON devices (session_id);

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  created_at timestamptz NOT NULL,
  snooze_until timestamptz,
  snoozed_by uuid REFERENCES users ON DELETE SET NULL
);

CREATE TYPE role AS ENUM ('owner', 'admin', 'viewer');

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  role role NOT NULL,
  status text NOT NULL CHECK (status IN ('invited', 'active')),
  push_token text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz,
  CHECK ((status = 'invited') = (expires_at IS NOT NULL)),
  UNIQUE (email, org_id),
  UNIQUE (user_id, org_id),
  CHECK ((status = 'active') = (user_id IS NOT NULL)),
  CHECK (role <> 'owner' OR status = 'active')
);
CREATE INDEX ON memberships (org_id);
CREATE UNIQUE INDEX one_owner ON memberships (org_id) WHERE role = 'owner';

-- Triggers keep memberships.push_token true, since devices also go by cascade with their session.
CREATE FUNCTION take_latest_push_token() RETURNS trigger LANGUAGE plpgsql AS '
  BEGIN
    NEW.push_token := (
      SELECT push_token FROM devices WHERE user_id = NEW.user_id ORDER BY registered_at DESC LIMIT 1
    );
    RETURN NEW;
  END
';
CREATE TRIGGER membership_takes_latest_push_token
  BEFORE INSERT OR UPDATE OF user_id, push_token ON memberships
  FOR EACH ROW EXECUTE FUNCTION take_latest_push_token();

CREATE FUNCTION reset_push_tokens() RETURNS trigger LANGUAGE plpgsql AS '
  BEGIN
    UPDATE memberships SET push_token = DEFAULT WHERE user_id = coalesce(NEW.user_id, OLD.user_id);
    RETURN NULL;
  END
';
CREATE TRIGGER memberships_follow_devices AFTER INSERT OR UPDATE OR DELETE ON devices
  FOR EACH ROW EXECUTE FUNCTION reset_push_tokens();
`;
