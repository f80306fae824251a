import type { Transaction } from 'sequelize';

import { check, lateSpells, type AlertChange } from '@pennyfrost/domain/health';
import type { Span } from '@pennyfrost/domain/time';

import type { Services } from '~server/common/services';
import { announce, endOutages, lockAlerts } from '~server/features/Notifications';

import { deferBacklogAlerts, type CheckedAppliance } from './deferBacklogAlerts';
import type { Doubt } from './planReading';
import { readScenes, type StoredScene } from './readScenes';
import { saveAlerts, saveLateSpells } from './saveAlerts';
import { saveWatches } from './saveWatches';
import { withdrawRoutineDefrosts } from './withdrawRoutineDefrosts';

export interface Subject {
  id: string;
  siteId: string;
  /** The times of the readings that have just come in. */
  arrived?: Span | null;
  doubt?: Doubt;
}

const placed = ({ unit }: StoredScene, changes: AlertChange[]) =>
  changes.map((change) => ({ ...change, applianceId: unit.id, siteId: unit.siteId }));

function reviewArrivals(services: Services, checked: CheckedAppliance[], transaction: Transaction) {
  const fed = checked.flatMap(({ scene, arrived }) => (arrived ? { scene, arrived } : []));
  return saveLateSpells(
    services,
    fed.flatMap(({ scene, arrived }) => placed(scene, lateSpells(scene, scene.ended, arrived))),
    fed.flatMap(({ scene: { unit }, arrived }) =>
      arrived.from <= unit.through ? { id: unit.id, ...arrived } : [],
    ),
    transaction,
  );
}

/** Judges appliances, and writes their alerts and the notifications that those call for. */
export async function checkAppliances(
  services: Services,
  subjects: Subject[],
  transaction: Transaction,
  { isScheduled = false } = {},
): Promise<void> {
  const sitesOf = (some: { siteId: string }[]) => some.map(({ siteId }) => siteId);
  await lockAlerts(services, sitesOf(subjects), transaction);

  const doubts = new Map(
    subjects.map(({ id, doubt, arrived }) => [id, doubt ?? arrived ?? undefined]),
  );
  const scenes = await readScenes(
    services,
    { applianceIds: [...doubts.keys()] },
    { doubts, transaction },
  );
  const arrivals = new Map(subjects.map(({ id, arrived }) => [id, arrived]));
  const checked = await deferBacklogAlerts(
    services,
    scenes.map((scene) => ({
      scene,
      arrived: arrivals.get(scene.unit.id),
      ...check(scene, isScheduled),
    })),
    transaction,
  );
  const changes = checked.flatMap((result) => placed(result.scene, result.changes));

  await saveWatches(services, checked, transaction);
  await saveAlerts(services, changes, services.clock.now(), transaction);
  await reviewArrivals(services, checked, transaction);
  await withdrawRoutineDefrosts(services, scenes, transaction);
  await endOutages(services, sitesOf(subjects.filter(({ arrived }) => arrived)), transaction);
  await announce(services, sitesOf(changes.filter(({ holds }) => holds)), transaction);
}
