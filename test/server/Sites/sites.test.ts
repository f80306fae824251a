import { HOUR } from '@pennyfrost/domain/time';

import { createBusiness, power, standInPerTest } from '~test/support';

const standIn = standInPerTest();

test('a site is in London unless told otherwise, and keeps its timezone when renamed', async () => {
  const { owner, organisation } = await createBusiness(standIn);
  const site = await owner.post(`/orgs/${organisation.id}/sites`, { name: 'Market' });
  expect(site).toEqual({
    id: site.id,
    orgId: organisation.id,
    name: 'Market',
    timezone: 'Europe/London',
  });

  await owner.put(`/sites/${site.id}`, { name: 'Market', timezone: 'america/new york' });
  await owner.put(`/sites/${site.id}`, { name: 'Deli' });

  const [{ sites }] = (await owner.get('/me')).memberships;
  expect(sites).toContainEqual({ ...site, name: 'Deli', timezone: 'America/New_York' });
});

test('a new timezone moves past midnights', async () => {
  const { owner, site, addAppliance, feed, usage } = await createBusiness(standIn);
  await addAppliance({ plugSensorId: 'plug' });
  const earlyMorning = Date.parse('2027-01-07T02:00:00Z');
  await feed(
    [0, 1].map((kwhTotal) => power('plug', earlyMorning + kwhTotal * HOUR, 1000, { kwhTotal })),
  );
  expect((await usage()).kwh).toBe(0);

  await owner.put(`/sites/${site.id}`, { ...site, timezone: 'America/New_York' });
  await standIn.advance();

  expect((await usage()).kwh).toBe(1);
});
