import { z } from 'zod';

import type { Alert, AlertPage } from '@pennyfrost/domain/api';

import { isoOf } from '~server/common/database';
import { notFound } from '~server/common/http';
import type { Services } from '~server/common/services';

const PAGE_SIZE = 50;
const STATES = ['open', 'cleared', 'review'] as const;
const BAD_CURSOR = 'The cursor must be the nextCursor of an earlier page.';

export const alertQuerySchema = z.object({
  state: z.enum(STATES, `The state must be one of ${STATES.join(', ')}.`).default('open'),
  applianceId: z.guid('That is not the id of an appliance.').optional(),
  cursor: z
    .string(BAD_CURSOR)
    .transform((text) => (text ? text.split('_') : undefined))
    .pipe(
      z
        .tuple(
          [z.iso.datetime(BAD_CURSOR).startsWith('2', BAD_CURSOR), z.guid(BAD_CURSOR)],
          BAD_CURSOR,
        )
        .optional(),
    )
    .optional(),
});

const ALERTS = `
  SELECT alerts.id, appliance_id AS "applianceId", name AS "applianceName", kind, severity, state,
    title, message, advice, ${isoOf('started_at')} AS "startedAt", ${isoOf('opened_at')} AS "openedAt",
    ${isoOf('cleared_at')} AS "clearedAt", cleared_as AS "clearedAs", door_stage AS "doorStage",
    to_char(last_notified_date, 'YYYY-MM-DD') AS "lastNotifiedDate", needs_review AS "needsReview",
    CASE WHEN acknowledged_at IS NOT NULL THEN json_build_object(
      'by', (SELECT email FROM users WHERE id = acknowledged_by),
      'at', ${isoOf('acknowledged_at')}, 'note', acknowledgement) END AS acknowledgement
  FROM alerts JOIN appliances ON appliances.id = appliance_id`;

const NEWEST_FIRST = `AND ($clearedAt::timestamptz IS NULL OR (cleared_at, alerts.id) < ($clearedAt, $id::uuid))
  ORDER BY cleared_at DESC, alerts.id DESC LIMIT ${PAGE_SIZE + 1}`;

const LISTS = {
  open: `state = 'open' ORDER BY severity DESC, opened_at DESC, kind`,
  cleared: `cleared_at IS NOT NULL ${NEWEST_FIRST}`,
  review: `needs_review ${NEWEST_FIRST}`,
};

/** Open alerts come all at once, worst first. The others are paged, newest first. */
export async function listAlerts(
  { database }: Services,
  siteId: string,
  { state, applianceId, cursor }: z.output<typeof alertQuerySchema>,
): Promise<AlertPage> {
  const [clearedAt = null, id = null] = cursor ?? [];
  const found = await database.query<Alert>(
    `${ALERTS} WHERE alerts.site_id = $siteId
       AND ($applianceId::uuid IS NULL OR appliance_id = $applianceId) AND ${LISTS[state]}`,
    { siteId, applianceId: applianceId ?? null, clearedAt, id },
  );
  const alerts = state === 'open' ? found : found.slice(0, PAGE_SIZE);
  const last = alerts.length < found.length ? alerts.at(-1) : undefined;
  return { alerts, nextCursor: last ? `${last.clearedAt}_${last.id}` : null };
}

export async function readAlert({ database }: Services, alertId: string): Promise<Alert> {
  const [alert] = await database.query<Alert>(`${ALERTS} WHERE alerts.id = $alertId`, { alertId });
  if (!alert) throw notFound();
  return alert;
}
