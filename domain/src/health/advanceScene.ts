import { maxOrNull } from '../lists';
import { RULES } from './rules';
import type { OpenAlert, Scene } from './scene';
import { observe, type EndedExcursion, type Observation } from './watch';

/** Evaluates the rule of `alert` at the time of `reading`, to update its peak or set its end. */
function advanceAlert(scene: Scene, alert: OpenAlert, { kind, ts }: Observation): OpenAlert {
  const isUnevaluated =
    ts > (alert.lastReadingAt ?? alert.startedAt) && ts < (alert.easedAt ?? Infinity);
  // Late readings do not shorten a silence.
  if (!isUnevaluated || alert.fromSilence) return alert;
  const rule = RULES.find((candidate) => candidate.kind === alert.kind);
  if (!rule?.needs.includes(kind)) return alert;

  const now = Math.min(ts, scene.now);
  const verdict = rule.judge({ ...scene, now }, alert);
  if (verdict.is === 'true')
    return { ...alert, lastReadingAt: ts, peakC: maxOrNull([alert.peakC, verdict.problem.peakC]) };
  return verdict.is === 'false' ? { ...alert, easedAt: now } : alert;
}

/**
 * Adds `readings`, in time order, to `scene.watch` and `scene.alerts`, and returns the excursions
 * that ended. In a backlog, an open alert can peak and end long before `scene.now`.
 */
export function advanceScene(scene: Scene, readings: Observation[]): EndedExcursion[] {
  const { watch, unit } = scene;
  if (scene.alerts.length === 0) return observe(watch, unit, readings);

  return readings.flatMap((reading) => {
    const ended = observe(watch, unit, [reading]);
    scene.alerts = scene.alerts.map((alert) => advanceAlert(scene, alert, reading));
    return ended;
  });
}
