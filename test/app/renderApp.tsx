import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createCacheStorage } from '~common/services/cacheStorage';
import { createApp } from '~ui/App';

import { meAs, NOW, siteStatus, siteUsage } from './answers';
import { serveCanned } from './cannedServer';

export * from './answers';
export * from './cannedServer';

beforeEach(async () => {
  jest.setSystemTime(NOW);
  await AsyncStorage.clear();
});

/** Lets simulated time pass, and with it any request, poll or animation that is under way. */
export const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

function createServices(refreshToken) {
  return {
    apiUrl: 'https://pennyfrost.test',
    cache: createCacheStorage('test'),
    refreshTokens: {
      transport: 'body',
      load: async () => refreshToken && { refreshToken },
      save: async (token) => void (refreshToken = token),
      clear: async () => void (refreshToken = null),
    },
    push: {
      readPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      register: jest.fn(async () => 'push-token'),
      unregister: jest.fn(async () => undefined),
      onReceive: jest.fn(() => jest.fn()),
      onOpen: jest.fn(() => jest.fn()),
    },
    passkeys: { isAvailable: async () => false, create: jest.fn(), get: jest.fn() },
    files: { share: jest.fn(async () => undefined) },
  };
}

/** Launches the whole app at a link below /app, against canned answers. */
export async function renderApp(path = 'dashboard', options = {}) {
  const { role = 'owner', signedIn = true, routes, services: changes = {} } = options;
  const server = serveCanned({
    'POST /auth/refresh': { accessToken: 'access', refreshToken: 'refresh' },
    'POST /auth/sign-out': null,
    'PUT /me/devices': null,
    'GET /me': meAs(role),
    'GET /sites/site-1/status': siteStatus(),
    'GET /sites/site-1/usage': siteUsage(),
    ...routes,
  });
  const services = createServices(signedIn ? 'stored' : null);
  for (const [name, members] of Object.entries(changes)) Object.assign(services[name], members);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`pennyfrost://app/${path}`);

  const App = createApp(services);
  render(<App />);
  // Session, account, link and the screen's own requests each wait for the one before.
  for (let step = 0; step < 4; step++) await pass(20);

  return { server, services, user: userEvent.setup({ advanceTimers: pass }) };
}
