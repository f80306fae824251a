import fc from 'fast-check';

import { inBatches } from '@pennyfrost/domain/lists';
import { DAY, MINUTE } from '@pennyfrost/domain/time';

import { createBusiness, door, power, standInPerTest, START, temp } from '~test/support';

const standIn = standInPerTest();

const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, value]) => ({ weight, arbitrary: fc.constant(value) })));

const step = fc.record({
  minutes: weighted([12, 5], [6, 25], [2, 130], [1, 900]),
  counter: weighted(
    [24, 'rise'],
    [5, 'flat'],
    [3, 'none'],
    [1, 'reset'],
    [1, 'blip'],
    [1, 'dip'],
    [1, 'jump'],
  ),
  watts: fc.constantFrom(0, 15, 120, 120, null),
  tempC: fc.constantFrom(-1, 3, 4.5, 9, 85),
  open: fc.boolean(),
  arrival: fc.nat(),
});

function readingsOf(steps, name) {
  let time = START - 30 * DAY;
  let total = 40;
  return steps.map(({ minutes, counter, watts, tempC, open, arrival }) => {
    time += minutes * MINUTE;
    total = { flat: total, reset: 0, jump: total + 500 }[counter] ?? total + minutes * 0.002;
    const kwhTotal =
      counter === 'none' ? null : ({ blip: 0, dip: total * 0.999 }[counter] ?? total);
    const readings = [
      power(name, time, watts, { kwhTotal, volts: 240 }),
      temp(name, time, tempC),
      door(name, time, open),
    ];
    return { arrival, readings };
  });
}

test('readings that are late, shuffled and repeated roll up as they would in order', async () => {
  const business = await createBusiness(standIn);
  let made = 0;

  async function rollUp(steps, deal) {
    const name = `unit-${made++}`;
    const { id } = await business.addAppliance({
      name,
      plugSensorId: name,
      tempSensorId: name,
      doorSensorId: name,
    });
    for (const batch of deal(readingsOf(steps, name)))
      await business.feed(batch.map(({ readings }) => readings));
    const rows = (table, order) =>
      standIn.services.database.query(
        `SELECT to_jsonb(row) - 'appliance_id' - 'irregular' AS row FROM ${table} row WHERE appliance_id = $id ORDER BY ${order}`,
        { id },
      );
    return [await rows('half_hours', 'starts_at'), await rows('daily_usage', 'date')];
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      const atOnce = await rollUp(steps, (all) => [all]);
      expect(await rollUp(steps, (all) => inBatches(all, 2))).toEqual(atOnce);
      const shuffled = (all) =>
        inBatches([...all.sort((a, b) => a.arrival - b.arrival), ...all.slice(0, 3)], 3);
      expect(await rollUp(steps, shuffled)).toEqual(atOnce);
    }),
    { seed: 7, numRuns: Number(process.env.PROPERTY_RUNS ?? 8), endOnFailure: true },
  );
});
