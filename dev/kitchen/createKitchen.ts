import { DEFAULT_TIMEZONE, MINUTE } from '@pennyfrost/domain/time';

import type { Fault } from './faults';
import { runUnit } from './runUnit';
import type { SentReading } from './sensors';
import type { Unit } from './units';

export interface KitchenPlan {
  units: Unit[];
  startAt: number;
  seed?: number;
  timezone?: string;
  /** Read afresh each time the kitchen moves on, so a fault can be added or ended later. */
  faults?: Fault[];
}

export interface Kitchen {
  /**
   * Moves on to a time, and gives every reading since the last call, oldest first. Probes and plugs
   * report at each multiple of `reportEvery`, which is itself a multiple of 30 seconds.
   */
  readingsUntil(to: number, reportEvery?: number): SentReading[];
}

export const oldestFirst = (a: SentReading, b: SentReading): number =>
  Number(a.ts > b.ts) - Number(a.ts < b.ts);

export function createKitchen(plan: KitchenPlan): Kitchen {
  const { units, startAt, seed = 1, timezone = DEFAULT_TIMEZONE, faults = [] } = plan;
  const running = units.map((unit) => ({
    carryOn: runUnit(unit, seed, timezone, startAt),
    isAffected: (fault: Fault) => (fault.unit ?? unit.id) === unit.id,
  }));
  return {
    readingsUntil: (to, reportEvery = MINUTE) =>
      running
        .flatMap(({ carryOn, isAffected }) => carryOn(to, reportEvery, faults.filter(isAffected)))
        .sort(oldestFirst),
  };
}
