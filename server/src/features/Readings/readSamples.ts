import type { Transaction } from 'sequelize';

import type { CleanValues, Sample } from '@pennyfrost/domain/readings';
import { epochOf } from '~server/common/database';
import type { Services } from '~server/common/services';

type FullSample = Sample<keyof CleanValues>;

const COLUMNS: Record<keyof FullSample, string> = {
  ts: `${epochOf('ts')}::bigint`,
  tempC: 'temp_c',
  doorOpen: 'door_open',
  watts: 'watts',
  volts: 'volts',
  kwhTotal: 'kwh_total',
  relayOn: 'relay_on',
  batteryPct: 'battery_pct',
  impossible: 'impossible',
};

/** One array per selected field, or null for a window with no readings. */
type SampleColumns = { [Field in keyof FullSample]?: FullSample[Field][] | null };

/** SQL that selects `place`, `key`, `first` and `last`: a sensor and the times to read between. */
interface Windows {
  sql: string;
  bind: Record<string, unknown>;
}

const transposeColumns = (columns: SampleColumns): FullSample[] =>
  (columns.ts ?? []).map((ts, index) => ({
    ts,
    tempC: columns.tempC?.[index] ?? null,
    doorOpen: columns.doorOpen?.[index] ?? null,
    watts: columns.watts?.[index] ?? null,
    volts: columns.volts?.[index] ?? null,
    kwhTotal: columns.kwhTotal?.[index] ?? null,
    relayOn: columns.relayOn?.[index] ?? null,
    batteryPct: columns.batteryPct?.[index] ?? null,
    impossible: columns.impossible?.[index] ?? false,
  }));

/** Reads many stretches of readings in one statement, and gives them in order of `place`. */
export async function readSamples<Field extends keyof CleanValues>(
  { database }: Services,
  fields: readonly Field[],
  windows: Windows,
  transaction?: Transaction,
): Promise<Sample<Field>[][]> {
  // An array per column serialises and parses several times faster than an object per row.
  const aggregates = (['ts', ...fields] as const).map(
    (field) => `to_json(array_agg(${COLUMNS[field]})) AS "${field}"`,
  );
  const rows = await database.query<SampleColumns>(
    `WITH windows AS MATERIALIZED (${windows.sql})
     SELECT samples.* FROM windows, LATERAL (
       SELECT ${aggregates.join()} FROM (
         SELECT * FROM readings WHERE sensor_key = key AND ts BETWEEN first AND last ORDER BY ts
       ) ordered
     ) samples ORDER BY place`,
    windows.bind,
    transaction,
  );
  return rows.map(transposeColumns);
}

/** SQL for the time of the `count`th reading of the sensor `key`, back or on from a time. */
export function neighbourSql(side: '<' | '>', time: string, filter = 'true', count = 1): string {
  const [furthest, order] = side === '<' ? ['min', 'DESC'] : ['max', 'ASC'];
  return `(SELECT ${furthest}(ts) FROM (
    SELECT ts FROM readings WHERE sensor_key = key AND ts ${side} ${time} AND ${filter}
    ORDER BY ts ${order} LIMIT ${count}) near)`;
}
