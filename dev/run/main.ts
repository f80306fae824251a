import { listen } from '~server/common/http';
import { startStandIn } from '~test/standIn';

import { PlainError, runCommand } from '../command';
import { configuredDatabaseUrl, createDatabaseIfMissing } from '../database';
import { bringUpToDate, LOGINS } from '../seed';
import { API_PORT, API_URL, APP_PORT, APP_URL, LOOPBACK } from './addresses';
import { keepPosting } from './keepPosting';
import { serveApp } from './serveApp';
import { startDevServer } from './startDevServer';

const WELCOME = `
Pennyfrost is running. Ctrl-C stops it.

  App      ${APP_URL}
  Server   ${API_URL}
  Sign in  ${Object.values(LOGINS).join(', ')} (each code is printed here)
  Faults   npm run fault -- door_open, then npm run fault -- fix
`;

async function requireFreePort(port: number, setting: string): Promise<void> {
  const listener = await listen(() => undefined, LOOPBACK, port).catch(() => {
    throw new PlainError(`Port ${port} is not free: stop what is using it, or set ${setting}.`);
  });
  await listener.close();
}

runCommand(async (stopped) => {
  const databaseUrl = configuredDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await requireFreePort(API_PORT, 'PORT');
  await requireFreePort(APP_PORT, 'APP_PORT');

  console.log("Bringing the sample business's history up to date…");
  const standIn = await startStandIn({ databaseUrl });
  const kitchens = await bringUpToDate(standIn, stopped).finally(standIn.stop);

  const server = await startDevServer(databaseUrl, kitchens);
  stopped.throwIfAborted();
  console.log(WELCOME);
  await Promise.all([serveApp(stopped), ...kitchens.map((site) => keepPosting(site, stopped))]);
  await server.close();
});
