import type { Clearing, Severity } from '@pennyfrost/domain/alerts';
import type { SafeRange } from '@pennyfrost/domain/appliances';
import type { DateRange, LocalDate, Span } from '@pennyfrost/domain/time';

export interface Measured {
  minTempC: number | null;
  maxTempC: number | null;
  /** Degrees times milliseconds, over `tempMs`. */
  tempSum: number;
  tempMs: number;
  aboveMs: number;
  belowMs: number;
}

export interface Figures extends Measured {
  gapMs: number;
  pausedMs: number;
}

export interface RecordedDay extends Figures {
  date: LocalDate;
  /** The range in effect at the end of the day. */
  range: SafeRange;
}

export interface RecordedPause extends Span {
  reason: string;
  by: string | null;
}

export interface RecordedAlert {
  from: number;
  to: number | null;
  severity: Severity;
  title: string;
  message: string;
  clearedAs: Clearing | null;
  acknowledgedAt: number | null;
  by: string | null;
  note: string | null;
}

/** A pause, or a new safe range. */
export interface RecordedChange {
  kind: 'Pause' | 'Range change';
  from: number;
  to: number | null;
  description: string;
}

export interface ApplianceRecord {
  name: string;
  isDeleted: boolean;
  /** The range in effect on the last day of the record. */
  range: SafeRange;
  totals: Figures;
  days: RecordedDay[];
  changes: RecordedChange[];
  alerts: RecordedAlert[];
}

export interface TemperatureRecord extends DateRange {
  organisation: string;
  site: string;
  timezone: string;
  generatedAt: number;
  appliances: ApplianceRecord[];
}

export const getAverageTempC = ({ tempSum, tempMs }: Measured) =>
  tempMs > 0 ? tempSum / tempMs : null;
