import { CHECKS } from '@pennyfrost/domain/health';
import { inBatches } from '@pennyfrost/domain/lists';

import type { Job, QueueJob } from '~server/common/jobs';
import type { Services } from '~server/common/services';

import { checkAppliances, type Subject } from './checkAppliances';
import { BEAT } from './checker';
import { buildDequeueSql } from './dequeueSql';

const APPLIANCES_AT_ONCE = 100;
const REST_MS = 400;

async function checkInBatches(services: Services, subjects: Subject[], isScheduled = false) {
  for (const batch of inBatches(subjects, APPLIANCES_AT_ONCE)) {
    await services.database.transaction((transaction) =>
      checkAppliances(services, batch, transaction, { isScheduled }),
    );
  }
  return subjects.length > 0;
}

/** Checks the appliances whose queued readings match `filter`, at most once per `minIntervalMs`. */
const createCheckJob = (name: string, filter: string, minIntervalMs: number): QueueJob => ({
  name,
  dueAtSql: `SELECT min(due_at) FROM unjudged_spans WHERE ${filter}`,
  restMs: REST_MS,
  leastMs: minIntervalMs,
  run: (services, now) =>
    services.database.transaction(async (transaction) => {
      const judgedFrom = new Date(now - CHECKS.reachBack);
      const taken = await services.database.query<Subject>(
        buildDequeueSql(filter),
        { judgedFrom },
        transaction,
      );
      const subjects = taken.filter(({ id }) => id);
      if (subjects.length > 0) await checkAppliances(services, subjects, transaction);
      return taken.length > 0;
    }),
});

const IS_LIVE = `from_ts > due_at - interval '1 hour'`;
const SUBJECT = 'appliances.id, appliances.site_id AS "siteId"';

export const healthJobs: Job[] = [
  // A backlog takes long to judge, so it queues apart from what is happening now.
  createCheckJob('judge-backlog', `NOT ${IS_LIVE}`, 1000),
  createCheckJob('judge-readings', IS_LIVE, 500),
  {
    name: 'judge-deadlines',
    dueAtSql: 'SELECT min(due_at) FROM watches',
    restMs: REST_MS,
    async run(services, now) {
      const due = await services.database.query<Subject>(
        `SELECT ${SUBJECT} FROM watches JOIN appliances ON id = appliance_id
         WHERE due_at <= $now AND deleted_at IS NULL ORDER BY site_id`,
        { now: new Date(now) },
      );
      return checkInBatches(services, due);
    },
  },
  {
    name: 'door-check',
    everyMs: CHECKS.doorsEvery,
    async run(services, now) {
      const escalating = await services.database.query<Subject>(
        `WITH beat AS (${BEAT})
         SELECT appliance_id AS id, site_id AS "siteId" FROM alerts
         WHERE state = 'open' AND kind = 'door_open' AND severity <> 'urgent'`,
        { now: new Date(now) },
      );
      return checkInBatches(services, escalating);
    },
  },
  {
    name: 'health-check',
    everyMs: CHECKS.healthEvery,
    async run(services, now) {
      const { database } = services;
      const all = await database.query<Subject>(
        `SELECT ${SUBJECT} FROM appliances WHERE deleted_at IS NULL ORDER BY site_id`,
      );
      const checkedAny = await checkInBatches(services, all, true);
      await database.query('UPDATE checker SET checked_at = $now', { now: new Date(now) });
      return checkedAny;
    },
  },
];
