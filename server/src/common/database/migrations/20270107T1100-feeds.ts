export const feeds = `
CREATE TABLE feed_problems (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  received_at timestamptz NOT NULL,
  reason text NOT NULL
);
`;
