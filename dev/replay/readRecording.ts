import { SENSOR_FIELDS } from '@pennyfrost/domain/appliances';
import { SENSOR_KINDS, type SensorKind } from '@pennyfrost/domain/readings';
import { isoTime } from '@pennyfrost/domain/time';

import { PlainError } from '../command';
import { oldestFirst, type SentReading } from '../kitchen';
import { flagCell, numberCell, timeCell, type Cell } from './cells';
import { foldHeading, readTable, type Row } from './readTable';

/** The sensors that a recording's readings come from, as an appliance's fields. */
const RECORDED_SENSORS = {
  tempSensorId: 'probe',
  doorSensorId: 'door',
  plugSensorId: 'plug',
};

const COLUMNS: Record<SensorKind, Record<string, (text: string) => Cell<number | boolean>>> = {
  temp: { tempC: numberCell },
  door: { doorOpen: flagCell },
  power: { watts: numberCell, volts: numberCell, kwhTotal: numberCell, relayOn: flagCell },
};

const NO_VALUE = /^(|-|#?n\/?a|null|nan|none)$/i;

function readRow({ line, cells }: Row, headings: string[], timezone?: string): SentReading[] {
  if (cells.slice(headings.length).some(Boolean)) {
    throw new PlainError(`Line ${line} has more values than the header has columns.`);
  }
  const textOf = (field: string) => cells[headings.indexOf(foldHeading(field))] ?? '';
  function read<Value>(field: string, readCell: (text: string) => Cell<Value>): Value {
    const cell = readCell(textOf(field));
    if ('value' in cell) return cell.value;
    throw new PlainError(`Line ${line}: ${field} "${textOf(field)}" ${cell.fault}.`);
  }

  const ts = isoTime(read('ts', (text) => timeCell(text, timezone)));
  return SENSOR_KINDS.flatMap((kind) => {
    const values = Object.entries(COLUMNS[kind])
      .filter(([field]) => !NO_VALUE.test(textOf(field)))
      .map(([field, readCell]) => [field, read(field, readCell)] as const);
    const sensorId = RECORDED_SENSORS[SENSOR_FIELDS[kind]];
    return values.length > 0 ? [{ sensorId, kind, ts, ...Object.fromEntries(values) }] : [];
  });
}

/** One appliance's readings, oldest first. `timezone` is for times that name no zone. */
export function readRecording(csv: Buffer, timezone?: string): SentReading[] {
  const { headings, rows } = readTable(csv, 'ts');
  const readings = rows.flatMap((row) => readRow(row, headings, timezone));
  if (readings.length > 0) return readings.sort(oldestFirst);

  const fields = Object.values(COLUMNS).flatMap(Object.keys);
  throw new PlainError(`The file has no values under any of: ${fields.join(', ')}.`);
}
