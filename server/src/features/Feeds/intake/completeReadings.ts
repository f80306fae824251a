import { usableValues } from '@pennyfrost/domain/readings';
import { isoTime } from '@pennyfrost/domain/time';

import type { Feed } from '~server/common/guards';
import type { Services } from '~server/common/services';
import { buildEnqueueSql } from '~server/features/Readings';

import type { KeyedDraft } from './draft';

const COLUMNS = 'temp_c, door_open, watts, volts, kwh_total, relay_on, battery_pct, impossible';

const columnsOf = (table: string) => COLUMNS.replace(/\w+/g, (column) => `${table}.${column}`);

/** A value that only repeats the reading before was carried forward, and yields to a measured one. */
const unlessCarried = (column: string, sent: string) =>
  `coalesce(nullif(stored.${column}, earlier.${column}), sent."${sent}", stored.${column})`;

const COMPLETE = `
  WITH whole (key, time, ${COLUMNS}) AS (
    SELECT key, time, coalesce(stored.temp_c, "tempC"),
      coalesce(stored.door_open, "doorOpen" <> inverted),
      CASE WHEN NOT relay THEN 0 ELSE ${unlessCarried('watts', 'watts')} END,
      ${unlessCarried('volts', 'volts')}, coalesce(stored.kwh_total, "kwhTotal"), relay,
      coalesce(stored.battery_pct, "batteryPct"),
      (stored.impossible OR sent.impossible)
        AND num_nonnulls(stored.temp_c, stored.watts, "tempC", sent.watts) = 0
    FROM json_to_recordset($sent) AS sent (key int, time timestamptz, "tempC" numeric(20, 6),
      "doorOpen" bool, watts numeric(20, 6), volts numeric(20, 6), "kwhTotal" float8,
      "relayOn" bool, "batteryPct" smallint, impossible bool)
    JOIN sensors USING (key)
    JOIN readings stored ON sensor_key = key AND ts = time
    LEFT JOIN LATERAL (SELECT * FROM readings WHERE sensor_key = key AND ts < time
      AND ts > time - interval '1 day' ORDER BY ts DESC LIMIT 1) earlier ON true,
    LATERAL (SELECT ${unlessCarried('relay_on', 'relayOn')} AS relay) switch
  ), changed AS (
    UPDATE readings SET (${COLUMNS}) = (${columnsOf('whole')})
    FROM whole WHERE sensor_key = key AND ts = time
      AND (${columnsOf('readings')}) IS DISTINCT FROM (${columnsOf('whole')})
    RETURNING time AS from_ts, time AS to_ts, $now::timestamptz, key
  ), ${buildEnqueueSql('changed')}
  SELECT key FROM changed`;

/**
 * Fills the gaps in stored readings from later messages of the same instant, and says how many
 * gained anything. Nothing measured is overwritten, so a post sent twice changes nothing.
 */
export function completeReadings(
  { database, clock }: Services,
  { siteId }: Feed,
  drafts: KeyedDraft[],
): Promise<number> {
  const sent = drafts.map(({ sensorKey, ts, kind, values }) => ({
    key: sensorKey,
    time: isoTime(ts),
    ...usableValues(kind, values),
  }));
  return database.transaction(async (transaction) => {
    await database.lock(`complete readings ${siteId}`, transaction);
    const bind = { sent: JSON.stringify(sent), now: new Date(clock.now()) };
    return (await database.query(COMPLETE, bind, transaction)).length;
  });
}
