import { createStamper } from '~forwarder/subscribe';

test('a burst keeps its order, and a corrected clock is followed', () => {
  const clock = [900_000, 900_000, 900_000, 900_001, 900_050, 100_000];
  const stamp = createStamper(() => clock.shift());

  expect([...clock].map(() => Date.parse(stamp()))).toEqual([
    900_000, 900_001, 900_002, 900_003, 900_050, 100_000,
  ]);
});
