import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pass, renderApp, site, unreachable } from './renderApp';
import { alert, appliance, siteRoutes, tariff } from './siteRoutes';

/** Renders the app at `path`, with `response` as the result of `route`. */
async function renderForm(path, route, response) {
  const { user, server, services } = await renderApp(path, {
    routes: { ...siteRoutes, [route]: response },
  });
  return {
    user,
    services,
    getSentBodies: () => server.sent(route),
    async fillField(label, text) {
      const field = await screen.findByLabelText(label);
      await user.clear(field);
      await user.type(field, text);
    },
    async pressButton(name) {
      await user.press(await screen.findByRole('button', { name }));
      await pass();
    },
  };
}

test('a tariff is saved as people type it', async () => {
  const form = await renderForm('tariff', 'PUT /sites/site-1/tariff', tariff);
  await form.fillField(/^Unit rate/, '30,5p');
  await form.fillField(/^VAT/, '20%');
  await form.pressButton('Save');
  expect(form.getSentBodies()).toMatchObject([
    { unitRatePence: 30.5, vatPercent: 20, validFrom: '2027-01-07' },
  ]);
});

test('a past tariff is corrected', async () => {
  const form = await renderForm('tariff/2026-11-01', 'PUT /sites/site-1/tariff', tariff);
  await form.fillField(/^Unit rate/, '28');
  await form.pressButton('Save');
  expect(form.getSentBodies()).toMatchObject([{ unitRatePence: 28, validFrom: '2026-11-01' }]);
});

test('a negative custom range is typed on a keypad with a minus sign', async () => {
  const form = await renderForm(
    'appliances/edit/appliance-1',
    'PUT /appliances/appliance-1',
    appliance,
  );
  await form.pressButton(/^Type/);
  await form.user.press(screen.getByText('Custom range'));
  await form.fillField('Minimum °C', '-16');
  await form.fillField('Maximum °C', '−12');
  const expectedKeypad = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(screen.getByLabelText('Minimum °C')).toHaveProp('keyboardType', expectedKeypad);

  await form.pressButton('Save');
  expect(form.getSentBodies()).toMatchObject([{ type: 'custom', minC: -16, maxC: -12 }]);
});

test('a failed save shows its error and keeps the values', async () => {
  const form = await renderForm('appliances/edit', 'POST /sites/site-1/appliances', unreachable);
  await form.fillField('Name', 'Deli');
  await form.pressButton('Save');
  expect(await screen.findByText(/Cannot reach Pennyfrost/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Deli');
});

test('a double tap saves once', async () => {
  const form = await renderForm('appliances/edit', 'POST /sites/site-1/appliances', appliance);
  await form.fillField('Name', 'Deli');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await pass();

  expect(form.getSentBodies()).toHaveLength(1);
});

test('a site is added', async () => {
  const form = await renderForm('sites/edit', 'POST /orgs/org-1/sites', site);
  await form.fillField('Site name', 'Market');
  await form.pressButton('Save');
  expect(form.getSentBodies()).toEqual([{ name: 'Market', timezone: 'Europe/London' }]);
});

test('an appliance is paused', async () => {
  const form = await renderForm(
    'appliances/pause/appliance-1',
    'PUT /appliances/appliance-1/pause',
    appliance,
  );
  await form.pressButton('Cleaning');
  await form.pressButton('Pause checks');
  expect(form.getSentBodies()).toEqual([
    { reason: 'Cleaning', endsAt: expect.stringContaining('2027-01-07T11:40') },
  ]);
});

test('an alert is acknowledged with what was done', async () => {
  const form = await renderForm('alerts', 'POST /alerts/alert-1/acknowledgement', alert);
  await form.pressButton(/^Acknowledge/);
  await form.fillField('What was done', 'Moved stock');
  await form.pressButton('Save');
  expect(form.getSentBodies()).toEqual([{ note: 'Moved stock' }]);
});

test('a report is passed to the share sheet', async () => {
  const bytes = new ArrayBuffer(8);
  const form = await renderForm('reports', 'GET /sites/site-1/reports/temperature.pdf', bytes);
  await form.pressButton('Share');
  expect(form.services.files.share).toHaveBeenCalledWith({
    name: 'high-street-temperature-2026-12-08-to-2027-01-06.pdf',
    mimeType: 'application/pdf',
    bytes,
  });
});
