import { readSettings } from '~server/common/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://pennyfrost@db.example/pennyfrost',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Pennyfrost <alerts@example.com>',
  TOKEN_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://fridges.example/',
};

test('listens on loopback, trusts no proxy and keeps every reading unless told otherwise', () => {
  expect(readSettings({ ...REQUIRED, PORT: '', READING_RETENTION_MONTHS: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    publicUrl: 'https://fridges.example',
    trustedProxies: [],
    corsOrigins: [],
    readingRetentionMonths: undefined,
  });
});

test.each(Object.keys(REQUIRED))('names %s when nothing is set', (name) => {
  expect(() => readSettings({})).toThrow(name);
});

test('refuses a short secret without repeating it', () => {
  const read = () => readSettings({ ...REQUIRED, TOKEN_SECRET: 'hunter2' });
  expect(read).toThrow('at least 32');
  expect(read).not.toThrow('hunter2');
});

test('waits 3 seconds for the rest of a backlog by default', () => {
  expect(readSettings(REQUIRED).backlogGraceMs).toBe(3000);
});
