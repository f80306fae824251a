import Big from 'big.js';

import type { Tariff } from '../api';
import { groupBy, sumOf } from '../lists';
import type { LocalDate } from '../time';
import { KWH, type Energy } from './units';

export interface DayEnergy {
  date: LocalDate;
  energy: Energy;
  /** The part of `energy` used in the night hours of that day's tariff. */
  nightEnergy: Energy;
}

/** Exact money, as pence times `KWH`. The one division, and so the one rounding, is in `toPence`. */
export interface Charge {
  net: Big;
  gross: Big;
}

const Pence = Big();
Pence.DP = 0;
Pence.RM = Big.roundHalfUp;

export const toPence = (amount: Big): number => new Pence(amount).div(KWH).toNumber();

export const addCharges = (charges: Charge[]): Charge =>
  charges.reduce(
    (sum, { net, gross }) => ({ net: sum.net.plus(net), gross: sum.gross.plus(gross) }),
    {
      net: new Big(0),
      gross: new Big(0),
    },
  );

/** Tariffs are oldest first, and the first also covers the days before it. */
export const tariffOn = (tariffs: Tariff[], date: LocalDate): Tariff | undefined =>
  tariffs.findLast(({ validFrom }) => validFrom <= date) ?? tariffs[0];

function chargeByTariff<Day extends { date: LocalDate }>(
  tariffs: Tariff[],
  days: Day[],
  netOf: (tariff: Tariff, days: Day[]) => Big,
): Charge {
  const groups = [...groupBy(days, ({ date }) => tariffOn(tariffs, date))];
  return addCharges(
    groups.flatMap(([tariff, itsDays]) => {
      if (!tariff) return [];
      const net = netOf(tariff, itsDays);
      return { net, gross: net.times(new Big(tariff.vatPercent).times('0.01').plus(1)) };
    }),
  );
}

export const usageCharge = (tariffs: Tariff[], days: DayEnergy[]): Charge =>
  chargeByTariff(tariffs, days, ({ unitRatePence, nightRatePence, levyPence }, itsDays) => {
    const all = new Big(sumOf(itsDays, (day) => day.energy));
    const night = new Big(sumOf(itsDays, (day) => day.nightEnergy));
    return all
      .minus(night)
      .times(unitRatePence)
      .plus(night.times(nightRatePence ?? unitRatePence))
      .plus(all.times(levyPence ?? 0));
  });

export const standingCharge = (tariffs: Tariff[], dates: LocalDate[]): Charge =>
  chargeByTariff(
    tariffs,
    dates.map((date) => ({ date })),
    (tariff, itsDays) => new Big(tariff.standingChargePencePerDay).times(itsDays.length * KWH),
  );

/** What is shown for a charge: whole pence with VAT, or null until the site has a tariff. */
export const shownPence = (tariffs: Tariff[], { gross }: Charge): number | null =>
  tariffs.length > 0 ? toPence(gross) : null;
