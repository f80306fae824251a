import { createServer } from '~server/createServer';
import { startStandIn } from '~test/standIn';
import { createBusiness, createClient, newEmail, START, temp } from '~test/support';

import { CALLERS, EXPECTED_OUTCOMES, ROUTES_BY_ACCESS_LEVEL } from './expectedAccess';

let standIn;
beforeAll(async () => {
  standIn = await startStandIn({ startAt: START });
});
afterAll(() => standIn.stop());

const getMembershipId = async (member) => (await member.get('/me')).memberships[0].id;

async function createCallers(business) {
  const removedMember = await business.addMember('admin');
  await business.owner.delete(`/members/${await getMembershipId(removedMember)}`);
  return {
    anonymous: createClient(standIn.url),
    feedKey: business.gateway,
    removedMember,
    otherOwner: (await createBusiness(standIn)).owner,
    viewer: await business.addMember('viewer'),
    admin: await business.addMember('admin'),
    owner: business.owner,
  };
}

/** Each returns the ID for routes whose path starts with its key. The first match is used. */
const RESOURCE_FACTORIES = {
  '/orgs/:id': ({ organisation }) => organisation.id,
  async '/sites/:id'({ site, setTariff }) {
    await setTariff();
    return site.id;
  },
  '/appliances/:id': async ({ addAppliance }) => (await addAppliance()).id,
  '/feed-keys/:id': async ({ owner, site }) =>
    (await owner.post(`/sites/${site.id}/feed-keys`, { name: 'Spare' })).id,
  '/members/:id/resend': async ({ owner, organisation }) =>
    (await owner.post(`/orgs/${organisation.id}/members`, { email: newEmail(), role: 'viewer' }))
      .id,
  '/members/:id': async ({ addMember }) => getMembershipId(await addMember('viewer')),
  async '/sensors/:id'({ owner, site, feed }) {
    await feed(temp('probe', START, 3));
    return (await owner.get(`/sites/${site.id}/sensors`)).sensors[0].key;
  },
  async '/alerts/:id'({ addAppliance, feed, alerts }) {
    const { tempSensorId } = await addAppliance({ tempSensorId: crypto.randomUUID() });
    await feed(temp(tempSensorId, START, 12));
    return (await alerts())[0].id;
  },
  '/me/devices/:id': async ({ owner }) => (await owner.get('/me/devices')).devices[0].id,
  async '/me/passkeys/:id'({ owner }) {
    const [{ id }] = await standIn.services.database.query(
      `INSERT INTO passkeys (user_id, credential_id, public_key, counter, name, created_at)
       SELECT id, gen_random_uuid(), '', 0, 'Phone', now() FROM users WHERE email = $email RETURNING id`,
      { email: owner.email },
    );
    return id;
  },
};

/** A 409 or 422 means that the guard admitted the caller and the handler rejected the input. */
async function getOutcome(business, caller, route) {
  const [method, pattern] = route.split(' ');
  const prefix = Object.keys(RESOURCE_FACTORIES).find((key) => pattern.startsWith(key));
  const path = prefix
    ? pattern.replace(':id', await RESOURCE_FACTORIES[prefix](business))
    : pattern;
  const { status } = await caller.send(method, path, createBody(route));
  return status < 300 || status === 409 || status === 422 ? 'admitted' : status;
}

/** Without a token, POST /auth/refresh returns 401 to every caller; a malformed one gives 422. */
function createBody(route) {
  if (route.startsWith('GET')) return undefined;
  return route === 'POST /auth/refresh' ? { refreshToken: 1 } : {};
}

test('every route in the router has a stated access level', () => {
  const mountedRoutes = createServer(standIn.services)
    .router.stack.filter((layer) => layer.route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );

  expect(mountedRoutes.sort()).toEqual(Object.values(ROUTES_BY_ACCESS_LEVEL).flat().sort());
});

describe.each(Object.entries(ROUTES_BY_ACCESS_LEVEL))('access level %s', (level, routes) => {
  test.each(routes)('%s', async (route) => {
    const business = await createBusiness(standIn);
    const callers = await createCallers(business);

    const outcomes = [];
    for (const name of CALLERS) outcomes.push(await getOutcome(business, callers[name], route));

    expect(outcomes).toEqual(EXPECTED_OUTCOMES[level]);
  });
});
