import type { Transaction } from 'sequelize';

import {
  advanceScene,
  inTimeOrder,
  OBSERVED_FIELDS,
  type EndedExcursion,
  type Observation,
  type Scene,
} from '@pennyfrost/domain/health';
import { SENSOR_KINDS } from '@pennyfrost/domain/readings';
import { HOUR, MINUTE } from '@pennyfrost/domain/time';

import { timeOf } from '~server/common/database';
import type { Services } from '~server/common/services';
import { neighbourSql, readSamples } from '~server/features/Readings';

import { batchPlans } from './batchPlans';
import { getCheckpointTime, MAX_TAIL_READINGS } from './getCheckpointTime';
import { planReading, type Doubt, type ReadingPlan } from './planReading';
import { readCheckpoints, type Checkpoint, type Selection } from './readCheckpoints';

export interface StoredScene extends Scene {
  unit: Checkpoint;
  ended: EndedExcursion[];
  /** A later checkpoint, where one is worth saving. */
  advance?: { through: number; watch: string };
}

const WORTH_SAVING = 4 * MINUTE;

const LAST_VALUE = `ts >= ${timeOf('"countsFrom"')} AND num_nonnulls(temp_c, door_open, watts, kwh_total) > 0`;

/** A replay also needs the reading before its start, which may be a sleepy door's only one. */
const windowsSql = (anyReplay: boolean) => `
  SELECT place, key, $last::timestamptz AS last,
    ${anyReplay ? `least(starts, CASE WHEN "isReplay" THEN ${neighbourSql('<', 'starts', LAST_VALUE)} END)` : 'starts'} AS first
  FROM json_to_recordset($wanted)
      AS wanted (place int, key int, "from" float8, "countsFrom" float8, "isReplay" bool),
    LATERAL (SELECT ${timeOf('greatest("from", "countsFrom")')} AS starts) times`;

async function readObservations(
  services: Services,
  plans: ReadingPlan[],
  now: number,
  transaction?: Transaction,
) {
  const readings = new Map(plans.map((plan): [ReadingPlan, Observation[]] => [plan, []]));
  const uses = plans.flatMap((plan) =>
    SENSOR_KINDS.flatMap((kind) => {
      const sensor = plan.checkpoint.sensors[kind];
      return sensor ? { plan, kind, sensor } : [];
    }),
  );
  const wanted = uses.map(({ plan: { from, isReplay }, sensor: { key, countsFrom } }, place) => ({
    place,
    key,
    from,
    countsFrom,
    isReplay,
  }));
  const windows = {
    sql: windowsSql(plans.some(({ isReplay }) => isReplay)),
    bind: { wanted: JSON.stringify(wanted), last: new Date(now + HOUR) },
  };
  const samples = await readSamples(services, OBSERVED_FIELDS, windows, transaction);
  uses.forEach(({ plan, kind }, place) => {
    const itsReadings = readings.get(plan);
    for (const sample of samples[place] ?? []) itsReadings?.push(Object.assign(sample, { kind }));
  });
  return readings;
}

function sceneOf(plan: ReadingPlan, readings: Observation[], now: number): StoredScene {
  const { checkpoint: unit, watch, isReplay } = plan;
  const through = getCheckpointTime(plan, readings.sort(inTimeOrder), now);
  const checkpointedReadings = readings.filter(({ ts }) => ts <= through);
  const { alerts, listeningSince } = unit;
  const scene = { now, unit, watch, alerts, storedAlerts: alerts, listeningSince };
  const ended = advanceScene(scene, checkpointedReadings);
  const isWorthSaving =
    isReplay ||
    through - unit.through >= WORTH_SAVING ||
    checkpointedReadings.length >= MAX_TAIL_READINGS;
  const advance = isWorthSaving ? { through, watch: JSON.stringify(watch) } : undefined;
  ended.push(...advanceScene(scene, readings.slice(checkpointedReadings.length)));
  return { ...scene, ended, advance };
}

/** Brings appliances' watches up to the present, without saving anything. */
export async function readScenes(
  services: Services,
  selection: Selection,
  {
    doubts,
    transaction,
  }: { doubts?: Map<string, Doubt | undefined>; transaction?: Transaction } = {},
): Promise<StoredScene[]> {
  const now = services.clock.now();
  const checkpoints = await readCheckpoints(services, selection, now, transaction);
  const plans = checkpoints.map((checkpoint) =>
    planReading(checkpoint, doubts?.get(checkpoint.id), now),
  );
  const scenes: StoredScene[] = [];
  for (const batch of await batchPlans(services, plans, now, transaction)) {
    for (const [plan, readings] of await readObservations(services, batch, now, transaction)) {
      scenes.push(sceneOf(plan, readings, now));
    }
  }
  return scenes;
}
