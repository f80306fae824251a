import type { Severity } from '../../alerts';
import { routineUntil } from '../routine/defrosts';
import { freshTemperature, type Scene } from '../scene';
import { WARM } from '../thresholds';
import { currentFor, degreesAbove, staleAfter, type Unit } from '../unit';
import { FALSE, trueFrom, UNKNOWN, type Verdict } from '../verdict';
import { isMasking } from '../watch';
import type { Warmth } from '../watch/probe';
import { warmWords } from '../wording/temperature';

export const urgentAt = ({ from, peakC }: Warmth, { maxC }: Unit): number =>
  degreesAbove(peakC, maxC) > WARM.urgentExcessC ? -Infinity : from + WARM.urgentAfter;

/** Judges the spell of warm readings that the door does not explain. */
export function judgeWarmSpell(
  scene: Scene,
  severity: Severity,
  dueAtOf: (spell: Warmth, unit: Unit) => number,
): Verdict {
  const { now, unit, watch } = scene;
  const { spell, excursion, unmaskedAt } = watch.probe;
  const last = freshTemperature(scene);
  if (!last) return UNKNOWN;
  if (!spell || !excursion) {
    const isSeenCool = !spell && !excursion && now - (unmaskedAt ?? 0) < staleAfter(unit, 'temp');
    return isSeenCool ? FALSE : UNKNOWN;
  }

  const isHidden = last.masked || isMasking(watch.door, unit, now);
  const pastRoutine = routineUntil(watch.defrosts, unit, { ...spell, from: excursion.from }) + 1;
  const deadline = {
    now,
    dueAt: Math.max(dueAtOf(spell, unit), pastRoutine),
    knownUntil: spell.lastAt + (isHidden ? 0 : currentFor(unit, 'temp')),
  };
  return trueFrom(deadline, (asOf) => ({
    severity,
    startedAt: spell.from,
    peakC: spell.peakC,
    ...warmWords(unit, severity, last.tempC, asOf - spell.from),
  }));
}
