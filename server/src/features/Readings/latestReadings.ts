import type { CleanValues } from '@pennyfrost/domain/readings';

import type { Services } from '~server/common/services';

export interface LatestReading extends CleanValues {
  /** When the sensor last sent anything. */
  heardAt: Date;
  /** When it last sent its temperature, door state or watts. */
  measuredAt: Date | null;
}

/** How far back to look for a value that the newest messages left out. */
const MERGED_READINGS = 12;

const newest = (column: string) =>
  `(array_agg(${column} ORDER BY ts DESC) FILTER (WHERE ${column} IS NOT NULL))[1]`;

/** Each sensor's newest values, merged over partial updates. One never heard has no entry. */
export async function latestReadings({ database }: Services, sensorKeys: number[]) {
  const rows = await database.query<LatestReading & { key: number }>(
    `SELECT key, latest.* FROM unnest($sensorKeys::int[]) key, LATERAL (
       SELECT max(ts) AS "heardAt",
         max(ts) FILTER (WHERE num_nonnulls(temp_c, door_open, watts) > 0) AS "measuredAt",
         ${newest('temp_c')} AS "tempC", ${newest('door_open')} AS "doorOpen",
         ${newest('watts')} AS watts, ${newest('volts')} AS volts,
         ${newest('kwh_total')} AS "kwhTotal", ${newest('relay_on')} AS "relayOn",
         ${newest('battery_pct')} AS "batteryPct", ${newest('impossible')} AS impossible
       FROM (
         SELECT * FROM readings WHERE sensor_key = key ORDER BY ts DESC LIMIT ${MERGED_READINGS}
       ) recent
     ) latest WHERE "heardAt" IS NOT NULL`,
    { sensorKeys },
  );
  return new Map<number, LatestReading>(rows.map(({ key, ...latest }) => [key, latest]));
}
