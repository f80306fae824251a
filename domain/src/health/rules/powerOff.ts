import { longestRest, restLimit } from '../routine/rests';
import {
  freshTemperature,
  freshWatts,
  silenceOf,
  type OpenAlert,
  type Rule,
  type Scene,
} from '../scene';
import { POWER_OFF } from '../thresholds';
import { currentFor } from '../unit';
import { FALSE, found, trueFrom, UNKNOWN, type Verdict } from '../verdict';
import { tooWarmToRestAt } from '../watch';
import { noDrawWords, relayOffWords, silentPlugWords } from '../wording/power';

function judgeDraw(scene: Scene, alert: OpenAlert | undefined): Verdict {
  const { now, unit, watch } = scene;
  const { rest, drewPowerAt } = watch.plug;
  const last = freshWatts(scene);
  if (!last) return alert?.fromSilence && watch.heard.power?.brokenSince === null ? FALSE : UNKNOWN;
  if (!rest) return FALSE;

  const overdueAt = rest.from + restLimit(longestRest(watch.rests, unit, rest.from));
  const warmAt = freshTemperature(scene) ? tooWarmToRestAt(watch, unit, now) : Infinity;
  const deadline = {
    now,
    dueAt: Math.min(overdueAt, Math.max(warmAt, rest.from + POWER_OFF.after)),
    knownUntil: last.ts + currentFor(unit, 'power'),
    // Nothing is fixed until the unit has been seen to run again.
    meanwhile: alert && (drewPowerAt ?? 0) <= alert.startedAt ? UNKNOWN : FALSE,
  };
  return trueFrom(deadline, (asOf) => ({
    severity: 'urgent',
    startedAt: rest.from,
    ...noDrawWords(unit, last.watts, asOf - rest.from),
  }));
}

export const powerOff: Rule = {
  kind: 'power_off',
  needs: ['power'],
  judge(scene, alert) {
    const { now, unit, watch } = scene;
    const { relayOffSince } = watch.plug;
    if (relayOffSince !== null) {
      return found({
        severity: 'urgent',
        startedAt: relayOffSince,
        ...relayOffWords(unit, now - relayOffSince),
      });
    }

    const silence = silenceOf(
      scene,
      'power',
      watch.heard.power?.heardAt,
      currentFor(unit, 'power'),
    );
    if (silence.isPastLimit) {
      return trueFrom({ now, dueAt: silence.dueAt }, () => ({
        severity: 'urgent',
        startedAt: silence.since,
        fromSilence: true,
        ...silentPlugWords(unit, now - silence.since),
      }));
    }
    const isStillSilent = alert?.fromSilence && silence.since <= alert.startedAt;
    const verdict = isStillSilent ? UNKNOWN : judgeDraw(scene, alert);
    return { ...verdict, dueAt: Math.min(verdict.dueAt ?? Infinity, silence.dueAt) };
  },
};
