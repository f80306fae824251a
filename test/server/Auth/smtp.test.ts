import { createSmtpMailer } from '~server/common/mail';
import { findLatestCode } from '~dev/client';
import { createBusiness, createClient, signIn, standInPerTest } from '~test/support';
import { startSmtpInbox } from '~dev/harness/smtpInbox';

let inbox;
beforeEach(async () => void (inbox = await startSmtpInbox()));
afterEach(() => inbox.stop());

const standIn = standInPerTest({
  replace: () => ({ mailer: createSmtpMailer(inbox.url, 'Pennyfrost <hello@fridges.example>') }),
});
const overSmtp = () => ({ ...standIn, outbox: inbox.outbox });

test('a code arrives in text and HTML, and signs in', async () => {
  const sam = await signIn(overSmtp(), 'sam@example.com');
  expect((await sam.get('/me')).user.email).toBe('sam@example.com');
  expect(inbox.outbox.mail).toEqual([
    {
      to: 'sam@example.com',
      from: 'hello@fridges.example',
      subject: 'Your Pennyfrost sign-in code',
      text: expect.stringContaining('10 minutes'),
      html: expect.stringContaining(`>${findLatestCode(inbox, sam.email)}<`),
    },
  ]);
});

test("an organisation's name stays text in an invitation", async () => {
  const { owner, organisation } = await createBusiness(overSmtp(), { name: '<b>Fish</b> & Café' });
  await owner.post(`/orgs/${organisation.id}/members`, {
    email: 'kim@example.com',
    role: 'viewer',
  });

  const { subject, html } = inbox.outbox.mail.at(-1);
  expect(subject).toBe('Join <b>Fish</b> & Café on Pennyfrost');
  expect(html).toContain('&lt;b&gt;Fish&lt;/b&gt; &amp; Café');
  expect(html).not.toContain('<b>');
});

test('an invitation that the mail server refuses is reported, and not kept', async () => {
  const { owner, organisation } = await createBusiness(overSmtp());
  const path = `/orgs/${organisation.id}/members`;
  const { status, body } = await owner.send('POST', path, {
    email: 'unknown@example.com',
    role: 'admin',
  });
  expect([status, body.message]).toEqual([503, expect.stringContaining('could not be sent')]);
  expect((await owner.get(path)).members).toHaveLength(1);
});

test('with the mail server down, asking for a code says so', async () => {
  await inbox.stop();
  const answer = await createClient(standIn.url).send('POST', '/auth/code', {
    email: 'sam@example.com',
  });
  expect([answer.status, answer.body.error]).toEqual([503, 'unavailable']);
});
