export const alerts = `
CREATE TYPE alert_kind AS ENUM (
  'power_off', 'cooling_failure', 'temp_warning', 'temp_urgent', 'temp_sustained', 'temp_low',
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
  peak_c double precision,
  from_silence boolean NOT NULL DEFAULT false,
  holds boolean NOT NULL DEFAULT false,
  eased_at timestamptz,
  first_false_check_at timestamptz,
  found_late boolean NOT NULL DEFAULT false,
  needs_review boolean NOT NULL DEFAULT false,
  awaiting_notice boolean NOT NULL DEFAULT false,
  notice_due_at timestamptz,
  notified_at timestamptz,
  last_notified_date date,
  acknowledged_at timestamptz,
  acknowledged_by uuid REFERENCES users ON DELETE SET NULL,
  acknowledgement text,
  CHECK (num_nulls(cleared_at, cleared_as) = CASE state WHEN 'open' THEN 2 ELSE 0 END)
);
CREATE UNIQUE INDEX one_open_alert ON alerts (appliance_id, kind) WHERE state = 'open';
CREATE INDEX ON alerts (appliance_id, cleared_at, id);
CREATE INDEX ON alerts (site_id, cleared_at, id);
CREATE INDEX ON alerts (site_id) WHERE state = 'open' OR needs_review;
CREATE INDEX ON alerts (notice_due_at) WHERE notice_due_at IS NOT NULL;
CREATE INDEX ON alerts (acknowledged_by) WHERE acknowledged_by IS NOT NULL;

ALTER TABLE appliances ADD learning boolean NOT NULL DEFAULT true;

-- What an appliance's readings add up to as far as "through", so that a check reads only the rest.
CREATE TABLE watches (
  appliance_id uuid PRIMARY KEY REFERENCES appliances ON DELETE CASCADE,
  through timestamptz NOT NULL,
  due_at timestamptz,
  watch json NOT NULL
) WITH (fillfactor = 45);
CREATE INDEX ON watches (due_at) WHERE due_at IS NOT NULL;

-- One row. A break in its beat is how the server knows that it was down itself.
CREATE TABLE checker (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  beat_at timestamptz,
  listening_since timestamptz,
  checked_at timestamptz
);
INSERT INTO checker DEFAULT VALUES;
`;
