import { worstFirst } from '@pennyfrost/domain/alerts';
import { liveApplianceSchema, liveSiteSchema, type LiveAppliance } from '@pennyfrost/domain/api';
import { liveView } from '@pennyfrost/domain/health';
import { sortByName } from '@pennyfrost/domain/lists';

import { onAppliance, onSite } from '~server/common/guards';
import { notFound, route } from '~server/common/http';
import { readScenes } from '~server/features/Health';

async function readLive(...request: Parameters<typeof readScenes>): Promise<LiveAppliance[]> {
  return (await readScenes(...request)).map((scene) => {
    const { id, type } = scene.unit;
    const [worstAlert = null] = scene.alerts
      .map(({ kind, severity, title }) => ({ applianceId: id, kind, severity, title }))
      .sort(worstFirst);
    return { id, type, ...liveView(scene), worstAlert };
  });
}

export const liveRoutes = [
  route({
    method: 'get',
    path: '/sites/:id/live',
    summary: "Give every appliance's latest temperature, power and door state",
    access: onSite('view'),
    answer: liveSiteSchema,
    handle: async ({ services, caller }) => ({
      appliances: sortByName(await readLive(services, { siteId: caller.siteId })),
    }),
  }),
  route({
    method: 'get',
    path: '/appliances/:id/live',
    summary: "Give one appliance's latest temperature, power and door state",
    access: onAppliance('view'),
    answer: liveApplianceSchema,
    async handle({ services, caller }) {
      const [appliance] = await readLive(services, { applianceIds: [caller.applianceId] });
      if (!appliance) throw notFound();
      return appliance;
    },
  }),
];
