import { MINUTE } from '@pennyfrost/domain/time';

import type { Chance } from './chance';
import type { Condition } from './condition';
import { nextDefrostAfter, type Unit } from './units';
import { USUAL_ROOM_C } from './workingDay';

/** The share of the gap to the room that an open door closes in a minute. */
const DOOR_EXCHANGE = 0.07;
const HEATER_C_PER_MINUTE = 1.05;
/** Air warmed by the door or the heater settles over this long, leaving some heat in the stock. */
const SETTLING_MINUTES = 4;
const SHARE_KEPT_BY_STOCK = 0.25;

/** The heat in one unit: a slow mass of stock, and the quicker air around the probe. */
export class Cabinet {
  private stockC: number;
  private airExcessC = 0;
  private running: boolean;
  private minutesRunning = 0;
  private defrosting = false;
  private defrostDueAt: number;

  constructor(
    private readonly unit: Unit,
    startAt: number,
    chance: Chance,
  ) {
    this.stockC = unit.setpointC + chance(-0.5, 0.5) * unit.swingC;
    this.running = chance(0, 1) < unit.duty;
    this.defrostDueAt = nextDefrostAfter(unit, startAt);
  }

  get airC(): number {
    return this.stockC + this.airExcessC;
  }

  addWarmStock(): void {
    this.stockC += 0.8;
  }

  /** The thermostat and the defrost timer. */
  control(time: number, condition: Condition): void {
    if (time >= this.defrostDueAt) {
      this.defrosting = true;
      this.defrostDueAt = nextDefrostAfter(this.unit, time);
    }
    if (condition.defrostEnds && !this.isHeating(condition)) this.defrosting = false;

    const throughSwing = this.throughSwing(condition);
    const wanted = this.running ? throughSwing > 0 : throughSwing >= 1;
    this.running = wanted && condition.powered && !this.defrosting;
  }

  pass(span: number, roomC: number, doorGap: number, condition: Condition): void {
    const { setpointC, swingC, restMinutes, duty } = this.unit;
    const minutes = span / MINUTE;
    const usualLeak = swingC / restMinutes;

    const leak = (usualLeak * (roomC - this.stockC)) / (USUAL_ROOM_C - setpointC);
    const fade = condition.reachesCutOut ? 1 : Math.min(this.throughSwing(condition) / 2, 1);
    const cooling = this.running ? (usualLeak / duty) * condition.cooling * fade : 0;
    const draught = DOOR_EXCHANGE * doorGap * (roomC - this.airC);
    const heating = this.isHeating(condition) ? HEATER_C_PER_MINUTE : 0;
    const settling = this.airExcessC / SETTLING_MINUTES;

    this.stockC += (leak - cooling + settling * SHARE_KEPT_BY_STOCK) * minutes;
    this.airExcessC += (draught + heating - settling) * minutes;
    this.minutesRunning = this.running ? this.minutesRunning + minutes : 0;
  }

  watts(condition: Condition): number {
    const { runWatts, restWatts, defrost } = this.unit;
    if (!condition.powered) return 0;
    if (defrost && this.isHeating(condition)) return defrost.heaterWatts * condition.appetite;
    // A compressor works hardest just after it starts.
    const load = 0.96 + 0.2 / (1 + this.minutesRunning);
    return (this.running ? runWatts * load : restWatts) * condition.appetite;
  }

  /** 0 where the thermostat cuts out, and 1 where it cuts in. */
  private throughSwing({ setpointShiftC }: Condition): number {
    return (this.stockC - this.unit.setpointC - setpointShiftC) / this.unit.swingC + 0.5;
  }

  private isHeating({ powered, defrostExtraC }: Condition): boolean {
    const peakC = (this.unit.defrost?.peakC ?? -Infinity) + defrostExtraC;
    return this.defrosting && powered && this.airC < peakC;
  }
}
