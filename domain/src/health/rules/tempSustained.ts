import { routineUntil } from '../routine/defrosts';
import { freshTemperature, type Rule } from '../scene';
import { WARM } from '../thresholds';
import { currentFor } from '../unit';
import { FALSE, trueFrom, UNKNOWN } from '../verdict';
import { sustainedWords } from '../wording/temperature';
import { tempUrgent } from './tempUrgent';

/** Speaks up when a busy door, or a spent daily allowance, has kept `temp_urgent` quiet. */
export const tempSustained: Rule = {
  kind: 'temp_sustained',
  needs: ['temp'],
  judge(scene, alert) {
    const { now, unit, watch, alerts } = scene;
    const { excursion } = watch.probe;
    const last = freshTemperature(scene);
    if (!last) return UNKNOWN;
    if (!excursion) return FALSE;

    const deadline = {
      now,
      dueAt: Math.max(
        excursion.from + WARM.sustainedAfter,
        routineUntil(watch.defrosts, unit, excursion) + 1,
      ),
      knownUntil: last.ts + currentFor(unit, 'temp'),
    };
    const verdict = trueFrom(deadline, (asOf) => ({
      severity: 'urgent',
      startedAt: excursion.from,
      peakC: excursion.peakC,
      ...sustainedWords(unit, last.tempC, asOf - excursion.from),
    }));
    if (verdict.is !== 'true' || alert) return verdict;

    const urgent = alerts.find(({ kind }) => kind === tempUrgent.kind);
    if (urgent)
      return urgent.awaitingNotice || (urgent.notifiedAt ?? 0) >= excursion.from
        ? UNKNOWN
        : verdict;
    // Whether the urgent alert that is just opening may notify is known a moment from now.
    return tempUrgent.judge(scene, undefined).is === 'true' ? { ...UNKNOWN, dueAt: now } : verdict;
  },
};
