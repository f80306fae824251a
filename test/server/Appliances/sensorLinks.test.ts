import { DAY, HOUR } from '@pennyfrost/domain/time';

import { createMeterReadings, createBusiness, standInPerTest } from '~test/support';

const MIDNIGHT = Date.parse('2027-01-07T00:00:00Z');
const standIn = standInPerTest({ startAt: MIDNIGHT });

const getKwhByName = ({ appliances }) =>
  Object.fromEntries(appliances.map(({ name, kwh }) => [name, kwh]));

test('a sensor in use elsewhere in the organisation is refused by name, and nothing is saved', async () => {
  const { owner, organisation, site, addAppliance } = await createBusiness(standIn);
  const market = await owner.post(`/orgs/${organisation.id}/sites`, { name: 'Market' });
  await addAppliance({ tempSensorId: 'Combo', doorSensorId: 'combo', plugSensorId: 'plug' });
  const addFreezer = ({ id }, sensors) =>
    owner.send('POST', `/sites/${id}/appliances`, { name: 'Other', type: 'freezer', ...sensors });

  expect(await addFreezer(site, { doorSensorId: ' COMBO', plugSensorId: 'plug' })).toMatchObject({
    status: 409,
    body: {
      fields: {
        doorSensorId: 'COMBO is already linked to Dairy fridge.',
        plugSensorId: 'plug is already linked to Dairy fridge.',
      },
    },
  });
  expect((await addFreezer(market, { tempSensorId: 'plug' })).body.message).toBe(
    'plug is already linked to Dairy fridge at High Street.',
  );
  expect(await owner.get(`/sites/${market.id}/appliances`)).toEqual({ appliances: [] });

  const otherBusiness = await createBusiness(standIn);
  expect((await otherBusiness.addAppliance({ plugSensorId: 'plug' })).plugSensorId).toBe('plug');
});

test('of several that claim a sensor at once, one gets it', async () => {
  const { owner, site } = await createBusiness(standIn);
  const claims = ['A', 'B', 'C', 'D'].map((name) =>
    owner.send('POST', `/sites/${site.id}/appliances`, {
      name,
      type: 'freezer',
      tempSensorId: 'probe',
    }),
  );
  expect((await Promise.all(claims)).map(({ status }) => status).sort()).toEqual([
    200, 409, 409, 409,
  ]);
});

test('a first link adopts earlier readings, which stay behind when the sensor moves', async () => {
  const { owner, addAppliance, feed, usage } = await createBusiness(standIn);
  await feed(createMeterReadings('plug', MIDNIGHT - DAY, MIDNIGHT, 1000));
  const first = await addAppliance({ name: 'First', plugSensorId: 'plug' });
  await owner.put(`/appliances/${first.id}`, { ...first, plugSensorId: null });
  await addAppliance({ name: 'Second', plugSensorId: 'plug' });

  await standIn.advance(DAY);
  await feed(createMeterReadings('plug', MIDNIGHT, MIDNIGHT + 5 * HOUR, 1000));

  expect(getKwhByName(await usage('7d'))).toEqual({ First: 24, Second: 5 });
});

test('a replacement adopts readings only from where the old sensor stopped', async () => {
  const { owner, addAppliance, feed, usage } = await createBusiness(standIn);
  const fridge = await addAppliance({ plugSensorId: 'old' });
  await feed(
    createMeterReadings('old', MIDNIGHT - DAY, MIDNIGHT - 6 * HOUR, 1000),
    createMeterReadings('new', MIDNIGHT - 12 * HOUR, MIDNIGHT, 1000),
  );

  await owner.put(`/appliances/${fridge.id}`, { ...fridge, plugSensorId: 'new' });

  expect((await usage()).kwh).toBe(24);
});

test('correcting a mistyped ID adopts everything', async () => {
  const { owner, addAppliance, feed, usage } = await createBusiness(standIn);
  await feed(createMeterReadings('plug', MIDNIGHT - DAY, MIDNIGHT, 1000));
  const fridge = await addAppliance({ plugSensorId: 'pulg' });

  await owner.put(`/appliances/${fridge.id}`, { ...fridge, plugSensorId: 'plug' });

  expect((await usage()).kwh).toBe(24);
});

test("deleting frees an appliance's sensors, and its energy is still counted once", async () => {
  const { owner, addAppliance, feed, usage } = await createBusiness(standIn);
  const fridge = await addAppliance({ plugSensorId: 'plug' });
  await feed(createMeterReadings('plug', MIDNIGHT - DAY, MIDNIGHT, 1000));

  await owner.delete(`/appliances/${fridge.id}`);
  await addAppliance({ name: 'New fridge', plugSensorId: 'plug' });

  expect(await usage()).toMatchObject({ kwh: 24, removedAppliances: { kwh: 24 } });
});
