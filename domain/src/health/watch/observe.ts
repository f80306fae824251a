import type { SensorKind } from '../../readings';
import { isRoutineDefrost, learnDefrost } from '../routine/defrosts';
import { learnRest } from '../routine/rests';
import { POWER_OFF } from '../thresholds';
import { isFrozen, pauseAt, type Unit } from '../unit';
import { isMasking, observeDoor, stuckAt } from './door';
import { hear, type Observation } from './hearing';
import { observePlug } from './plug';
import { observeProbe, type EndedExcursion } from './probe';
import type { Watch } from './watch';

export type { Observation };

export const OBSERVED_FIELDS = [
  'tempC',
  'doorOpen',
  'watts',
  'volts',
  'kwhTotal',
  'relayOn',
  'batteryPct',
  'impossible',
] as const;

/** At one instant the door comes first, since it decides whether the temperature counts. */
const TURN: Record<SensorKind, number> = { door: 0, power: 1, temp: 2 };

export const inTimeOrder = (a: Observation, b: Observation): number =>
  a.ts - b.ts || TURN[a.kind] - TURN[b.kind];

/** From when the unit is too warm for its compressor to be resting. A door explains a few minutes. */
export function tooWarmToRestAt({ probe, defrosts }: Watch, unit: Unit, time: number): number {
  const { excursion, last } = probe;
  if (!excursion || isRoutineDefrost(defrosts, unit, { ...excursion, lastAt: time }))
    return Infinity;
  return excursion.from + (last?.masked ? POWER_OFF.after : 0);
}

/** Only what a sound unit does when left alone may become its routine. */
function discountInterference(watch: Watch, unit: Unit, ts: number): void {
  const { plug, probe, door } = watch;
  if (!plug.rest && !probe.excursion) return;
  const isOff = plug.relayOffSince !== null || pauseAt(unit, ts) !== undefined;
  if (plug.rest && (isOff || ts >= tooWarmToRestAt(watch, unit, ts))) plug.rest.natural = false;
  if (probe.excursion && (isOff || isMasking(door, unit, ts))) probe.excursion.natural = false;
}

function observeTemperature(watch: Watch, unit: Unit, ts: number, tempC: number) {
  const { door, probe } = watch;
  if (door) door.isStuck ||= (probe.last?.ts ?? 0) >= stuckAt(door, probe.inRangeSince);
  const ended = observeProbe(probe, unit, { ts, tempC, masked: isMasking(door, unit, ts) });
  if (ended?.natural && isFrozen(unit)) watch.defrosts = learnDefrost(watch.defrosts, ended);
  return ended;
}

/** Carries a watch on through readings in time order, and gives the excursions that ended. */
export function observe(watch: Watch, unit: Unit, readings: Observation[]): EndedExcursion[] {
  const endings: EndedExcursion[] = [];
  for (const reading of readings) {
    const { kind, ts, tempC, doorOpen } = reading;
    watch.heard[kind] = hear(watch.heard[kind], reading);
    if (kind === 'door') watch.door = observeDoor(watch.door, unit, ts, doorOpen);

    const rest = kind === 'power' && observePlug(watch.plug, unit, reading);
    if (rest) watch.rests = learnRest(watch.rests, rest);

    const ended = tempC !== null && observeTemperature(watch, unit, ts, tempC);
    if (ended) endings.push(ended);
    discountInterference(watch, unit, ts);
  }
  return endings;
}
