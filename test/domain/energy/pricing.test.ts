import fc from 'fast-check';

import {
  addCharges,
  costLines,
  KWH,
  shownPence,
  standingCharge,
  usageCharge,
} from '@pennyfrost/domain/energy';
import { sumOf } from '@pennyfrost/domain/lists';
import { datesIn } from '@pennyfrost/domain/time';

const RANGE = { from: '2027-01-01', to: '2027-01-12' };
const DATES = datesIn(RANGE);

/** Rates in hundredths of a penny, and each appliance's days in watt-hours. */
const sites = fc.record({
  rate: fc.integer({ min: 100, max: 9000 }),
  standing: fc.integer({ min: 0, max: 20_000 }),
  vatPercent: fc.constantFrom(0, 5, 20),
  dailyWattHours: fc.array(fc.array(fc.oneof(fc.nat(40), fc.nat(30_000)), { maxLength: 12 }), {
    maxLength: 4,
  }),
});

function createSite({ rate, standing, vatPercent, dailyWattHours }) {
  const tariff = {
    unitRatePence: rate / 100,
    standingChargePencePerDay: standing / 100,
    vatPercent,
  };
  return {
    tariffs: [{ ...tariff, validFrom: '2027-01-05', nightRatePence: null, levyPence: null }],
    chargedFrom: RANGE.from,
    appliances: dailyWattHours.map((days) => ({
      days: days.map((wattHours, index) => ({
        date: DATES[index],
        energy: (wattHours * KWH) / 1000,
        nightEnergy: 0,
      })),
    })),
  };
}

function computeExpectedTotal({ rate, standing, vatPercent, dailyWattHours }) {
  const net = BigInt(sumOf(dailyWattHours.flat(), Number) * rate + standing * DATES.length * 1000);
  return Number((net * BigInt(100 + vatPercent) + 5_000_000n) / 10_000_000n);
}

test('a total is the exact sum, rounded half up once', () => {
  const exactlyHalf = { rate: 3000, standing: 0, vatPercent: 5, dailyWattHours: [[1000]] };
  fc.assert(
    fc.property(sites, (siteValues) => {
      const { tariffs, appliances } = createSite(siteValues);
      const charges = [
        standingCharge(tariffs, DATES),
        ...appliances.map(({ days }) => usageCharge(tariffs, days)),
      ];
      expect(shownPence(tariffs, addCharges(charges))).toBe(computeExpectedTotal(siteValues));
    }),
    { seed: 5, numRuns: 500, examples: [[exactlyHalf]] },
  );
});

test("an export's lines add up to that total, and none is negative", () => {
  fc.assert(
    fc.property(sites, (siteValues) => {
      const lines = [...costLines(createSite(siteValues), RANGE)];
      expect(sumOf(lines, ({ netPence, vatPence }) => netPence + vatPence)).toBe(
        computeExpectedTotal(siteValues),
      );
      expect(sumOf(lines, ({ wattHours }) => wattHours)).toBe(
        sumOf(siteValues.dailyWattHours.flat(), Number),
      );
      expect(lines.filter(({ netPence, vatPence }) => netPence < 0 || vatPence < 0)).toEqual([]);
    }),
    { seed: 6, numRuns: 300 },
  );
});
