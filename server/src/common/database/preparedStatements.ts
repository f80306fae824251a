import pg from 'pg';

/**
 * Marks SQL to run as a named prepared statement, which skips planning on later calls. Only
 * constant SQL may have it, because each connection keeps its prepared statements until it closes.
 */
export const PREPARE_MARKER = '/* prepared */';

const statementNames = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

class PreparingClient extends pg.Client {
  // The return type is `never` so that one signature satisfies all of pg's overloads.
  override query(sql: unknown, ...args: unknown[]): never {
    const isMarked = typeof sql === 'string' && sql.startsWith(PREPARE_MARKER);
    const config = isMarked ? { name: getStatementName(sql), text: sql } : sql;
    return Reflect.apply(super.query, this, [config, ...args]) as never;
  }
}

/** Sequelize's `dialectModule`: it has no option of its own for naming a statement. */
export const pgWithPreparedStatements = { ...pg, Client: PreparingClient };
