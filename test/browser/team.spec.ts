import { DAY } from '@pennyfrost/domain/time';

import { expect, inspect, openTab, test } from './fixtures';
import { press, pressRow } from './signIn';

const LONG_ADDRESS = 'bartholomew.featherstonehaugh@thelongestnamedbakeryinwales.example.com';

test('acceptance 10: a viewer has no edit controls, and a direct write is forbidden', async ({
  page,
  business,
  openApp,
}) => {
  const fridge = await business.addAppliance();
  const viewer = await business.addMember('viewer');
  const edit = page.getByRole('button', { name: /^Edit/ });

  await openApp(`appliances/${fridge.id}`);
  await edit.click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  const editLink = page.url();

  await openApp(`appliances/${fridge.id}`, viewer.email);
  await expect(page.getByRole('heading', { name: 'Dairy fridge' })).toBeVisible();
  await expect(edit).toHaveCount(0);
  await page.goto(editLink);
  await expect(page.getByText('Your role cannot open this')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Save|Delete/ })).toHaveCount(0);

  const answer = await viewer.send('PUT', `/appliances/${fridge.id}`, { ...fridge, name: 'Mine' });
  expect([answer.status, answer.body.error]).toEqual([403, 'forbidden']);
});

test('the owner resends, revokes, changes a role, removes and hands over', async ({
  page,
  standIn,
  business,
  openApp,
}) => {
  await business.owner.post(`/orgs/${business.organisation.id}/members`, {
    email: 'late@example.com',
    role: 'viewer',
  });
  standIn.clock.jumpTo(standIn.clock.now() + 14 * DAY);
  const priya = await business.addMember('viewer', 'priya@example.com');
  await priya.put('/me/devices', { pushToken: 'her-phone' });
  await business.addMember('admin', LONG_ADDRESS);
  await openApp('team');
  await expect(page.getByText('Viewer · Expired')).toBeVisible();
  await inspect(page, 'team');

  await pressRow(page, LONG_ADDRESS);
  await inspect(page, 'team-member');
  await pressRow(page, 'Remove from team');
  await inspect(page, 'team-remove');
  await press(page, 'Remove');
  await expect(page.getByText(LONG_ADDRESS)).toHaveCount(0);

  await pressRow(page, 'late@example.com');
  await pressRow(page, 'Resend invitation');
  await pressRow(page, 'Viewer · Expires 4 Feb');
  await pressRow(page, 'Revoke invitation');
  await press(page, 'Revoke');
  await expect(page.getByText('Invitations', { exact: true })).toBeHidden();

  await pressRow(page, 'Viewer · Notified on 1 device');
  await page.getByRole('radio', { name: 'Admin' }).click();
  await pressRow(page, 'Admin · Notified on 1 device');
  await pressRow(page, 'Hand over ownership');
  await press(page, 'Hand over');
  await expect(page.getByText('Admin (you) · E-mail only')).toBeVisible();
  await expect(page.getByRole('button', { name: 'priya@example.com' })).toHaveCount(0);
  expect((await priya.get('/me')).memberships[0].role).toBe('owner');
});

test('a member who is removed loses the screens at their next request', async ({
  page,
  business,
  openApp,
  allowConsoleError,
}) => {
  const viewer = await business.addMember('viewer');
  await openApp('settings', viewer.email);
  await expect(page.getByText('This device', { exact: true })).toBeVisible();

  allowConsoleError(/status of 404/);
  await business.owner.delete(`/members/${(await viewer.get('/me')).memberships[0].id}`);
  await openTab(page, 'Team');
  await expect(page.getByText('Welcome to Pennyfrost')).toBeVisible();
  await expect(page.getByText('Corner Café')).toHaveCount(0);
});
