import { createSmtpMailer } from '~server/common/mail';
import { startSmtpInbox } from '~dev/harness/smtpInbox';

import { expect, inspect, test } from './fixtures';
import { press, pressRow, signInOnScreen } from './signIn';

let inbox;
test.beforeEach(async () => void (inbox = await startSmtpInbox()));
test.afterEach(() => inbox.stop());

test("an invitation travels by SMTP and ends on the team's Dashboard", async ({
  page,
  browser,
  standIn,
  openApp,
}) => {
  await openApp('team');
  standIn.services.mailer = createSmtpMailer(inbox.url, 'hello@pennyfrost.example');
  await expect(page.getByText('Only you hear about alerts')).toBeVisible();
  await inspect(page, 'team-alone');

  await pressRow(page, 'Invite someone');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('Priya@Example.com');
  await page.getByRole('radio', { name: 'Admin' }).click();
  await inspect(page, 'invite');
  await press(page, 'Send invitation');
  await expect(page.getByText('Admin · Expires 21 Jan')).toBeVisible();

  const [invitation] = inbox.outbox.mail;
  expect(invitation).toMatchObject({
    to: 'priya@example.com',
    subject: 'Join Corner Café on Pennyfrost',
  });

  const hers = await browser.newPage();
  await hers.setContent(invitation.html);
  await inspect(hers, 'invitation-mail');
  await hers.getByRole('link', { name: 'Open Pennyfrost' }).click();
  await signInOnScreen(hers, inbox, 'priya@example.com');
  await expect(hers).toHaveURL(/\/app\/dashboard/);
  await expect(hers.getByRole('button', { name: 'High Street, change site' })).toBeVisible();
  await hers.close();
});
