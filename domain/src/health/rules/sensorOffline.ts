import { SENSOR_KINDS, type SensorKind } from '../../readings';
import { silenceOf, type Rule, type Scene } from '../scene';
import { staleAfter } from '../unit';
import { FALSE, found, UNKNOWN } from '../verdict';
import { offlineWords } from '../wording/sensors';

function lapseOf(scene: Scene, kind: SensorKind) {
  const { now, unit, watch } = scene;
  const { usableAt, heardAt = 0, brokenSince = null } = watch.heard[kind] ?? {};
  const limit = staleAfter(unit, kind);
  const silence = silenceOf(scene, kind, usableAt, limit);
  if (brokenSince === null || now - heardAt >= limit) return { kind, ...silence, isBroken: false };

  const dueAt = Math.min(silence.dueAt, brokenSince + limit);
  return { kind, ...silence, since: Math.min(silence.since, brokenSince), dueAt, isBroken: true };
}

export const sensorOffline: Rule = {
  kind: 'sensor_offline',
  needs: [],
  judge(scene) {
    const { now, unit, watch } = scene;
    const lapses = SENSOR_KINDS.filter((kind) => unit.sensors[kind]).map((kind) =>
      lapseOf(scene, kind),
    );
    const offline = lapses.filter((lapse) => now >= lapse.dueAt);
    const dueAt = Math.min(...lapses.map((lapse) => lapse.dueAt).filter((time) => time > now));
    if (offline.length === 0) {
      return { ...(lapses.some(({ isPastLimit }) => isPastLimit) ? UNKNOWN : FALSE), dueAt };
    }

    const described = offline.map((lapse) => ({ ...lapse, lasted: now - lapse.since }));
    const verdict = found({
      severity: 'warning',
      startedAt: Math.min(...offline.map(({ since }) => since)),
      sensors: offline.map(({ kind }) => kind),
      fromSilence: offline.every(({ isBroken }) => !isBroken),
      ...offlineWords(unit, described, watch.probe.last?.tempC),
    });
    return { ...verdict, dueAt };
  },
};
