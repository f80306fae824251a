import type { Transaction } from 'sequelize';

import { isRoutineDefrost, type Warmth } from '@pennyfrost/domain/health';
import { epochOf } from '~server/common/database';
import type { Services } from '~server/common/services';

import type { StoredScene } from './readScenes';

const UNREVIEWED_LATE_SPELLS = `
  SELECT id, appliance_id AS "applianceId", peak_c AS "peakC",
    ${epochOf('started_at')} AS "from", ${epochOf('cleared_at')} AS "lastAt"
  FROM alerts WHERE appliance_id = ANY($applianceIds::uuid[]) AND found_late AND needs_review`;

/** History sent in several posts records its first defrosts for review before they are learned. */
export async function withdrawRoutineDefrosts(
  { database }: Services,
  scenes: StoredScene[],
  transaction: Transaction,
): Promise<void> {
  const learningScenes = new Map(
    scenes
      .filter(({ ended, watch }) => ended.length > 0 && watch.defrosts.seen.length > 0)
      .map((scene) => [scene.unit.id, scene]),
  );
  if (learningScenes.size === 0) return;

  const spells = await database.query<Warmth & { id: string; applianceId: string }>(
    UNREVIEWED_LATE_SPELLS,
    { applianceIds: [...learningScenes.keys()] },
    transaction,
  );
  const defrosts = spells.filter((spell) => {
    const scene = learningScenes.get(spell.applianceId);
    return (
      scene?.watch.defrosts.seen.some(({ from }) => from === spell.from) &&
      isRoutineDefrost(scene.watch.defrosts, scene.unit, spell)
    );
  });
  if (defrosts.length === 0) return;

  await database.models.Alert.destroy({
    where: { id: defrosts.map(({ id }) => id), needsReview: true },
    transaction,
  });
}
