export const notifications = `
CREATE TABLE notification_ledger (
  appliance_id uuid NOT NULL REFERENCES appliances ON DELETE CASCADE,
  kind alert_kind NOT NULL,
  door_stage smallint NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (appliance_id, kind, door_stage, date)
);
`;
