import { MINUTE } from '@pennyfrost/domain/time';

import { createAuthenticator } from '~dev/authenticator';
import { createBusiness, signIn, standInPerTest, START } from '~test/support';

const standIn = standInPerTest();

/** Searches every table, so that one added later cannot keep someone's data unnoticed. */
async function tablesMentioning(...traces) {
  const { database } = standIn.services;
  const tables = await database.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const found = [];
  for (const { name } of tables) {
    const rows = await database.query(
      `SELECT 1 FROM "${name}" stored WHERE stored::text LIKE ANY($patterns)`,
      {
        patterns: traces.map((trace) => `%${trace}%`),
      },
    );
    if (rows.length > 0) found.push(name);
  }
  return found;
}

async function businessWithAlert() {
  const business = await createBusiness(standIn);
  await business.setTariff();
  const fridge = await business.addAppliance({ doorSensorId: 'door' });
  const ts = new Date(standIn.clock.now()).toISOString();
  await business.feed({ sensorId: 'door', kind: 'door', doorOpen: true, ts });
  await standIn.advance(4 * MINUTE);
  return { ...business, fridge };
}

test("deleting an account leaves no trace of the person, and keeps the business's records", async () => {
  const business = await businessWithAlert();
  const other = await createBusiness(standIn);
  const kim = await business.addMember('admin');
  const { user } = await kim.get('/me');
  await kim.put('/me/devices', { pushToken: 'kims-phone' });
  await kim.put('/me/devices', { pushToken: 'kims-tablet' });
  await kim.post(
    '/me/passkeys',
    createAuthenticator(standIn.publicUrl).create(await kim.post('/me/passkey-options')),
  );
  await kim.post(`/alerts/${(await business.alerts())[0].id}/acknowledgement`, { note: 'Shut it' });
  await kim.post(`/sites/${business.site.id}/test-alert`);
  await standIn.advance();
  await kim.post(`/orgs/${business.organisation.id}/snooze`);
  await other.owner.post(`/orgs/${other.organisation.id}/members`, {
    email: kim.email,
    role: 'viewer',
  });
  expect(await tablesMentioning(user.id)).toContain('passkeys');

  await kim.delete('/me');

  expect(await tablesMentioning(user.id, user.email, 'kims-')).toEqual([]);
  expect((await kim.send('GET', '/me')).status).toBe(401);
  expect(JSON.stringify(await business.alerts())).toContain('Shut it');
  expect((await (await signIn(standIn, kim.email)).get('/me')).memberships).toEqual([]);
});

test('an owner must close or hand over before deleting their account', async () => {
  const { owner, organisation } = await createBusiness(standIn);
  expect((await owner.send('DELETE', '/me')).body).toEqual({
    error: 'conflict',
    message: 'You own Corner Café. Hand it over or close it first.',
  });
  await owner.delete(`/orgs/${organisation.id}`);
  expect((await owner.send('DELETE', '/me')).status).toBe(204);
});

test("closing an organisation deletes its records and stops its feed, and spares another's", async () => {
  const closed = await businessWithAlert();
  const neighbour = await businessWithAlert();

  await closed.owner.delete(`/orgs/${closed.organisation.id}`);
  await standIn.advance(5 * MINUTE);

  expect(await tablesMentioning(closed.organisation.id, closed.site.id, closed.fridge.id)).toEqual(
    [],
  );
  expect(await standIn.services.database.query('SELECT ts FROM readings')).toEqual([
    { ts: new Date(START + 4 * MINUTE) },
  ]);
  expect((await closed.gateway.send('POST', '/readings', [])).status).toBe(401);
  expect(await neighbour.alerts()).toHaveLength(1);
});
