import { DAY } from '@pennyfrost/domain/time';

import { readScenes } from '~server/features/Health';
import { buildDequeueSql } from '~server/features/Health/dequeueSql';
import { createBusiness, standInPerTest, START, temp } from '~test/support';

const standIn = standInPerTest();

test('appliances that have been silent for a week share one readings query', async () => {
  const business = await createBusiness(standIn);
  for (const name of ['A', 'B', 'C']) {
    await business.addAppliance({ name, tempSensorId: name });
    await business.feed(temp(name, START, 3));
  }
  standIn.clock.jumpTo(START + 7 * DAY);
  const querySpy = jest.spyOn(standIn.services.database, 'query');

  const scenes = await readScenes(standIn.services, { siteId: business.site.id });

  expect(scenes.map(({ watch }) => watch.probe.last.tempC)).toEqual([3, 3, 3]);
  expect(querySpy.mock.calls.filter(([sql]) => sql.includes('array_agg(temp_c)'))).toHaveLength(1);
});

test('the dequeue uses hash lookups when the queue was empty at its last analysis', async () => {
  const { database } = standIn.services;
  await database.sequelize.query('VACUUM ANALYZE unjudged_spans');

  const plan = await database.query(`EXPLAIN ${buildDequeueSql('true')}`, {
    judgedFrom: new Date(START),
  });

  expect(JSON.stringify(plan).match(/hashed SubPlan/g)).toHaveLength(2);
});
