import type { LiveAppliance } from '../api';
import { isoTime } from '../time';
import { isRoutineDefrost } from './routine/defrosts';
import { longestRest } from './routine/rests';
import { freshTemperature, freshWatts, type Scene } from './scene';
import { pauseAt } from './unit';

function activityOf(scene: Scene): LiveAppliance['activity'] {
  const { now, unit, watch, alerts } = scene;
  if (alerts.some(({ severity, holds }) => severity === 'urgent' && holds)) return null;
  const { excursion } = watch.probe;
  const warmth = freshTemperature(scene) && excursion?.natural && { ...excursion, lastAt: now };
  if (warmth && isRoutineDefrost(watch.defrosts, unit, warmth)) return 'defrosting';
  const isResting = freshWatts(scene) && watch.plug.rest?.natural;
  return isResting && longestRest(watch.rests, unit, now) !== null ? 'resting' : null;
}

const timeOrNull = (time: number | null | undefined) => (time ? isoTime(time) : null);

/** The latest values, as the checks themselves see them. */
export function liveView(scene: Scene): Omit<LiveAppliance, 'id' | 'type' | 'worstAlert'> {
  const { name, minC, maxC, sensors } = scene.unit;
  const { probe, plug, door, heard } = scene.watch;
  return {
    name,
    minC,
    maxC,
    tempC: probe.last?.tempC ?? null,
    watts: plug.last?.watts ?? null,
    volts: plug.volts,
    doorOpen: door?.isOpen ?? null,
    tempAt: timeOrNull(probe.last?.ts),
    powerAt: timeOrNull(plug.last?.ts ?? heard.power?.usableAt),
    doorAt: timeOrNull(door?.heardAt),
    doorOpenSince: timeOrNull(door?.isOpen ? door.since : null),
    linked: { temp: 'temp' in sensors, door: 'door' in sensors, power: 'power' in sensors },
    activity: activityOf(scene),
    pausedUntil: timeOrNull(pauseAt(scene.unit, scene.now)?.to),
  };
}
