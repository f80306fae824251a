import { readRecording } from '~dev/replay';

const read = (csv, timezone = undefined) => readRecording(Buffer.from(csv), timezone);

const READINGS = [
  { sensorId: 'probe', kind: 'temp', ts: '2027-07-01T08:00:00.000Z', tempC: -18.5 },
  { sensorId: 'door', kind: 'door', ts: '2027-07-01T08:01:00.000Z', doorOpen: true },
];

test.each([
  ['commas', 'ts,tempC,doorOpen\n2027-07-01T08:00:00Z,-18.5,\n2027-07-01T08:01:00Z,,true\n'],
  [
    'semicolons',
    '\ufeffts;tempC;doorOpen\r\n2027-07-01T08:00Z;−18,5;\r\n;;\r\n2027-07-01T08:01Z;;TRUE',
  ],
  [
    'a title',
    'Logger 7\n\nDoor open\tTemp C\tTS\n1\tN/A\t2027-07-01 09:01\n\t-18.5\t2027-07-01 09:00',
  ],
])('reads a file with %s', (_name, csv) => {
  expect(read(csv, 'Europe/London')).toEqual(READINGS);
});

test("gathers a plug's columns into one reading", () => {
  expect(read('ts,watts,kwhTotal,note\n2027-07-01T08:00:00Z,0,41.2,rest')).toEqual([
    { sensorId: 'plug', kind: 'power', ts: '2027-07-01T08:00:00.000Z', watts: 0, kwhTotal: 41.2 },
  ]);
});

test.each([
  ['', 'no header row'],
  ['ts,humidity\n2027-07-01T08:00:00Z,40', 'no values under any of: tempC'],
  ['ts,watts\n2027-07-01 08:00,40', 'Line 2: ts "2027-07-01 08:00" has no zone'],
  ['ts,watts\n01/07/2027 08:00,40', 'Line 2: ts "01/07/2027 08:00" is not an ISO 8601 time'],
  ['ts;watts\n\n2027-07-01T08:00Z;1,250', 'Line 3: watts "1,250" could be 1.25 or 1250'],
  ['ts,tempC\n2027-07-01T08:00Z,3,5', 'Line 2 has more values'],
])('says what is wrong with %j', (csv, message) => {
  expect(() => read(csv)).toThrow(message);
});
