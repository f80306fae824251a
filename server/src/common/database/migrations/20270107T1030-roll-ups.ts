export const rollUps = `
-- Energy is in whole millijoules, which a double adds exactly up to 2.5 million kWh.
-- Each _sum is weighted by the milliseconds beside it.
CREATE TABLE half_hours (
  appliance_id uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  energy double precision NOT NULL,
  watts_sum double precision NOT NULL,
  temp_sum double precision NOT NULL,
  energy_ms integer NOT NULL,
  watts_ms integer NOT NULL,
  running_ms integer NOT NULL,
  temp_ms integer NOT NULL,
  above_ms integer NOT NULL,
  below_ms integer NOT NULL,
  min_watts real,
  max_watts real,
  min_temp_c real,
  max_temp_c real,
  door_openings integer,
  estimated boolean NOT NULL,
  irregular boolean NOT NULL,
  PRIMARY KEY (appliance_id, starts_at)
);

-- No cost is stored: days are priced as they are read, so a back-dated tariff needs no rewrite.
CREATE TABLE daily_usage (
  appliance_id uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
  energy double precision NOT NULL,
  temp_sum double precision NOT NULL,
  date date NOT NULL,
  energy_ms integer NOT NULL,
  watts_ms integer NOT NULL,
  running_ms integer NOT NULL,
  temp_ms integer NOT NULL,
  above_ms integer NOT NULL,
  below_ms integer NOT NULL,
  min_temp_c real,
  max_temp_c real,
  door_openings integer,
  estimated boolean NOT NULL,
  PRIMARY KEY (appliance_id, date)
);
`;
