import type { Transaction } from 'sequelize';

import { CHECKS } from '@pennyfrost/domain/health';
import { MINUTE } from '@pennyfrost/domain/time';

import { timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';

import type { StoredScene } from './readScenes';

/** Anything due later is booked by the next scheduled check, which spares a write per reading. */
const BOOKED_AHEAD = CHECKS.healthEvery + MINUTE;

const SAVE = `
  WITH sent AS (
    SELECT id, ${timeOf('through')} AS through, ${timeOf('"dueAt"')} AS due_at, watch::json
    FROM json_to_recordset($watches) AS sent (id uuid, through float8, "dueAt" float8, watch text)
  ), rebooked AS (
    UPDATE watches SET due_at = sent.due_at FROM sent WHERE appliance_id = id AND sent.watch IS NULL
  )
  INSERT INTO watches (appliance_id, through, due_at, watch) SELECT * FROM sent WHERE watch IS NOT NULL
  ON CONFLICT (appliance_id) DO UPDATE
  SET through = excluded.through, due_at = excluded.due_at, watch = excluded.watch`;

export async function saveWatches(
  { database }: Services,
  checked: { scene: StoredScene; dueAt: number }[],
  transaction: Transaction,
): Promise<void> {
  const watches = checked.flatMap(({ scene: { unit, advance, now }, ...result }) => {
    const dueAt = result.dueAt <= now + BOOKED_AHEAD ? result.dueAt : null;
    return advance || dueAt !== unit.dueAt ? { id: unit.id, dueAt, ...advance } : [];
  });
  if (watches.length > 0)
    await database.query(SAVE, { watches: JSON.stringify(watches) }, transaction);
}
