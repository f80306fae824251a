import { readFile } from 'node:fs/promises';

import { createClient, START, temp } from '~test/support';

import { expect, inspect, test } from './fixtures';
import { addMeteredAppliance } from './sampleData';
import { press, pressRow } from './signIn';

test('an appliance is paused with a reason', async ({ page, business, openApp }) => {
  const { id } = await business.addAppliance();
  await openApp(`appliances/${id}`);

  await pressRow(page, /Pause checks/);
  await press(page, 'Cleaning');
  await inspect(page, 'pause');
  await press(page, 'Pause checks');

  await expect(page.getByText('Cleaning · until 11:00')).toBeVisible();
});

test('an appliance is deleted after confirmation', async ({ page, business, openApp }) => {
  const { id } = await business.addAppliance();
  await openApp(`appliances/${id}`);
  await press(page, 'Edit');

  await press(page, 'Delete');
  await inspect(page, 'delete-appliance');
  await press(page, 'Delete appliance');

  await expect(page.getByRole('main').getByText('Add your first appliance')).toBeVisible();
});

test('a site is added with its timezone', async ({ page, business, openApp }) => {
  await openApp('sites');
  await expect(page.getByText('London time')).toBeVisible();
  await inspect(page, 'sites');

  await press(page, 'Add a site');
  await page.getByRole('textbox', { name: 'Site name' }).fill('Temple Bar');
  await inspect(page, 'site-edit');
  await pressRow(page, /^Timezone/);
  await page.getByLabel('Search').fill('dubl');
  await page.getByRole('radio', { name: /Dublin/ }).click();
  await press(page, 'Save');

  await expect
    .poll(async () => (await business.owner.get('/me')).memberships[0].sites)
    .toContainEqual(expect.objectContaining({ name: 'Temple Bar', timezone: 'Europe/Dublin' }));
});

test('a past tariff is corrected from the history', async ({ page, business, openApp }) => {
  await business.setTariff({ validFrom: '2026-12-01', unitRatePence: 20 });
  await addMeteredAppliance(business, 'Dairy fridge', 10);
  await openApp('tariff');

  await pressRow(page, /From 1 Dec 2026/);
  await expect(page.getByRole('heading', { name: 'Edit tariff' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Unit rate' }).fill('30p');
  await inspect(page, 'tariff-edit');
  await press(page, 'Save');

  await expect.poll(business.usage).toMatchObject({ costPence: 368 });
});

test('a new feed key is shown, and works', async ({ page, standIn, openApp }) => {
  await openApp('feed-keys');

  await press(page, 'Make a key');
  await page.getByRole('textbox', { name: 'Key name' }).fill('Cellar hub');
  await press(page, 'Make key');

  const key = await page.getByText(/^[\w-]{32,}$/).textContent();
  await inspect(page, 'feed-key');
  const receipt = await createClient(standIn.url, async () => key).post(
    '/readings',
    temp('probe', START, 3),
  );
  expect(receipt.accepted).toBe(1);
});

for (const [report, expectedContent] of [
  [/^Temperature record/, '%PDF-'],
  [/^Cost spreadsheet/, '"Dairy fridge",10,3,0,0.15,3.15'],
]) {
  test(`the report ${report.source} is downloaded`, async ({ page, business, openApp }) => {
    await business.setTariff();
    await addMeteredAppliance(business, 'Dairy fridge', 10);
    await openApp('reports');
    await page.getByRole('radio', { name: report }).click();
    await inspect(page, 'reports');

    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);

    expect(await readFile(await download.path(), 'utf8')).toContain(expectedContent);
  });
}
