import { numberOf } from './fields';

/** Low enough to raise the alert, for a device that only says "low". */
const LOW_PCT = 10;

export function percentOf(value: unknown): number | undefined {
  const percent = numberOf(value);
  return percent !== undefined && percent >= 0 && percent <= 100 ? Math.round(percent) : undefined;
}

/** A straight line is rough in the middle, but right where it matters: near empty. */
export function percentFromVolts(volts: number | undefined, cell: { empty: number; full: number }) {
  if (!volts) return undefined;
  const share = (volts - cell.empty) / (cell.full - cell.empty);
  return Math.round(100 * Math.min(Math.max(share, 0), 1));
}

/** A device's own warning outranks its level. With no level, "not low" must still clear the alert. */
export function heedingLowFlag(percent: number | undefined, isLow: boolean | undefined) {
  if (isLow === undefined) return percent;
  return isLow ? Math.min(percent ?? LOW_PCT, LOW_PCT) : (percent ?? 100);
}
