import { screen } from '@testing-library/react-native';

import { refuse, renderApp, unreachable } from './renderApp';

const member = (id, email, role, fields = {}) => ({
  id,
  email,
  role,
  status: 'active',
  expiresAt: null,
  expired: false,
  pushDevices: 0,
  ...fields,
});

const renderTeam = (role, routes = {}) =>
  renderApp('team', {
    role,
    routes: {
      'GET /orgs/org-1/members': {
        members: [
          member('member-1', 'sam@example.com', role),
          member('member-2', 'kim@example.com', 'viewer', { pushDevices: 2 }),
          member('member-3', 'new@example.com', 'admin', {
            status: 'invited',
            expiresAt: '2027-01-21T09:00:00Z',
          }),
        ],
      },
      ...routes,
    },
  });

const button = (name) => screen.queryByRole('button', { name });

test.each([
  ['owner', ['kim@', 'new@', 'Invite someone', 'Send a test alert']],
  ['admin', ['new@', 'Invite someone', 'Send a test alert']],
  ['viewer', []],
])('the %s sees who can be reached, and can press %j', async (role, pressable) => {
  await renderTeam(role);
  expect(await screen.findByText('Viewer · Notified on 2 devices')).toBeOnTheScreen();
  expect(screen.getByText(/\(you\) · E-mail only/)).toBeOnTheScreen();
  const rows = ['sam@', 'kim@', 'new@', 'Invite someone', 'Send a test alert'];
  expect(rows.filter((text) => button(new RegExp(text)))).toEqual(pressable);
});

test('a refused invitation keeps its values, and can be sent again', async () => {
  const route = 'POST /orgs/org-1/members';
  const { user, server } = await renderTeam('admin', {
    [route]: refuse(503, 'unavailable', 'No mail.'),
  });
  await user.press(await screen.findByText('Invite someone'));
  await user.paste(screen.getByLabelText('E-mail address'), 'Priya@Example.com');
  await user.press(screen.getByRole('radio', { name: /Admin/ }));
  await user.press(button('Send invitation'));
  expect(await screen.findByText('No mail.')).toBeOnTheScreen();

  server.routes[route] = ({ body }) => body;
  await user.press(button('Send invitation'));
  expect(await screen.findByText('Invitation sent to priya@example.com')).toBeOnTheScreen();
  expect(server.sent(route)[1]).toEqual({ email: 'priya@example.com', role: 'admin' });
});

test('a change of role that fails says so on the card', async () => {
  const { user, server } = await renderTeam('owner', { 'PATCH /members/member-2': unreachable });
  await user.press(await screen.findByText('kim@example.com'));
  await user.press(screen.getByRole('radio', { name: /Admin/ }));
  expect(await screen.findByText(/Cannot reach Pennyfrost/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Viewer/ })).toBeChecked();
  expect(server.sent('PATCH /members/member-2')).toEqual([{ role: 'admin' }]);
});

test('a test alert says how far it went', async () => {
  const { user } = await renderTeam('owner', {
    'POST /sites/site-1/test-alert': { pushes: 2, mails: 1 },
  });
  await user.press(await screen.findByText('Send a test alert'));
  await user.press(button('Send'));
  expect(await screen.findByText(/2 notifications and 1 e-mail$/)).toBeOnTheScreen();
});
