import { DAY } from '@pennyfrost/domain/time';

import { createBusiness, signIn, standInPerTest, START } from '~test/support';

const standIn = standInPerTest();
const email = 'kim@example.com';

let business, teamPath;
beforeEach(async () => {
  business = await createBusiness(standIn);
  teamPath = `/orgs/${business.organisation.id}/members`;
});

const invite = (fields = {}) =>
  business.owner.send('POST', teamPath, { email, role: 'viewer', ...fields });
const teamsOf = async (person) =>
  (await person.get('/me')).memberships.map(
    ({ role, organisation }) => `${role} of ${organisation.name}`,
  );

test('an invited person joins by signing in', async () => {
  const { body } = await invite({ email: ' Kim@Example.com', role: 'Admin' });
  expect(body).toEqual({
    id: expect.any(String),
    orgId: business.organisation.id,
    userId: null,
    email,
    role: 'admin',
    status: 'invited',
    expiresAt: '2027-01-21T09:00:00.000Z',
  });
  expect(standIn.outbox.mail.at(-1)).toMatchObject({
    to: email,
    text: expect.stringContaining(`${standIn.publicUrl}/app/`),
  });
  expect(await teamsOf(await signIn(standIn, email))).toEqual(['admin of Corner Café']);
});

test('someone who is already signed in joins too, and their own business stays first', async () => {
  const { owner: kim } = await createBusiness(standIn, { name: 'Deli', email });
  await invite();
  expect(await teamsOf(kim)).toEqual(['owner of Deli', 'viewer of Corner Café']);
});

test('an invitation lapses after 14 days, and resending renews it', async () => {
  const { id } = (await invite()).body;
  standIn.clock.jumpTo(START + 14 * DAY);
  const kim = await signIn(standIn, email);
  expect(await teamsOf(kim)).toEqual([]);
  expect((await business.owner.get(teamPath)).members[1]).toMatchObject({ email, expired: true });

  await business.owner.post(`/members/${id}/resend`);
  expect(standIn.outbox.mail.at(-1).subject).toBe('Join Corner Café on Pennyfrost');
  expect(await teamsOf(kim)).toEqual(['viewer of Corner Café']);
  expect((await business.owner.send('POST', `/members/${id}/resend`)).status).toBe(409);
});

test('a lapsed invitation can be replaced by a new one', async () => {
  await invite();
  standIn.clock.jumpTo(START + 14 * DAY);
  expect((await invite({ role: 'admin' })).body).toMatchObject({
    role: 'admin',
    status: 'invited',
  });
});

test('an admin may revoke an invitation, and a viewer may not', async () => {
  const path = `/members/${(await invite()).body.id}`;
  expect((await (await business.addMember('viewer')).send('DELETE', path)).status).toBe(403);
  expect((await (await business.addMember('admin')).send('DELETE', path)).status).toBe(204);
  expect(await teamsOf(await signIn(standIn, email))).toEqual([]);
});

test('a double tap sends one invitation', async () => {
  const answers = await Promise.all([invite(), invite(), invite()]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(standIn.outbox.mail.filter(({ to }) => to === email)).toHaveLength(1);
});

test('an invitation can neither make an owner nor demote one', async () => {
  expect((await invite({ role: 'owner' })).status).toBe(422);
  expect((await invite({ email: business.owner.email })).body.fields).toEqual({
    email: 'They are already on the team.',
  });
  expect(await teamsOf(business.owner)).toEqual(['owner of Corner Café']);
});
