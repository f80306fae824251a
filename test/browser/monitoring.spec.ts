import { DAY, MINUTE } from '@pennyfrost/domain/time';

import { createKitchen, unit } from '~dev/kitchen';
import { START, temp } from '~test/support';

import { expect, inspect, onShow, openTab, test } from './fixtures';
import { addSimulatedKitchen, LONG_NAME } from './sampleData';
import { press, pressRow } from './signIn';

test.describe('a kitchen with a failing fridge', () => {
  let appliances;
  test.beforeEach(async ({ business }) => {
    appliances = await addSimulatedKitchen(business);
  });

  for (const [path, expectedText] of [
    ['dashboard', 'What costs most'],
    ['appliances', /\d+ openings/],
    ['live', /\d+ W · \d+ V/],
    ['alerts', 'Needs review'],
    ['overview', '1 needs review'],
    ['savings', 'Too soon to say'],
  ]) {
    test(`${path} fits every width and is accessible`, async ({ page, openApp }) => {
      await openApp(path);
      await expect(onShow(page).getByText(expectedText).first()).toBeVisible();
      await inspect(page, path);
    });
  }

  test('an overnight warm spell stays under review until someone records what was done', async ({
    page,
    openApp,
  }) => {
    await openApp();
    await pressRow(page, /Needs review/);
    await pressRow(page, `Add what you did: ${LONG_NAME}`);
    await page.getByRole('textbox', { name: 'What was done' }).fill('Threw the milk away');
    await inspect(page, 'acknowledge');
    await press(page.getByRole('dialog'), 'Save');
    await expect(onShow(page).getByText('Needs review')).toHaveCount(0);

    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByText('Threw the milk away')).toBeVisible();
    await inspect(page, 'history');
  });

  test('appliance detail explains the learned defrosts', async ({ page, openApp }) => {
    await openApp(`appliances/${appliances.freezer.id}`);
    await expect(page.getByText(/It defrosts itself/)).toBeVisible();
    await expect(page.getByText('Now', { exact: true }).first()).toBeVisible();
    await inspect(page, 'detail');
  });

  test('touching a chart shows the value at that time', async ({ page, openApp }) => {
    await openApp(`appliances/${appliances.freezer.id}`);
    const chart = page.getByRole('slider', { name: 'Temperature chart' });

    await chart.click();

    await expect(chart).toHaveAttribute('aria-valuetext', /−\d+\.\d °C/);
  });

  test('a Live tile follows a new reading', async ({ page, business, openApp }) => {
    await openApp('live');
    await expect(onShow(page).getByText('Back freezer')).toBeVisible();

    await business.feed(temp('back-freezer-probe', START + 1000, -24.7));

    await expect(page.getByText('−24.7 °C')).toBeVisible();
  });

  test('Live tiles show "No recent data" after 10 minutes', async ({ page, standIn, openApp }) => {
    await standIn.advance(11 * MINUTE);
    await openApp('live');
    await expect(page.getByText('No recent data', { exact: true })).toHaveCount(3);
    await inspect(page, 'live-stale');
  });

  test('the Dashboard reports a silent site', async ({ page, standIn, openApp }) => {
    await standIn.advance(11 * MINUTE);
    await openApp();
    await expect(page.getByText('Power or internet may be down')).toBeVisible();
    await inspect(page, 'dashboard-outage');
  });

  test('the Dashboard warns when checks are overdue', async ({ page, standIn, openApp }) => {
    standIn.clock.jumpTo(START + 12 * MINUTE);
    await openApp();
    await expect(page.getByText('Checks are overdue')).toBeVisible();
  });
});

test('Ways to save shows what a compressor that never stops costs', async ({
  page,
  business,
  openApp,
}) => {
  const units = [unit('Dairy fridge', 'chilled_fridge')];
  const faults = [{ kind: 'never_stops', from: START - 3 * DAY }];
  await business.setTariff();
  await business.addAppliance(units[0].appliance);
  await business.feed(
    createKitchen({ units, faults, startAt: START - 20 * DAY }).readingsUntil(START, 15 * MINUTE),
  );

  await openApp('savings');

  await expect(page.getByText('Dairy fridge is running without a break')).toBeVisible();
  await inspect(page, 'savings-finding');
});

test('a site with 200 appliances can be searched', async ({ page, business, openApp }) => {
  for (let index = 1; index <= 200; index++)
    await business.addAppliance({ name: `${LONG_NAME} ${index}` });
  await openApp();
  await expect(page.getByText('See all 200 appliances')).toBeVisible();
  await inspect(page, 'dashboard-200');

  await openTab(page, 'Appliances');
  await page.getByLabel('Search').fill('cooler 187');

  await expect(onShow(page).getByText(LONG_NAME)).toHaveCount(1);
  await inspect(page, 'appliances-200');
});
