import fc from 'fast-check';

import { RULES } from '@pennyfrost/domain/health';
import { MINUTE } from '@pennyfrost/domain/time';

import { createScene } from './series';

const generateSeries = (...values) =>
  fc
    .array(fc.tuple(fc.constantFrom('_', ...values), fc.integer({ min: 1, max: 120 })), {
      minLength: 1,
      maxLength: 8,
    })
    .map((runs) => runs.flatMap(([value, count]) => Array(count).fill(value)));

test('a rule that becomes true without a new reading has a dueAt no later than that time', () => {
  const sensors = fc.record({
    temp: generateSeries('-2', '3', '3', '6', '9', '85'),
    door: generateSeries('open', 'shut', 'shut'),
    power: generateSeries('0', '15', '120', '120', '-1'),
  });
  fc.assert(
    fc.property(
      sensors,
      fc.integer({ min: 1, max: 420 }),
      fc.integer({ min: 1, max: 30 }),
      (valuesByKind, minute, waitMinutes) => {
        const scenario = Object.fromEntries(
          Object.entries(valuesByKind).map(([kind, values]) => [
            kind,
            values.slice(0, minute).join(' '),
          ]),
        );
        const [before, after] = [
          createScene(minute, scenario),
          createScene(minute + waitMinutes, scenario),
        ];
        for (const rule of RULES) {
          const { is, dueAt = Infinity } = rule.judge(before);
          const turnsTrue = is !== 'true' && rule.judge(after).is === 'true';
          expect([rule.kind, turnsTrue && dueAt > before.now + waitMinutes * MINUTE]).toEqual([
            rule.kind,
            false,
          ]);
        }
      },
    ),
    { seed: 11, numRuns: 600 },
  );
});
