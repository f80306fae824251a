import type { Transaction } from 'sequelize';

import type { Words } from '@pennyfrost/domain/health';
import {
  allowanceKeys,
  goesByMail,
  nextReminderAt,
  noticeTiming,
  type DueAlert,
  type SiteSilence,
} from '@pennyfrost/domain/notifications';
import { localDate } from '@pennyfrost/domain/time';

import { timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';

import { queueNotices } from './queueNotices';
import { IS_SNOOZED, WITH_SNOOZE } from './snoozeSql';

interface StoredAlert extends DueAlert, Words {
  id: string;
  siteId: string;
  applianceId: string;
  timezone: string;
  /** Set where the organisation has several, so that the team knows where to go. */
  siteName: string | null;
  isSnoozed: boolean;
}

export const readDueAlerts = (
  { database, clock }: Services,
  siteIds: string[],
  transaction: Transaction,
) =>
  database.query<StoredAlert>(
    `SELECT alerts.id, site_id AS "siteId", appliance_id AS "applianceId", kind, severity, title,
       message, advice, sensor_keys AS "sensorKeys", from_silence AS "fromSilence", holds,
       awaiting_notice AS "awaitingNotice", acknowledged_at IS NOT NULL AS "isAcknowledged",
       timezone, ${IS_SNOOZED} AS "isSnoozed",
       (SELECT sites.name FROM sites other WHERE org_id = sites.org_id AND id <> sites.id LIMIT 1) AS "siteName"
     FROM alerts ${WITH_SNOOZE}
     WHERE site_id = ANY($siteIds::uuid[]) AND notice_due_at <= $now ORDER BY opened_at, kind`,
    { siteIds, now: new Date(clock.now()) },
    transaction,
  );

/** Spends today's allowance of each alert that has a `date`, and gives those that had some left. */
const SPEND = `
  WITH due AS (
    SELECT due.*, appliance_id, kind, door_stage
    FROM json_to_recordset($due) AS due (id uuid, date date, keys int[], "nextAt" float8)
    JOIN alerts USING (id)
  ), spent AS (
    INSERT INTO notification_ledger (appliance_id, kind, door_stage, sensor_key, date)
    SELECT appliance_id, kind, door_stage, unnest(keys), date FROM due WHERE date IS NOT NULL
    ON CONFLICT DO NOTHING RETURNING appliance_id, kind
  ), allowed AS (
    SELECT DISTINCT id FROM due JOIN spent USING (appliance_id, kind)
  ), noted AS (
    UPDATE alerts SET notice_due_at = ${timeOf('"nextAt"')},
      awaiting_notice = awaiting_notice AND date IS NULL,
      last_notified_date = coalesce(date, last_notified_date),
      notified_at = CASE WHEN due.id IN (SELECT id FROM allowed) THEN $now ELSE notified_at END
    FROM due WHERE alerts.id = due.id
  )
  SELECT id FROM allowed`;

export async function announceAlerts(
  services: Services,
  alerts: StoredAlert[],
  silences: Map<string, SiteSilence>,
  transaction: Transaction,
): Promise<void> {
  if (alerts.length === 0) return;
  const now = services.clock.now();
  const due = alerts.map((alert) => {
    const { id, siteId, timezone } = alert;
    const timing = noticeTiming(alert, silences.get(siteId), now);
    return timing === 'now'
      ? {
          id,
          date: localDate(now, timezone),
          keys: allowanceKeys(alert),
          nextAt: nextReminderAt(now, timezone),
        }
      : { id, nextAt: timing };
  });
  const bind = { due: JSON.stringify(due), now: new Date(now) };
  const spent = await services.database.query<{ id: string }>(SPEND, bind, transaction);
  const allowed = new Set(spent.map(({ id }) => id));

  const notices = alerts
    .filter(({ id }) => allowed.has(id))
    .map((alert) => ({
      siteId: alert.siteId,
      applianceId: alert.applianceId,
      title: alert.siteName ? `${alert.siteName}: ${alert.title}` : alert.title,
      body: `${alert.message} ${alert.advice}`,
      byMail: goesByMail(alert, services.push !== null),
    }));
  await queueNotices(services, notices, transaction);
}
