import type { CleanValues } from '@pennyfrost/domain/readings';

import { timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';

import { buildEnqueueSql } from './enqueueSql';

export interface ReadingRow {
  sensorKey: number;
  ts: number;
  values: CleanValues;
}

/** One statement, so that a reading is never stored without the work that it leaves. */
const INSERT = `
  WITH sent AS (
    SELECT *, ${timeOf('ms')} AS ts
    FROM unnest($posts::int[], $keys::int[], $times::bigint[], $tempC::real[], $doorOpen::bool[],
                $watts::real[], $volts::real[], $kwhTotal::float8[], $relayOn::bool[],
                $batteryPct::smallint[], $impossible::bool[])
      AS sent (post, sensor_key, ms, temp_c, door_open, watts, volts, kwh_total, relay_on,
               battery_pct, impossible)
  ), stored AS (
    INSERT INTO readings (sensor_key, ts, temp_c, door_open, watts, volts, kwh_total, relay_on,
                          battery_pct, impossible)
    SELECT sensor_key, ts, temp_c,
           CASE WHEN door_open IS NOT NULL
             THEN door_open <> (SELECT inverted FROM sensors WHERE key = sensor_key) END,
           watts, volts, kwh_total, relay_on, battery_pct, impossible
    FROM sent
    ON CONFLICT DO NOTHING
    RETURNING sensor_key, ts
  ), spans AS (
    SELECT min(ts), max(ts), $now::timestamptz, sensor_key FROM stored GROUP BY sensor_key
  ), ${buildEnqueueSql('spans')}
  SELECT post, count(*)::int AS repeats FROM sent
  WHERE (SELECT count(*) FROM stored) < cardinality($keys::int[])
    AND (sensor_key, ts) NOT IN (SELECT sensor_key, ts FROM stored)
  GROUP BY post`;

/** Sorted, because statements that take the same rows in different orders deadlock. */
function distinctInOrder(posts: ReadingRow[][]) {
  return posts
    .flatMap((rows, post) => rows.map((row) => ({ post, row })))
    .sort((a, b) => a.row.sensorKey - b.row.sensorKey || a.row.ts - b.row.ts)
    .filter(({ row }, at, sorted) => {
      const previous = sorted[at - 1]?.row;
      return row.ts !== previous?.ts || row.sensorKey !== previous.sensorKey;
    });
}

/** PostgreSQL refuses a number too near zero for `real`, which would fail the whole statement. */
const asReal = (value: number | null) => (value !== null && Math.abs(value) < 1e-6 ? 0 : value);

/** Stores several posts at once, and says how many readings of each were new. */
export async function insertReadings(services: Services, posts: ReadingRow[][]): Promise<number[]> {
  const sent = distinctInOrder(posts);
  // Numbers and booleans need no quoting, which makes this far quicker than the driver's arrays.
  const column = (read: (entry: (typeof sent)[number]) => number | boolean | null) =>
    `{${JSON.stringify(sent.map(read)).slice(1, -1)}}`;

  const repeated = await services.database.query<{ post: number; repeats: number }>(INSERT, {
    now: new Date(services.clock.now()),
    posts: column(({ post }) => post),
    keys: column(({ row }) => row.sensorKey),
    times: column(({ row }) => row.ts),
    tempC: column(({ row }) => asReal(row.values.tempC)),
    doorOpen: column(({ row }) => row.values.doorOpen),
    watts: column(({ row }) => asReal(row.values.watts)),
    volts: column(({ row }) => asReal(row.values.volts)),
    kwhTotal: column(({ row }) => row.values.kwhTotal),
    relayOn: column(({ row }) => row.values.relayOn),
    batteryPct: column(({ row }) => row.values.batteryPct),
    impossible: column(({ row }) => row.values.impossible),
  });

  const added = posts.map(() => 0);
  for (const { post, repeats } of repeated) added[post] = -repeats;
  for (const { post } of sent) added[post] = (added[post] ?? 0) + 1;
  return added;
}
