import { SENSOR_KINDS, type SensorKind } from '../../readings';
import { silenceOf, type OpenAlert, type Rule, type Scene } from '../scene';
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

/** True if a sensor in `alert.sensorKeys` has had no usable reading since it went offline. */
function isAwaitingReading({ unit, watch }: Scene, alert: OpenAlert): boolean {
  const lastReadingAt = alert.lastReadingAt ?? alert.startedAt;
  return SENSOR_KINDS.some((kind) => {
    const sensor = unit.sensors[kind];
    const usableAt = watch.heard[kind]?.usableAt ?? 0;
    return sensor && alert.sensorKeys.includes(sensor.key) && usableAt <= lastReadingAt;
  });
}

export const sensorOffline: Rule = {
  kind: 'sensor_offline',
  needs: [],
  judge(scene, alert) {
    const { now, unit, watch } = scene;
    const lapses = SENSOR_KINDS.filter((kind) => unit.sensors[kind]).map((kind) =>
      lapseOf(scene, kind),
    );
    const offline = lapses.filter((lapse) => now >= lapse.dueAt);
    const dueAt = Math.min(...lapses.map((lapse) => lapse.dueAt).filter((time) => time > now));
    if (offline.length === 0) {
      // A longer reporting interval moves the limit, but only a new reading proves recovery.
      const isUnconfirmed =
        lapses.some(({ isPastLimit }) => isPastLimit) || (alert && isAwaitingReading(scene, alert));
      return { ...(isUnconfirmed ? UNKNOWN : FALSE), dueAt };
    }

    const described = offline.map((lapse) => ({ ...lapse, lasted: now - lapse.since }));
    const verdict = found({
      severity: 'warning',
      startedAt: Math.min(...offline.map(({ since }) => since)),
      lastReadingAt: Math.max(...offline.map(({ since }) => since)),
      sensors: offline.map(({ kind }) => kind),
      fromSilence: offline.every(({ isBroken }) => !isBroken),
      ...offlineWords(unit, described, watch.probe.last?.tempC),
    });
    return { ...verdict, dueAt };
  },
};
