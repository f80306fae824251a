export const alertLastReading = `
-- The newest reading from its sensors when the alert was last true. Null means started_at.
ALTER TABLE alerts ADD last_reading_at timestamptz;
`;
