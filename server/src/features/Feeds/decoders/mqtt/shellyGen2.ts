import { percentOf } from '../battery';
import {
  fieldsOf,
  isCircuitBroken,
  isOn,
  numberOf,
  parseFields,
  unixTimeOf,
  type Fields,
} from '../fields';
import { PROBE_FAULT, statedAt, withBattery, type Finding, type Values } from '../finding';
import { shellySocket } from './shellyGen1';

const NOTIFICATION = /^(.+)\/events\/rpc$/;
const COMPONENT_STATUS = /^(.+)\/status\/(\w+:\d+)$/;
const HOUSEKEEPING = /\/(online|rpc|announce|status\/(sys|wifi|eth|mqtt|cloud|ble|ws|\w+_ui))$/;
/** On other models, an input that is not on an add-on is the wall switch. */
const INPUT_MODELS = /^shelly\w*(i4|uni)/i;
const FIRST_ADD_ON = 100;

const meter = ({ apower, voltage, aenergy, output }: Fields): Values => ({
  watts: apower === null ? null : numberOf(apower),
  volts: voltage === null ? null : numberOf(voltage),
  kwhTotal: numberOf(fieldsOf(aenergy).total, 1000),
  relayOn: isOn(output),
});

function component(device: string, name: string, status: Fields): Finding[] {
  const [type, channel] = name.split(':');
  const isAddOn = Number(channel) >= FIRST_ADD_ON;
  if (type === 'switch' || type === 'pm1') {
    return [
      {
        device: shellySocket(device, channel),
        kind: 'power',
        family: 'shelly_gen2',
        values: meter(status),
      },
    ];
  }
  if (type === 'temperature') {
    const values = { tempC: status.tC === null ? PROBE_FAULT : numberOf(status.tC) };
    const family = isAddOn ? 'shelly_gen2_probe' : 'shelly_gen2_battery';
    return [{ device, channel, kind: 'temp', family, values }];
  }
  if (type === 'input' && (isAddOn || INPUT_MODELS.test(device))) {
    const values = { doorOpen: isCircuitBroken(status.state) };
    return [{ device, channel, kind: 'door', family: 'shelly_gen2_input', values }];
  }
  return [];
}

function components(device: string, statuses: Fields): Finding[] {
  const { battery, external } = fieldsOf(statuses['devicepower:0']);
  // On USB power it has no cells in, and reports them as flat.
  const percent = fieldsOf(external).present ? undefined : fieldsOf(battery).percent;
  const findings = Object.entries(statuses).flatMap(([name, status]) =>
    component(device, name, fieldsOf(status)),
  );
  return withBattery(device, percentOf(percent), findings);
}

/** A device goes by its topic prefix, the one name that both kinds of message carry. */
export function decodeShellyGen2(topic: string, payload: string): Finding[] | undefined {
  const [, prefix, name] = NOTIFICATION.exec(topic) ?? COMPONENT_STATUS.exec(topic) ?? [];
  if (!prefix) return HOUSEKEEPING.test(topic) ? [] : undefined;

  const device = prefix.replace(/^shellies\//, '');
  const message = parseFields(payload);
  if (name) return components(device, { [name]: message });
  const params = fieldsOf(message.params);
  return statedAt(unixTimeOf(params.ts), components(device, params));
}
