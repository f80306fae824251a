import { isInRange } from '../../appliances';
import { SECOND } from '../../time';
import { COOLING } from '../thresholds';
import { staleAfter, type Unit } from '../unit';

/** A run of readings above the safe range. */
export interface Warmth {
  from: number;
  lastAt: number;
  peakC: number;
}

export interface Excursion extends Warmth {
  /** It rose from the safe range with no door, switch or pause to explain it. */
  natural: boolean;
}

export interface EndedExcursion extends Excursion {
  to: number;
  spell: Warmth | null;
}

export interface ProbeWatch {
  last: { ts: number; tempC: number; masked: boolean } | null;
  unmaskedAt: number | null;
  /** By every reading, whatever the door says. */
  excursion: Excursion | null;
  /** By unmasked readings alone: masked ones neither start, reset nor end it. */
  spell: Warmth | null;
  coldSince: number | null;
  inRangeSince: number | null;
  /** Recent readings, thinned, back to one before the window of the cooling check. */
  trail: [ts: number, tempC: number][];
}

export const unseenProbe = (): ProbeWatch => ({
  last: null,
  unmaskedAt: null,
  excursion: null,
  spell: null,
  coldSince: null,
  inRangeSince: null,
  trail: [],
});

const TRAIL_STEP = 30 * SECOND;

function extendTrail(trail: ProbeWatch['trail'], ts: number, tempC: number): void {
  if (ts - (trail.at(-1)?.[0] ?? 0) >= TRAIL_STEP) trail.push([ts, tempC]);
  while ((trail[1]?.[0] ?? ts) <= ts - COOLING.window) trail.shift();
}

const extended = (warmth: Warmth | null, ts: number, tempC: number): Warmth => ({
  from: warmth?.from ?? ts,
  lastAt: ts,
  peakC: Math.max(warmth?.peakC ?? tempC, tempC),
});

function endOf({ excursion, spell }: ProbeWatch, to: number | null): EndedExcursion | undefined {
  if (!excursion) return undefined;
  return {
    ...excursion,
    to: to ?? excursion.lastAt,
    natural: excursion.natural && to !== null,
    spell: spell && spell.lastAt >= excursion.from ? spell : null,
  };
}

/** Gives the excursion that this reading ends, if it ends one. */
export function observeProbe(probe: ProbeWatch, unit: Unit, last: NonNullable<ProbeWatch['last']>) {
  const { ts, tempC, masked } = last;
  const isWarm = tempC > unit.maxC;
  const isAfterGap = ts - (probe.last?.ts ?? 0) > staleAfter(unit, 'temp');
  const ended = isAfterGap || !isWarm ? endOf(probe, isAfterGap ? null : ts) : undefined;
  // Time that nobody measured counts toward no limit.
  if (isAfterGap) Object.assign(probe, unseenProbe());

  const natural = probe.excursion?.natural ?? !isAfterGap;
  probe.last = last;
  probe.excursion = isWarm ? { ...extended(probe.excursion, ts, tempC), natural } : null;
  probe.coldSince = tempC < unit.minC ? (probe.coldSince ?? ts) : null;
  probe.inRangeSince = isInRange(tempC, unit) ? (probe.inRangeSince ?? ts) : null;
  extendTrail(probe.trail, ts, tempC);
  if (!masked) {
    probe.unmaskedAt = ts;
    probe.spell = isWarm ? extended(probe.spell, ts, tempC) : null;
  }
  return ended;
}
