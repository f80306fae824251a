import { z } from 'zod';

import { routineSchema, siteStatusSchema, type SiteStatus } from '@pennyfrost/domain/api';
import { explainRoutine } from '@pennyfrost/domain/health';

import { anyone, onAppliance } from '~server/common/guards';
import { notFound, Refusal, route } from '~server/common/http';
import type { Services } from '~server/common/services';

import { LAST_CHECK } from './checker';
import { readScenes } from './readScenes';
import { recheckAppliance } from './recheckAppliance';

type LastCheck = Pick<SiteStatus, 'lastCheckedAt' | 'checksOverdue'>;

async function readRoutine(services: Services, applianceId: string) {
  const [scene] = await readScenes(services, { applianceIds: [applianceId] });
  if (!scene) throw notFound();
  return explainRoutine(scene);
}

async function setLearning(
  services: Services,
  applianceId: string,
  learning: boolean,
  relearn = false,
) {
  const { database } = services;
  await database.transaction(async (transaction) => {
    const sql = 'UPDATE appliances SET learning = $learning WHERE id = $applianceId';
    await database.query(sql, { applianceId, learning }, transaction);
    await recheckAppliance(services, applianceId, transaction, { relearn });
  });
  return readRoutine(services, applianceId);
}

export const healthRoutes = [
  route({
    method: 'get',
    path: '/health',
    summary: 'Answer 200 if the database is there and the checks are running, and 503 if not',
    access: anyone,
    answer: siteStatusSchema.pick({ lastCheckedAt: true }),
    async handle({ services: { database, clock } }) {
      const [last] = await database.query<LastCheck>(LAST_CHECK, { now: new Date(clock.now()) });
      if (!last || last.checksOverdue) {
        throw new Refusal('unavailable', 'The health checks are overdue.', {
          retryAfterSeconds: 60,
        });
      }
      return { lastCheckedAt: last.lastCheckedAt };
    },
  }),
  route({
    method: 'get',
    path: '/appliances/:id/routine',
    summary: "Explain what has been learned of an appliance's routine",
    access: onAppliance('view'),
    answer: routineSchema,
    handle: ({ services, caller }) => readRoutine(services, caller.applianceId),
  }),
  route({
    method: 'put',
    path: '/appliances/:id/routine',
    summary: 'Switch learning on or off for an appliance',
    access: onAppliance('configure'),
    body: z.object({ learning: z.boolean('Learning must be true or false.') }),
    answer: routineSchema,
    handle: ({ services, caller, body }) =>
      setLearning(services, caller.applianceId, body.learning),
  }),
  route({
    method: 'post',
    path: '/appliances/:id/routine/relearn',
    summary: "Learn an appliance's routine again, from its last week and the next",
    access: onAppliance('configure'),
    answer: routineSchema,
    handle: ({ services, caller }) => setLearning(services, caller.applianceId, true, true),
  }),
];
