import { Umzug } from 'umzug';

import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** One transaction under a lock: a crash leaves nothing half done, and two servers take turns. */
export async function migrate(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    const run = (sql: string) => database.sequelize.query(sql, { transaction });
    const log = (sql: string, name?: string) =>
      database.query<{ name: string }>(sql, { name }, transaction);

    await database.lock('migrations', transaction);
    await run('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    await new Umzug({
      migrations: Object.entries(MIGRATIONS).map(([name, sql]) => ({ name, up: () => run(sql) })),
      storage: {
        executed: async () => (await log('SELECT name FROM migrations')).map(({ name }) => name),
        logMigration: async ({ name }) => {
          await log('INSERT INTO migrations VALUES ($name)', name);
        },
        unlogMigration: async ({ name }) => {
          await log('DELETE FROM migrations WHERE name = $name', name);
        },
      },
      logger: undefined,
    }).up();
  });
}
