import { HOUR, SECOND } from '@pennyfrost/domain/time';

import { Cabinet } from './cabinet';
import { seededChance } from './chance';
import { SOUND } from './condition';
import { conditionAt, type Fault } from './faults';
import { createSensors, type SentReading } from './sensors';
import type { Unit } from './units';
import { planDay } from './workingDay';

const LONGEST_STEP = 30 * SECOND;

/**
 * Gives a function that carries one unit on to a later time. Steps end only on a fixed grid or
 * when something happens, so the readings do not depend on how the time is asked for.
 */
export function runUnit(unit: Unit, seed: number, timezone: string, startAt: number) {
  const chance = seededChance(`${seed} ${unit.id}`);
  const cabinet = new Cabinet(unit, startAt, chance);
  const sensors = createSensors(unit, chance);
  let kwh = unit.counterKwh ?? chance(100, 900);
  let time = startAt - 1;
  let day = planDay(unit, seed, timezone, time);
  let condition = SOUND;
  let doorGap = 0;

  function nextOpening() {
    while (day.openings[0] && day.openings[0].to <= time) day.openings.shift();
    return day.openings[0] ?? { from: Infinity, to: Infinity };
  }

  const nextEdge = ({ from, to = Infinity }: { from: number; to?: number }) =>
    [from, to].find((edge) => edge > time) ?? Infinity;

  function stepTo(next: number, faults: Fault[]) {
    kwh += (cabinet.watts(condition) * (next - time)) / HOUR / 1000;
    cabinet.pass(next - time, day.roomC(time), doorGap, condition);
    if (time < day.stockedAt && day.stockedAt <= next) cabinet.addWarmStock();

    time = next;
    if (time >= day.endsAt) day = planDay(unit, seed, timezone, time);
    condition = conditionAt(unit, faults, time);
    doorGap = nextOpening().from <= time ? 1 : condition.doorGap;
    cabinet.control(time, condition);
  }

  return (to: number, reportEvery: number, faults: Fault[]): SentReading[] => {
    const readings: SentReading[] = [];
    const send = (reading: SentReading | null) => reading && readings.push(reading);
    for (;;) {
      const onGrid = (Math.floor(time / LONGEST_STEP) + 1) * LONGEST_STEP;
      const faultChangesAt = Math.min(...faults.map(nextEdge));
      const next = Math.min(onGrid, nextEdge(nextOpening()), faultChangesAt);
      if (next > to) return readings;

      stepTo(next, faults);
      send(sensors.contact(time, condition, doorGap > 0, reportEvery));
      if (time % reportEvery === 0 || time === faultChangesAt) {
        send(sensors.probe(time, condition, cabinet.airC));
        send(sensors.plug(time, condition, cabinet.watts(condition), kwh));
      }
    }
  };
}
