import type { AlertKind } from '../alerts';
import type { SensorKind } from '../readings';
import { MINUTE, SECOND } from '../time';

export const HAMPERABLE_CHECKS = [
  'temp_warning',
  'cooling_failure',
  'power_off',
] as const satisfies AlertKind[];
export type HamperableCheck = (typeof HAMPERABLE_CHECKS)[number];

/** A contact reports each change at once, so its interval slows no check. */
const LONGEST_INTERVAL: Record<HamperableCheck, { kind: SensorKind; interval: number }> = {
  temp_warning: { kind: 'temp', interval: 15 * MINUTE },
  cooling_failure: { kind: 'temp', interval: 30 * MINUTE },
  power_off: { kind: 'power', interval: 10 * MINUTE },
};

/** The checks that come late, or not at all, for a sensor that reports this rarely. */
export const hamperedChecks = (kind: SensorKind, intervalSeconds: number | null) =>
  HAMPERABLE_CHECKS.filter((check) => {
    const longest = LONGEST_INTERVAL[check];
    return longest.kind === kind && (intervalSeconds ?? 0) * SECOND > longest.interval;
  });
