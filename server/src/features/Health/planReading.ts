import {
  CHECKS,
  emptyWatch,
  relearningWatch,
  rewoundWatch,
  type Watch,
} from '@pennyfrost/domain/health';
import { HOUR } from '@pennyfrost/domain/time';

import type { Checkpoint } from './readCheckpoints';

/** Why a saved watch may no longer be true. */
export interface Doubt {
  /** Readings from this time on are new, or mean something new. */
  from: number;
  /** The time of the newest dequeued reading, where new readings are the cause. */
  to?: number;
  relearn?: boolean;
}

export interface ReadingPlan {
  checkpoint: Checkpoint;
  watch: Watch;
  from: number;
  isReplay: boolean;
  dequeuedUntil: number | undefined;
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
  const basePlan = { checkpoint, dequeuedUntil: doubt?.to };
  if (doubt?.relearn || !watch) {
    return {
      ...basePlan,
      watch: watch ? relearningWatch(now) : emptyWatch(),
      from: earliest,
      isReplay: true,
    };
  }
  if (!doubt || doubt.from > through) {
    return { ...basePlan, watch, from: Math.max(through + 1, earliest), isReplay: false };
  }
  const from = Math.max(
    Math.min(doubt.from - RUN_UP, ...alerts.map(({ startedAt }) => startedAt)),
    earliest,
  );
  return { ...basePlan, watch: rewoundWatch(watch, from), from, isReplay: true };
}
