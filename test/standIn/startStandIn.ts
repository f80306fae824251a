import type { RequestListener } from 'node:http';
import { resolve } from 'node:path';

import { administer, createThrowawayDatabase } from '~dev/database';
import { connectDatabase, migrate } from '~server/common/database';
import { listen } from '~server/common/http';
import { createLog } from '~server/common/log';
import type { Services } from '~server/common/services';
import { readServerOptions } from '~server/common/settings';
import { randomSecret } from '~server/common/tokens';
import { createServer, JOBS } from '~server/createServer';

import { createManualClock, createTimeTravel } from './manualClock';
import { createOutbox } from './outbox';
import { testRoutes } from './routes';

const WEB_ROOT = resolve(__dirname, '../../app/dist/web');

export const NO_RATE_LIMITS: Services['rateLimits'] = { spend: async () => undefined };

async function quickThrowaway() {
  const throwaway = await createThrowawayDatabase();
  await administer(throwaway.url, `ALTER DATABASE ${throwaway.name} SET synchronous_commit = off`);
  return throwaway;
}

interface StandInOptions {
  /** A database to use and leave, in place of a throwaway one. */
  databaseUrl?: string;
  startAt?: number;
  port?: number;
  /** Settings, named as the production server reads them. */
  settings?: Record<string, string>;
  /** Services to use in place of the stand-in's own. */
  replace?(services: Services): Partial<Services>;
}

/** The real server on loopback, with a manual clock, an outbox and a database of its own. */
export async function startStandIn(options: StandInOptions = {}) {
  const { startAt = Date.now(), port = 0, databaseUrl, settings, replace } = options;
  const store = databaseUrl ? { url: databaseUrl, drop: undefined } : await quickThrowaway();

  // The app needs its own address, which is known only once the port is taken.
  let serve: (app: RequestListener) => void = () => undefined;
  const ready = new Promise<RequestListener>((done) => (serve = done));
  const listener = await listen(
    (request, response) => void ready.then((app) => app(request, response)),
    '127.0.0.1',
    port,
  );
  // Passkeys need a name rather than an IP address.
  const publicUrl = `http://localhost:${listener.port}`;

  const { outbox, mailer, push } = createOutbox();
  const clock = createManualClock(startAt);
  const usual: Services = {
    database: connectDatabase(store.url),
    clock,
    mailer,
    push,
    rateLimits: NO_RATE_LIMITS,
    log: createLog('warn'),
    options: readServerOptions({
      TOKEN_SECRET: randomSecret(),
      PUBLIC_URL: publicUrl,
      // Checks run only when the clock is advanced, so never between the posts of one upload.
      BACKLOG_GRACE_SECONDS: '0',
      ...settings,
    }),
  };
  const services = { ...usual, ...replace?.(usual) };
  await migrate(services.database);

  const advanceTo = createTimeTravel(services, clock, JOBS);
  const app = createServer(services, { webRoot: WEB_ROOT, routes: testRoutes(outbox, advanceTo) });
  serve(app);

  return {
    url: `http://127.0.0.1:${listener.port}`,
    publicUrl,
    databaseUrl: store.url,
    app,
    services,
    clock,
    outbox,
    advanceTo,
    /** With no span, runs only what is already due. */
    advance: (span = 0) => advanceTo(clock.now() + span),
    async stop() {
      await listener.close();
      await services.database.close();
      await store.drop?.();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
