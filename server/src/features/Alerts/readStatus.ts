import type { SiteStatus } from '@pennyfrost/domain/api';

import { isoOf } from '~server/common/database';
import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';
import { LAST_CHECK } from '~server/features/Health';

const firstSql = (filter: string, order: string) => `(
  SELECT json_build_object('applianceId', appliance_id, 'kind', kind, 'severity', severity, 'title', title)
  FROM current WHERE ${filter} ORDER BY ${order} LIMIT 1)`;

const STATUS = `
  WITH current AS (SELECT * FROM alerts WHERE site_id = $siteId AND (state = 'open' OR needs_review))
  SELECT
    (SELECT count(*)::int FROM current WHERE state = 'open') AS "openAlerts",
    ${firstSql(`state = 'open'`, 'severity DESC, kind, opened_at')} AS "worstAlert",
    (SELECT count(*)::int FROM current WHERE needs_review) AS "needsReview",
    ${firstSql('needs_review', 'from_silence, cleared_at - started_at DESC')} AS "firstToReview",
    (SELECT ${isoOf('silent_since')} FROM current
     WHERE ended_at IS NULL AND state = 'open' AND from_silence LIMIT 1) AS "silentSince",
    (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name) ORDER BY name), '[]')
     FROM appliances WHERE id IN (
       SELECT appliance_id FROM current
       WHERE state = 'open' AND eased_at IS NULL AND (kind = 'power_off' OR from_silence)
         AND opened_at > silent_since AND started_at <= ended_at)) AS "notRestarted",
    ${isoOf('snooze_until')} AS "snoozeUntil",
    (SELECT email FROM users WHERE id = snoozed_by) AS "snoozedBy",
    last_check.*
  FROM (${LAST_CHECK}) last_check, sites
  LEFT JOIN outages ON site_id = sites.id
  LEFT JOIN organisations ON organisations.id = org_id AND snooze_until > $now
  WHERE sites.id = $siteId`;

export async function readStatus(
  { database, clock }: Services,
  siteId: string,
): Promise<SiteStatus> {
  const [status] = await database.query<SiteStatus>(STATUS, { siteId, now: new Date(clock.now()) });
  if (!status) throw notFound();
  return status;
}
