import {
  CHECKS,
  emptyWatch,
  relearningWatch,
  rewoundWatch,
  type Observation,
  type Watch,
} from '@pennyfrost/domain/health';
import { HOUR, MINUTE } from '@pennyfrost/domain/time';

import type { Checkpoint } from './readCheckpoints';

/** Why a saved watch may no longer be true. */
export interface Doubt {
  /** Readings from this time on are new, or mean something new. */
  from: number;
  relearn?: boolean;
}

export interface ReadingPlan {
  checkpoint: Checkpoint;
  watch: Watch;
  from: number;
  isReplay: boolean;
}

/** Longer than any rule looks back. */
const RUN_UP = 7 * HOUR;

/** Carries on from the checkpoint or, where readings have come in behind it, from before them. */
export function planReading(
  checkpoint: Checkpoint,
  doubt: Doubt | undefined,
  now: number,
): ReadingPlan {
  const { watch, through, alerts } = checkpoint;
  const earliest = now - CHECKS.reachBack;
  if (doubt?.relearn || !watch) {
    return {
      checkpoint,
      watch: watch ? relearningWatch(now) : emptyWatch(),
      from: earliest,
      isReplay: true,
    };
  }
  if (!doubt || doubt.from > through) {
    return { checkpoint, watch, from: Math.max(through + 1, earliest), isReplay: false };
  }
  const from = Math.max(
    Math.min(doubt.from - RUN_UP, ...alerts.map(({ startedAt }) => startedAt)),
    earliest,
  );
  return { checkpoint, watch: rewoundWatch(watch, from), from, isReplay: true };
}

/** Stays behind the slower of probe and plug, so that their next readings seldom force a replay. */
export function nextThrough(
  { watch, from }: ReadingPlan,
  readings: Observation[],
  now: number,
): number {
  const latest = (['temp', 'power'] as const).map(
    (kind) =>
      readings.findLast((reading) => reading.kind === kind)?.ts ??
      watch.heard[kind]?.heardAt ??
      now,
  );
  return Math.max(Math.min(now, ...latest) - MINUTE, now - HOUR, from - 1);
}
