import { decodeUplink } from '~server/features/Feeds/decoders/lorawan/uplink';

import { summarise } from './messages';

function expectDecoded(fields, family, expected) {
  const findings = decodeUplink('d', fields, 2);
  expect(summarise(findings)).toEqual(expected);
  expect(findings[0]?.family).toBe(family);
}

test.each([
  [
    { BatV: 2.981, Bat_status: 'Good', TempC_SHT: 21.4, TempC_DS: -20.31 },
    'dragino',
    {
      'temp d:probe': { tempC: -20.31, batteryPct: 97 },
      'temp d:built-in': { tempC: 21.4, batteryPct: 97 },
    },
  ],
  [
    { TempC_DS: '-0.01', Bat_status: 1 },
    'dragino',
    { 'temp d:probe': { tempC: -0.01, batteryPct: 10 } },
  ],
  [
    { TempC_SHT: 3, Exti_pin_level: 'High' },
    'dragino',
    { 'temp d:built-in': { tempC: 3 }, 'door d': { doorOpen: false } },
  ],
  [
    { DOOR_OPEN_STATUS: 1, BAT_V: 2.5 },
    'dragino_lds02',
    { 'door d': { doorOpen: true, batteryPct: 9 } },
  ],
  [
    { door_open_status: 0, BatV: 3.1 },
    'dragino_lds02',
    { 'door d': { doorOpen: false, batteryPct: 100 } },
  ],
  [{ DOOR_OPEN_STATUS: 'CLOSE' }, 'dragino_lds03a', { 'door d': { doorOpen: false } }],
  [
    { SENSOR_MODEL: 'LHT65N', BAT: 2.4 },
    null,
    { 'temp d': { batteryPct: 0 }, 'door d': { batteryPct: 0 } },
  ],
])('Dragino: %j', expectDecoded);

test.each([
  [
    { temperature: 3.6, magnet_status: 'open', battery: 90 },
    'milesight',
    { 'temp d': { tempC: 3.6, batteryPct: 90 }, 'door d': { doorOpen: true, batteryPct: 90 } },
  ],
  [
    { temperature: 3.6, door: 'close' },
    'milesight',
    { 'temp d': { tempC: 3.6 }, 'door d': { doorOpen: false } },
  ],
  [
    { temperature_chn1: 3.6, magnet_chn2: 'opened' },
    'milesight',
    { 'temp d:1': { tempC: 3.6 }, 'door d:2': { doorOpen: true } },
  ],
  [{ temperature_chn2_sensor_status: 'read error' }, 'milesight', { 'temp d:2': { tempC: 999 } }],
  [{ temperature: 'over_range_err' }, 'lorawan', { 'temp d': { tempC: 999 } }],
  [{ temperature: 4, battery: 3.6 }, 'lorawan', { 'temp d': { tempC: 4 } }],
  [{ state: 'open', install: 'yes' }, 'milesight_ws301', { 'door d': { doorOpen: true } }],
  [
    {
      active_power: 120,
      power_consumption: 40250,
      voltage: 240.1,
      current: 520,
      socket_status: 'on',
    },
    'milesight_ws523',
    { 'power d': { watts: 120, kwhTotal: 40.25, volts: 240.1, relayOn: true } },
  ],
  [{ firmware_version: 'v1.2' }, undefined, {}],
])('Milesight: %j', expectDecoded);

test.each([
  [
    { temperature: 21, externalTemperature: -19, vdd: 3250 },
    'elsys',
    {
      'temp d:built-in': { tempC: 21, batteryPct: 50 },
      'temp d:probe': { tempC: -19, batteryPct: 50 },
    },
  ],
  [
    { externalTemperature2: [3, 4] },
    'elsys',
    { 'temp d:probe2': { tempC: 3 }, 'temp d:probe3': { tempC: 4 } },
  ],
  [{ digital: 0 }, 'elsys', { 'door d:1': { doorOpen: true } }],
])('Elsys: %j', expectDecoded);

test.each([
  [
    { DATALOG: '[-20.5,21,48.2,2027-01-07 08:00:00],[undefined,22,48,2027-01-07 08:20:00],' },
    [
      ['08:00', -20.5],
      ['08:00', 21],
      ['08:20', 22],
    ],
  ],
  [
    { history: [{ timestamp: 1799308800, temperature: 3.2 }, { temperature: 9 }] },
    [['08:00', 3.2]],
  ],
])('stored readings keep their own times: %j', (fields, expected) => {
  expect(
    decodeUplink('d', fields, 2).map(({ statedAt, values }) => [statedAt, values.tempC]),
  ).toEqual(expected.map(([clock, tempC]) => [Date.parse(`2027-01-07T${clock}Z`), tempC]));
});
