import { freshTemperature, type Rule } from '../scene';
import { COLD } from '../thresholds';
import { currentFor, isFrozen } from '../unit';
import { FALSE, trueFrom, UNKNOWN } from '../verdict';
import { coldWords } from '../wording/temperature';

export const tempLow: Rule = {
  kind: 'temp_low',
  needs: ['temp'],
  judge(scene) {
    const { now, unit, watch } = scene;
    const { coldSince } = watch.probe;
    if (isFrozen(unit)) return FALSE;
    const last = freshTemperature(scene);
    if (!last) return UNKNOWN;
    if (coldSince === null) return FALSE;

    const knownUntil = last.ts + currentFor(unit, 'temp');
    return trueFrom({ now, dueAt: coldSince + COLD.warnAfter, knownUntil }, (asOf) => ({
      severity: 'warning',
      startedAt: coldSince,
      ...coldWords(unit, last.tempC, asOf - coldSince),
    }));
  },
};
