import fc from 'fast-check';

import { isInRange, STANDARD_RANGES } from '@pennyfrost/domain/appliances';
import { DAY, HOUR, MINUTE } from '@pennyfrost/domain/time';

import { createKitchen, unit } from '~dev/kitchen';

const THURSDAY = Date.parse('2027-01-07T00:00:00Z');
const FAULT = { from: THURSDAY + HOUR, to: THURSDAY + 5 * HOUR };

const kitchenOf = (type, plan = {}) =>
  createKitchen({ units: [unit('Unit', type)], startAt: THURSDAY, ...plan });
const dayOf = (type, plan = {}) => kitchenOf(type, plan).readingsUntil(THURSDAY + DAY);

const values = (readings, field, from = THURSDAY, to = Infinity) =>
  readings
    .filter(
      (reading) =>
        field in reading && from <= Date.parse(reading.ts) && Date.parse(reading.ts) < to,
    )
    .map((reading) => reading[field]);

test.each(Object.keys(STANDARD_RANGES))(
  'a healthy %s keeps its range and counts its energy',
  (type) => {
    const readings = dayOf(type);
    const temps = values(readings, 'tempC');
    const counter = values(readings, 'kwhTotal');
    const kwhByWatts = values(readings, 'watts').reduce((sum, watts) => sum + watts) / 60_000;

    expect(temps).toHaveLength(1441);
    expect(temps.filter((tempC) => isInRange(tempC, STANDARD_RANGES[type])).length).toBeGreaterThan(
      1300,
    );
    expect((counter.at(-1) - counter[0]) / kwhByWatts).toBeCloseTo(1, 1);
  },
);

test('a freezer defrosts four times a day', () => {
  const temps = values(dayOf('freezer'), 'tempC');
  expect(temps.filter((tempC, at) => tempC > -15 && temps[at - 1] <= -15)).toHaveLength(4);
});

test('the readings depend on the seed, and not on how the time is asked for', () => {
  const whole = dayOf('freezer');
  expect(dayOf('freezer', { seed: 2 })).not.toEqual(whole);
  fc.assert(
    fc.property(fc.array(fc.nat(DAY)), (stops) => {
      const kitchen = kitchenOf('freezer');
      const inParts = [...stops.sort((a, b) => a - b), DAY].flatMap((stop) =>
        kitchen.readingsUntil(THURSDAY + stop),
      );
      return JSON.stringify(inParts) === JSON.stringify(whole);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test.each([
  ['door_open', 'doorOpen', (open) => open],
  ['unplugged', 'watts', (watts) => watts === 0],
  ['relay_off', 'relayOn', (on) => !on],
  ['runs_warm', 'tempC', (tempC) => tempC > 5 && tempC < 8],
  ['too_cold', 'tempC', (tempC) => tempC < 0],
  ['not_cooling', 'tempC', (tempC) => tempC > 5],
  ['not_cooling', 'watts', (watts) => watts > 50],
  ['never_stops', 'watts', (watts) => watts > 50],
  ['probe_broken', 'tempC', (tempC) => tempC === 85],
])('%s shows in %s until it ends', (kind, field, isFaulty) => {
  const readings = dayOf('chilled_fridge', { faults: [{ kind, ...FAULT }] });
  const during = values(readings, field, FAULT.from + 90 * MINUTE, FAULT.to);

  expect(new Set(during.map(isFaulty))).toEqual(new Set([true]));
  expect(values(readings, field, FAULT.to).map(isFaulty)).toContain(false);
});

test('a fault with no unit silences the whole kitchen', () => {
  const kitchen = createKitchen({
    units: [unit('One', 'freezer'), unit('Two', 'prep_counter')],
    startAt: THURSDAY,
    faults: [{ kind: 'power_cut', ...FAULT }],
  });
  kitchen.readingsUntil(FAULT.from - 1);

  expect(kitchen.readingsUntil(FAULT.to - 1)).toEqual([]);
  expect(kitchen.readingsUntil(FAULT.to)).toHaveLength(6);
});
