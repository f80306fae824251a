import { once } from 'node:events';
import { resolve } from 'node:path';

import { SECOND } from '@pennyfrost/domain/time';

import { retryUntilSuccess, startHarness } from '~dev/harness';

import { startTcpProxy } from './tcpProxy';

const ENTRY_PATH = resolve(__dirname, 'offsetClockServer.ts');

/** At most the shortest job period; a server treats a longer gap as its own downtime. */
const CLOCK_STEP_MS = 30 * SECOND;

/** Production servers as child processes, with TCP proxies to PostgreSQL and SMTP and an adjustable clock. */
async function startDeployment() {
  const harness = await startHarness();
  const { database } = harness;
  const databaseProxy = await startTcpProxy(harness.settings.DATABASE_URL, 5432);
  const smtpProxy = await startTcpProxy(harness.settings.SMTP_URL);
  const listRunningServers = () => harness.servers.filter(({ child }) => !child.killed);
  const activeLocks = new Set<() => Promise<void>>();
  let clockOffsetMs = 0;

  /** graphile-worker uses the database clock, which has no offset, so due jobs are re-enqueued. */
  async function releaseDueJobs() {
    await database.query(
      `SELECT graphile_worker.add_job(task_identifier, job_key => key) FROM graphile_worker.jobs
       WHERE locked_at IS NULL AND key IS NOT NULL AND run_at BETWEEN now() AND $shifted`,
      { shifted: new Date(Date.now() + clockOffsetMs) },
    );
  }

  /** Moves the clock in one jump, and does not wait for the jobs that fall due. */
  async function jumpClock(durationMs: number) {
    clockOffsetMs += durationMs;
    await Promise.all(
      listRunningServers().map(({ child }) => child.send(clockOffsetMs) && once(child, 'message')),
    );
    await releaseDueJobs();
  }

  return {
    ...harness,
    databaseProxy,
    smtpProxy,
    listRunningServers,
    jumpClock,
    now: () => Date.now() + clockOffsetMs,

    startServer: () =>
      harness.startServer(ENTRY_PATH, {
        env: {
          DATABASE_URL: databaseProxy.url,
          SMTP_URL: smtpProxy.url,
          CLOCK_OFFSET_MS: String(clockOffsetMs),
        },
      }),

    /** Advances the clock in steps, waiting for the scheduled jobs of each step. */
    async advanceClock(durationMs = CLOCK_STEP_MS) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
        const [{ since }] = await database.query('SELECT now() AS since');
        await jumpClock(CLOCK_STEP_MS);
        await retryUntilSuccess(async () => {
          const unfinished = await database.query(
            'SELECT key FROM graphile_worker.jobs WHERE run_at BETWEEN $since AND now()',
            { since },
          );
          expect(unfinished).toEqual([]);
        });
      }
    },

    /** Blocks writes to `table`, which suspends a server at a known query. */
    async lockTable(table: string) {
      const transaction = await database.sequelize.transaction();
      await database.sequelize.query(`LOCK ${table} IN EXCLUSIVE MODE`, { transaction });
      async function release() {
        if (activeLocks.delete(release)) await transaction.commit();
      }
      activeLocks.add(release);
      const listBlockedQueries = () =>
        database.query(
          `SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
           WHERE datname = current_database() AND relation = $table::regclass AND NOT granted`,
          { table },
        );
      return {
        release,
        waitForBlockedQuery: () =>
          retryUntilSuccess(async () => expect(await listBlockedQueries()).not.toEqual([])),
      };
    },

    async stop() {
      const crashed = listRunningServers().filter(({ child }) => child.exitCode !== null);
      await Promise.all([...activeLocks].map((release) => release()));
      await harness.stop();
      databaseProxy.close();
      smtpProxy.close();
      expect(crashed).toHaveLength(0);
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** Starts a deployment before each test in the file, and assigns it to the returned object. */
export function setUpDeploymentPerTest() {
  const deployment = {} as Deployment;
  beforeEach(async () => {
    Object.assign(deployment, await startDeployment());
  });
  afterEach(() => deployment.stop());
  return deployment;
}
