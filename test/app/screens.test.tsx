import { act, screen } from '@testing-library/react-native';

import { pass, renderApp } from './renderApp';
import { siteRoutes } from './siteRoutes';

test.each([
  ['appliances', '42 openings'],
  ['appliances/appliance-1', 'running 58% of the time'],
  ['live', '124 W · 239 V'],
  ['alerts', 'Probe the food.'],
  ['savings', 'Clean the coils.'],
  ['overview', '2 need review'],
  ['sites', 'London time'],
  ['feed-keys', 'Gateway'],
  ['tariff', 'From 1 Nov 2026'],
])('%s shows "%s"', async (path, expectedText) => {
  await renderApp(path, { routes: siteRoutes });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Live stops polling when another tab is selected', async () => {
  const { user, server } = await renderApp('live', { routes: siteRoutes });
  await user.press(screen.getByRole('tab', { name: 'Dashboard' }));
  const requestCount = server.sent('GET /sites/site-1/live').length;

  await pass(30_000);

  expect(server.sent('GET /sites/site-1/live')).toHaveLength(requestCount);
});

test('tapping a notification opens its appliance', async () => {
  const { services } = await renderApp('dashboard', { routes: siteRoutes });
  const [handleOpen] = services.push.onOpen.mock.calls[0];

  act(() => handleOpen({ title: '', body: '', siteId: 'site-1', applianceId: 'appliance-1' }));

  expect(await screen.findByText('Safe range 0 to 5 °C')).toBeOnTheScreen();
});

test('a preloaded tab shows its content without waiting for the server', async () => {
  const { user, server } = await renderApp('dashboard', { routes: siteRoutes });
  await pass(4_000);
  await pass();
  server.routes['GET /sites/site-1/live'] = () => new Promise(() => undefined);

  await user.press(screen.getByRole('tab', { name: 'Live' }));

  expect(screen.getByText('124 W · 239 V')).toBeOnTheScreen();
});

test('a preloaded tab does not poll until it is selected', async () => {
  const { server } = await renderApp('dashboard', { routes: siteRoutes });
  await pass(4_000);

  await pass(30_000);

  expect(server.sent('GET /sites/site-1/live')).toHaveLength(1);
});

test('a preloaded tab refetches on its first visit', async () => {
  const { user, server } = await renderApp('dashboard', { routes: siteRoutes });
  await pass(4_000);
  await pass();

  await user.press(screen.getByRole('tab', { name: 'Live' }));
  await pass();

  expect(server.sent('GET /sites/site-1/live')).toHaveLength(2);
});
