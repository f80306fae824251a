import type { Tariff } from '../api';
import type { DateRange, LocalDate } from '../time';
import type { DayEnergy } from './pricing';

export interface MeteredDay extends DayEnergy {
  /** How much of the day the energy accounts for. */
  energyMs: number;
}

export interface MeteredAppliance {
  id: string;
  name: string;
  isDeleted: boolean;
  /** Only the days that have power data, oldest first. */
  days: MeteredDay[];
}

/** All that it takes to price a site over some dates. */
export interface SiteEnergy<Appliance extends MeteredAppliance = MeteredAppliance> {
  timezone: string;
  tariffs: Tariff[];
  /** The first day of the standing charge. */
  chargedFrom: LocalDate;
  appliances: Appliance[];
}

/** A few dropped readings do not make a period partial. */
export const WHOLE_COVERAGE = 0.98;

export const within = <Day extends { date: LocalDate }>(days: Day[], { from, to }: DateRange) =>
  days.filter(({ date }) => date >= from && date <= to);
