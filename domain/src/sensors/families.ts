import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const FAMILIES = [
  'zigbee2mqtt',
  'tasmota',
  'shelly_gen1',
  'shelly_gen1_battery',
  'shelly_gen2',
  'shelly_gen2_battery',
  'shelly_gen2_probe',
  'shelly_gen2_input',
  'dragino',
  'dragino_lds02',
  'dragino_lds03a',
  'milesight',
  'milesight_ws301',
  'milesight_ws523',
  'elsys',
  'lorawan',
  'monnit',
] as const;
export type Family = (typeof FAMILIES)[number];

/** `interval` is the longest that a healthy device stays silent on its factory settings. */
const PROFILES: Record<Family, { name: string; interval: number }> = {
  zigbee2mqtt: { name: 'Zigbee2MQTT', interval: HOUR },
  tasmota: { name: 'Tasmota', interval: 5 * MINUTE },
  shelly_gen1: { name: 'Shelly Gen1', interval: 30 * SECOND },
  shelly_gen1_battery: { name: 'Shelly Gen1 on battery', interval: 12 * HOUR },
  shelly_gen2: { name: 'Shelly Gen2 or later', interval: MINUTE },
  shelly_gen2_battery: { name: 'Shelly H&T', interval: 2 * HOUR },
  // These two speak only on a change, so their intervals are an allowance rather than a setting.
  shelly_gen2_probe: { name: 'Shelly add-on probe', interval: HOUR },
  shelly_gen2_input: { name: 'Shelly input', interval: DAY },
  dragino: { name: 'Dragino', interval: 20 * MINUTE },
  dragino_lds02: { name: 'Dragino LDS02', interval: DAY },
  dragino_lds03a: { name: 'Dragino LDS03A', interval: 2 * HOUR },
  milesight: { name: 'Milesight', interval: 10 * MINUTE },
  milesight_ws301: { name: 'Milesight WS301', interval: 18 * HOUR },
  milesight_ws523: { name: 'Milesight WS523', interval: 20 * MINUTE },
  elsys: { name: 'Elsys', interval: 10 * MINUTE },
  lorawan: { name: 'LoRaWAN', interval: 10 * MINUTE },
  monnit: { name: 'Monnit', interval: 2 * HOUR },
};

export const LONGEST_SETTABLE_INTERVAL = 2 * DAY;

export const familyName = (family: Family): string => PROFILES[family].name;

/** A sensor with no family posts readings itself, and has no interval until an admin sets one. */
export const usualIntervalSeconds = (family: Family | null): number | null =>
  family && PROFILES[family].interval / SECOND;
