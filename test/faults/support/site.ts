import moment from 'moment-timezone';

import { createFeedKey, createOrganisation, type Client } from '~dev/client';
import { unit } from '~dev/kitchen';

export const OWNER = 'owner@example.com';
export const DEVICES = ['phone', 'tablet'];

export const UNITS = ['A', 'B', 'C', 'D', 'E', 'F'].map((letter) =>
  unit(`Counter ${letter}`, 'prep_counter'),
);

/** A zone whose local hour is 12, so that no test crosses midnight or the 08:00 reminders. */
const TIMEZONE = moment.tz
  .names()
  .find((name) => name.startsWith('Etc/') && moment.tz(name).hour() === 12);

export async function createSite(owner: Client) {
  const { site } = await createOrganisation(owner, 'Corner Café', 'High Street');
  const path = `/sites/${site.id}`;
  const getResource = async (resource: string) => (await owner.get(`${path}/${resource}`)).data;
  await owner.put(path, { ...site, timezone: TIMEZONE });
  await owner.put(`${path}/tariff`, { unitRatePence: 30, standingChargePencePerDay: 50 });
  for (const { appliance } of UNITS) await owner.post(`${path}/appliances`, appliance);

  return {
    owner,
    feedKey: await createFeedKey(owner, site.id),
    listAlerts: async (state = 'open') => (await getResource(`alerts?state=${state}`)).alerts,
    /** Yesterday's usage, without `today` and the generated IDs. */
    async getUsage() {
      const { today, appliances, ...totals } = await getResource('usage?period=yesterday');
      return { ...totals, appliances: appliances.map(({ id, ...usage }) => usage) };
    },
  };
}
