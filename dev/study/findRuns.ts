import type { Span } from '@pennyfrost/domain/time';

import type { SentReading } from '../kitchen';

export const getTimestamp = ({ ts }: SentReading): number => Date.parse(ts);

/** Finds each completed run of consecutive readings that satisfy `predicate`. */
export function findRuns(
  readings: SentReading[],
  predicate: (reading: SentReading) => boolean,
): Span[] {
  const runs: Span[] = [];
  let from: number | undefined;
  for (const reading of readings) {
    if (predicate(reading)) {
      from ??= getTimestamp(reading);
    } else if (from !== undefined) {
      runs.push({ from, to: getTimestamp(reading) });
      from = undefined;
    }
  }
  return runs;
}

export const findWarmSpells = (readings: SentReading[], maxC: number): Span[] =>
  findRuns(
    readings.filter(({ kind }) => kind === 'temp'),
    ({ tempC }) => Number(tempC) > maxC,
  );
