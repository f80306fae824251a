import type { Family } from '@pennyfrost/domain/sensors';

import { percentOf } from '../battery';
import {
  fieldsOf,
  isOn,
  isOpen,
  listOf,
  numberOf,
  unixTimeOf,
  wordOf,
  type Fields,
} from '../fields';
import { mentioned, PROBE_FAULT, statedAt, withBattery, type Finding } from '../finding';

const OWN_FIELD =
  /^(temperature|magnet|humidity)|^(door|state|battery|history|active_power|power_consumption|socket_status|firmware_version|report_interval)$/;
const CHANNELS = [
  { ending: '', channel: undefined },
  { ending: '_chn1', channel: '1' },
  { ending: '_chn2', channel: '2' },
];

function celsius(fields: Fields, name: string): number | undefined {
  const status = wordOf(fields[`${name}_sensor_status`] ?? fields[`${name}_error`]);
  if (!['', '0', 'normal'].includes(status)) return PROBE_FAULT;
  return numberOf(fields[name]) ?? (wordOf(fields[name]) ? PROBE_FAULT : undefined);
}

/** Many makers call their one field `temperature`, so that alone does not name a brand. */
function familyOf(fields: Fields): Family {
  const names = Object.keys(fields).join(' ');
  if (!/temperature|humidity/.test(names) && /\b(magnet_status|state)\b/.test(names))
    return 'milesight_ws301';
  return /magnet|door|_chn|history|timestamp/.test(names) ? 'milesight' : 'lorawan';
}

function sensors(device: string, fields: Fields): Finding[] {
  const meter = {
    watts: numberOf(fields.active_power),
    kwhTotal: numberOf(fields.power_consumption, 1000),
    relayOn: isOn(fields.socket_status),
  };
  if (Object.values(meter).some((value) => value !== undefined)) {
    const values = { ...meter, volts: numberOf(fields.voltage) };
    return [{ device, kind: 'power', family: 'milesight_ws523', values }];
  }

  const family = familyOf(fields);
  const magnet = fields.magnet ?? fields.magnet_status ?? fields.door ?? fields.state;
  return CHANNELS.flatMap(({ ending, channel }): Finding[] => {
    const tempC = celsius(fields, `temperature${ending}`);
    const doorOpen = isOpen(channel ? fields[`magnet${ending}`] : magnet);
    return [
      { device, channel, kind: 'temp', family, values: { tempC } },
      { device, channel, kind: 'door', family, values: { doorOpen } },
    ];
  });
}

export function decodeMilesight(device: string, fields: Fields): Finding[] | undefined {
  if (!Object.keys(fields).some((name) => OWN_FIELD.test(name))) return undefined;

  const stored = listOf(fields.history)
    .map(fieldsOf)
    .flatMap((entry) => {
      const time = unixTimeOf(entry.timestamp);
      return time === undefined ? [] : statedAt(time, mentioned(sensors(device, entry)));
    });
  // A level is a whole number. Other makers put volts under the same name.
  const level = Number.isInteger(numberOf(fields.battery)) ? percentOf(fields.battery) : undefined;
  return [...withBattery(device, level, sensors(device, fields)), ...stored];
}
