import { DAY, MINUTE } from '@pennyfrost/domain/time';

import { createKitchen, unit } from '~dev/kitchen';
import { createBusiness, standInPerTest, START, temp } from '~test/support';

const standIn = standInPerTest();

async function simulateFourWeeks(units, faults = []) {
  const business = await createBusiness(standIn);
  await business.setTariff();
  for (const { appliance } of units) await business.addAppliance(appliance);
  await business.feed(
    createKitchen({ units, faults, startAt: START - 28 * DAY }).readingsUntil(START, 15 * MINUTE),
  );
  return { ...business, savings: await business.owner.get(`/sites/${business.site.id}/savings`) };
}

test('a healthy site gets no findings', async () => {
  const types = [
    'chilled_fridge',
    'display_fridge',
    'prep_counter',
    'freezer',
    'ice_cream_display',
  ];
  const { savings } = await simulateFourWeeks(types.map((type) => unit(type, type)));
  expect(savings).toEqual({ findings: [], compared: 5, appliances: 5 });
});

test.each([5, 9, 16])(
  'a unit 25%% hungrier for %i days is found, its yearly cost within 10%%',
  async (days) => {
    const units = [unit('Dairy', 'chilled_fridge')];
    const healthy = await simulateFourWeeks(units);
    const { savings } = await simulateFourWeeks(units, [
      { kind: 'hungry', from: START - days * DAY },
    ]);

    const expectedPence = 0.25 * (await healthy.usage('30d')).appliances[0].yearlyCostPence;
    expect(savings.findings).toMatchObject([{ kind: 'hungrier', isEstimate: false }]);
    expect(Math.abs(savings.findings[0].yearlyCostPence / expectedPence - 1)).toBeLessThan(0.1);
  },
);

test('a compressor that never stops and an over-cold freezer are each costed, and a repaired unit is not', async () => {
  const { savings } = await simulateFourWeeks(
    [
      unit('Iced', 'display_fridge'),
      unit('Arctic', 'freezer', { setpointC: -29 }),
      unit('Repaired', 'chilled_fridge'),
    ],
    [
      { kind: 'never_stops', unit: 'iced', from: START - 3 * DAY },
      { kind: 'hungry', unit: 'repaired', from: START - 16 * DAY, to: START - 4 * DAY },
    ],
  );
  expect(savings.findings).toMatchObject([
    { kind: 'never_stops', title: 'Iced is running without a break', isEstimate: false },
    { kind: 'too_cold', title: 'Arctic is colder than it needs to be', isEstimate: true },
  ]);
});

test('the overview puts the site with the worst alert first', async () => {
  const business = await createBusiness(standIn);
  const { owner, organisation } = business;
  await owner.post(`/orgs/${organisation.id}/sites`, { name: 'Airport' });
  await business.addAppliance({ tempSensorId: 'probe' });
  await business.feed(temp('probe', START, 9));

  expect((await owner.get(`/orgs/${organisation.id}/overview`)).sites).toMatchObject([
    { name: 'High Street', openAlerts: 1, worstAlert: { title: 'Dairy fridge is too warm' } },
    { name: 'Airport', openAlerts: 0, worstAlert: null, costPence: null },
  ]);
});
