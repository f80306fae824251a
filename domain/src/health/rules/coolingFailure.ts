import { envelopeInForce, routineUntil } from '../routine/defrosts';
import { freshTemperature, freshWatts, type Rule, type Scene } from '../scene';
import { COOLING } from '../thresholds';
import { currentFor, degreesAbove } from '../unit';
import { FALSE, trueFrom, UNKNOWN } from '../verdict';
import { wasOpenBetween } from '../watch/door';
import type { ProbeWatch } from '../watch/probe';
import { notCoolingWords } from '../wording/temperature';

/** Read off the line between two readings, or the first of them if that comes later. */
function temperatureAt(trail: ProbeWatch['trail'], time: number): number | undefined {
  const next = trail.findIndex(([ts]) => ts >= time);
  const [before, after] = [trail[next - 1], trail[next]];
  if (!before || !after) return after?.[1];
  return before[1] + ((after[1] - before[1]) * (time - before[0])) / (after[0] - before[0]);
}

/** A defrost heater draws power and warms the air, from well inside the safe range. */
function defrostExplainsUntil({ unit, watch: { defrosts, probe } }: Scene): number {
  if (probe.excursion) return routineUntil(defrosts, unit, probe.excursion);
  return envelopeInForce(defrosts, unit) ? Infinity : -Infinity;
}

export const coolingFailure: Rule = {
  kind: 'cooling_failure',
  needs: ['temp', 'power'],
  judge(scene) {
    const { now, unit, watch } = scene;
    const { workingSince } = watch.plug;
    const air = freshTemperature(scene);
    const draw = freshWatts(scene);
    if (!air || !draw) return UNKNOWN;
    const otherwise = air.masked || air.tempC > unit.maxC ? UNKNOWN : FALSE;
    if (workingSince === null) return otherwise;

    const startedAt = Math.max(air.ts - COOLING.window, workingSince);
    const riseC = degreesAbove(air.tempC, temperatureAt(watch.probe.trail, startedAt) ?? air.tempC);
    if (riseC < COOLING.riseC) return otherwise;
    if (wasOpenBetween(watch.door, unit, startedAt, air.ts)) return UNKNOWN;

    const deadline = {
      now,
      dueAt: Math.max(workingSince + COOLING.window, defrostExplainsUntil(scene) + 1),
      knownUntil: draw.ts + currentFor(unit, 'power'),
    };
    return trueFrom(deadline, () => ({
      severity: 'urgent',
      startedAt,
      peakC: air.tempC,
      ...notCoolingWords(unit, air.tempC, riseC, draw.watts),
    }));
  },
};
