import type { Transaction } from 'sequelize';

import { groupBy } from '@pennyfrost/domain/lists';
import {
  nextReminderAt,
  OUTAGE,
  outageIssue,
  outageWords,
  siteSilence,
  type HeardSensor,
  type SiteSilence,
} from '@pennyfrost/domain/notifications';
import { localDate } from '@pennyfrost/domain/time';

import { epochOf, timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';

import { queueNotices } from './queueNotices';
import { IS_SNOOZED, WITH_SNOOZE } from './snoozeSql';

/** The alerts that an outage spoke for must now speak for themselves, if their units stay quiet. */
export async function endOutages(
  { database, clock }: Services,
  siteIds: string[],
  transaction: Transaction,
) {
  if (siteIds.length === 0) return;
  await database.query(
    `WITH ended AS (
       UPDATE outages SET ended_at = $now, notice_due_at = NULL
       WHERE site_id = ANY($siteIds::uuid[]) AND ended_at IS NULL RETURNING site_id
     )
     UPDATE alerts SET notice_due_at = $restartedBy
     WHERE site_id = ANY(ARRAY(SELECT site_id FROM ended)) AND state = 'open' AND from_silence
       AND (notice_due_at IS NULL OR notice_due_at < $restartedBy)`,
    {
      siteIds: [...new Set(siteIds)],
      now: new Date(clock.now()),
      restartedBy: new Date(clock.now() + OUTAGE.restartWithin),
    },
    transaction,
  );
}

/** Finds which of these sites have gone wholly silent, and keeps their outages on record. */
export async function surveySilence(
  services: Services,
  siteIds: string[],
  transaction: Transaction,
) {
  const silences = new Map<string, SiteSilence>();
  if (siteIds.length === 0) return silences;
  const { database } = services;
  const now = services.clock.now();

  const sensors = await database.query<HeardSensor & { siteId: string }>(
    `SELECT site_id AS "siteId", appliance_id AS "applianceId", interval_seconds AS "intervalSeconds",
       ${epochOf('greatest(linked_at, (SELECT max(ts) FROM readings WHERE sensor_key = key))')} AS "heardAt"
     FROM sensors JOIN sensor_links link ON sensor_key = key AND ended_at IS NULL
     WHERE site_id = ANY($siteIds::uuid[]) AND NOT EXISTS (SELECT FROM appliance_pauses
       WHERE appliance_id = link.appliance_id AND starts_at <= $now AND ends_at > $now)`,
    { siteIds, now: new Date(now) },
    transaction,
  );
  for (const [siteId, itsSensors] of groupBy(sensors, (sensor) => sensor.siteId)) {
    const silence = siteSilence(itsSensors, now);
    if (silence) silences.set(siteId, silence);
  }

  const outages = [...silences].flatMap(([id, { since, isCertain, isSeveral }]) =>
    isCertain ? { id, since, dueAt: isSeveral ? now : since + OUTAGE.longAfter } : [],
  );
  await endOutages(
    services,
    siteIds.filter((id) => !silences.has(id)),
    transaction,
  );
  await database.query(
    `INSERT INTO outages (site_id, silent_since, notice_due_at)
     SELECT id, ${timeOf('since')}, ${timeOf('"dueAt"')}
     FROM json_to_recordset($outages) AS outage (id uuid, since float8, "dueAt" float8)
     ON CONFLICT (site_id) DO UPDATE
     SET silent_since = excluded.silent_since, notice_due_at = excluded.notice_due_at, ended_at = NULL
     WHERE outages.ended_at IS NOT NULL`,
    { outages: JSON.stringify(outages) },
    transaction,
  );
  return silences;
}

export async function announceOutages(
  services: Services,
  silences: Map<string, SiteSilence>,
  transaction: Transaction,
) {
  if (silences.size === 0) return;
  const { database } = services;
  const now = services.clock.now();
  const sites = await database.query<{ siteId: string; name: string; timezone: string }>(
    `SELECT site_id AS "siteId", sites.name, timezone FROM outages ${WITH_SNOOZE}
     WHERE site_id = ANY($siteIds::uuid[]) AND notice_due_at <= $now AND NOT ${IS_SNOOZED}`,
    { siteIds: [...silences.keys()], now: new Date(now) },
    transaction,
  );

  for (const { siteId, name, timezone } of sites) {
    const { since = now, isSeveral } = silences.get(siteId) ?? {};
    const issue = outageIssue(now - since);
    // A lone appliance's own alerts do the reminding.
    const reminder = isSeveral ? new Date(nextReminderAt(now, timezone)) : null;
    const [allowed] = await database.query(
      `WITH rebooked AS (UPDATE outages SET notice_due_at = $nextAt WHERE site_id = $siteId)
       INSERT INTO outage_ledger (site_id, issue, date) VALUES ($siteId, $issue, $date)
       ON CONFLICT DO NOTHING RETURNING issue`,
      {
        siteId,
        issue,
        date: localDate(now, timezone),
        nextAt: issue === 'outage' ? new Date(since + OUTAGE.longAfter) : reminder,
      },
      transaction,
    );
    if (allowed)
      await queueNotices(
        services,
        [{ siteId, ...outageWords(name, now - since), byMail: true }],
        transaction,
      );
  }
}
