import { FREEZER, testRule, parseTime } from './series';

const createDefrost = (peakC = -12) => `-25x330 -18x5 -15x5 ${peakC}x5 -13x5 -16x5 -19x5 `;
const LEARNED = createDefrost().repeat(3);
const BUSY = 'open shutx4 '.repeat(30);

testRule('temp_warning', [
  ['15 minutes above', { temp: '3 7x20' }, { 0: 'false', '15:59': 'unknown', 16: 'true' }],
  ['the limit itself is safe', { temp: '5x20' }, { 19: 'false' }],
  [
    'a cool reading restarts the clock',
    { temp: '7x10 4 7x20' },
    { '25:59': 'unknown', 26: 'true' },
  ],
  ['one reading says nothing of 15 minutes', { temp: '7' }, { 16: 'unknown' }],
  ['an error code changes nothing', { temp: '7x8 85 -127 7x8' }, { 15: 'true' }],
  ['time unmeasured does not count', { temp: '7x5 _x40 7x20' }, { 46: 'unknown', 60: 'true' }],
  ['a first or repeated "closed" masks nothing', { temp: '7x20', door: 'shutx20' }, { 15: 'true' }],
  [
    'masked readings start nothing',
    { temp: '7x40', door: 'openx2 shutx38' },
    { '26:59': 'unknown', 27: 'true' },
  ],
  [
    'masked readings reset nothing',
    { temp: '7x6 3x10 7x5', door: 'shutx5 open shutx20' },
    { 15: 'unknown', 16: 'true' },
  ],
]);

testRule('temp_urgent', [
  ['over 3 °C above, at once', { temp: '3 8 8.1' }, { 1: 'unknown', 2: 'true' }],
  ['exactly 3 °C above a custom limit', { temp: '8.3', maxC: 5.3 }, { 0: 'unknown' }],
  ['an hour above', { temp: '6x70' }, { '59:59': 'unknown', 60: 'true' }],
  ['it does not step down', { temp: '9 6x5 4' }, { 5: 'true', 6: 'false' }],
  ['silence is unknown', { temp: '9 4' }, { '30:59': 'false', 31: 'unknown' }],
  [
    'the mask ends 10 minutes after closing',
    { temp: '12x20', door: 'openx3 shut' },
    { '12:59': 'unknown', 13: 'true' },
  ],
  [
    'an offline contact masks nothing',
    { temp: '12x60', door: 'open _x39 openx20' },
    { 30: 'unknown', 31: 'true', 50: 'true' },
  ],
  ['a stuck contact masks nothing', { temp: '3x362 12', door: 'openx370' }, { 362: 'true' }],
  ['a defrost is urgent until it is learned', { ...FREEZER, temp: LEARNED }, { 1062: 'true' }],
  [
    'a learned defrost',
    { ...FREEZER, temp: LEARNED + createDefrost(-9) },
    { 1422: 'unknown', 1434: 'unknown', 1436: 'false' },
  ],
  [
    'a defrost that gets too warm',
    { ...FREEZER, temp: LEARNED + createDefrost(-8.9) },
    { 1419: 'unknown', 1420: 'true' },
  ],
  [
    'a defrost that never ends',
    { ...FREEZER, temp: `${LEARNED}-12x60` },
    { 1115: 'unknown', '1115:01': 'true' },
  ],
  [
    'learning switched off',
    { ...FREEZER, learning: false, temp: `${LEARNED}-12` },
    { 1080: 'true' },
  ],
  ['a fridge learns no defrosts', { temp: '3x60 9x20 '.repeat(5) }, { 385: 'true' }],
  [
    'spells with the door open are not learned',
    { ...FREEZER, temp: `${LEARNED}-12`, door: `${'shutx340 open shutx19 '.repeat(3)}shut` },
    { 1080: 'true' },
  ],
  [
    'after its first week the envelope does not widen',
    {
      ...FREEZER,
      temp: createDefrost().repeat(32) + createDefrost(-9.5).repeat(8) + createDefrost(-8.5),
    },
    { [39 * 360 + 341]: 'unknown', [40 * 360 + 341]: 'true' },
  ],
  [
    'the envelope never passes 8 °C',
    { ...FREEZER, temp: createDefrost(7).repeat(3) + createDefrost(8.5) },
    { 1420: 'true' },
  ],
]);

const createUrgentAlerts = (fields) => [{ kind: 'temp_urgent', ...fields }];

testRule('temp_sustained', [
  [
    '90 minutes behind a busy door',
    { temp: '7x100 4', door: BUSY },
    { '89:59': 'unknown', 90: 'true', 100: 'false' },
  ],
  ['a masked reading ends its spell', { temp: '7x50 4 7x60', door: BUSY }, { 100: 'unknown' }],
  [
    'the urgent alert has notified',
    { temp: '9x100', alerts: createUrgentAlerts({ notifiedAt: parseTime(0) }) },
    { 95: 'unknown' },
  ],
  [
    'the urgent alert waits on a snooze',
    { temp: '9x100', alerts: createUrgentAlerts({ awaitingNotice: true }) },
    { 95: 'unknown' },
  ],
  [
    'the urgent alert could not notify',
    { temp: '9x100', alerts: createUrgentAlerts({ notifiedAt: null }) },
    { 90: 'true' },
  ],
]);

testRule('temp_low', [
  [
    '30 minutes below',
    { temp: '0 -0.5x40 1' },
    { 0: 'false', '30:59': 'unknown', 31: 'true', 41: 'false' },
  ],
  ['never for a freezer', { ...FREEZER, temp: '-30x40' }, { 39: 'false' }],
]);

testRule('cooling_failure', [
  [
    'rising inside the range',
    { temp: '1..4x41', power: '120x41', door: 'shutx41' },
    { '29:59': 'unknown', 30: 'true' },
  ],
  ['a rise of exactly 1.5 °C', { temp: '2.6..4.1x31', power: '120x31' }, { 30: 'true' }],
  ['a smaller rise', { temp: '2.6..4x31', power: '120x31' }, { 30: 'false' }],
  ['50 W is not cooling', { temp: '1..4x31', power: '50x31' }, { 30: 'false' }],
  [
    'a break in the power',
    { temp: '0..5x61', power: '120x9 10 120x51' },
    { '39:59': 'unknown', 40: 'true' },
  ],
  [
    'the door was opened',
    { temp: '0..5x61', power: '120x61', door: 'shutx9 open shutx51' },
    { 39: 'unknown', 40: 'true' },
  ],
  [
    'level but too warm clears nothing',
    { temp: '4..7x31 7x40 4', power: '120x72' },
    { 30: 'true', 70: 'unknown', 71: 'false' },
  ],
  [
    'the rise into a learned defrost',
    { ...FREEZER, temp: LEARNED + createDefrost(), power: '300x1440' },
    { 1052: 'true', 1412: 'unknown', 1422: 'unknown' },
  ],
]);
