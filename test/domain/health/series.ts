import { emptyWatch, inTimeOrder, observe, RULES } from '@pennyfrost/domain/health';
import { usableValues } from '@pennyfrost/domain/readings';
import { MINUTE, SECOND } from '@pennyfrost/domain/time';

const START_TIME = Date.parse('2027-01-07T00:00:00Z');

export const FREEZER = { minC: -25, maxC: -18 };

/** "14:59" is 14 minutes and 59 seconds. */
export function parseTime(time) {
  const [minutes, seconds = 0] = String(time).split(':').map(Number);
  return START_TIME + minutes * MINUTE + seconds * SECOND;
}

const VALUES_BY_KEYWORD = {
  open: { doorOpen: true },
  shut: { doorOpen: false },
  off: { relayOn: false, watts: 70 },
};

const parseValues = (value) =>
  VALUES_BY_KEYWORD[value] ??
  (value.endsWith('%')
    ? { batteryPct: parseInt(value) }
    : { tempC: Number(value), watts: Number(value) });

/** One reading a minute: "3 7x15 _x5 2..4x31" is a 3, fifteen 7s, five missing readings and a ramp. */
function parseSeries(kind, series) {
  const values = series
    .split(' ')
    .filter(Boolean)
    .flatMap((token) => {
      const [value, count = 1] = token.split('x');
      const [from, to] = value.split('..').map(Number);
      return Array.from({ length: Number(count) }, (_, index) =>
        to === undefined ? value : String(from + ((to - from) * index) / (count - 1)),
      );
    });
  return values.flatMap((value, minute) =>
    value === '_' ? [] : { kind, ts: parseTime(minute), ...usableValues(kind, parseValues(value)) },
  );
}

/** Rule input for a fridge whose sensors were linked at minute 0, with readings up to `time`. */
export function createScene(
  time,
  { temp, door, power, intervalSeconds = null, alerts = [], ...overrides },
) {
  const now = parseTime(time);
  const linked = Object.entries({ temp, door, power }).filter(([, series]) => series !== undefined);
  const sensors = linked.map(([kind], key) => [
    kind,
    { key, sensorId: `${kind}-1`, intervalSeconds, linkedAt: START_TIME },
  ]);
  const unit = {
    name: 'Unit',
    minC: 0,
    maxC: 5,
    learning: true,
    pauses: [],
    sensors: Object.fromEntries(sensors),
    ...overrides,
  };
  const watch = emptyWatch();
  const readings = linked
    .flatMap(([kind, series]) => parseSeries(kind, series))
    .filter(({ ts }) => ts <= now)
    .sort(inTimeOrder);
  observe(watch, unit, readings);
  return {
    now,
    listeningSince: 0,
    unit,
    watch: JSON.parse(JSON.stringify(watch)),
    alerts,
    storedAlerts: alerts,
  };
}

export const getVerdict = (kind, time, scenario) =>
  RULES.find((rule) => rule.kind === kind).judge(createScene(time, scenario), scenario.alert);

/** Each row is [name, scenario, expected verdict by time]. */
export const testRule = (kind, rows) =>
  describe(kind, () =>
    test.each(rows)('%s', (_, scenario, expected) => {
      const verdicts = Object.keys(expected).map((time) => [
        time,
        getVerdict(kind, time, scenario).is,
      ]);
      expect(Object.fromEntries(verdicts)).toEqual(expected);
    }),
  );
