import { migrate } from './common/database';
import { listen, type Listener } from './common/http';
import { startJobs } from './common/jobs';
import type { Services } from './common/services';
import { createServer, JOBS, type Additions } from './createServer';

interface Placement extends Additions {
  databaseUrl: string;
  host: string;
  port: number;
}

/** Migrates, starts the jobs and listens. Closing drains requests first, then jobs. */
export async function startServer(
  services: Services,
  { databaseUrl, host, port, ...additions }: Placement,
): Promise<Listener> {
  await migrate(services.database);
  const stopJobs = await startJobs(services, JOBS, databaseUrl);
  const listener = await listen(createServer(services, additions), host, port);
  return {
    port: listener.port,
    async close() {
      await listener.close();
      await stopJobs();
      await services.database.close();
    },
  };
}
