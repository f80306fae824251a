import { randomUUID } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

import { PlainError } from './command';

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/pennyfrost_dev';

export const configuredDatabaseUrl = (): string => process.env.DATABASE_URL || LOCAL_DATABASE_URL;

/** The address of another database on the same server. */
function siblingUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function connect(databaseUrl: string): Promise<Client> {
  try {
    const connectionString = siblingUrl(databaseUrl, 'postgres');
    const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (error) {
    const cause = (error instanceof Error && error.message) || 'connection refused';
    throw new PlainError(
      `Cannot reach PostgreSQL (${cause}): set DATABASE_URL to postgres://user:password@host:5432/pennyfrost_dev`,
    );
  }
}

/** Runs a statement from the server's maintenance database, which exists when ours does not. */
export async function administer(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = await connect(databaseUrl);
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { rows } = await administer(databaseUrl, 'SELECT datname FROM pg_database');
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!name) throw new PlainError('End DATABASE_URL with a database name, such as /pennyfrost_dev');
  if (rows.some(({ datname }) => datname === name)) return;
  await administer(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

export async function createThrowawayDatabase(serverUrl = configuredDatabaseUrl()) {
  const name = `pennyfrost_throwaway_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  return {
    name,
    url: siblingUrl(serverUrl, name),
    async drop() {
      await administer(serverUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
    },
  };
}
