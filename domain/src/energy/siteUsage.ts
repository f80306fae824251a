import type { ApplianceUsage, SiteUsage } from '../api';
import { compareNames, groupBy, meanOf, sumOf } from '../lists';
import {
  DAY,
  HOUR,
  datesIn,
  getRangeSpan,
  lengthOf,
  periodRange,
  type DateRange,
  type LocalDate,
  type Period,
} from '../time';
import { addCharges, shownPence, standingCharge, usageCharge, type Charge } from './pricing';
import {
  WHOLE_COVERAGE,
  within,
  type MeteredAppliance,
  type MeteredDay,
  type SiteEnergy,
} from './siteEnergy';
import { toKwh, type Energy } from './units';

export const DAYS_IN_YEAR = 365;

/** Less than most of a day says too little about a year. */
const LEAST_TO_PROJECT = 20 * HOUR;

type Computed = 'kwh' | 'costPence' | 'coverage' | 'changePct' | 'yearlyCostPence';
export type DescribedAppliance = MeteredAppliance & Omit<ApplianceUsage, Computed>;

interface Measured {
  days: MeteredDay[];
  energy: Energy;
  coveredMs: number;
  coverage: number;
}

type Comparison = Record<'current' | 'before', Measured>;

const energyOf = (parts: { energy: Energy }[]) => sumOf(parts, ({ energy }) => energy);

function measurer(range: DateRange, timezone: string) {
  const length = lengthOf(getRangeSpan(range, timezone));
  return (appliance: MeteredAppliance): Measured => {
    const days = within(appliance.days, range);
    const coveredMs = Math.min(
      sumOf(days, ({ energyMs }) => energyMs),
      length,
    );
    return { days, energy: energyOf(days), coveredMs, coverage: coveredMs / length };
  };
}

/** In energy, so that a new tariff is no change, and only where both periods are whole. */
function changePct(comparisons: Comparison[]): number | null {
  const current = comparisons.map((each) => each.current);
  const before = comparisons.map((each) => each.before);
  const isLikeForLike = [...current, ...before].every(({ coverage }) => coverage >= WHOLE_COVERAGE);
  if (!isLikeForLike || energyOf(before) === 0) return null;
  return Math.round((energyOf(current) / energyOf(before) - 1) * 1000) / 10;
}

/** Multiplies before dividing by `coveredMs`, so that an exact half penny stays exact. */
const annualiseCharge = ({ net, gross }: Charge, coveredMs: number): Charge => ({
  net: net.times(DAYS_IN_YEAR * DAY).div(coveredMs),
  gross: gross.times(DAYS_IN_YEAR * DAY).div(coveredMs),
});

/** The dates that `siteUsage` needs: the period, the one before it, and today. */
export const usageDates = (period: Period, today: LocalDate): DateRange => ({
  from: periodRange(period, periodRange(period, today).from).from,
  to: today,
});

function rankAppliances(site: SiteEnergy<DescribedAppliance>, period: Period, range: DateRange) {
  const measureCurrent = measurer(range, site.timezone);
  const measureBefore = measurer(periodRange(period, range.from), site.timezone);
  return site.appliances
    .map((appliance) => {
      const current = measureCurrent(appliance);
      const charge = usageCharge(site.tariffs, current.days);
      const yearly =
        current.coveredMs >= LEAST_TO_PROJECT ? annualiseCharge(charge, current.coveredMs) : null;
      return { appliance, current, before: measureBefore(appliance), charge, yearly };
    })
    .sort(
      (a, b) =>
        b.charge.gross.cmp(a.charge.gross) ||
        b.current.energy - a.current.energy ||
        compareNames(a.appliance.name, b.appliance.name),
    );
}

export function siteUsage(
  site: SiteEnergy<DescribedAppliance>,
  period: Period,
  today: LocalDate,
): SiteUsage {
  const { tariffs, chargedFrom } = site;
  const range = periodRange(period, today);
  const dates = datesIn(range);
  const ranked = rankAppliances(site, period, range);
  const present = ranked.filter(({ appliance }) => !appliance.isDeleted);
  const metered = present.filter(({ appliance, current }) => appliance.hasPlug || current.coverage);
  const removedDays = ranked.flatMap(({ appliance, current }) =>
    appliance.isDeleted ? current.days : [],
  );
  const daysOn = groupBy(
    site.appliances.flatMap(({ days }) => days),
    ({ date }) => date,
  );

  const pence = (...charges: Charge[]) => shownPence(tariffs, addCharges(charges));
  const standing = (some: LocalDate[]) =>
    standingCharge(
      tariffs,
      some.filter((date) => date >= chargedFrom),
    );
  const spend = (days: MeteredDay[], charged: LocalDate[]) => ({
    kwh: toKwh(energyOf(days)),
    costPence: pence(usageCharge(tariffs, days), standing(charged)),
  });
  const spendOn = (...some: LocalDate[]) =>
    spend(
      some.flatMap((date) => daysOn.get(date) ?? []),
      some,
    );

  const yearly = metered.flatMap((each) => each.yearly ?? []);
  const canProject = metered.length > 0 && yearly.length === metered.length;

  return {
    period,
    ...range,
    ...spendOn(...dates),
    standingChargePence: pence(standing(dates)),
    estimated: site.appliances.some(({ estimated }) => estimated),
    coverage: meanOf(metered, ({ current }) => current.coverage) || 0,
    changePct: changePct(
      ranked.filter(
        (each) => metered.includes(each) || each.current.coverage || each.before.coverage,
      ),
    ),
    yearlyCostPence: canProject ? pence(...yearly, annualiseCharge(standing([today]), DAY)) : null,
    days: dates.map((date) => ({ date, ...spendOn(date) })),
    today: spendOn(today),
    removedAppliances: removedDays.length > 0 ? spend(removedDays, []) : null,
    appliances: present.map((each) => {
      const { days, isDeleted, ...described } = each.appliance;
      const hasData = each.current.days.length > 0;
      return {
        ...described,
        kwh: hasData ? toKwh(each.current.energy) : null,
        costPence: hasData ? pence(each.charge) : null,
        coverage: each.current.coverage,
        changePct: changePct([each]),
        yearlyCostPence: each.yearly && pence(each.yearly),
      };
    }),
  };
}
