import { expect, inspect, onShow, test } from './fixtures';
import { addMeteredAppliance } from './sampleData';
import { press } from './signIn';

const isApiRequest = ({ pathname }) => !pathname.startsWith('/app');
const getTotal = (page) => onShow(page).getByText('£3.68', { exact: true });
// After a cold start only the device clock is known, and its date differs from the stand-in's.
const getBanner = (page) => onShow(page).getByText(/^Last updated (7 Jan, )?09:0\d$/);

test.beforeEach(async ({ page, business, openApp, allowConsoleError }) => {
  allowConsoleError(/net::ERR_/);
  await business.setTariff();
  await addMeteredAppliance(business, 'Dairy fridge', 10);
  await openApp();
  await expect(getTotal(page)).toBeVisible();
});

test('acceptance 11: offline, the Dashboard shows cached figures under "Last updated"', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await expect(getBanner(page)).toBeVisible();
  await expect(getTotal(page)).toBeVisible();
  await inspect(page, 'dashboard-offline');
});

test('the Dashboard recovers by itself when the network returns', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(getBanner(page)).toBeVisible();

  await context.setOffline(false);

  await expect(getBanner(page)).toBeHidden();
});

test('a cold start without the server shows the cache', async ({ page }) => {
  await page.route(isApiRequest, (route) => route.abort());

  await page.reload();

  await expect(getBanner(page)).toBeVisible();
  await expect(getTotal(page)).toBeVisible();
});

test('a request that takes over 10 seconds counts as offline', async ({ page }) => {
  await page.route(isApiRequest, () => undefined);

  await page.reload();

  await expect(getBanner(page)).toBeVisible();
});

test('a screen with no cache offers a retry', async ({ page }) => {
  await page.route(isApiRequest, (route) => route.abort());
  await page.goto('/app/savings');
  await expect(onShow(page).getByText('Could not load this')).toBeVisible();
  await inspect(page, 'load-error');

  await page.unrouteAll();
  await press(page, 'Try again');

  await expect(page.getByText('Too soon to say')).toBeVisible();
});
