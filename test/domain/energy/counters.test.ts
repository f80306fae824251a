import fc from 'fast-check';

import { fromKwh, HALF_HOUR, tally, toKwh } from '@pennyfrost/domain/energy';
import { sumOf } from '@pennyfrost/domain/lists';
import { ALL_TIME, DAY, MINUTE, SECOND } from '@pennyfrost/domain/time';

function measureEnergy(samples, intervalSeconds = null) {
  const hasCounter = samples.some(({ kwhTotal }) => kwhTotal !== null);
  const plug = { kind: 'power', owned: ALL_TIME, intervalSeconds, hasCounter, samples };
  const slots = tally([plug], {
    span: { from: 0, to: 30 * DAY },
    step: HALF_HOUR,
    ranges: [],
    now: 30 * DAY,
  });
  const energy = sumOf(slots, (slot) => slot.energy);
  return { energy, kwh: toKwh(energy), estimated: slots.some((slot) => slot.estimated) };
}

const createCounterSamples = (totals, watts = null, step = 5 * MINUTE) =>
  totals.map((kwhTotal, index) => ({ ts: index * step, kwhTotal, watts }));

describe.each([null, 120])('with watts of %s', (watts) => {
  test.each([
    ['a first value is a baseline', [900], 0],
    ['a reset', [41.2, 41.21, 0, 0.01, 0.02], 0.03],
    ['a reset first seen after it has counted a little', [41.2, 0.01, 0.02], 0.02],
    [
      'a small counter that resets and climbs past its old value',
      [0.02, 0, 0.01, 0.02, 0.03],
      0.03,
    ],
    ['a passing drop', [310, 0, 310.02], 0.02],
    ['a long passing drop', [310, 0, 0, 0, 0.01, 310.05], 0.05],
    ['a slight dip', [310, 309.99, 310.02], 0.02],
    ['a passing jump', [20, 9999, 20.02], 0.02],
    ['a drop and a jump together', [20, 0, 9999, 20.03], 0.03],
    ['a drop that nothing follows yet', [310, 310.01, 0.3], 0.01],
    ['a rise of just under 4 kW', [10, 10.33], 0.33],
  ])('%s', (_, totals, kwh) => {
    expect(measureEnergy(createCounterSamples(totals, watts))).toMatchObject({
      kwh,
      estimated: false,
    });
  });
});

test.each([
  ['with no reading between', createCounterSamples([20, 35, 35.2], 100, 120 * MINUTE), 0.4],
  ['with only watts between', createCounterSamples([20, ...Array(23).fill(null), 35], 100), 0.2],
  ['with the counter stuck between', createCounterSamples([...Array(24).fill(20), 35], 100), 0.2],
  [
    'that later readings would make look possible',
    createCounterSamples([20, 20.5, 20.51, 20.52], 120),
    0.03,
  ],
  [
    'backwards, to the last value saved',
    createCounterSamples([88.2, 88.21, 88.1, 88.11], 120),
    0.03,
  ],
])('an impossible step %s is estimated from the watts', (_, samples, kwh) => {
  expect(measureEnergy(samples)).toMatchObject({ kwh, estimated: true });
});

test('a cold room that draws 3 kW may count 5 kW', () => {
  expect(measureEnergy(createCounterSamples([0, 0.42], 3000))).toMatchObject({
    kwh: 0.42,
    estimated: false,
  });
});

test('a counter that is refreshed hourly, between frequent watts, is accepted', () => {
  const totals = Array.from({ length: 721 }, (_, index) => 7 + 0.16 * Math.floor(index / 360));
  expect(measureEnergy(createCounterSamples(totals, 150, 10 * SECOND))).toMatchObject({
    kwh: 0.32,
    estimated: false,
  });
});

test('without a counter, watts hold until the next reading or the offline limit', () => {
  const createWattSamples = (...points) =>
    points.map(([minute, watts]) => ({ ts: minute * MINUTE, watts, kwhTotal: null }));
  expect(measureEnergy(createWattSamples([0, 0], [45, 120], [60, 0]), 3600).kwh).toBe(0.03);
  expect(measureEnergy(createWattSamples([0, 120], [600, 0])).kwh).toBe(0.06);
});

test('glitches and resets, at any interval, neither add nor lose energy', () => {
  const event = fc.constantFrom('none', 'none', 'zero', 'spike', 'reset');
  const steps = fc.array(
    fc.tuple(fc.integer({ min: 60, max: 4000 }), fc.integer({ min: 1, max: 30 }), event),
    { maxLength: 40 },
  );
  fc.assert(
    fc.property(steps, (generatedSteps) => {
      let [ts, counter, wattHours] = [0, 500_000, 0];
      const samples = [{ ts, kwhTotal: 500, watts: null }];
      for (const [seconds, rise, anomaly] of generatedSteps) {
        for (const eventType of [anomaly, 'none', 'none', 'none']) {
          ts += seconds * SECOND;
          wattHours += rise;
          counter = eventType === 'reset' ? rise : counter + rise + (eventType === 'none' ? 30 : 0);
          wattHours += eventType === 'none' ? 30 : 0;
          samples.push({
            ts,
            kwhTotal: { zero: 0, spike: 1e6 }[eventType] ?? counter / 1000,
            watts: null,
          });
        }
      }
      expect(measureEnergy(samples).energy).toBe(fromKwh(wattHours / 1000));
    }),
    { seed: 3, numRuns: 300 },
  );
});
