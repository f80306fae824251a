import {
  costLines,
  WHOLE_COVERAGE,
  type DescribedAppliance,
  type SiteEnergy,
} from '@pennyfrost/domain/energy';
import { dayCount, getDayLengths, type DateRange } from '@pennyfrost/domain/time';

import { formatApplianceName } from '../labels';
import { serialiseCsv, type CsvRow } from './serialiseCsv';

const COLUMNS = {
  date: 'Date',
  item: 'Appliance',
  kwh: 'kWh',
  usage: 'Net usage (£)',
  standing: 'Net standing charge (£)',
  vat: 'VAT (£)',
  total: 'Total (£)',
  note: 'Note',
};
type Row = CsvRow<typeof COLUMNS>;

/** Watt-hours and pence. */
interface Amounts {
  wattHours: number;
  usage: number;
  standing: number;
  vat: number;
}

const getAmountCells = ({ wattHours, usage, standing, vat }: Amounts, isPriced: boolean): Row => ({
  kwh: wattHours / 1000,
  ...(isPriced && {
    usage: usage / 100,
    standing: standing / 100,
    vat: vat / 100,
    total: (usage + standing + vat) / 100,
  }),
});

/** Days without readings have no cost row, so a note distinguishes them from zero-cost days. */
function getMissingDayRows(
  { name, isDeleted, hasPlug, days }: DescribedAppliance,
  range: DateRange,
): Row[] {
  const missingDayCount = dayCount(range) - days.length;
  if (isDeleted || missingDayCount === 0) return [];
  const missingDaysNote = `No power readings on ${missingDayCount} of these days`;
  return [{ item: name, note: hasPlug || days.length > 0 ? missingDaysNote : 'No plug' }];
}

function* generateCostRows(site: SiteEnergy<DescribedAppliance>, range: DateRange): Generator<Row> {
  const { timezone, tariffs, appliances } = site;
  const isPriced = tariffs.length > 0;
  const dayLengths = getDayLengths(range, timezone);
  const total: Amounts = { wattHours: 0, usage: 0, standing: 0, vat: 0 };

  for (const { date, appliance, energyMs, wattHours, netPence, vatPence } of costLines(
    site,
    range,
  )) {
    const net = appliance ? 'usage' : 'standing';
    total.wattHours += wattHours;
    total[net] += netPence;
    total.vat += vatPence;

    const coverage = appliance ? energyMs / (dayLengths.get(date) ?? energyMs) : 1;
    yield {
      date,
      item: appliance ? formatApplianceName(appliance) : 'Standing charge',
      ...getAmountCells(
        { wattHours, usage: 0, standing: 0, [net]: netPence, vat: vatPence },
        isPriced,
      ),
      note:
        coverage < WHOLE_COVERAGE
          ? `Readings cover ${Math.floor(coverage * 100)}% of the day`
          : null,
    };
  }
  yield* appliances.flatMap((appliance) => getMissingDayRows(appliance, range));
  yield {
    item: 'Total',
    ...getAmountCells(total, isPriced),
    note: isPriced ? null : 'No tariff is set',
  };
}

export const renderCostsCsv = (site: SiteEnergy<DescribedAppliance>, range: DateRange) =>
  serialiseCsv(COLUMNS, generateCostRows(site, range));
