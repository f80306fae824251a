import { resolve } from 'node:path';

import { ConnectionError } from 'sequelize';

import { connectDatabase } from './common/database';
import { createLog } from './common/log';
import { createSmtpMailer } from './common/mail';
import { loadPushSender } from './common/push';
import { createRateLimits } from './common/rateLimit';
import type { Clock } from './common/services';
import { readSettings, SettingsError } from './common/settings';
import { startServer } from './startServer';

const WEB_ROOT = resolve(__dirname, '../../app/dist/web');

async function serve(clock: Clock) {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, HOST, PORT, PUSH_SENDER, LOG_LEVEL, ...options } =
    readSettings(process.env);
  const database = connectDatabase(DATABASE_URL);
  const log = createLog(LOG_LEVEL);

  const server = await startServer(
    {
      database,
      clock,
      mailer: createSmtpMailer(SMTP_URL, MAIL_FROM),
      push: PUSH_SENDER ? await loadPushSender(PUSH_SENDER) : null,
      rateLimits: createRateLimits(database),
      log,
      options,
    },
    { databaseUrl: DATABASE_URL, host: HOST, port: PORT, webRoot: WEB_ROOT },
  );
  // The listeners stay on, because npm passes along a signal that the terminal has already sent.
  const signalled = new Promise((stop) =>
    ['SIGTERM', 'SIGINT'].map((name) => process.on(name, stop)),
  );
  log.info({ host: HOST, port: server.port }, 'Listening');

  await signalled;
  log.info('Draining');
  await server.close();
}

function explain(error: unknown): unknown {
  if (error instanceof ConnectionError) return `DATABASE_URL cannot be reached: ${error.message}`;
  return error instanceof SettingsError ? error.message : error;
}

/** Serves until signalled, then exits outright: a push sender may be holding a connection open. */
export function runProduction(clock: Clock): void {
  serve(clock).then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(explain(error));
      process.exit(1);
    },
  );
}
