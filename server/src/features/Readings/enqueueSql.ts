/**
 * CTEs that queue the rows of `source` for the health check and the roll-up. Its columns must be the
 * first reading's time, the last reading's time, the due time and the sensor key.
 */
export const buildEnqueueSql = (source: string) => `
  unjudged AS (INSERT INTO unjudged_spans (from_ts, to_ts, due_at, sensor_key) TABLE ${source}),
  unrolled AS (INSERT INTO unrolled_spans (from_ts, to_ts, due_at, sensor_key) TABLE ${source})`;
