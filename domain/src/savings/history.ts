import type { Finding } from '../api';
import type { SafeRange } from '../appliances';
import type { Energy } from '../energy';
import type { LocalDate } from '../time';

export interface DayConditions {
  avgTempC: number | null;
  dutyPct: number | null;
}

/** A day with whole power data. Its energy is scaled to 24 hours. */
export interface WholeDay extends Partial<DayConditions> {
  date: LocalDate;
  energy: Energy;
}

export interface History extends SafeRange {
  name: string;
  /** Oldest first, and up to date. */
  days: WholeDay[];
}

export interface Waste extends Omit<Finding, 'applianceId' | 'yearlyKwh' | 'yearlyCostPence'> {
  dailyEnergy: Energy;
}

export const energyOf = ({ energy }: WholeDay): Energy => energy;
