import { screen } from '@testing-library/react-native';

import { NOW, pass, refuse, renderApp, unreachable } from './renderApp';

const createSensor = (key, sensorId, kind, values, fields = {}) => ({
  key,
  sensorId,
  kind,
  applianceId: null,
  applianceName: null,
  family: 'zigbee2mqtt',
  intervalSeconds: 3600,
  hamperedChecks: [],
  inverted: false,
  faulty: false,
  latest: {
    ts: new Date(NOW - 240_000).toISOString(),
    tempC: null,
    doorOpen: null,
    watts: null,
    volts: null,
    kwhTotal: null,
    relayOn: null,
    batteryPct: null,
    ...values,
  },
  ...fields,
});

const inFreezer = { applianceId: 'appliance-2', applianceName: 'Back freezer' };
const sensors = [
  createSensor(
    1,
    'gelato-probe',
    'temp',
    { tempC: -13.2, batteryPct: 64 },
    { hamperedChecks: ['cooling_failure'] },
  ),
  createSensor(2, 'gelato-door', 'door', { doorOpen: true }),
  createSensor(3, 'combined', 'temp', { tempC: -20 }, inFreezer),
  createSensor(4, 'COMBINED', 'door', { doorOpen: false }),
];

const renderScreen = (path, routes = {}, role = 'admin') =>
  renderApp(path, {
    role,
    routes: {
      'GET /sites/site-1/sensors': { sensors },
      'GET /sites/site-1/feed-problems': { problems: [] },
      ...routes,
    },
  });

test('lists each sensor with its value, age and battery, and what was rejected', async () => {
  const problem = {
    source: 'mqtt',
    sender: 'weather/now',
    reason: 'the payload is not JSON',
    count: 3,
    lastAt: new Date(NOW).toISOString(),
  };
  const { user } = await renderScreen('sensors', {
    'GET /sites/site-1/feed-problems': { problems: [problem] },
  });

  expect(await screen.findByText('−13.2 °C')).toBeOnTheScreen();
  expect(screen.getByText(/4 min ago · Battery 64%/)).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Rejected (1)' }));
  expect(screen.getByText(/the payload is not JSON/)).toBeOnTheScreen();
});

test('a viewer is refused', async () => {
  await renderScreen('sensors', {}, 'viewer');
  expect(await screen.findByText('Your role cannot open this')).toBeOnTheScreen();
});

test('an interval is typed in minutes, and kept when its save fails', async () => {
  const { user, server } = await renderScreen('sensors/1', {
    'PATCH /sensors/1': refuse(503, 'unavailable', 'The server is busy.'),
  });
  await user.press(await screen.findByText('Reporting interval'));
  const field = screen.getByLabelText('Minutes between reports');
  await user.clear(field);
  await user.type(field, '2,5');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('The server is busy.')).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('2,5');
  expect(server.sent('PATCH /sensors/1')).toEqual([{ intervalSeconds: 150 }]);
});

test('a new appliance is offered only devices that no other one uses', async () => {
  const { user, server } = await renderScreen('appliances/edit', {
    'PATCH /sensors/2': sensors[1],
  });
  await user.press(await screen.findByText('Door'));
  expect(screen.queryByText('COMBINED')).not.toBeOnTheScreen();
  await user.press(screen.getByText('gelato-door'));

  expect(await screen.findByText('The door reads open')).toBeOnTheScreen();
  await user.press(screen.getByRole('switch', { name: /Swap open and closed/ }));
  await pass();
  expect(server.sent('PATCH /sensors/2')).toEqual([{ inverted: true }]);
});

test('an ID can be typed even when the list cannot be loaded', async () => {
  const { user, server } = await renderScreen('appliances/edit', {
    'GET /sites/site-1/sensors': unreachable,
  });
  await user.type(await screen.findByLabelText('Name'), 'Deli');
  await user.press(screen.getByText('Plug'));
  await user.press(screen.getByText('Type an ID'));
  await user.type(screen.getByLabelText('Sensor ID'), ' deli-plug ');
  await user.press(screen.getByRole('button', { name: 'Use this ID' }));
  await user.press(await screen.findByRole('button', { name: 'Save' }));
  await pass();

  expect(server.sent('POST /sites/site-1/appliances')).toMatchObject([
    { plugSensorId: 'deli-plug', doorSensorId: null },
  ]);
});

test('gives the address and header to paste', async () => {
  const { user } = await renderScreen('sensors/connect', {
    'POST /sites/site-1/feed-keys': { id: 'key-1', name: 'Roof', key: 'secret' },
  });
  await user.press(await screen.findByText('MQTT broker'));
  await user.press(screen.getByText('ChirpStack'));
  await user.press(screen.getByText('Make a key'));
  await user.type(screen.getByLabelText('Key name'), 'Roof', { submitEditing: true });

  expect(await screen.findByText('Bearer secret')).toBeOnTheScreen();
  expect(screen.getByText('https://pennyfrost.test/feeds/chirpstack')).toBeOnTheScreen();
});

describe('a site with 50 sensors', () => {
  const manySensors = Array.from({ length: 50 }, (_, index) =>
    createSensor(index, index === 49 ? 'Chef’s Café' : `probe-${index}`, 'temp', { tempC: 3 }),
  );
  const routes = { 'GET /sites/site-1/sensors': { sensors: manySensors } };

  test('lists the last of them after "Show more"', async () => {
    const { user } = await renderScreen('sensors', routes);
    expect(await screen.findByText('45 of 50')).toBeOnTheScreen();
    expect(screen.queryByText('Chef’s Café')).toBeNull();

    await user.press(screen.getByText('Show more'));

    expect(screen.getByText('Chef’s Café')).toBeOnTheScreen();
  });

  test('has a search that ignores case, accents and apostrophes', async () => {
    const { user } = await renderScreen('sensors', routes);

    await user.paste(await screen.findByLabelText('Search'), ' chefs  CAFE ');

    expect(screen.getByText('Chef’s Café')).toBeOnTheScreen();
    expect(screen.queryByText('probe-0')).toBeNull();
  });
});
