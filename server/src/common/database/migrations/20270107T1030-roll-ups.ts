export const rollUps = `
CREATE TABLE daily_usage (
  appliance_id uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
  date date NOT NULL,
  kwh numeric,
  door_openings integer,
  avg_temp_c double precision,
  compressor_duty_pct double precision,
  PRIMARY KEY (appliance_id, date)
);
`;
