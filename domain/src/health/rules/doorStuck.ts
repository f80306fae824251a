import { isInRange } from '../../appliances';
import { freshTemperature, type Rule } from '../scene';
import { currentFor } from '../unit';
import { FALSE, trueFrom, UNKNOWN } from '../verdict';
import { stuckAt } from '../watch/door';
import { stuckContactWords } from '../wording/door';

export const doorStuck: Rule = {
  kind: 'door_stuck',
  needs: ['door', 'temp'],
  judge(scene) {
    const { now, unit, watch } = scene;
    const { door, probe } = watch;
    if (door && !door.isOpen) return FALSE;
    const last = freshTemperature(scene);
    if (!door || !last || !isInRange(last.tempC, unit)) return UNKNOWN;

    const knownUntil = last.ts + currentFor(unit, 'temp');
    return trueFrom({ now, dueAt: stuckAt(door, probe.inRangeSince), knownUntil }, () => ({
      severity: 'info',
      startedAt: door.since,
      ...stuckContactWords(unit, last.tempC, now - door.since),
    }));
  },
};
