import { randomUUID } from 'node:crypto';

import { MINUTE } from '@pennyfrost/domain/time';

import { feedTo, findLatestCode } from '~dev/client';

import { createClient } from './client';

export const newEmail = (name = 'person') => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** Signs in by code, and gives a client that renews its token as the clock moves on. */
export async function signIn(standIn, email = newEmail()) {
  const nobody = createClient(standIn.url);
  await nobody.post('/auth/code', { email });
  let tokens = nobody.post('/auth/verify', { email, code: findLatestCode(standIn, email) });
  let issuedAt = standIn.clock.now();
  await tokens;

  async function accessToken() {
    if (standIn.clock.now() - issuedAt > 5 * MINUTE) {
      issuedAt = standIn.clock.now();
      tokens = tokens.then(({ refreshToken }) => nobody.post('/auth/refresh', { refreshToken }));
    }
    return (await tokens).accessToken;
  }
  return { email, accessToken, ...createClient(standIn.url, accessToken) };
}

/** An organisation with one site, its owner and a feed key, all made through the API. */
export async function createBusiness(
  standIn,
  { name = 'Corner Café', siteName = 'High Street', email = newEmail('owner') } = {},
) {
  const owner = await signIn(standIn, email);
  const { organisation, site } = await owner.post('/orgs', { name, siteName });
  const { key } = await owner.post(`/sites/${site.id}/feed-keys`, { name: 'Gateway' });
  const gateway = createClient(standIn.url, async () => key);

  return {
    owner,
    organisation,
    site,
    feedKey: key,
    gateway,
    addAppliance: (fields = {}) =>
      owner.post(`/sites/${site.id}/appliances`, {
        name: 'Dairy fridge',
        type: 'chilled_fridge',
        ...fields,
      }),
    setTariff: (fields = {}) =>
      owner.put(`/sites/${site.id}/tariff`, {
        unitRatePence: 30,
        standingChargePencePerDay: 50,
        vatPercent: 5,
        ...fields,
      }),
    async addMember(role, memberEmail = newEmail(role)) {
      await owner.post(`/orgs/${organisation.id}/members`, { email: memberEmail, role });
      return signIn(standIn, memberEmail);
    },
    /** Posts the readings, then runs the roll-ups, checks and deliveries that they set off. */
    async feed(...readings) {
      await feedTo(standIn.url, key)(readings.flat(2));
      await standIn.advance();
    },
    alerts: async (state = 'open') =>
      (await owner.get(`/sites/${site.id}/alerts?state=${state}`)).alerts,
    usage: (period = 'yesterday') => owner.get(`/sites/${site.id}/usage?period=${period}`),
    live: async () => (await owner.get(`/sites/${site.id}/live`)).appliances,
  };
}
