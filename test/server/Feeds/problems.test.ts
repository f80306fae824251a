import { DAY, HOUR, isoTime, MINUTE } from '@pennyfrost/domain/time';

import { createBusiness, standInPerTest, START, temp } from '~test/support';

import { EUI, mqtt, thingsStack } from './messages';

const standIn = standInPerTest();
const problemsOf = async ({ owner, site }) =>
  (await owner.get(`/sites/${site.id}/feed-problems`)).problems;

test('lists what each feed turned away, with why, counting repeats', async () => {
  const business = await createBusiness(standIn);
  const post = (path, body) => business.gateway.send('POST', path, body);
  await post('/readings', temp('probe', START + HOUR, 3));
  await post('/feeds/mqtt', [mqtt('weather/now', '12'), mqtt('weather/now', '13')]);
  await post('/feeds/things-stack', thingsStack(undefined));
  await post('/feeds/chirpstack?event=up', '\n$protobuf');

  const bySource = Object.fromEntries(
    (await problemsOf(business)).map((each) => [each.source, each]),
  );
  expect(bySource).toMatchObject({
    readings: {
      sender: 'probe',
      reason: expect.stringContaining('future'),
      lastAt: isoTime(START),
    },
    mqtt: { sender: 'weather/now', count: 2 },
    'things-stack': { sender: EUI, reason: expect.stringContaining('payload formatter') },
    chirpstack: { sender: '', reason: expect.stringContaining('not a JSON') },
  });
});

test('keeps the newest 50, for a week', async () => {
  const business = await createBusiness(standIn);
  await business.gateway.post(
    '/feeds/mqtt',
    Array.from({ length: 80 }, (_, at) => mqtt(`odd/${at}`, '1')),
  );
  await standIn.advance(MINUTE);
  await business.gateway.post('/feeds/mqtt', [mqtt('newest/one', '1')]);

  const problems = await problemsOf(business);
  expect([problems.length, problems[0].sender]).toEqual([50, 'newest/one']);

  await standIn.services.database.query('UPDATE feed_problems SET last_at = $then', {
    then: new Date(START - 7 * DAY),
  });
  expect(await problemsOf(business)).toEqual([]);
});

test('a sensor that is linked at another site is refused, by its place in the post', async () => {
  const { owner, organisation, gateway } = await createBusiness(standIn);
  const other = await owner.post(`/orgs/${organisation.id}/sites`, { name: 'Market' });
  await owner.post(`/sites/${other.id}/appliances`, {
    name: 'Freezer',
    type: 'freezer',
    tempSensorId: 'theirs',
  });

  const receipt = await gateway.post(
    '/feeds/mqtt',
    ['theirs', 'ours'].map((name) => mqtt(`zigbee2mqtt/${name}`, { temperature: 3 })),
  );

  expect(receipt).toMatchObject({
    accepted: 1,
    rejected: [{ index: 0, reason: expect.stringContaining('another site') }],
  });
});
