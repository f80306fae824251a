import { screen } from '@testing-library/react-native';

import { pass, renderApp, unreachable } from './renderApp';

const lastUsedAt = '2027-01-07T08:15:00Z';

const renderSettings = ({ routes = {}, ...options }) =>
  renderApp('settings', {
    ...options,
    routes: {
      'GET /me/passkeys': { passkeys: [] },
      'GET /me/devices': {
        devices: [
          { id: 'one', name: 'Android', current: true, receivesPush: true, lastUsedAt },
          { id: 'two', name: 'iPhone or iPad', current: false, receivesPush: true, lastUsedAt },
        ],
      },
      ...routes,
    },
  });

test.each([
  ['owner', ['Tariff', 'Feed keys', 'Close organisation', 'Delete account']],
  ['admin', ['Tariff', 'Feed keys', 'Leave organisation', 'Delete account']],
  ['viewer', ['Leave organisation', 'Delete account']],
])('the %s is shown %j', async (role, shown) => {
  await renderSettings({ role });
  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  const rows = [
    'Tariff',
    'Feed keys',
    'Close organisation',
    'Leave organisation',
    'Delete account',
  ];
  expect(rows.filter((label) => screen.queryByText(label))).toEqual(shown);
});

test('says that alerts appear only in the app when notifications are denied', async () => {
  await renderSettings({ services: { push: { readPermission: async () => 'denied' } } });
  expect(await screen.findByText('Turned off')).toBeOnTheScreen();
  expect(screen.getByText('Alerts will appear only in the app')).toBeOnTheScreen();
});

test('signs another device out', async () => {
  const { user, server } = await renderSettings({ routes: { 'DELETE /me/devices/two': null } });
  await user.press(await screen.findByText('Last active 08:15 · gets notifications'));
  await user.press(screen.getByLabelText('Remove'));
  expect(server.sent('DELETE /me/devices/two')).toHaveLength(1);
});

test('signs out even when its lists could not be loaded', async () => {
  const { user, server, services } = await renderSettings({
    routes: { 'GET /me/devices': unreachable },
  });
  expect(await screen.findByText(/Cannot reach Pennyfrost/)).toBeOnTheScreen();
  await user.press(screen.getByText('Sign out'));

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(server.sent('POST /auth/sign-out')).toEqual([
    { refreshToken: 'refresh', pushToken: 'push-token' },
  ]);
  expect(await services.refreshTokens.load()).toBeNull();
});

test('deletes the account only after confirmation', async () => {
  const { user, server } = await renderSettings({ role: 'viewer', routes: { 'DELETE /me': null } });
  await user.press(await screen.findByText('Delete account'));
  expect(server.sent('DELETE /me')).toHaveLength(0);
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(server.sent('DELETE /me')).toHaveLength(1);
});

test.each([
  ['', 0],
  ['Corner', 0],
  ['corner cafe ', 1],
])('typing "%s" closes the organisation %i times', async (typed, times) => {
  const { user, server } = await renderSettings({ routes: { 'DELETE /orgs/org-1': null } });
  await user.press(await screen.findByText('Close organisation'));
  await user.paste(screen.getByLabelText('Organisation name'), typed);
  await user.press(screen.getByText('Close for good'));
  await pass();
  expect(server.sent('DELETE /orgs/org-1')).toHaveLength(times);
});
