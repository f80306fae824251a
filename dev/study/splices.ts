import { DAY, HOUR, isoTime, lengthOf, MINUTE } from '@pennyfrost/domain/time';

import type { SentReading } from '../kitchen';
import { getPercentile } from '../statistics';
import { findRuns, findWarmSpells, getTimestamp } from './findRuns';

/** Longer than the largest learned limit. */
export const SPLICE_DURATION_MS = 3 * HOUR;

/** A recording whose readings after `spliceAt` are replaced by those of a fault. */
export interface Splice {
  spliceAt: number;
  faultReadings: SentReading[];
  /** The latest acceptable time for the alert. */
  deadline: number;
}

export type SpliceFactory = (
  recording: SentReading[],
  time: number,
  maxC: number,
) => Splice | undefined;

function repeatEveryMinute(
  from: number,
  values: Omit<SentReading, 'ts' | 'sensorId'>,
): SentReading[] {
  return Array.from({ length: SPLICE_DURATION_MS / MINUTE }, (_, minute) => ({
    ...values,
    sensorId: values.kind,
    ts: isoTime(from + minute * MINUTE),
  }));
}

const spliceRelayOff: SpliceFactory = (_recording, spliceAt) => ({
  spliceAt,
  faultReadings: repeatEveryMinute(spliceAt, { kind: 'power', relayOn: false }),
  deadline: spliceAt,
});

const spliceSilentPlug: SpliceFactory = (_recording, spliceAt) => ({
  spliceAt,
  faultReadings: [],
  deadline: spliceAt + 10 * MINUTE,
});

/** Computes the documented limit from the recording, independently of the server's rules. */
const spliceZeroWatts: SpliceFactory = (recording, spliceAt) => {
  const restDurations = findRuns(recording, ({ watts }) => Number(watts) < 2)
    .filter(({ to }) => to < spliceAt && to >= spliceAt - 3 * DAY)
    .map(lengthOf)
    .filter((duration) => duration >= 5 * MINUTE && duration <= 120 * MINUTE);
  const limitMs = Math.min(1.5 * Math.max(0, ...restDurations) + 10 * MINUTE, 150 * MINUTE);
  return {
    spliceAt,
    faultReadings: repeatEveryMinute(spliceAt, { kind: 'power', watts: 0 }),
    deadline: spliceAt + limitMs,
  };
};

/** Holds the first defrost after `time` at its peak. The usual length is the recording's median. */
const spliceEndlessDefrost: SpliceFactory = (recording, time, maxC) => {
  const defrosts = findWarmSpells(recording, maxC);
  const defrost = defrosts.find(({ from }) => from >= time) ?? defrosts.at(-1);
  if (!defrost) return undefined;
  const peak = recording
    .filter(
      (reading) =>
        reading.kind === 'temp' &&
        getTimestamp(reading) >= defrost.from &&
        getTimestamp(reading) < defrost.to,
    )
    .reduce((warmest, reading) =>
      Number(reading.tempC) > Number(warmest.tempC) ? reading : warmest,
    );
  return {
    spliceAt: getTimestamp(peak),
    faultReadings: repeatEveryMinute(getTimestamp(peak), { kind: 'temp', tempC: peak.tempC }),
    deadline: defrost.from + getPercentile(0.5, defrosts.map(lengthOf)) + 20 * MINUTE,
  };
};

export const POWER_SPLICES = {
  'Relay off': spliceRelayOff,
  'Silent plug': spliceSilentPlug,
  '0 W': spliceZeroWatts,
};
export const FREEZER_SPLICES = { 'Endless defrost': spliceEndlessDefrost };
