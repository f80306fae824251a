import { HOUR, MINUTE, SECOND } from '@pennyfrost/domain/time';

import { replay } from '~dev/replay';
import { describeReplay } from '~dev/replay/describeReplay';
import { door, every, power, temp } from '~test/support';

const FROM = Date.parse('2012-06-14T20:00:00Z');
const TO = FROM + 10 * HOUR;

test('a replay prices a recording, and raises its alerts at their own times', async () => {
  const readings = every(5 * MINUTE, FROM, TO, (time) => power('plug', time, time < TO ? 100 : 0));

  const lines = describeReplay(readings, await replay(readings)).split('\n');

  expect(lines).toEqual([
    'Readings: 121, 2012-06-14 to 2012-06-15 (UTC)',
    'Judged as: chilled_fridge, 0 to 5 °C',
    'Energy: 1.000 kWh, £0.32 at 30p a kWh plus 5% VAT',
    'Alerts: 1',
    expect.stringMatching(
      /^ {2}15 Jun, 0[12]:\d\d {2}compressor_continuous \(warning, still open\)/,
    ),
  ]);
});

test('batching does not turn an 8-minute gap into a silent plug', async () => {
  const readings = [0, 4, 12, 13, 14, 15].map((minute) =>
    power('plug', FROM + minute * MINUTE, 100),
  );

  expect((await replay(readings)).alerts).toEqual([]);
});

test('batching does not delay a door close that shares its timestamp with another reading', async () => {
  const closedAt = FROM + 10 * SECOND;
  const readings = [
    door('door', FROM, true),
    door('door', closedAt, false),
    temp('probe', closedAt, 3),
    temp('probe', FROM + 4 * MINUTE, 3),
  ];

  expect((await replay(readings)).alerts).toEqual([]);
});
