import type { Finding, Savings, Tariff } from '../api';
import {
  DAYS_IN_YEAR,
  fromKwh,
  shownPence,
  toKwh,
  usageCharge,
  WHOLE_COVERAGE,
  type DescribedAppliance,
  type SiteEnergy,
} from '../energy';
import { sumOf } from '../lists';
import { addDays, DAY, getDayLengths, type DateRange, type LocalDate } from '../time';
import type { DayConditions, History, Waste } from './history';
import { DAYS_TO_COMPARE, hungrier } from './hungrier';
import { neverStops } from './neverStops';
import { tooCold } from './tooCold';

const MOST_FINDINGS = 3;
/** Less than this in a day is a unit switched off, or a saving not worth anyone's time. */
const NEGLIGIBLE = fromKwh(0.05);
const STALE_AFTER_DAYS = 3;

export const savingsDates = (today: LocalDate): DateRange => ({
  from: addDays(today, -63),
  to: addDays(today, -1),
});

/** At today's rates, shared between day and night as the appliance's last week was. */
function priced(
  { id, days }: DescribedAppliance,
  waste: Waste,
  tariffs: Tariff[],
  date: LocalDate,
): Finding {
  const { dailyEnergy, ...finding } = waste;
  const week = days.slice(-7);
  const energy = Math.round(dailyEnergy * DAYS_IN_YEAR);
  const nightShare = sumOf(week, (day) => day.nightEnergy) / sumOf(week, (day) => day.energy);
  const charge = usageCharge(tariffs, [
    { date, energy, nightEnergy: Math.round(energy * nightShare) },
  ]);
  return {
    applianceId: id,
    ...finding,
    yearlyKwh: toKwh(energy),
    yearlyCostPence: shownPence(tariffs, charge),
  };
}

/** `conditions` holds each appliance's days by date, and leaves out those on which it was paused. */
export function findSavings(
  { appliances, tariffs, timezone }: SiteEnergy<DescribedAppliance>,
  conditions: Map<string, Record<LocalDate, DayConditions>>,
  today: LocalDate,
): Savings {
  const dayLengths = getDayLengths(savingsDates(today), timezone);

  function historyOf(appliance: DescribedAppliance): History {
    const days = appliance.days.flatMap(({ date, energy, energyMs }) => {
      const itsConditions = conditions.get(appliance.id)?.[date];
      const isWhole = energyMs >= WHOLE_COVERAGE * (dayLengths.get(date) ?? DAY);
      return itsConditions && isWhole && energy > NEGLIGIBLE
        ? { date, energy: (energy * DAY) / energyMs, ...itsConditions }
        : [];
    });
    const isCurrent = (days.at(-1)?.date ?? '') >= addDays(today, -STALE_AFTER_DAYS);
    return { ...appliance, days: isCurrent ? days : [] };
  }

  const studied = appliances
    .filter(({ isDeleted }) => !isDeleted)
    .map((appliance) => ({ appliance, history: historyOf(appliance) }));
  const findings = studied.flatMap(({ appliance, history }) => {
    // One finding each, since the same waste can show in all three ways.
    const waste = [neverStops, tooCold, hungrier]
      .map((find) => find(history))
      .find((each) => each && each.dailyEnergy > NEGLIGIBLE);
    return waste ? priced(appliance, waste, tariffs, today) : [];
  });

  return {
    findings: findings.sort((a, b) => b.yearlyKwh - a.yearlyKwh).slice(0, MOST_FINDINGS),
    compared: studied.filter(({ history }) => history.days.length >= DAYS_TO_COMPARE).length,
    appliances: studied.length,
  };
}
