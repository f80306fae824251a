import { resolve } from 'node:path';

import { connectDatabase } from '~server/common/database';
import { randomSecret } from '~server/common/tokens';

import { createThrowawayDatabase } from '../database';
import { startPushServer } from './pushServer';
import { startSmtpInbox } from './smtpInbox';
import { startProcess, type ProcessOptions, type ServerProcess } from './startProcess';

/** Starts the production server's dependencies on loopback: a database, SMTP and a push server. */
export async function startHarness() {
  const temporaryDatabase = await createThrowawayDatabase();
  const database = connectDatabase(temporaryDatabase.url);
  const smtp = await startSmtpInbox();
  const pushServer = await startPushServer();
  const servers: ServerProcess[] = [];
  const settings = {
    DATABASE_URL: temporaryDatabase.url,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'pennyfrost@example.com',
    TOKEN_SECRET: randomSecret(),
    PUBLIC_URL: 'http://localhost',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    PUSH_SENDER: resolve(__dirname, 'pushSender.mjs'),
    PUSH_SERVER_URL: pushServer.url,
  };

  return {
    settings,
    database,
    outbox: smtp.outbox,
    pushServer,
    servers,
    async startServer(entryPath: string, { env, execArgv }: ProcessOptions = {}) {
      const server = await startProcess(entryPath, { env: { ...settings, ...env }, execArgv });
      servers.push(server);
      return server;
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await Promise.all([
        smtp.stop(),
        pushServer.stop(),
        temporaryDatabase.drop(),
        database.close(),
      ]);
    },
  };
}
