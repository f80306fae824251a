import { DAY } from '@pennyfrost/domain/time';

import { findLatestCode } from '~dev/client';

import { expect, inspect, onShow, openTab, test } from './fixtures';
import { askForCode, enterCode, press, pressRow, signInOnScreen } from './signIn';

const dashboard = (page) => page.getByText('Add your first appliance').first();

async function signOut(page) {
  await openTab(page, 'Settings');
  await Promise.all([page.waitForResponse('**/auth/sign-out'), pressRow(page, 'Sign out')]);
}

test('acceptance 1: a new organisation shows "Add your first appliance" and "Set tariff"', async ({
  page,
  standIn,
}) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Use a passkey' })).toBeVisible();
  await inspect(page, 'sign-in');
  await askForCode(page, 'Sam@Example.com ');
  await inspect(page, 'sign-in-code');
  await enterCode(page, findLatestCode(standIn, 'sam@example.com'));

  await page.getByRole('textbox', { name: 'Organisation name' }).fill('Corner Café');
  await page.getByRole('textbox', { name: 'First site name' }).fill('High Street');
  await inspect(page, 'create-organisation');
  await press(page, 'Create organisation');
  await expect(page).toHaveURL(/\/app\/tariff/);

  await openTab(page, 'Dashboard');
  await expect(dashboard(page)).toBeVisible();
  await expect(onShow(page).getByText('Set tariff').first()).toBeVisible();
  await inspect(page, 'first-dashboard');
});

test('a failure keeps what was typed, and a new code replaces a wrong one', async ({
  page,
  standIn,
  business,
  allowConsoleError,
}) => {
  const { email } = business.owner;
  const address = page.getByRole('textbox', { name: 'E-mail address' });
  allowConsoleError(/ERR_FAILED/);
  await page.goto('/app/');
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await address.fill(email);
  await press(page, 'Send code');
  await expect(page.getByText('Cannot reach Pennyfrost')).toBeVisible();
  await expect(address).toHaveValue(email);

  await askForCode(page, email);
  await enterCode(page, findLatestCode(standIn, email) === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await inspect(page, 'sign-in-wrong-code');

  await press(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterCode(page, findLatestCode(standIn, email).replace(/^\d{3}/, '$& '));
  await expect(dashboard(page)).toBeVisible();
});

test('a session lives in an HttpOnly cookie, outlasts a reload and ends at sign-out', async ({
  page,
  context,
  standIn,
  business,
}) => {
  await page.goto('/app/');
  await signInOnScreen(page, standIn, business.owner.email);
  await expect(dashboard(page)).toBeVisible();
  const [cookie] = await context.cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict', path: '/auth' });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(cookie.value);

  standIn.clock.jumpTo(standIn.clock.now() + DAY);
  await page.reload();
  await expect(dashboard(page)).toBeVisible();

  await signOut(page);
  await expect.poll(() => context.cookies()).toEqual([]);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Corner Café');
});

test('a passkey is offered after a code, signs in, and stops working once removed', async ({
  page,
  context,
  standIn,
  business,
}) => {
  const chromium = await context.newCDPSession(page);
  await chromium.send('WebAuthn.enable');
  await chromium.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto('/app/');
  await signInOnScreen(page, standIn, business.owner.email);
  await expect(page.getByText('Skip the code next time')).toBeVisible();
  await press(page, 'Add a passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();
  await expect(page.getByText('Skip the code next time')).toBeHidden();

  await signOut(page);
  const mailsBefore = standIn.outbox.mail.length;
  await press(page, 'Use a passkey');
  await expect(dashboard(page)).toBeVisible();
  expect(standIn.outbox.mail).toHaveLength(mailsBefore);

  await openTab(page, 'Settings');
  await pressRow(page, 'Add a passkey');
  await expect(page.getByText('This device already has your passkey')).toBeVisible();
  await pressRow(page, 'Last used 09:00');
  await inspect(page, 'remove-passkey');
  await press(page, 'Remove');
  await expect(page.getByText('Last used 09:00')).toBeHidden();

  await signOut(page);
  await press(page, 'Use a passkey');
  await expect(page.getByText('That passkey was not accepted')).toBeVisible();
});
