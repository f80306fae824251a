import { expect, inspect, onShow, test } from './fixtures';
import { addMeteredAppliance } from './sampleData';
import { press, pressRow } from './signIn';

async function startNewAppliance(page, name, type) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressRow(page, /^Type/);
  await page.getByRole('radio', { name: type }).click();
}

test('acceptance 2: 10 kWh at 30p, with 50p a day and 5% VAT, is £3.68', async ({
  page,
  business,
  openApp,
}) => {
  await addMeteredAppliance(business, 'Dairy fridge', 10);
  await openApp();

  await press(page, 'Set tariff');
  await page.getByRole('textbox', { name: 'Unit rate' }).fill('30');
  await page.getByRole('textbox', { name: 'Standing charge' }).fill('50');
  await press(page, 'Save');

  await expect(onShow(page).getByText('£3.68', { exact: true })).toBeVisible();
  await inspect(page, 'dashboard-one-appliance');
});

test('acceptance 3: a freezer shows the range −25 to −18', async ({ page, openApp }) => {
  await openApp('appliances/edit');

  await startNewAppliance(page, 'Back freezer', /Freezer/);
  await press(page, 'Save');

  await expect(page.getByText('Safe range −25 to −18 °C')).toBeVisible();
  await inspect(page, 'detail-unlinked');
});

test('acceptance 4: a custom range of 5 to 2 is blocked with an error', async ({
  page,
  business,
  openApp,
}) => {
  await openApp('appliances/edit');

  await startNewAppliance(page, 'Gelato case', /Custom range/);
  await page.getByRole('textbox', { name: 'Minimum °C' }).fill('5');
  await page.getByRole('textbox', { name: 'Maximum °C' }).fill('2');
  await press(page, 'Save');

  await expect(page.getByText('The maximum must be higher than the minimum.')).toBeVisible();
  expect(await business.live()).toEqual([]);
  await inspect(page, 'edit-error');
});

test('acceptance 12: the ranking lists 9 kWh before 4 kWh', async ({ page, business, openApp }) => {
  await addMeteredAppliance(business, 'Bar fridge', 4);
  await addMeteredAppliance(business, 'Walk-in', 9);

  await openApp();

  const rows = page.getByRole('list', { name: 'What costs most' }).getByRole('listitem');
  await expect(rows).toHaveText([/Walk-in\s*9/, /Bar fridge\s*4/]);
  await inspect(page, 'dashboard-no-tariff');
});
