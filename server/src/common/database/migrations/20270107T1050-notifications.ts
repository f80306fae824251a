export const notifications = `
-- sensor_key is 0 unless each sensor has an allowance of its own.
CREATE TABLE notification_ledger (
  appliance_id uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
  kind alert_kind NOT NULL,
  door_stage smallint NOT NULL,
  sensor_key integer NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (appliance_id, kind, door_stage, sensor_key, date)
);

CREATE TABLE outage_ledger (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  issue text NOT NULL CHECK (issue IN ('outage', 'long_outage')),
  date date NOT NULL,
  PRIMARY KEY (site_id, issue, date)
);

-- Each site's latest silence.
CREATE TABLE outages (
  site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
  silent_since timestamptz NOT NULL,
  ended_at timestamptz,
  notice_due_at timestamptz
);
CREATE INDEX ON outages (notice_due_at) WHERE notice_due_at IS NOT NULL;

-- One with no push token is an e-mail. It goes when its member or device does.
CREATE TABLE deliveries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  push_token text REFERENCES devices (push_token) ON DELETE CASCADE,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  appliance_id uuid,
  title text NOT NULL,
  body text NOT NULL,
  queued_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL
);
CREATE INDEX ON deliveries (due_at);
`;
