import type { Rule } from '../scene';
import { DOOR } from '../thresholds';
import { FALSE, trueFrom, UNKNOWN } from '../verdict';
import { openDoorWords } from '../wording/door';

const [FIRST_STAGE] = DOOR.stages;

export const doorOpen: Rule = {
  kind: 'door_open',
  needs: ['door'],
  judge({ now, listeningSince, unit, watch: { door } }, alert) {
    if (!door) return UNKNOWN;
    if (!door.isOpen) return FALSE;

    const openFor = now - door.since;
    const doorStage = DOOR.stages.findLastIndex(({ after }) => openFor >= after);
    const [stage, next] = [DOOR.stages[doorStage], DOOR.stages[doorStage + 1]];
    const nextAt = next && door.since + next.after;
    if (!stage) return { ...(alert?.startedAt === door.since ? UNKNOWN : FALSE), dueAt: nextAt };

    // It may have shut while the server was down, so its gateway gets time to say so.
    const dueAt = door.heardAt < listeningSince ? listeningSince + FIRST_STAGE.after : now;
    return {
      dueAt: nextAt,
      ...trueFrom({ now, dueAt }, () => ({
        severity: stage.severity,
        startedAt: door.since,
        doorStage,
        ...openDoorWords(unit, stage.severity, openFor),
      })),
    };
  },
};
