import type { Severity } from '../alerts';
import type { SensorKind } from '../readings';

export interface Words {
  title: string;
  message: string;
  advice: string;
}

export interface Problem extends Words {
  severity: Severity;
  startedAt: number;
  /** The sensors concerned, where they are not simply those that the rule needs. */
  sensors?: SensorKind[];
  doorStage?: number;
  peakC?: number;
  /** Known only from a lack of readings, which a power cut or a lost connection also explains. */
  fromSilence?: boolean;
  /** Defaults to the newest reading from the sensors that the rule needs. */
  lastReadingAt?: number;
}

export type Verdict = ({ is: 'true'; problem: Problem } | { is: 'false' | 'unknown' }) & {
  /** When it will be true, or worse, unless a reading says otherwise. */
  dueAt?: number;
};

export const FALSE: Verdict = { is: 'false' };

/** No data, only masked data, or neither bad enough to raise nor good enough to clear. */
export const UNKNOWN: Verdict = { is: 'unknown' };

export const found = (problem: Problem): Verdict => ({ is: 'true', problem });

interface Deadline {
  now: number;
  dueAt: number;
  /** The readings so far say nothing of any later time. */
  knownUntil?: number;
  meanwhile?: Verdict;
}

export function trueFrom(deadline: Deadline, describe: (asOf: number) => Problem): Verdict {
  const { now, dueAt, knownUntil = Infinity, meanwhile = UNKNOWN } = deadline;
  if (dueAt > knownUntil) return meanwhile;
  return now >= dueAt ? found(describe(Math.min(now, knownUntil))) : { ...meanwhile, dueAt };
}
