export const feeds = `
-- One row per kind of trouble, so that a device repeating itself cannot push the others out.
CREATE TABLE feed_problems (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  source text NOT NULL,
  sender text NOT NULL,
  reason text NOT NULL,
  count integer NOT NULL,
  last_at timestamptz NOT NULL,
  PRIMARY KEY (site_id, source, sender, reason)
);

-- The channel that goes by its device's own ID. Null where several were there from the start.
CREATE TABLE main_channels (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  device text NOT NULL,
  kind sensor_kind NOT NULL,
  channel text,
  PRIMARY KEY (site_id, device, kind)
);

CREATE TABLE recent_frames (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  device text NOT NULL,
  frames jsonb NOT NULL,
  PRIMARY KEY (site_id, device)
);
`;
