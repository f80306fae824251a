import {
  fieldsOf,
  isOn,
  listOf,
  numberOf,
  parseFields,
  wordOf,
  zonedTimeOf,
  type Fields,
} from '../fields';
import { mentioned, PROBE_FAULT, relayAside, statedAt, type Finding } from '../finding';

const family = 'tasmota';

const PREFIXES = ['tele', 'stat', 'cmnd'];
const JSON_TOPIC = /^(SENSOR|STATE|RESULT|STATUS8|STATUS10)$/;
const RELAY = /^POWER(\d*)$/;
const SWITCH = /^Switch(\d+)$/;
/** These measure the board's own heat. */
const INTERNAL = /^(ANALOG|ESP32|Global)/i;

function sockets(device: string, energy: Fields): Finding[] {
  const powers = listOf(energy.Power);
  const totals = listOf(energy.Total);
  const voltages = listOf(energy.Voltage);
  const isShared = totals.length !== powers.length;
  return powers.map((watts, at) => ({
    device: powers.length > 1 ? `${device}:${at + 1}` : device,
    kind: 'power',
    family,
    values: {
      watts: numberOf(watts),
      volts: numberOf(voltages[at] ?? voltages[0]),
      kwhTotal: isShared ? undefined : numberOf(totals[at]),
    },
    sharedTotal: isShared ? numberOf(energy.Total) : undefined,
  }));
}

function probe(device: string, name: string, { Id, Temperature }: Fields, unit: unknown): Finding {
  const degrees = Temperature === null ? PROBE_FAULT : numberOf(Temperature);
  const isFahrenheit = degrees !== undefined && wordOf(unit) === 'f';
  const tempC = isFahrenheit ? Math.round(((degrees - 32) / 1.8) * 100) / 100 : degrees;
  // A probe's number changes when another is added, but its own ID does not.
  const identity = typeof Id === 'string' && Id ? { device: Id } : { device, channel: name };
  return { ...identity, kind: 'temp', family, values: { tempC } };
}

function part(device: string, name: string, report: Fields): Finding[] {
  const value = report[name];
  const relay = RELAY.exec(name);
  if (relay) return relayAside(relay[1] ? `${device}:${relay[1]}` : device, isOn(value));

  const channel = SWITCH.exec(name)?.[1];
  if (channel) {
    const doorOpen = isOn(fieldsOf(value).Action ?? value);
    return [{ device, channel, kind: 'door', family, values: { doorOpen } }];
  }
  if (name === 'ENERGY') return sockets(device, fieldsOf(value));
  return INTERNAL.test(name) ? [] : [probe(device, name, fieldsOf(value), report.TempUnit)];
}

export function decodeTasmota(topic: string, payload: string): Finding[] | undefined {
  const levels = topic.split('/');
  const subject = levels.pop() ?? '';
  // FullTopic may put the prefix after the device's name, and add levels before both.
  const prefixAt = levels.findIndex((level) => PREFIXES.includes(level));
  if (prefixAt < 0) return undefined;
  const device = levels.slice(prefixAt + 1).join('/') || levels[prefixAt - 1];
  if (!device || levels[prefixAt] === 'cmnd') return [];
  if (RELAY.test(subject)) return part(device, subject, { [subject]: payload });
  if (!JSON_TOPIC.test(subject)) return [];

  const message = parseFields(payload);
  const report = fieldsOf(message.StatusSNS ?? message);
  const findings = Object.keys(report).flatMap((name) => part(device, name, report));
  return statedAt(zonedTimeOf(report.Time), mentioned(findings));
}
