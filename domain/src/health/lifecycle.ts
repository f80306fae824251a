import type { AlertKind, Clearing } from '../alerts';
import { maxOrNull } from '../lists';
import { RULES } from './rules';
import type { AlertFacts, OpenAlert, Rule, Scene } from './scene';
import { CHECKS } from './thresholds';
import { pauseAt } from './unit';
import { UNKNOWN, type Problem, type Verdict } from './verdict';
import { pastWords } from './wording/afterwards';

/** An alert to write. One with no `id` is new. */
export interface AlertChange extends AlertFacts {
  id?: string;
  /** It is new or has grown worse, so the team is owed a notification. */
  isNews?: boolean;
  clearedAs?: Clearing;
  needsReview?: boolean;
}

export interface CheckResult {
  changes: AlertChange[];
  /** When to look again even if no reading comes. */
  dueAt: number;
}

/** These may have spoiled stock, even though they are over. */
const REVIEWED: AlertKind[] = ['temp_urgent', 'temp_sustained', 'cooling_failure', 'power_off'];

export function cleared({ unit, now }: Scene, alert: AlertFacts, clearedAs: Clearing): AlertChange {
  const needsReview = clearedAs === 'fixed' && REVIEWED.includes(alert.kind);
  const words = pastWords(unit, alert, { clearedAs, needsReview, endedAt: alert.easedAt ?? now });
  return { ...alert, ...words, holds: false, clearedAs, needsReview };
}

export function factsOf(
  { unit, watch }: Scene,
  { kind, needs }: Rule,
  problem: Problem,
): AlertFacts {
  const { sensors = needs, ...described } = problem;
  const lastReadingAt = maxOrNull(needs.map((sensor) => watch.heard[sensor]?.heardAt));
  const defaults = { doorStage: 0, peakC: null, fromSilence: false, lastReadingAt };
  const sensorKeys = sensors.flatMap((sensor) => unit.sensors[sensor]?.key ?? []);
  const holding = { holds: true, easedAt: null, firstFalseCheckAt: null };
  return { kind, ...defaults, ...described, sensorKeys, ...holding };
}

function whenTrue(scene: Scene, facts: AlertFacts, alert: OpenAlert | undefined): AlertChange[] {
  if (!alert) return [{ ...facts, isNews: true }];
  if (
    alert.kind === 'door_open' &&
    facts.startedAt > alert.startedAt &&
    scene.watch.door?.closedAt
  ) {
    return [...whenFalse(scene, alert, false), { ...facts, isNews: true }];
  }
  return [
    {
      ...alert,
      ...facts,
      startedAt: Math.min(facts.startedAt, alert.startedAt),
      peakC: maxOrNull([facts.peakC, alert.peakC]),
      ...((facts.doorStage > alert.doorStage ||
        facts.sensorKeys.some((key) => !alert.sensorKeys.includes(key))) && {
        isNews: true,
      }),
    },
  ];
}

const checkNumber = (time: number) => Math.floor(time / CHECKS.healthEvery);

function whenFalse(scene: Scene, alert: OpenAlert, isScheduled: boolean): AlertChange[] {
  const { now, watch } = scene;
  if (alert.kind === 'door_open') {
    const easedAt = alert.easedAt ?? watch.door?.closedAt ?? now;
    return [cleared(scene, { ...alert, easedAt }, 'fixed')];
  }
  const firstFalseCheckAt = alert.firstFalseCheckAt ?? (isScheduled ? now : null);
  const eased = { ...alert, holds: false, easedAt: alert.easedAt ?? now, firstFalseCheckAt };
  // A check that is run again after a crash is still one check.
  const isSecond = isScheduled && checkNumber(now) > checkNumber(firstFalseCheckAt ?? now);
  return [isSecond ? cleared(scene, eased, 'fixed') : eased];
}

function hasLostItsSensor({ unit }: Scene, { needs }: Rule, { sensorKeys }: OpenAlert): boolean {
  const isGone = (key: number) => !Object.values(unit.sensors).some((sensor) => sensor.key === key);
  return needs.length > 0 ? sensorKeys.some(isGone) : sensorKeys.every(isGone);
}

function follow(
  scene: Scene,
  rule: Rule,
  verdict: Verdict,
  alert: OpenAlert | undefined,
  isScheduled: boolean,
) {
  if (verdict.is === 'true') return whenTrue(scene, factsOf(scene, rule, verdict.problem), alert);
  if (!alert) return [];
  if (verdict.is === 'false') return whenFalse(scene, alert, isScheduled);
  return [{ ...alert, holds: false, firstFalseCheckAt: null }];
}

/** Judges one appliance by every rule. Only a scheduled check counts toward clearing an alert. */
export function check(scene: Scene, isScheduled: boolean): CheckResult {
  const { unit, alerts, now } = scene;
  const pause = pauseAt(unit, now);
  if (pause)
    return { changes: alerts.map((alert) => cleared(scene, alert, 'paused')), dueAt: pause.to };

  const changes: AlertChange[] = [];
  let dueAt = Infinity;
  for (const rule of RULES) {
    let alert = alerts.find(({ kind }) => kind === rule.kind);
    if (alert && hasLostItsSensor(scene, rule, alert)) {
      changes.push(cleared(scene, alert, 'sensor_removed'));
      alert = undefined;
    }
    if (
      rule.kind === 'temp_warning' &&
      changes.some((each) => each.kind === 'temp_urgent' && !each.clearedAs)
    ) {
      if (alert) changes.push(cleared(scene, alert, 'replaced'));
      continue;
    }
    const verdict = rule.needs.every((kind) => unit.sensors[kind])
      ? rule.judge(scene, alert)
      : UNKNOWN;
    dueAt = Math.min(dueAt, verdict.dueAt ?? Infinity);
    changes.push(...follow(scene, rule, verdict, alert, isScheduled));
  }

  const unchanged = new Set(scene.storedAlerts.map((alert) => JSON.stringify(alert)));
  return { changes: changes.filter((change) => !unchanged.has(JSON.stringify(change))), dueAt };
}
