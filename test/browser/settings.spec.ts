import { createBusiness } from '~test/support';

import { expect, inspect, openTab, test } from './fixtures';
import { press, pressRow } from './signIn';

const sitePicker = (page, name) => page.getByRole('button', { name: `${name}, change site` });

test('an owner who joins another business stays in their own, and can switch and leave', async ({
  page,
  standIn,
  business,
  openApp,
}) => {
  const other = await createBusiness(standIn, { name: 'Harbour Fish Bar', siteName: 'The Quay' });
  await other.owner.post(`/orgs/${other.organisation.id}/members`, {
    email: business.owner.email,
    role: 'viewer',
  });
  await openApp();
  await expect(sitePicker(page, 'High Street')).toBeVisible();

  await openTab(page, 'Settings');
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  await inspect(page, 'settings');
  await page.getByText(/^Pennyfrost \d/).scrollIntoViewIfNeeded();
  await inspect(page, 'settings-end');
  await pressRow(page, 'Switch organisation');
  await page.getByRole('radio', { name: 'Harbour Fish Bar' }).click();
  await expect(sitePicker(page, 'The Quay')).toBeVisible();

  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: /Tariff|Feed keys/ })).toHaveCount(0);
  await inspect(page, 'settings-viewer');
  await pressRow(page, 'Leave organisation');
  await press(page, 'Leave');
  await expect(page.getByRole('button', { name: 'Close organisation' })).toBeVisible();
  expect((await business.owner.get('/me')).memberships).toHaveLength(1);
});

test('a second organisation opens on its tariff', async ({ page, openApp }) => {
  await openApp('settings');
  await pressRow(page, 'Create another organisation');
  await page.getByRole('textbox', { name: 'Organisation name' }).fill('Gelato Van');
  await page.getByRole('textbox', { name: 'First site name' }).fill('The Pier');
  await inspect(page, 'another-organisation');
  await press(page, 'Create organisation');
  await expect(page).toHaveURL(/\/app\/tariff/);
  await openTab(page, 'Dashboard');
  await expect(sitePicker(page, 'The Pier')).toBeVisible();
});

test('an owner closes the organisation, and only then can delete their account', async ({
  page,
  standIn,
  openApp,
}) => {
  await openApp('settings');
  await pressRow(page, 'Delete account');
  await expect(page.getByText('You still own Corner Café')).toBeVisible();
  await press(page, 'Close');

  await pressRow(page, 'Close organisation');
  const name = page.getByRole('textbox', { name: 'Organisation name' });
  await name.fill('Corner');
  await press(page, 'Close for good');
  await expect(page.getByText('Type Corner Café to confirm.')).toBeVisible();
  await inspect(page, 'close-organisation');
  await name.fill('corner cafe');
  await press(page, 'Close for good');
  await expect(page.getByText('Welcome to Pennyfrost')).toBeVisible();

  await pressRow(page, 'Delete account');
  await press(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await standIn.services.database.models.User.count()).toBe(0);
});
