import { createBusiness, standInPerTest } from '~test/support';

const standIn = standInPerTest();

let business, owner, admin, viewer;
beforeEach(async () => {
  const withPath = async (person) => ({
    ...person,
    path: `/members/${(await person.get('/me')).memberships[0].id}`,
  });
  business = await createBusiness(standIn, { email: 'olu@example.com' });
  owner = await withPath(business.owner);
  admin = await withPath(await business.addMember('admin', 'ada@example.com'));
  viewer = await withPath(await business.addMember('viewer', 'vic@example.com'));
});

const roles = async () =>
  (await owner.get(`/orgs/${business.organisation.id}/members`)).members.map(
    ({ email, role }) => `${email.slice(0, 3)} ${role}`,
  );

test('acceptance 10: a direct write by a viewer is forbidden, and changes nothing', async () => {
  const fridge = await business.addAppliance();
  const path = `/appliances/${fridge.id}`;
  for (const answer of [
    await viewer.send('PUT', path, { ...fridge, name: 'Mine' }),
    await viewer.send('DELETE', path),
  ]) {
    expect([answer.status, answer.body.error]).toEqual([403, 'forbidden']);
  }
  expect(await viewer.get(path)).toEqual(fridge);
});

test('a new role applies to the token that the person already holds', async () => {
  await owner.patch(viewer.path, { role: 'admin' });
  await owner.patch(admin.path, { role: 'viewer' });
  const keys = `/sites/${business.site.id}/feed-keys`;
  expect([(await viewer.send('GET', keys)).status, (await admin.send('GET', keys)).status]).toEqual(
    [200, 403],
  );
});

test('the owner can neither leave nor step down without handing over', async () => {
  expect((await owner.send('DELETE', owner.path)).status).toBe(409);
  expect((await owner.send('PATCH', owner.path, { role: 'admin' })).status).toBe(409);

  await owner.patch(viewer.path, { role: 'owner' });
  expect(await roles()).toEqual(['vic owner', 'ada admin', 'olu admin']);
  expect((await owner.send('DELETE', owner.path)).status).toBe(204);
});

test('ownership cannot go to someone who has not joined', async () => {
  const { id } = await owner.post(`/orgs/${business.organisation.id}/members`, {
    email: 'new@example.com',
    role: 'admin',
  });
  expect((await owner.send('PATCH', `/members/${id}`, { role: 'owner' })).status).toBe(409);
  expect(await roles()).toContain('olu owner');
});

test('handing over twice while both heirs are going leaves exactly one owner', async () => {
  const answers = await Promise.all([
    owner.send('PATCH', admin.path, { role: 'owner' }),
    owner.send('PATCH', viewer.path, { role: 'owner' }),
    admin.send('DELETE', '/me'),
    viewer.send('DELETE', viewer.path),
  ]);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect((await roles()).filter((role) => role.endsWith('owner'))).toHaveLength(1);
});

test('whoever leaves or is removed loses reads at once', async () => {
  await viewer.delete(viewer.path);
  await owner.delete(admin.path);
  for (const person of [viewer, admin]) {
    expect((await person.send('GET', `/sites/${business.site.id}/appliances`)).status).toBe(404);
    expect((await person.get('/me')).memberships).toEqual([]);
  }
});

test('the team shows how many devices each member has, and never their tokens', async () => {
  await viewer.put('/me/devices', { pushToken: 'secret-phone' });
  await viewer.put('/me/devices', { pushToken: 'secret-tablet' });
  const team = () => admin.get(`/orgs/${business.organisation.id}/members`);
  expect((await team()).members.map(({ pushDevices }) => pushDevices)).toEqual([0, 0, 2]);
  expect(JSON.stringify(await team())).not.toContain('secret');

  standIn.services.push = null;
  expect((await team()).members[2].pushDevices).toBe(0);
});
