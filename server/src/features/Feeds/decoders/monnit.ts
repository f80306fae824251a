import { z } from 'zod';

import { percentOf } from './battery';
import { isOpen, numberOf, utcTimeOf } from './fields';
import { mentioned, NotUnderstood, withBattery, type DatedFinding } from './finding';

const family = 'monnit';

const TYPE_OF_APPLICATION = new Map([
  ['2', 'TemperatureData'],
  ['9', 'DoorData'],
]);

const text = z.union([z.string().trim(), z.number().transform(String)], 'must be text');

export const monnitMessageSchema = z.object(
  {
    sensorID: text,
    applicationID: text.nullish(),
    messageDate: text.describe('UTC, with no zone mark'),
    dataType: text.nullish(),
    dataValue: text,
    batteryLevel: text.nullish(),
  },
  'a sensor message must be a JSON object',
);

export function decodeMonnit(message: z.output<typeof monnitMessageSchema>): DatedFinding[] {
  const { sensorID: device, applicationID, dataType, dataValue } = message;
  const ts = utcTimeOf(message.messageDate);
  if (ts === undefined) throw new NotUnderstood('messageDate must be like 2027-01-31 09:20:00');

  // `dataValue` is always Celsius, whereas `plotValues` follows the account's display unit.
  const types = (dataType || TYPE_OF_APPLICATION.get(applicationID ?? ''))?.split('|') ?? [];
  const valueOf = (type: string) => dataValue.split('|')[types.indexOf(type)];
  const findings = mentioned([
    { device, kind: 'temp', family, values: { tempC: numberOf(valueOf('TemperatureData')) } },
    { device, kind: 'door', family, values: { doorOpen: isOpen(valueOf('DoorData')) } },
  ]);
  if (findings.length === 0)
    throw new NotUnderstood('dataValue holds no temperature or door state');

  return withBattery(device, percentOf(message.batteryLevel), findings).map((finding) => ({
    ...finding,
    ts,
  }));
}
