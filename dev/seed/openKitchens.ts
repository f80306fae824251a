import type { FeedKey, SensorList } from '@pennyfrost/domain/api';

import { createFeedKey, type Client } from '../client';
import { createKitchen, type Fault, type Kitchen, type Unit } from '../kitchen';
import { SITES } from './business';
import type { Business } from './setUpBusiness';
import { storyFrom } from './story';

const KEY_NAME = 'Simulated kitchen';

export interface SiteKitchen {
  name: string;
  units: Unit[];
  kitchen: Kitchen;
  /** The kitchen's own list, so a change here takes effect. */
  faults: Fault[];
  feedKey: string;
  startAt: number;
}

/** A key is shown only once, so each run swaps the last run's for a new one. */
async function replaceFeedKey(owner: Client, siteId: string): Promise<string> {
  const { data } = await owner.get<{ feedKeys: FeedKey[] }>(`/sites/${siteId}/feed-keys`);
  for (const { id, name } of data.feedKeys) {
    if (name === KEY_NAME) await owner.delete(`/feed-keys/${id}`);
  }
  return createFeedKey(owner, siteId, KEY_NAME);
}

/** A kitchen for each seeded site, carrying on from its last reading. Sites are known by their plugs. */
export async function openKitchens(owner: Client, { organisation, sites }: Business) {
  const foundedAt = Date.parse(organisation.createdAt);
  const kitchens: SiteKitchen[] = [];
  for (const site of sites) {
    const { sensors } = (await owner.get<SensorList>(`/sites/${site.id}/sensors`)).data;
    const plugOf = ({ appliance }: Unit) =>
      sensors.find(({ sensorId }) => sensorId === appliance.plugSensorId);
    const plan = SITES.find(({ units }) => units.some(plugOf));
    if (!plan) continue;

    const heardAt = plan.units.map((unit) =>
      Date.parse(plugOf(unit)?.latest?.ts ?? organisation.createdAt),
    );
    const run = {
      units: plan.units.map((unit) => ({
        ...unit,
        counterKwh: plugOf(unit)?.latest?.kwhTotal ?? undefined,
      })),
      startAt: Math.max(...heardAt),
      faults: storyFrom(foundedAt).faults,
    };
    kitchens.push({
      ...run,
      name: plan.name,
      kitchen: createKitchen({ ...run, seed: SITES.indexOf(plan) }),
      feedKey: await replaceFeedKey(owner, site.id),
    });
  }
  return kitchens;
}
