import { DAY, HOUR, isoTime } from '@pennyfrost/domain/time';

import { decodeMqtt, mqttMessageSchema } from '~server/features/Feeds/decoders';
import { START } from '~test/support';

import { mqtt, summarise } from './messages';

const decode = (...message) => decodeMqtt(mqttMessageSchema.parse(mqtt(...message)));
const expectDecoded = (topic, payload, expected) =>
  expect(summarise(decode(topic, payload))).toEqual(expected);

test.each([
  [
    'zigbee2mqtt/kitchen/door',
    { contact: false, battery: 86, voltage: 2979, device_temperature: 23 },
    { 'door kitchen/door': { doorOpen: true, batteryPct: 86 } },
  ],
  [
    'zigbee2mqtt/plug',
    { state: 'ON', power: 143, voltage: 241, energy: 318.42, temperature: 38 },
    { 'power plug': { watts: 143, volts: 241, kwhTotal: 318.42, relayOn: true } },
  ],
  [
    'zigbee2mqtt/twin',
    { power_l1: 90, state_l1: 'ON', power_l2: 0, state_l2: 'OFF' },
    {
      'power twin:l1': { watts: 90, relayOn: true },
      'power twin:l2': { watts: 0, relayOn: false },
    },
  ],
  ['shop/probe', { temperature: 0, linkquality: 71 }, { 'temp probe': { tempC: 0 } }],
  [
    'zigbee2mqtt/p',
    { temperature: -19.4, battery: 64, battery_low: true },
    { 'temp p': { tempC: -19.4, batteryPct: 10 } },
  ],
  ['zigbee2mqtt/new', { temperature: null, contact: null }, {}],
  ['zigbee2mqtt/plug/set', { state: 'OFF', power: 1 }, {}],
  ['zigbee2mqtt/plug/set/state', 'OFF', {}],
  ['zigbee2mqtt/plug/availability', 'offline', {}],
  ['zigbee2mqtt/bridge/devices', [], {}],
  ['zigbee2mqtt/removed', '', {}],
])('Zigbee2MQTT: %s %j', expectDecoded);

test.each([
  [
    'tele/plug/SENSOR',
    {
      ENERGY: { Total: 88.2, Today: 0.9, Power: 131, Voltage: 239 },
      ANALOG: { Temperature: 52.5 },
      ESP32: { Temperature: 41 },
    },
    { 'power plug': { watts: 131, volts: 239, kwhTotal: 88.2 } },
  ],
  [
    'shop/twin/tele/SENSOR',
    { ENERGY: { Total: [5, 7], Power: [100, 50] } },
    { 'power twin:1': { watts: 100, kwhTotal: 5 }, 'power twin:2': { watts: 50, kwhTotal: 7 } },
  ],
  [
    'tele/cellar/SENSOR',
    {
      Switch1: 'OFF',
      'DS18B20-1': { Id: 'AA', Temperature: 38.3 },
      DS18B20_2: { Id: 'CC', Temperature: 185 },
      TempUnit: 'F',
    },
    { 'door cellar:1': { doorOpen: false }, 'temp AA': { tempC: 3.5 }, 'temp CC': { tempC: 85 } },
  ],
  [
    'tele/cellar/SENSOR',
    { AM2301: { Temperature: null } },
    { 'temp cellar:AM2301': { tempC: 999 } },
  ],
  ['stat/cellar/RESULT', { Switch2: { Action: 'ON' } }, { 'door cellar:2': { doorOpen: true } }],
  ['stat/plug/STATUS10', { StatusSNS: { ENERGY: { Power: 9 } } }, { 'power plug': { watts: 9 } }],
  ['stat/plug/POWER', 'OFF', { 'power plug': { relayOn: false } }],
  ['tele/twin/STATE', { POWER2: 'ON', Wifi: { RSSI: 70 } }, { 'power twin:2': { relayOn: true } }],
  ['cmnd/plug/POWER', 'OFF', {}],
  ['tele/plug/LWT', 'Offline', {}],
])('Tasmota: %s %j', expectDecoded);

test.each([
  ['shellies/plug/relay/0/power', '127.44\n', { 'power plug': { watts: 127.44 } }],
  ['shellies/twin/relay/1/energy', '30000', { 'power twin:1': { kwhTotal: 0.5 } }],
  ['shellies/plug/relay/0', 'overpower', { 'power plug': { relayOn: false } }],
  ['shellies/dw/sensor/state', 'close', { 'door dw': { doorOpen: false } }],
  ['shellies/dw/sensor/temperature', '4.25', { 'temp dw': { tempC: 4.25 } }],
  ['shellies/one/ext_temperature/1', '-18.5', { 'temp one:1': { tempC: -18.5 } }],
  ['shellies/plug/temperature', '41.2', {}],
  ['shellies/plug/relay/0/command', 'off', {}],
  ['shellies/plug/online', 'false', {}],
])('Shelly Gen1: %s %j', expectDecoded);

const notify = (params) => ({ method: 'NotifyStatus', params });

test.each([
  [
    'plug/status/switch:0',
    {
      output: true,
      apower: 118.6,
      voltage: 240,
      aenergy: { total: 40250 },
      temperature: { tC: 55 },
    },
    { 'power plug': { watts: 118.6, volts: 240, kwhTotal: 40.25, relayOn: true } },
  ],
  [
    'twin/events/rpc',
    notify({ 'switch:1': { apower: 0 }, 'input:0': { state: true } }),
    { 'power twin:1': { watts: 0 } },
  ],
  [
    'one/events/rpc',
    notify({ 'temperature:100': { tC: null }, 'input:101': { state: true } }),
    { 'temp one:100': { tempC: 999 }, 'door one:101': { doorOpen: false } },
  ],
  [
    'ht/events/rpc',
    notify({
      'temperature:0': { tC: 4.1, tF: 39.4 },
      'devicepower:0': { battery: { percent: 55 } },
    }),
    { 'temp ht:0': { tempC: 4.1, batteryPct: 55 } },
  ],
  [
    'usb/events/rpc',
    notify({
      'temperature:0': { tC: 4.1 },
      'devicepower:0': { battery: { percent: 0 }, external: { present: true } },
    }),
    { 'temp usb:0': { tempC: 4.1 } },
  ],
  ['plug/events/rpc', { method: 'NotifyEvent', params: { events: [{ event: 'btn_up' }] } }, {}],
  ['plug/online', 'true', {}],
])('Shelly Gen2: %s %j', expectDecoded);

const PLUG = { ENERGY: { Power: 9 } };

test.each([
  ['zigbee2mqtt/p', { temperature: 3, last_seen: START - DAY }, START - DAY],
  ['zigbee2mqtt/p', { temperature: 3, last_seen: '2027-01-07T09:00:00+01:00' }, START - HOUR],
  ['zigbee2mqtt/p', { temperature: 3, last_seen: isoTime(START + HOUR) }, START],
  ['tele/p/SENSOR', { ...PLUG, Time: '2027-01-07T09:59:58+01:00' }, START - 2000],
  ['tele/p/SENSOR', { ...PLUG, Time: '1970-01-01T00:05:10+00:00' }, START],
  ['p/events/rpc', notify({ ts: START / 1000 - 0.75, 'switch:0': { apower: 9 } }), START - 750],
  ['p/events/rpc', notify({ ts: 12.4, 'switch:0': { apower: 9 } }), START],
])('dates %s %j', (topic, payload, ts) => expect(decode(topic, payload)).toMatchObject([{ ts }]));

test.each([
  ['weather/outside', { temperature: 12 }, 'topic is not one'],
  ['zigbee2mqtt/p', '{"temperature":', 'not JSON'],
  ['tele/p/SENSOR', '[]', 'not a JSON object'],
  ['shellies/p/relay/0/power', '1,5', 'not a value'],
])('says why it cannot read %s %j', (topic, payload, reason) =>
  expect(() => decode(topic, payload)).toThrow(reason),
);
