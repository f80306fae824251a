import fc from 'fast-check';

import { sumOf } from '@pennyfrost/domain/lists';
import { DAY, HOUR } from '@pennyfrost/domain/time';

import { splitTotal } from '~server/features/Feeds/intake/splitCounters';
import { createBusiness, standInPerTest, START } from '~test/support';

import { mqtt } from './messages';

test('the parts always add up to the whole, and move the same way that it does', () => {
  const kwh = fc.nat(1e7).map((wattHours) => wattHours / 1000);
  const watts = fc.oneof(fc.constant(0), fc.integer({ min: -5, max: 3000 }));
  const socket = fc.record({
    before: fc.record({ kwhTotal: kwh, watts }),
    now: fc.record({ watts }),
  });

  fc.assert(
    fc.property(kwh, fc.array(socket, { minLength: 2, maxLength: 4 }), (total, sockets) => {
      const parts = splitTotal(total, sockets);
      const direction = Math.sign(total - sumOf(sockets, ({ before }) => before.kwhTotal));

      expect(sumOf(parts, Number)).toBeCloseTo(total, 5);
      parts.forEach((part, at) =>
        expect((part - sockets[at].before.kwhTotal) * direction).toBeGreaterThanOrEqual(0),
      );
    }),
    { seed: 6 },
  );
});

describe('through the feed', () => {
  const standIn = standInPerTest();

  test('late and repeated messages give each socket the same share', async () => {
    const business = await createBusiness(standIn);
    await business.addAppliance({ plugSensorId: 'twin:1' });
    await business.addAppliance({ name: 'Drinks fridge', plugSensorId: 'twin:2' });

    for (const hour of [3, 1, 2, 0, 2]) {
      const ENERGY = { Total: 8 + hour * 0.15, Power: [100, 50] };
      await business.gateway.post('/feeds/mqtt', [
        mqtt('tele/twin/SENSOR', { ENERGY }, START - DAY + hour * HOUR),
      ]);
    }
    await standIn.advance();

    expect((await business.usage()).appliances).toMatchObject([{ kwh: 0.3 }, { kwh: 0.15 }]);
  });
});
