import type { AlertKind, Severity } from '../alerts';
import type { SensorKind } from '../readings';
import { staleAfter, type Unit } from './unit';
import type { Verdict, Words } from './verdict';
import type { Watch } from './watch';

/** The part of an alert that the checks decide. */
export interface AlertFacts extends Words {
  kind: AlertKind;
  severity: Severity;
  startedAt: number;
  doorStage: number;
  sensorKeys: number[];
  peakC: number | null;
  fromSilence: boolean;
  /** The newest reading from its sensors when it was last true. Only a later one proves recovery. */
  lastReadingAt: number | null;
  /** Whether its condition was true when last judged. */
  holds: boolean;
  /** Since when it has been judged false without a break, and the first scheduled check to agree. */
  easedAt: number | null;
  firstFalseCheckAt: number | null;
}

export interface OpenAlert extends AlertFacts {
  id: string;
  awaitingNotice: boolean;
  notifiedAt: number | null;
}

/** What a rule is handed. */
export interface Scene {
  now: number;
  /** When the server last came back from downtime. No sensor is blamed for silence before it. */
  listeningSince: number;
  unit: Unit;
  watch: Watch;
  alerts: OpenAlert[];
  /** `alerts` as they were loaded, before any readings were added. */
  storedAlerts: OpenAlert[];
}

export interface Rule {
  kind: AlertKind;
  /** It is skipped unless all of these are linked. */
  needs: SensorKind[];
  judge(scene: Scene, alert: OpenAlert | undefined): Verdict;
}

function ifFresh<Last extends { ts: number }>(
  { now, unit }: Scene,
  kind: SensorKind,
  last: Last | null,
) {
  return last && now - last.ts < staleAfter(unit, kind) ? last : null;
}

export const freshTemperature = (scene: Scene) => ifFresh(scene, 'temp', scene.watch.probe.last);

export const freshWatts = (scene: Scene) => ifFresh(scene, 'power', scene.watch.plug.last);

/** When a sensor's silence began, and when it will have gone on too long to excuse. */
export function silenceOf(
  scene: Scene,
  kind: SensorKind,
  lastAt: number | null | undefined,
  limit: number,
) {
  const since = Math.max(lastAt ?? 0, scene.unit.sensors[kind]?.linkedAt ?? 0);
  return {
    since,
    isPastLimit: scene.now - since >= limit,
    dueAt: Math.max(since, scene.listeningSince) + limit,
  };
}
