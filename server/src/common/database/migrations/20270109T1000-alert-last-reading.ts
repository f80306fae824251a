export const alertLastReading = `
-- For sensor_offline: the newest reading from any offline sensor. Null means started_at.
ALTER TABLE alerts ADD last_reading_at timestamptz;
`;
