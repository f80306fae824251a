import type { SafeRange } from '../appliances';
import { IDLE_WATTS, offlineLimit, type Sample, type SensorKind } from '../readings';
import { ALL_TIME, clip, lengthOf, type Span } from '../time';
import { counterFlows, type Flow } from './counterFlows';
import { holds } from './holds';
import { Grid, type Slot } from './slots';

export const TALLIED_FIELDS = ['tempC', 'doorOpen', 'watts', 'kwhTotal'] as const;

export interface DatedRange extends SafeRange {
  validFrom: number;
}

/** One sensor's readings around a span, and the time for which the appliance owned them. */
export interface Source {
  kind: SensorKind;
  intervalSeconds: number | null;
  hasCounter: boolean;
  owned: Span;
  samples: Sample<(typeof TALLIED_FIELDS)[number]>[];
}

const ownedSamples = ({ samples, owned }: Source) => samples.filter(({ ts }) => ts >= owned.from);

function addFlow(grid: Grid, owned: Span, flow: Flow): void {
  // Rounding the running total, rather than each part, keeps the parts equal to the whole.
  const usedBy = (time: number) =>
    Math.round((flow.energy ?? 0) * ((time - flow.from) / lengthOf(flow)));
  grid.spread(flow, owned, (slot, from, to) => {
    slot.energy += usedBy(to) - usedBy(from);
    slot.energyMs += flow.energy === null ? 0 : to - from;
    slot.estimated ||= flow.estimated;
    slot.irregular ||= flow.irregular;
  });
}

function addPlug(grid: Grid, source: Source, now: number): void {
  const { samples, owned, hasCounter } = source;
  const limit = offlineLimit(source.intervalSeconds);
  const flows = counterFlows(samples, limit);
  for (const flow of flows) addFlow(grid, owned, flow);

  // Watts stand in wherever the counter does not reach, though not ahead of its next reading.
  const heard = { ...ALL_TIME, to: hasCounter ? (samples.at(-1)?.ts ?? now) : Infinity };
  const uncounted = [
    { ...ALL_TIME, to: flows[0]?.from ?? Infinity },
    { ...ALL_TIME, from: flows.at(-1)?.to ?? Infinity },
  ].map((span) => clip(clip(span, owned), heard));

  for (const hold of holds(samples, ({ watts }) => watts, limit, now)) {
    const watts = hold.value;
    grid.spread(hold, owned, (slot, from, to) => {
      slot.wattsSum += watts * (to - from);
      slot.wattsMs += to - from;
      slot.runningMs += watts > IDLE_WATTS ? to - from : 0;
      slot.minWatts = Math.min(slot.minWatts ?? watts, watts);
      slot.maxWatts = Math.max(slot.maxWatts ?? watts, watts);
    });
    for (const bounds of uncounted) {
      grid.spread(hold, bounds, (slot, from, to) => {
        slot.energy += Math.round(watts * (to - from));
        slot.energyMs += to - from;
      });
    }
  }
}

function addProbe(grid: Grid, source: Source, now: number, ranges: DatedRange[]): void {
  const limit = offlineLimit(source.intervalSeconds);
  for (const hold of holds(ownedSamples(source), ({ tempC }) => tempC, limit, now)) {
    const tempC = hold.value;
    const range = ranges.findLast(({ validFrom }) => validFrom <= hold.from);
    grid.spread(hold, source.owned, (slot, from, to) => {
      slot.tempSum += tempC * (to - from);
      slot.tempMs += to - from;
      slot.aboveMs += range && tempC > range.maxC ? to - from : 0;
      slot.belowMs += range && tempC < range.minC ? to - from : 0;
      slot.minTempC = Math.min(slot.minTempC ?? tempC, tempC);
      slot.maxTempC = Math.max(slot.maxTempC ?? tempC, tempC);
    });
  }
}

function addContact(grid: Grid, source: Source): void {
  let wasOpen = true;
  for (const { ts, doorOpen } of ownedSamples(source)) {
    if (doorOpen === null) continue;
    const openings = doorOpen && !wasOpen ? 1 : 0;
    grid.spread({ from: ts, to: ts }, source.owned, (slot) => {
      slot.doorOpenings = (slot.doorOpenings ?? 0) + openings;
    });
    wasOpen = doorOpen;
  }
}

const ADD = { power: addPlug, temp: addProbe, door: addContact };

export interface TallyRequest {
  span: Span;
  step: number;
  /** Oldest first. */
  ranges: DatedRange[];
  now: number;
}

/** Sums an appliance's readings into equal steps. The figures depend on no order of arrival. */
export function tally(sources: Source[], { span, step, ranges, now }: TallyRequest): Slot[] {
  const grid = new Grid(span, step);
  for (const source of sources) ADD[source.kind](grid, source, now, ranges);
  return grid.slots;
}
