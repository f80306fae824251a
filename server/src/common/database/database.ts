import { QueryTypes, Sequelize, type Transaction } from 'sequelize';

import { SECOND } from '@pennyfrost/domain/time';

import { defineModels, type Models } from './models';
import { pgWithPreparedStatements, PREPARE_MARKER } from './preparedStatements';

export interface Database {
  sequelize: Sequelize;
  models: Models;
  /** Runs `sql` as a prepared statement. Pass every value in `bind`, as a `$name` parameter. */
  query<Row extends object>(
    sql: string,
    bind?: Record<string, unknown>,
    transaction?: Transaction,
  ): Promise<Row[]>;
  transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Waits for named locks, shared by every server, and holds them until the transaction ends. */
  lock(names: string | string[], transaction: Transaction): Promise<void>;
  close(): Promise<void>;
}

const POOL_SIZE = 16;

export function connectDatabase(url: string): Database {
  const sequelize = new Sequelize(url, {
    dialectModule: pgWithPreparedStatements,
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: POOL_SIZE, acquire: 8 * SECOND, idle: 60 * SECOND },
    dialectOptions: {
      application_name: 'pennyfrost',
      keepAlive: true,
      connectionTimeoutMillis: 5 * SECOND,
      // Compiling these short queries costs far more than running them.
      options: '-c jit=off',
    },
  });

  const query: Database['query'] = (sql, bind, transaction) =>
    sequelize.query(PREPARE_MARKER + sql, {
      bind,
      transaction,
      type: QueryTypes.SELECT,
      raw: true,
    });

  return {
    sequelize,
    models: defineModels(sequelize),
    query,
    transaction: (work) => sequelize.transaction(work),
    async lock(names, transaction) {
      // Always in one order, so that two takers never wait on each other.
      await query(
        'SELECT count(pg_advisory_xact_lock(hashtextextended(name, 0))) FROM unnest($names::text[]) name',
        { names: [...new Set([names].flat())].sort() },
        transaction,
      );
    },
    close: () => sequelize.close(),
  };
}
