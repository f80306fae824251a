import fc from 'fast-check';

import { createBusiness, standInPerTest, START, temp } from '~test/support';

import { chirpStack, heard, monnit, monnitMessage, mqtt, thingsStack } from './messages';

const standIn = standInPerTest();

const oddValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    '\0',
    '\ud800',
    'x'.repeat(9000),
    "';--",
    '$now',
    '__proto__',
    true,
    -1,
    0.5,
    1e-320,
    1e11,
    1e308,
    2 ** 31,
    '9999-99-99 99:99:99',
    [[]],
    { toString: 1, valueOf: 1 },
  ),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** The value with any one part of it, at any depth, replaced by something odd. */
function spoilt(value) {
  if (typeof value !== 'object') return oddValue;
  const parts = Object.keys(value).map((key) =>
    spoilt(value[key]).map((odd) => Object.assign(structuredClone(value), { [key]: odd })),
  );
  return fc.oneof(oddValue, ...parts);
}

const spoiltAny = (values) => fc.oneof(...values.map(spoilt));

const UPLINKS = [
  { TempC_SHT: 21, TempC_DS: -20, BatV: 3, Bat_status: 3, DOOR_OPEN_STATUS: 1 },
  { DATALOG: '[1,2,3,2027-01-07 08:00:00],' },
  {
    temperature_chn1: 3,
    magnet: 'open',
    battery: 9,
    history: [{ timestamp: 1799308800, temperature: 3 }],
  },
  { active_power: 1, power_consumption: 2, voltage: 3, socket_status: 'on' },
  { temperature: 1, externalTemperature2: [2, 3], vdd: 3600, digital: 1 },
];

const PUBLISHED = Object.entries({
  'zigbee2mqtt/odd': { temperature: 3, contact: true, battery: 9, last_seen: START },
  'zigbee2mqtt/odd plug': { power: 3, energy: 1, voltage: 240, state: 'ON' },
  'tele/odd/SENSOR': {
    Time: '',
    ENERGY: { Power: [1, 2], Total: [1, 2] },
    DS18B20: { Id: 'A', Temperature: 3 },
    Switch1: 'ON',
    TempUnit: 'F',
  },
  'stat/odd/RESULT': { POWER: 'OFF' },
  'odd/events/rpc': {
    params: {
      ts: 1,
      'switch:0': { apower: 1, aenergy: { total: 1 } },
      'temperature:100': { tC: 1 },
    },
  },
  'shellies/odd/relay/0/power': 3,
  'shellies/odd/sensor/battery': 3,
});

const oddMqtt = fc.oneof(
  ...PUBLISHED.flatMap(([topic, payload]) => [
    spoilt(payload).map((odd) => mqtt(topic, odd)),
    oddValue.map((odd) =>
      mqtt(
        topic.replace('odd', () => (typeof odd === 'string' ? odd : 'odd')),
        payload,
      ),
    ),
  ]),
  spoilt(mqtt('zigbee2mqtt/odd', { temperature: 3 })),
);

const oddUplink = (wrap, counts) =>
  fc.oneof(
    spoiltAny(UPLINKS).map((fields) => wrap(fields, START, counts)),
    spoilt(wrap(UPLINKS[0], START, counts)),
  );

const FEEDS = {
  '/readings': {
    odd: spoilt(temp('odd', START, 3, { batteryPct: 9 })),
    good: (id) => temp(id, START, 4),
  },
  '/feeds/mqtt': { odd: oddMqtt, good: (id) => mqtt(`zigbee2mqtt/${id}`, { temperature: 4 }) },
  '/feeds/things-stack': {
    odd: oddUplink(thingsStack, { f_cnt: 4, session_key_id: 'a' }),
    good: (dev_eui) => ({ ...thingsStack({ temperature: 4 }), end_device_ids: { dev_eui } }),
  },
  '/feeds/chirpstack?event=up': {
    odd: oddUplink(chirpStack, { fCnt: 4, devAddr: 'a' }),
    good: (devEui) => ({ ...chirpStack({ temperature: 4 }), deviceInfo: { devEui } }),
  },
  '/feeds/monnit': {
    odd: spoilt(monnitMessage()),
    good: (sensorID) => monnitMessage({ sensorID, dataValue: '4' }),
    wrap: (messages) => monnit(...messages),
  },
};

const RUNS = Number(process.env.PROPERTY_RUNS ?? 25);

test.each(Object.entries(FEEDS))(
  '%s: nothing malformed gives a 5xx or costs a neighbour its place',
  async (path, { odd, good, wrap = (messages) => messages }) => {
    const business = await createBusiness(standIn);
    const some = fc.array(odd, { minLength: 4, maxLength: 8 });
    const goodIds = [];

    await fc.assert(
      fc.asyncProperty(some, some, oddValue, async (before, after, wholeBody) => {
        goodIds.push(`good-${goodIds.length}`);
        await business.gateway.post(path, wrap([...before, good(goodIds.at(-1)), ...after]));
        expect((await business.gateway.send('POST', path, wholeBody)).status).toBeLessThan(500);
      }),
      { seed: 6, numRuns: RUNS, endOnFailure: true },
    );

    await standIn.advance();
    expect(await heard(business)).toMatchObject(
      Object.fromEntries(goodIds.map((id) => [`temp ${id}`, { tempC: 4 }])),
    );
  },
);
