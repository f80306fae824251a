import { DAY, HOUR } from '@pennyfrost/domain/time';

import { createBusiness, every, power, standInPerTest, START, temp } from '~test/support';

const standIn = standInPerTest({ settings: { READING_RETENTION_MONTHS: '2' } });

test('roll-ups outlive the readings that an operator lets expire', async () => {
  const business = await createBusiness(standIn);
  const { query } = standIn.services.database;
  await business.addAppliance({ plugSensorId: 'plug', tempSensorId: 'probe' });
  await business.feed(
    every(3 * HOUR, START - 50 * DAY, START, (time, at) => [
      power('plug', time, 100, { kwhTotal: at * 0.3 }),
      temp('probe', time, 3),
    ]),
  );
  const oldDays = () => query(`SELECT * FROM daily_usage WHERE date < '2027-01-07' ORDER BY date`);
  const before = await oldDays();

  standIn.clock.jumpTo(Date.parse('2027-02-01T05:59:00Z'));
  await standIn.advance(HOUR / 30);
  expect(await query('SELECT min(ts) FROM readings')).toEqual([
    { min: new Date('2026-12-01T00:00:00Z') },
  ]);

  const { sensors } = await business.owner.get(`/sites/${business.site.id}/sensors`);
  for (const { key } of sensors)
    await business.owner.patch(`/sensors/${key}`, { intervalSeconds: 60 });
  await standIn.advance();
  expect(before).toHaveLength(50);
  expect(await oldDays()).toEqual(before);

  const tooOld = await business.gateway.send(
    'post',
    '/readings',
    temp('probe', START - 50 * DAY, 9),
  );
  expect(tooOld.body.message).toContain('older than this server keeps');
});
