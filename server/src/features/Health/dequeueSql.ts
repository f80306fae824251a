import { buildHashedInSql, epochOf } from '~server/common/database';

/** One run takes at most 96 sensor-days of readings. The minimum caps it at 1,152 sensors. */
const MAX_DURATION_PER_RUN = `interval '96 days'`;
const MIN_DURATION_PER_SENSOR = `interval '2 hours'`;

const IS_SELECTED = buildHashedInSql(
  'sensor_key',
  `SELECT sensor_key FROM queued WHERE cumulative_duration <= ${MAX_DURATION_PER_RUN}`,
);

/** Deletes the oldest queued spans that match `filter`, and selects their time range per appliance. */
export const buildDequeueSql = (filter: string) => `
  WITH queued AS (
    SELECT sensor_key,
      sum(greatest(max(to_ts) - greatest(min(from_ts), $judgedFrom), ${MIN_DURATION_PER_SENSOR}))
        OVER (ORDER BY min(due_at), sensor_key) AS cumulative_duration
    FROM unjudged_spans WHERE ${filter} GROUP BY sensor_key
  ), locked AS (
    SELECT ctid FROM unjudged_spans WHERE ${filter} AND ${IS_SELECTED} FOR UPDATE SKIP LOCKED
  ), deleted AS (
    DELETE FROM unjudged_spans WHERE ${buildHashedInSql('ctid', 'SELECT ctid FROM locked')}
    RETURNING *
  ), merged AS (
    SELECT sensor_key, to_ts > $judgedFrom AS is_recent, min(from_ts) AS from_ts, max(to_ts) AS to_ts
    FROM deleted GROUP BY 1, 2
  )
  SELECT appliance_id AS id, site_id AS "siteId",
    json_build_object('from', ${epochOf('min(from_ts)')}, 'to', ${epochOf('max(to_ts)')}) AS arrived
  FROM merged LEFT JOIN LATERAL (
    SELECT appliance_id, site_id FROM sensor_links JOIN appliances ON appliances.id = appliance_id
    WHERE sensor_key = merged.sensor_key AND ended_at IS NULL AND is_recent LIMIT 1
  ) link ON true
  GROUP BY appliance_id, site_id`;
