import { testRule, parseTime, getVerdict } from './series';

const LEARNED = `${'130x15 0x50 '.repeat(3)}130x5 `;

testRule('power_off', [
  [
    'under 2 W for 10 minutes',
    { power: '90 1.9x20 2' },
    { '10:59': 'false', 11: 'true', 21: 'false' },
  ],
  ['a silent plug', { power: '90x3' }, { '11:59': 'false', 12: 'true' }],
  ['silence counts from linking', { power: '' }, { '9:59': 'unknown', 10: 'true' }],
  ['an hourly plug', { power: '90', intervalSeconds: 3600 }, { '149:59': 'false', 150: 'true' }],
  ['a relay that is off', { power: `${LEARNED}off` }, { 199: 'false', 200: 'true' }],
  ['negative watts are not judged', { power: '90 -5x20' }, { 20: 'false' }],
  ['the third rest is not yet routine', { power: LEARNED }, { 155: 'true' }],
  [
    'a learned rest may last 1.5 times as long, and 10 minutes',
    { power: `${LEARNED}0x100` },
    { '284:59': 'false', 285: 'true' },
  ],
  [
    'never more than 150 minutes',
    { power: `${'130x10 0x110 '.repeat(3)}130 0x160` },
    { '510:59': 'false', 511: 'true' },
  ],
  ['learning switched off', { power: `${LEARNED}0x20`, learning: false }, { 210: 'true' }],
  [
    'a resting unit that turns warm',
    { power: `${LEARNED}0x60`, temp: '3x220 5.5x20' },
    { 219: 'false', 220: 'true' },
  ],
  [
    'warmth at an open door gets 10 minutes',
    { power: `${LEARNED}0x60`, temp: '3x220 7x20', door: 'shutx220 openx20' },
    { '229:59': 'false', 230: 'true' },
  ],
  [
    'rests that let it get warm are not learned',
    { power: `${LEARNED}0x20`, temp: `${'3x60 6x5 '.repeat(3)}3x30` },
    { 210: 'true' },
  ],
  [
    'being switched off is not learned',
    { power: `${'130x15 offx50 '.repeat(3)}130x5 0x20` },
    { 210: 'true' },
  ],
  [
    'back from silence at 0 W is not yet fixed',
    { power: '90 _x40 0x5 90', alert: { startedAt: parseTime(0), fromSilence: true } },
    { 45: 'unknown', 46: 'false' },
  ],
]);

test('a relay that is off says so', () => {
  expect(getVerdict('power_off', 1, { power: '90 off' }).problem).toMatchObject({
    severity: 'urgent',
    message: 'The plug is off: Unit has just dropped to 0 W.',
  });
});

testRule('compressor_continuous', [
  ['95% of six hours', { power: '0x60 90x400' }, { '401:59': 'false', 402: 'true' }],
  ['20 W is idle', { power: '20x400' }, { 399: 'false' }],
  ['three minutes of rest an hour', { power: '90x57 0x3 '.repeat(8) }, { 420: 'true' }],
  [
    'four minutes of rest an hour',
    { power: '90x56 0x4 '.repeat(8) },
    { 420: 'false', 470: 'false' },
  ],
  ['it ends with 18 minutes of rest', { power: '90x400 0x30' }, { 418: 'true', '418:01': 'false' }],
  ['a gap is neither running nor rest', { power: '90x200 _x60 90x140' }, { 399: 'unknown' }],
]);
