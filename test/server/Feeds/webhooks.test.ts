import { HOUR, isoTime, MINUTE } from '@pennyfrost/domain/time';

import { createBusiness, createClient, standInPerTest, START } from '~test/support';

import {
  chirpStack,
  EUI,
  heard,
  monnit,
  monnitMessage,
  storedReadings,
  thingsStack,
} from './messages';

const standIn = standInPerTest();
const NOTHING = { accepted: 0, duplicates: 0, rejected: [] };
const eui = EUI.toLowerCase();

test('each feed takes its key as a bearer or a Basic password, and nothing else', async () => {
  const { feedKey, owner } = await createBusiness(standIn);
  const basic = { authorization: `Basic ${btoa(`anyone:${feedKey}`)}` };
  const stranger = createClient(standIn.url);

  for (const source of ['mqtt', 'things-stack', 'chirpstack', 'monnit']) {
    const request = ['POST', `/feeds/${source}`, monnit()];
    const answers = await Promise.all([
      stranger.send(...request, basic),
      stranger.send(...request),
      owner.send(...request),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([200, 401, 401]);
  }
});

test('events that hold no reading are taken quietly', async () => {
  const { gateway } = await createBusiness(standIn);
  const { end_device_ids } = thingsStack();
  const receipts = await Promise.all([
    gateway.post('/feeds/things-stack', { end_device_ids, join_accept: {} }),
    gateway.post('/feeds/things-stack', { end_device_ids, downlink_sent: {} }),
    gateway.post('/feeds/things-stack', { end_device_ids, uplink_message: { f_cnt: 4 } }),
    gateway.post('/feeds/chirpstack?event=txack', chirpStack({ temperature: 3 })),
    gateway.post('/feeds/monnit', monnit()),
  ]);
  expect(receipts).toEqual(Array(5).fill(NOTHING));
});

test('two temperatures get a suffix each, and neither ever stands in for the other', async () => {
  const business = await createBusiness(standIn);
  await business.gateway.post(
    '/feeds/things-stack',
    thingsStack({ TempC_SHT: 21, TempC_DS: -20 }, START - HOUR),
  );
  await business.gateway.post('/feeds/things-stack', thingsStack({ TempC_SHT: 22 }));

  expect(await heard(business)).toEqual({
    [`temp ${EUI}:built-in`]: expect.objectContaining({ tempC: 22, ts: isoTime(START) }),
    [`temp ${EUI}:probe`]: expect.objectContaining({
      tempC: -20,
      family: 'dragino',
      intervalSeconds: 1200,
    }),
  });
});

test('one of each kind goes by the EUI alone, and keeps it when another is added', async () => {
  const business = await createBusiness(standIn);
  const up = (...event) =>
    business.gateway.post('/feeds/chirpstack?event=up', chirpStack(...event));
  await up({ temperature_chn1: 3.6, magnet_chn2: 'open' }, START - HOUR);
  await up({ temperature_chn2: -19 });

  expect(await heard(business)).toMatchObject({
    [`temp ${eui}`]: { tempC: 3.6 },
    [`door ${eui}`]: { doorOpen: true },
    [`temp ${eui}:2`]: { tempC: -19 },
  });
});

test("a status event gives its battery level to the device's sensors, and makes none", async () => {
  const business = await createBusiness(standIn);
  const status = (time, fields) =>
    business.gateway.post('/feeds/chirpstack?event=status', chirpStack(undefined, time, fields));
  expect(await status(START - HOUR, { batteryLevel: 50 })).toEqual(NOTHING);

  await business.gateway.post(
    '/feeds/chirpstack?event=up',
    chirpStack({ temperature_chn1: 3, temperature_chn2: 4 }, START - MINUTE),
  );
  await status(START - MINUTE, { batteryLevel: 88.3 });
  await status(START, { batteryLevel: 0, batteryLevelUnavailable: true });

  expect(Object.values(await heard(business))).toMatchObject([
    { tempC: 3, batteryPct: 88 },
    { tempC: 4, batteryPct: 88 },
  ]);
});

test('stored history goes in at its own times, but not from a clock that was never set', async () => {
  const { gateway } = await createBusiness(standIn);
  const history = [
    { timestamp: (START - HOUR) / 1000, temperature: 9 },
    { timestamp: 310, temperature: 8 },
  ];

  const receipt = await gateway.post(
    '/feeds/things-stack',
    thingsStack({ temperature: 3, history }),
  );

  expect(receipt).toMatchObject({
    accepted: 2,
    rejected: [{ reason: expect.stringContaining('clock is not set') }],
  });
  expect(await storedReadings(standIn, 'ts, temp_c')).toEqual([
    { ts: new Date(START - HOUR), temp_c: 9 },
    { ts: new Date(START), temp_c: 3 },
  ]);
});

test('frames that carry no count are not mistaken for repeats, though a true frame 0 can be one', async () => {
  const { gateway } = await createBusiness(standIn);
  const accepted = [];
  for (const [at, f_cnt] of [undefined, undefined, 1, undefined].entries()) {
    const event = thingsStack({ temperature: 3 }, START - HOUR + at * MINUTE, {
      f_cnt,
      session_key_id: 'one',
    });
    accepted.push((await gateway.post('/feeds/things-stack', event)).accepted);
  }
  expect(accepted).toEqual([1, 1, 1, 0]);
});

test("Monnit's text becomes Celsius, door states and UTC times", async () => {
  const business = await createBusiness(standIn);
  const body = monnit(
    monnitMessage(),
    monnitMessage({
      sensorID: '8',
      applicationID: '9',
      dataType: 'DoorData|MagnetDetect',
      dataValue: 'False|False',
      messageDate: '1/6/2027 7:39:01 PM',
      batteryLevel: '101',
    }),
    monnitMessage({
      sensorID: 9,
      applicationID: '43',
      dataType: 'Percentage|TemperatureData',
      dataValue: '48.2|3.5',
    }),
    monnitMessage({
      sensorID: '10',
      applicationID: '4',
      dataType: 'WaterDetect',
      dataValue: 'True',
    }),
  );

  expect(await business.gateway.post('/feeds/monnit', body)).toMatchObject({
    accepted: 3,
    rejected: [{ index: 3 }],
  });
  expect(await business.gateway.post('/feeds/monnit', body)).toMatchObject({
    accepted: 0,
    duplicates: 3,
  });
  expect(await heard(business)).toMatchObject({
    'temp 700042': {
      tempC: -20,
      batteryPct: 77,
      ts: '2027-01-07T08:20:00.000Z',
      hamperedChecks: ['temp_warning', 'cooling_failure'],
    },
    'door 8': { doorOpen: false, batteryPct: null, ts: '2027-01-06T19:39:01.000Z' },
    'temp 9': { tempC: 3.5 },
  });
});
