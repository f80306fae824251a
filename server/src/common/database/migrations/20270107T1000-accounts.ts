export const accounts = `
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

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
  UNIQUE (email, org_id),
  UNIQUE (user_id, org_id),
  CHECK ((status = 'active') = (user_id IS NOT NULL)),
  CHECK (role <> 'owner' OR status = 'active')
);
CREATE INDEX ON memberships (org_id);
CREATE UNIQUE INDEX one_owner ON memberships (org_id) WHERE role = 'owner';
`;
