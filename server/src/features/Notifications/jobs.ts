import { DAY } from '@pennyfrost/domain/time';

import type { Job } from '~server/common/jobs';

import { announce, lockAlerts } from './announce';
import { MAIL, PUSH } from './channels';
import { deliveryJob } from './deliver';
import { firstDueSql, IS_SNOOZED, WITH_SNOOZE } from './snoozeSql';

const NOTICES = `(SELECT site_id, notice_due_at, false AS is_outage FROM alerts
  UNION ALL SELECT site_id, notice_due_at, true FROM outages) notices`;

export const notificationJobs: Job[] = [
  {
    // What a snooze held back, the morning reminders, and a site that stays silent.
    name: 'announce-later',
    dueAtSql: firstDueSql(NOTICES, 'notice_due_at'),
    restMs: 1000,
    async run(services, now) {
      const sites = await services.database.query<{ id: string; isSilent: boolean }>(
        `SELECT site_id AS id, bool_or(is_outage) AS "isSilent" FROM ${NOTICES} ${WITH_SNOOZE}
         WHERE notice_due_at <= $now AND NOT ${IS_SNOOZED} GROUP BY site_id LIMIT 50`,
        { now: new Date(now) },
      );
      if (sites.length === 0) return false;
      const siteIds = sites.map(({ id }) => id);
      await services.database.transaction(async (transaction) => {
        await lockAlerts(services, siteIds, transaction);
        await announce(
          services,
          siteIds,
          transaction,
          sites.flatMap(({ id, isSilent }) => (isSilent ? id : [])),
        );
      });
      return true;
    },
  },
  deliveryJob(PUSH),
  deliveryJob(MAIL),
  {
    name: 'prune-ledgers',
    everyMs: DAY,
    async run({ database }, now) {
      await database.query(
        `WITH outages AS (DELETE FROM outage_ledger WHERE date < $spent::timestamptz)
         DELETE FROM notification_ledger WHERE date < $spent::timestamptz`,
        { spent: new Date(now - 7 * DAY) },
      );
      return false;
    },
  },
];
