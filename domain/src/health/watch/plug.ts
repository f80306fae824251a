import { IDLE_WATTS } from '../../readings';
import { lengthOf, type Span } from '../../time';
import { COMPRESSOR, COOLING, POWER_OFF } from '../thresholds';
import { currentFor, staleAfter, type Unit } from '../unit';
import type { Observation } from './hearing';

export interface Run extends Span {
  isRunning: boolean;
}

export interface PlugWatch {
  last: { ts: number; watts: number } | null;
  volts: number | null;
  relayOffSince: number | null;
  /** While it draws nothing. One that is not `natural` teaches nothing. */
  rest: { from: number; natural: boolean } | null;
  drewPowerAt: number | null;
  /** Since when it has drawn enough to be cooling. */
  workingSince: number | null;
  runs: Run[];
}

export const unseenPlug = (): PlugWatch => ({
  last: null,
  volts: null,
  relayOffSince: null,
  rest: null,
  drewPowerAt: null,
  workingSince: null,
  runs: [],
});

/** Only runs since the compressor last had its share of rest can bear on whether it stops. */
function dropSpentRuns(runs: Run[], ts: number): void {
  let idle = 0;
  const spent = runs.findLastIndex((run) => {
    const isSpent = idle > COMPRESSOR.mostIdle || run.to < ts - COMPRESSOR.window;
    idle += run.isRunning ? 0 : lengthOf(run);
    return isSpent;
  });
  runs.splice(0, spent + 1);
}

function extendRuns(runs: Run[], ts: number, isRunning: boolean, holdLimit: number): void {
  const last = runs.at(-1);
  if (last) last.to = Math.min(ts, last.to + holdLimit);
  if (last?.isRunning === isRunning && last.to === ts) return;
  runs.push({ from: ts, to: ts, isRunning });
  dropSpentRuns(runs, ts);
}

/** Gives the natural rest that this reading ends, if it ends one. */
export function observePlug(plug: PlugWatch, unit: Unit, reading: Observation): Span | undefined {
  const { ts, watts, volts, relayOn } = reading;
  const isDrawing = watts !== null && watts >= POWER_OFF.belowWatts;
  plug.volts = volts ?? plug.volts;
  if (relayOn === false) plug.relayOffSince ??= ts;
  else if (relayOn || isDrawing) plug.relayOffSince = null;
  if (watts === null) return undefined;

  const gap = ts - (plug.last?.ts ?? ts);
  if (gap > staleAfter(unit, 'power')) plug.rest = plug.workingSince = null;
  const { rest } = plug;
  if (rest && gap > currentFor(unit, 'power')) rest.natural = false;

  plug.last = { ts, watts };
  plug.workingSince = watts > COOLING.aboveWatts ? (plug.workingSince ?? ts) : null;
  plug.rest = isDrawing ? null : (rest ?? { from: ts, natural: true });
  extendRuns(plug.runs, ts, watts > IDLE_WATTS, staleAfter(unit, 'power'));
  if (!isDrawing) return undefined;
  plug.drewPowerAt = ts;
  return rest?.natural ? { from: rest.from, to: ts } : undefined;
}
