import type { Transaction } from 'sequelize';

import type { AlertChange } from '@pennyfrost/domain/health';
import type { Span } from '@pennyfrost/domain/time';

import { timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';

export type PlacedChange = AlertChange & { applianceId: string; siteId: string };

const CHANGES = `json_to_recordset($changes) AS change (
  id uuid, "applianceId" uuid, "siteId" uuid, kind alert_kind, severity severity, title text,
  message text, advice text, "startedAt" float8, "doorStage" int, "sensorKeys" int[],
  "peakC" float8, "fromSilence" bool, holds bool, "easedAt" float8, "firstFalseCheckAt" float8,
  "lastReadingAt" float8, "isNews" bool, "clearedAs" text, "needsReview" bool)`;

const COLUMNS = `severity, title, message, advice, started_at, door_stage, sensor_keys, peak_c,
  from_silence, holds, eased_at, first_false_check_at, last_reading_at, cleared_as`;

const VALUES = `change.severity, change.title, change.message, change.advice, ${timeOf('"startedAt"')},
  "doorStage", "sensorKeys", "peakC", "fromSilence", change.holds, ${timeOf('"easedAt"')},
  ${timeOf('"firstFalseCheckAt"')}, ${timeOf('"lastReadingAt"')}, "clearedAs"`;

/** A notice that was set aside is looked at again when its alert holds anew, or for a new reason. */
const UPDATE = `
  UPDATE alerts SET (${COLUMNS}) = (${VALUES}),
    state = CASE WHEN "clearedAs" IS NULL THEN 'open' ELSE 'cleared' END,
    cleared_at = CASE WHEN "clearedAs" IS NOT NULL THEN $now::timestamptz END,
    needs_review = "needsReview" IS TRUE AND acknowledged_at IS NULL,
    awaiting_notice = "clearedAs" IS NULL AND (awaiting_notice OR "isNews" IS TRUE),
    notice_due_at = CASE
      WHEN "clearedAs" IS NOT NULL THEN NULL
      WHEN "isNews" THEN $now
      WHEN change.holds AND (NOT alerts.holds OR from_silence <> "fromSilence")
        AND (awaiting_notice OR notice_due_at IS NULL) THEN $now
      ELSE notice_due_at END
  FROM ${CHANGES} WHERE alerts.id = change.id`;

const OPEN = `
  INSERT INTO alerts (appliance_id, site_id, kind, ${COLUMNS}, state, opened_at, awaiting_notice, notice_due_at)
  SELECT "applianceId", "siteId", kind, ${VALUES}, 'open', $now, true, $now FROM ${CHANGES}`;

export async function saveAlerts(
  { database }: Services,
  all: PlacedChange[],
  now: number,
  transaction: Transaction,
) {
  const run = async (sql: string, changes: PlacedChange[]) => {
    if (changes.length === 0) return;
    await database.query(
      sql,
      { changes: JSON.stringify(changes), now: new Date(now) },
      transaction,
    );
  };
  // Clearing comes first, to make room for a new alert of the same kind.
  await run(
    UPDATE,
    all.filter(({ id }) => id),
  );
  await run(
    OPEN,
    all.filter(({ id }) => !id),
  );
}

/** Later readings can explain a spell away: the door was open, or it was a defrost after all. */
const WITHDRAW = `
  DELETE FROM alerts USING json_to_recordset($reread) AS reread (id uuid, "from" float8, "to" float8)
  WHERE appliance_id = reread.id AND found_late AND needs_review
    AND cleared_at >= ${timeOf('"from"')} AND started_at BETWEEN ${timeOf('"from"')} AND ${timeOf('"to"')}
    AND NOT EXISTS (SELECT FROM ${CHANGES} WHERE "applianceId" = appliance_id
      AND started_at = ${timeOf('"startedAt"')} AND alerts.message = change.message)`;

const RECORD = `
  INSERT INTO alerts (appliance_id, site_id, kind, ${COLUMNS}, state, opened_at, cleared_at, found_late, needs_review)
  SELECT "applianceId", "siteId", kind, ${VALUES}, 'cleared', ${timeOf('"startedAt"')},
    ${timeOf('"easedAt"')}, true, true
  FROM ${CHANGES} WHERE NOT EXISTS (
    SELECT FROM alerts WHERE appliance_id = "applianceId" AND alerts.kind IN ('temp_urgent', 'temp_sustained')
      AND started_at <= ${timeOf('"easedAt"')}
      AND coalesce(least(last_reading_at, eased_at), cleared_at, 'infinity') >= ${timeOf('"startedAt"')})`;

/** Puts spells that no alert covered up for review. `reread` is where readings were judged anew. */
export async function saveLateSpells(
  { database }: Services,
  spells: PlacedChange[],
  reread: (Span & { id: string })[],
  transaction: Transaction,
) {
  const bind = { changes: JSON.stringify(spells), reread: JSON.stringify(reread) };
  if (reread.length > 0) await database.query(WITHDRAW, bind, transaction);
  if (spells.length > 0) await database.query(RECORD, bind, transaction);
}
