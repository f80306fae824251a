import { heedingLowFlag, percentFromVolts } from '../battery';
import { flagReader, isCircuitBroken, isOpen, numberOf, utcTimeOf, type Fields } from '../fields';
import { mentioned, statedAt, withBattery, type Finding } from '../finding';

const family = 'dragino';

const OWN_FIELD = /^(TempC_|DOOR_OPEN_|Bat_?V$|Bat_status$|DATALOG$|SENSOR_MODEL$)/i;
const CELL = { empty: 2.45, full: 3 };
/** Each stored reading is written `[probe,built-in,humidity,date]`. */
const LOG_ENTRY = /\[([^[\]]*)\]/g;

const isLow = flagReader(['0', '1', 'ultra low', 'low'], ['2', '3', 'ok', 'good']);

const temperatures = (device: string, probe: unknown, builtIn: unknown): Finding[] => [
  { device, channel: 'probe', kind: 'temp', family, values: { tempC: numberOf(probe) } },
  { device, channel: 'built-in', kind: 'temp', family, values: { tempC: numberOf(builtIn) } },
];

function door(device: string, fields: Fields): Finding {
  const status = fields.DOOR_OPEN_STATUS ?? fields.door_open_status;
  if (status === undefined) {
    return {
      device,
      kind: 'door',
      family,
      values: { doorOpen: isCircuitBroken(fields.Exti_pin_level) },
    };
  }
  const model = numberOf(status) === undefined ? 'dragino_lds03a' : 'dragino_lds02';
  return { device, kind: 'door', family: model, values: { doorOpen: isOpen(status) } };
}

const stored = (device: string, log: string) =>
  [...log.matchAll(LOG_ENTRY)].flatMap(([, entry = '']) => {
    const [probe, builtIn, , date] = entry.split(',');
    const time = utcTimeOf(date);
    return time ? statedAt(time, mentioned(temperatures(device, probe, builtIn))) : [];
  });

export function decodeDragino(device: string, fields: Fields): Finding[] | undefined {
  if (!Object.keys(fields).some((name) => OWN_FIELD.test(name))) return undefined;
  if (typeof fields.DATALOG === 'string') return stored(device, fields.DATALOG);

  const level = percentFromVolts(numberOf(fields.BatV ?? fields.BAT_V ?? fields.BAT), CELL);
  const probe = fields.TempC_DS ?? fields.TempC_TMP117 ?? fields.Ext_TempC_SHT;
  return withBattery(device, heedingLowFlag(level, isLow(fields.Bat_status)), [
    ...temperatures(device, probe, fields.TempC_SHT),
    door(device, fields),
  ]);
}
