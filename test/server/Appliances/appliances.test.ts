import { DAY, HOUR, isoTime, MINUTE } from '@pennyfrost/domain/time';

import { createBusiness, standInPerTest, START } from '~test/support';

const standIn = standInPerTest();

test('an appliance is added, listed by name, changed and deleted', async () => {
  const { owner, site, addAppliance } = await createBusiness(standIn);
  const listNames = async () =>
    (await owner.get(`/sites/${site.id}/appliances`)).appliances.map(({ name }) => name);
  await addAppliance();
  const freezer = await addAppliance({
    name: ' back  freezer ',
    type: 'freezer',
    tempSensorId: ' Probe-1 ',
  });
  const path = `/appliances/${freezer.id}`;

  expect(freezer).toEqual({
    id: expect.any(String),
    siteId: site.id,
    name: 'back freezer',
    type: 'freezer',
    minC: -25,
    maxC: -18,
    tempSensorId: 'Probe-1',
    doorSensorId: null,
    plugSensorId: null,
    pause: null,
    createdAt: isoTime(START),
  });
  expect(await listNames()).toEqual(['back freezer', 'Dairy fridge']);

  await owner.put(path, { name: 'Gelato', type: 'custom', minC: '−16', maxC: '-11,5' });
  expect(await owner.get(path)).toEqual({
    ...freezer,
    name: 'Gelato',
    type: 'custom',
    minC: -16,
    maxC: -11.5,
  });

  await owner.delete(path);
  expect(await listNames()).toEqual(['Dairy fridge']);
  expect((await owner.send('PUT', path, freezer)).status).toBe(404);
});

test('a pause can be replaced or cut short, and otherwise ends by itself', async () => {
  const { owner, addAppliance } = await createBusiness(standIn);
  const path = `/appliances/${(await addAppliance()).id}`;
  const pauseUntil = (endsAt) =>
    owner.put(`${path}/pause`, { reason: 'Cleaning', endsAt: isoTime(endsAt) });

  await pauseUntil(START + DAY);
  expect((await owner.delete(`${path}/pause`)).pause).toBeNull();

  await pauseUntil(START + DAY);
  expect((await pauseUntil(START + MINUTE)).pause).toEqual({
    reason: 'Cleaning',
    startsAt: isoTime(START),
    endsAt: isoTime(START + MINUTE),
  });
  await standIn.advance(MINUTE);
  expect((await owner.get(path)).pause).toBeNull();
});

test('a pause that is over or too long is refused, and the one in force stays', async () => {
  const { owner, addAppliance } = await createBusiness(standIn);
  const path = `/appliances/${(await addAppliance()).id}`;
  const pauseUntil = async (endsAt) =>
    (await owner.send('PUT', `${path}/pause`, { reason: 'Repair', endsAt: isoTime(endsAt) })).body;
  const paused = await pauseUntil(START + HOUR);

  expect((await pauseUntil(START)).fields).toEqual({ endsAt: 'The pause must end in the future.' });
  expect((await pauseUntil(START + 400 * DAY)).fields).toEqual({
    endsAt: 'A pause can last for up to a year.',
  });
  expect(await owner.get(path)).toEqual(paused);
});

test.each(['appliances', 'live', 'usage?period=7d'])(
  '%s sorts names by their numbers, ignoring case and accents',
  async (path) => {
    const { owner, site, addAppliance } = await createBusiness(standIn);
    for (const name of ['Fridge 10', 'fridge 2', 'Éclair case']) await addAppliance({ name });

    const { appliances } = await owner.get(`/sites/${site.id}/${path}`);

    expect(appliances.map(({ name }) => name)).toEqual(['Éclair case', 'fridge 2', 'Fridge 10']);
  },
);
