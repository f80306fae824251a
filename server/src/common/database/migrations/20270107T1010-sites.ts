export const sites = `
CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  name text NOT NULL,
  timezone text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sites (org_id);

CREATE TABLE tariffs (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  valid_from date NOT NULL,
  unit_rate_pence numeric NOT NULL CHECK (unit_rate_pence >= 0),
  standing_charge_pence_per_day numeric NOT NULL CHECK (standing_charge_pence_per_day >= 0),
  vat_percent numeric NOT NULL CHECK (vat_percent BETWEEN 0 AND 100),
  night_rate_pence numeric CHECK (night_rate_pence >= 0),
  night_start text,
  night_end text,
  levy_pence numeric CHECK (levy_pence >= 0),
  PRIMARY KEY (site_id, valid_from),
  CHECK (num_nulls(night_rate_pence, night_start, night_end) IN (0, 3))
);

CREATE TABLE feed_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  name text NOT NULL,
  key_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON feed_keys (site_id);

CREATE TYPE appliance_type AS ENUM (
  'chilled_fridge', 'display_fridge', 'prep_counter', 'freezer', 'ice_cream_display', 'custom'
);

CREATE TABLE appliances (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  name text NOT NULL,
  type appliance_type NOT NULL,
  min_c double precision NOT NULL,
  max_c double precision NOT NULL,
  created_at timestamptz NOT NULL,
  -- A deleted appliance keeps its row, so that its past costs stay in the site's totals.
  deleted_at timestamptz,
  CHECK (-40 <= min_c AND min_c < max_c AND max_c <= 20)
);
CREATE INDEX ON appliances (site_id);

-- The first range of each appliance is valid from -infinity, to cover adopted readings.
CREATE TABLE appliance_ranges (
  appliance_id uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
  valid_from timestamptz NOT NULL,
  min_c double precision NOT NULL,
  max_c double precision NOT NULL,
  PRIMARY KEY (appliance_id, valid_from)
);

CREATE TABLE appliance_pauses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  appliance_id uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
  reason text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at >= starts_at),
  paused_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON appliance_pauses (appliance_id, ends_at);
`;
