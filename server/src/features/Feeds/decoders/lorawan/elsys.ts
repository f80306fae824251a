import { percentFromVolts } from '../battery';
import { isCircuitBroken, listOf, numberOf, type Fields } from '../fields';
import { withBattery, type Finding } from '../finding';

const family = 'elsys';

const OWN_FIELD = /^(vdd|externalTemperature2?|digital2?|pulse1|pulseAbs)$/;
const CELL = { empty: 2.9, full: 3.6 };

export function decodeElsys(device: string, fields: Fields): Finding[] | undefined {
  if (!Object.keys(fields).some((name) => OWN_FIELD.test(name))) return undefined;

  const temperature = (channel: string, value: unknown): Finding => ({
    device,
    channel,
    kind: 'temp',
    family,
    values: { tempC: numberOf(value) },
  });
  const door = (channel: string, value: unknown): Finding => ({
    device,
    channel,
    kind: 'door',
    family,
    values: { doorOpen: isCircuitBroken(value) },
  });

  return withBattery(device, percentFromVolts(numberOf(fields.vdd, 1000), CELL), [
    temperature('built-in', fields.temperature),
    temperature('probe', fields.externalTemperature),
    ...listOf(fields.externalTemperature2).map((value, at) => temperature(`probe${at + 2}`, value)),
    door('1', fields.digital),
    door('2', fields.digital2),
  ]);
}
