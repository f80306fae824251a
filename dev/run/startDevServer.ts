import { connectDatabase } from '~server/common/database';
import { createLog } from '~server/common/log';
import type { Services } from '~server/common/services';
import { readServerOptions } from '~server/common/settings';
import { randomSecret } from '~server/common/tokens';
import { startServer } from '~server/startServer';
import { NO_RATE_LIMITS } from '~test/standIn';

import type { SiteKitchen } from '../seed';
import { API_PORT, APP_URL, LOOPBACK } from './addresses';
import { createCollectedPush } from './collectedPush';
import { faultRoute } from './faultRoute';
import { printedMail } from './printedMail';

/** The real server on the real clock, handed mail and push that go to the terminal. */
export function startDevServer(databaseUrl: string, kitchens: SiteKitchen[]) {
  const push = createCollectedPush();
  const services: Services = {
    database: connectDatabase(databaseUrl),
    clock: { now: Date.now },
    mailer: printedMail,
    push: push.sender,
    rateLimits: NO_RATE_LIMITS,
    log: createLog('warn'),
    options: readServerOptions({
      TOKEN_SECRET: randomSecret(),
      PUBLIC_URL: APP_URL,
      CORS_ORIGINS: APP_URL,
    }),
  };
  const routes = [push.collection, faultRoute(kitchens)];
  return startServer(services, { databaseUrl, host: LOOPBACK, port: API_PORT, routes });
}
