import { heedingLowFlag, percentOf } from '../battery';
import { isCircuitBroken, isOn, numberOf, parseFields, zonedTimeOf, type Fields } from '../fields';
import { mentioned, relayAside, statedAt, withBattery, type Finding } from '../finding';

const family = 'zigbee2mqtt';

/** The base topic can be changed, and a device's name may itself hold slashes. */
const USUAL_BASE = /(?:^|\/)(?:zigbee|z2m)[^/]*\/(.+)/i;
const ANY_BASE = /\/(.+)/;
const NOT_A_STATE = /^bridge\/|\/(availability|action)$|\/[gs]et(\/|$)/;
const METER_FIELD = /^(?:power|energy)(|_l?\d|_left|_right)$/;

function sockets(device: string, state: Fields): Finding[] {
  const endings = Object.keys(state).flatMap((field) => METER_FIELD.exec(field)?.[1] ?? []);
  return [...new Set(endings)].map((ending) => ({
    device,
    channel: ending.slice(1) || undefined,
    kind: 'power',
    family,
    values: {
      watts: numberOf(state[`power${ending}`]),
      kwhTotal: numberOf(state[`energy${ending}`]),
      // Only here is this the mains. On other devices it is the battery, in millivolts.
      volts: numberOf(state[`voltage${ending}`] ?? state.voltage),
      relayOn: isOn(state[`state${ending}`]),
    },
  }));
}

function sensors(device: string, state: Fields): Finding[] {
  // A plug's or relay's temperature is its own heat, so it is never looked at.
  const plugs = mentioned(sockets(device, state));
  if (plugs.length > 0) return plugs;
  if (isOn(state.state) !== undefined) return relayAside(device, isOn(state.state));

  const probe = numberOf(state.temperature_probe ?? state.external_temperature);
  return withBattery(device, heedingLowFlag(percentOf(state.battery), isOn(state.battery_low)), [
    { device, kind: 'temp', family, values: { tempC: numberOf(state.temperature) } },
    { device: `${device}:probe`, kind: 'temp', family, values: { tempC: probe } },
    { device, kind: 'door', family, values: { doorOpen: isCircuitBroken(state.contact) } },
  ]);
}

export function decodeZigbee2Mqtt(topic: string, payload: string): Finding[] | undefined {
  const hasItsMark = payload.includes('"linkquality"');
  const device = (USUAL_BASE.exec(topic) ?? (hasItsMark ? ANY_BASE.exec(topic) : null))?.[1];
  if (!device) return undefined;
  if (NOT_A_STATE.test(device)) return [];

  const state = parseFields(payload);
  const lastSeen =
    typeof state.last_seen === 'number'
      ? Math.round(state.last_seen)
      : zonedTimeOf(state.last_seen);
  return statedAt(lastSeen, sensors(device, state));
}
