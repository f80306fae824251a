import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

test('shows the cost', async () => {
  const { user, server } = await renderApp();
  expect(await screen.findByText('£3.68')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: '30 days' }));
  expect(server.requests.at(-1).query).toEqual({ period: '30d' });
});
