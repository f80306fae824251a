export const alerts = `
CREATE TYPE alert_kind AS ENUM (
  'power_off', 'temp_warning', 'temp_urgent', 'temp_sustained', 'temp_low', 'cooling_failure',
  'compressor_continuous', 'sensor_offline', 'door_stuck', 'battery_low', 'door_open'
);
CREATE TYPE severity AS ENUM ('info', 'warning', 'urgent');

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  appliance_id uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  kind alert_kind NOT NULL,
  severity severity NOT NULL,
  state text NOT NULL CHECK (state IN ('open', 'cleared')),
  title text NOT NULL,
  message text NOT NULL,
  advice text NOT NULL,
  started_at timestamptz NOT NULL,
  opened_at timestamptz NOT NULL,
  cleared_at timestamptz,
  cleared_as text CHECK (cleared_as IN ('fixed', 'replaced', 'sensor_removed', 'paused')),
  door_stage smallint NOT NULL DEFAULT 0 CHECK (door_stage BETWEEN 0 AND 3),
  sensor_keys integer[] NOT NULL DEFAULT '{}',
  from_silence boolean NOT NULL DEFAULT false,
  needs_review boolean NOT NULL DEFAULT false,
  awaiting_notice boolean NOT NULL DEFAULT false,
  notified_at timestamptz,
  last_notified_date date,
  acknowledged_at timestamptz,
  acknowledged_by uuid REFERENCES users ON DELETE SET NULL,
  acknowledgement text,
  CHECK (num_nulls(cleared_at, cleared_as) = CASE state WHEN 'open' THEN 2 ELSE 0 END)
);
CREATE UNIQUE INDEX one_open_alert ON alerts (appliance_id, kind) WHERE state = 'open';
CREATE INDEX ON alerts (appliance_id, opened_at);
CREATE INDEX ON alerts (site_id, cleared_at, id);
CREATE INDEX ON alerts (site_id) WHERE state = 'open' OR needs_review;
CREATE INDEX ON alerts (site_id) WHERE awaiting_notice;
CREATE INDEX ON alerts (acknowledged_by) WHERE acknowledged_by IS NOT NULL;
`;
