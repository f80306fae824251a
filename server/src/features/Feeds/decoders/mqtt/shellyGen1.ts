import { percentOf } from '../battery';
import { isOn, isOpen, numberOf } from '../fields';
import { mentioned, NotUnderstood, withBattery, type Finding, type Values } from '../finding';

const WATT_MINUTES_PER_KWH = 60_000;

const TOPIC = /^shellies\/(.+)\/(relay|sensor|ext_temperature)(?:\/(\d))?(\/\w+)?$/;

/** A first socket keeps the device's own ID, since no one message says whether it has others. */
export const shellySocket = (device: string, channel = '0') =>
  channel === '0' ? device : `${device}:${channel}`;

function read(
  device: string,
  subject: string,
  channel: string | undefined,
  payload: string,
): Finding[] | undefined {
  const socket = (values: Values): Finding[] => [
    { device: shellySocket(device, channel), kind: 'power', family: 'shelly_gen1', values },
  ];
  const family = 'shelly_gen1_battery';
  switch (subject) {
    case 'relay':
      return socket({ relayOn: isOn(payload) });
    case 'relay/power':
      return socket({ watts: numberOf(payload) });
    case 'relay/energy':
      return socket({ kwhTotal: numberOf(payload, WATT_MINUTES_PER_KWH) });
    case 'ext_temperature':
      return [
        {
          device,
          channel,
          kind: 'temp',
          family: 'shelly_gen1',
          values: { tempC: numberOf(payload) },
        },
      ];
    case 'sensor/temperature':
      return [{ device, kind: 'temp', family, values: { tempC: numberOf(payload) } }];
    case 'sensor/state':
      return [{ device, kind: 'door', family, values: { doorOpen: isOpen(payload) } }];
    case 'sensor/battery':
      return withBattery(device, percentOf(payload));
    default:
      return undefined;
  }
}

export function decodeShellyGen1(topic: string, payload: string): Finding[] | undefined {
  if (!topic.startsWith('shellies/')) return undefined;
  const [, device = '', group = '', channel, detail = ''] = TOPIC.exec(topic) ?? [];
  const findings = read(device, group + detail, channel, payload);
  if (findings && mentioned(findings).length === 0) {
    throw new NotUnderstood('the payload is not a value that this topic can hold');
  }
  return findings ?? [];
}
