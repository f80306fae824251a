import { groupBy } from '../lists';
import { datesIn, type DateRange, type LocalDate } from '../time';
import { addCharges, standingCharge, toPence, usageCharge, type Charge } from './pricing';
import type { MeteredAppliance, SiteEnergy } from './siteEnergy';
import { KWH, type Energy } from './units';

export interface CostAmounts {
  wattHours: number;
  netPence: number;
  vatPence: number;
}

export interface CostLine extends CostAmounts {
  date: LocalDate;
  /** Null on the line for a day's standing charge. */
  appliance: MeteredAppliance | null;
  /** How much of the day the appliance's energy accounts for. */
  energyMs: number;
}

/**
 * A line for each day and appliance. It is the running total that is rounded, so each line is
 * within a penny of its exact value and the lines add up to just what the app shows.
 */
export function* costLines(site: SiteEnergy, range: DateRange): Generator<CostLine> {
  const { tariffs, chargedFrom, appliances } = site;
  const entries = appliances.flatMap((appliance) =>
    appliance.days.map((day) => ({ appliance, day })),
  );
  const entriesOn = groupBy(entries, ({ day }) => day.date);

  let soFar = { energy: 0, charge: addCharges([]) };
  let shown: CostAmounts = { wattHours: 0, netPence: 0, vatPence: 0 };
  function amountsFor(energy: Energy, charge: Charge): CostAmounts {
    soFar = { energy: soFar.energy + energy, charge: addCharges([soFar.charge, charge]) };
    const before = shown;
    const grossRise = toPence(soFar.charge.gross) - before.netPence - before.vatPence;
    const vatOwed = toPence(soFar.charge.gross.minus(soFar.charge.net)) - before.vatPence;
    // On a line worth less than a penny, VAT waits rather than make the net negative.
    const vatPence = Math.min(vatOwed, grossRise);
    const netPence = grossRise - vatPence;
    shown = {
      wattHours: Math.round(soFar.energy / (KWH / 1000)),
      netPence: before.netPence + netPence,
      vatPence: before.vatPence + vatPence,
    };
    return { wattHours: shown.wattHours - before.wattHours, netPence, vatPence };
  }

  for (const date of datesIn(range)) {
    for (const { appliance, day } of entriesOn.get(date) ?? []) {
      const amounts = amountsFor(day.energy, usageCharge(tariffs, [day]));
      yield { date, appliance, energyMs: day.energyMs, ...amounts };
    }
    if (date >= chargedFrom && tariffs.length > 0) {
      yield {
        date,
        appliance: null,
        energyMs: 0,
        ...amountsFor(0, standingCharge(tariffs, [date])),
      };
    }
  }
}
