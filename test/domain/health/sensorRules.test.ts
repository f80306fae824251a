import { testRule, getVerdict } from './series';

testRule('door_open', [
  ['90 seconds', { door: 'shut open' }, { '2:29': 'false', '2:30': 'true' }],
  ['repeats do not restart the clock', { door: 'openx3 shut' }, { '1:30': 'true', 3: 'false' }],
]);

test.each([
  ['2:59', 0, 'info'],
  ['3:00', 1, 'warning'],
  ['4:59', 1, 'warning'],
  ['5:00', 2, 'warning'],
  ['14:59', 2, 'warning'],
  ['15:00', 3, 'urgent'],
  ['600', 3, 'urgent'],
])('one open reading has, at %s, reached stage %i', (time, doorStage, severity) => {
  expect(getVerdict('door_open', time, { door: 'open' }).problem).toMatchObject({
    doorStage,
    severity,
  });
});

testRule('door_stuck', [
  [
    'open for six hours, and in range',
    { door: 'openx370 shut', temp: '3x371' },
    { '359:59': 'unknown', 360: 'true', 370: 'false' },
  ],
  ['truly open', { door: 'openx370', temp: '3x100 7x10 3x260' }, { 369: 'unknown' }],
]);

testRule('sensor_offline', [
  ['30 minutes of silence', { temp: '3x2' }, { '30:59': 'false', 31: 'true' }],
  ['silence counts from linking', { door: '' }, { '29:59': 'false', 30: 'true' }],
  [
    'a daily heartbeat',
    { door: 'shut', intervalSeconds: 86_400 },
    { '3599:59': 'false', 3600: 'true' },
  ],
  ['only error codes', { temp: '3 85x40' }, { '29:59': 'false', 30: 'true' }],
  ['a probe that sends only its battery', { temp: '3 80%x40' }, { 30: 'true' }],
]);

testRule('battery_low', [
  ['under 15%', { temp: '15% 14% 3 90%' }, { 0: 'false', 1: 'true', 2: 'true', 3: 'false' }],
]);

test.each([
  [
    'sensor_offline',
    { temp: '85x40', door: 'shutx40' },
    'The temperature sensor (temp-1) on Unit looks broken: it has sent only impossible values for 35 min.',
  ],
  [
    'sensor_offline',
    { temp: '9.5' },
    'The temperature sensor (temp-1) on Unit has sent no reading for 35 min. The air was last 9.5 °C.',
  ],
  [
    'battery_low',
    { temp: '80%', door: '9%' },
    'The battery in the door sensor (door-1) on Unit is down to 9%.',
  ],
])('%s names the sensor concerned', (kind, scenario, message) => {
  expect(getVerdict(kind, 35, scenario).problem.message).toBe(message);
});
