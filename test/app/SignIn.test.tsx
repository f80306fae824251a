import { screen } from '@testing-library/react-native';

import { meAs, organisation, pass, refuse, renderApp, site, unreachable } from './renderApp';

const tokens = { accessToken: 'access', refreshToken: 'issued' };
const button = (name) => screen.getByRole('button', { name });

const renderSignIn = (routes = {}, passkeys = {}) =>
  renderApp('sign-in', {
    signedIn: false,
    services: { passkeys },
    routes: {
      'POST /auth/code': null,
      'POST /auth/verify': tokens,
      'POST /auth/passkey-options': { challenge: 'abc' },
      'GET /me/passkeys': { passkeys: [] },
      ...routes,
    },
  });

async function askForCode(user) {
  await user.paste(screen.getByLabelText('E-mail address'), 'Sam@Example.com ');
  await user.press(button('Send code'));
}

async function signInByCode(user) {
  await askForCode(user);
  await user.paste(await screen.findByLabelText('Six-digit code'), '012 345');
  await user.press(button('Sign in'));
}

test('signs in by code on a device with no passkeys, and keeps the refresh token', async () => {
  const { user, server, services } = await renderSignIn();
  expect(screen.queryByText('Use a passkey')).toBeNull();
  await signInByCode(user);

  expect(await screen.findByText('High Street')).toBeOnTheScreen();
  expect(server.sent('POST /auth/verify')).toEqual([{ email: 'sam@example.com', code: '012345' }]);
  expect(await services.refreshTokens.load()).toEqual({ refreshToken: 'issued' });
  expect(screen.queryByText('Add a passkey')).toBeNull();
});

test('keeps the address when the server cannot be reached', async () => {
  const { user } = await renderSignIn({ 'POST /auth/code': unreachable });
  await askForCode(user);
  expect(await screen.findByText(/Cannot reach Pennyfrost/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('Sam@Example.com ');
});

test('shows why a code was refused', async () => {
  const wrong = refuse(401, 'unauthorised', 'Wrong code.', { code: 'Wrong code.' });
  await signInByCode((await renderSignIn({ 'POST /auth/verify': wrong })).user);
  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
});

test('offers a passkey after a code, and takes no for an answer', async () => {
  const { user } = await renderSignIn({}, { isAvailable: async () => true });
  await signInByCode(user);
  await user.press(await screen.findByText('Not now'));
  expect(screen.queryByText('Add a passkey')).toBeNull();
});

test('a closed passkey prompt is no error, a broken one is, and a working one signs in', async () => {
  const get = jest
    .fn()
    .mockRejectedValueOnce(new Error('UserCancelled'))
    .mockRejectedValueOnce(new Error('NotConfigured'))
    .mockResolvedValue({ id: 'key' });
  const { user, server } = await renderSignIn({}, { isAvailable: async () => true, get });
  const tryPasskey = () => user.press(button('Use a passkey')).then(() => pass());

  await tryPasskey();
  expect(screen.queryByRole('alert')).toBeNull();
  await tryPasskey();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not use a passkey/);
  await tryPasskey();
  expect(await screen.findByText('High Street')).toBeOnTheScreen();
  expect(server.sent('POST /auth/verify')).toEqual([{ passkey: { id: 'key' } }]);
});

test('a new person creates an organisation and goes on to its tariff', async () => {
  const { user, server } = await renderApp('welcome', {
    routes: {
      'GET /me': { ...meAs(), memberships: [] },
      'POST /orgs': { organisation, site },
      'GET /sites/site-1/tariffs': { tariffs: [] },
    },
  });
  await user.press(button('Create organisation'));
  expect(await screen.findByText('Enter the organisation name.')).toBeOnTheScreen();

  await user.paste(screen.getByLabelText('Organisation name'), ' Corner Café');
  await user.paste(screen.getByLabelText('First site name'), 'High Street');
  server.routes['GET /me'] = meAs();
  await user.press(button('Create organisation'));

  expect(await screen.findByLabelText(/^Unit rate/)).toBeOnTheScreen();
  expect(server.sent('POST /orgs')).toEqual([{ name: 'Corner Café', siteName: 'High Street' }]);
});
