import type { Transaction } from 'sequelize';

import type { CleanValues, Sample } from '@pennyfrost/domain/readings';

import { epochOf } from '~server/common/database';
import type { Services } from '~server/common/services';

const COLUMNS: Record<keyof CleanValues, string> = {
  tempC: 'temp_c',
  doorOpen: 'door_open',
  watts: 'watts',
  volts: 'volts',
  kwhTotal: 'kwh_total',
  relayOn: 'relay_on',
  batteryPct: 'battery_pct',
  impossible: 'impossible',
};

/** SQL that selects `place`, `key`, `first` and `last`: a sensor and the times to read between. */
interface Windows {
  sql: string;
  bind: Record<string, unknown>;
}

/** Reads many stretches of readings in one statement, and gives them in order of `place`. */
export async function readSamples<Field extends keyof CleanValues>(
  { database }: Services,
  fields: readonly Field[],
  windows: Windows,
  transaction?: Transaction,
): Promise<Sample<Field>[][]> {
  const named = fields.map((field) => `${COLUMNS[field]} AS "${field}"`);
  const stretches = await database.query<{ samples: Sample<Field>[] | null }>(
    `WITH windows AS MATERIALIZED (${windows.sql})
     SELECT (
       SELECT json_agg(sample) FROM (
         SELECT ${epochOf('ts')}::bigint AS ts, ${named.join()} FROM readings
         WHERE sensor_key = key AND ts BETWEEN first AND last ORDER BY readings.ts
       ) sample
     ) AS samples FROM windows ORDER BY place`,
    windows.bind,
    transaction,
  );
  return stretches.map(({ samples }) => samples ?? []);
}

/** SQL for the time of the `count`th reading of the sensor `key`, back or on from a time. */
export function neighbourSql(side: '<' | '>', time: string, filter = 'true', count = 1): string {
  const [furthest, order] = side === '<' ? ['min', 'DESC'] : ['max', 'ASC'];
  return `(SELECT ${furthest}(ts) FROM (
    SELECT ts FROM readings WHERE sensor_key = key AND ts ${side} ${time} AND ${filter}
    ORDER BY ts ${order} LIMIT ${count}) near)`;
}
