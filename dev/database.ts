import { randomUUID } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/pennyfrost_dev';

export const configuredDatabaseUrl = (): string => process.env.DATABASE_URL || LOCAL_DATABASE_URL;

/** The address of another database on the same server. */
export function siblingUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement from the server's maintenance database, which exists when ours does not. */
export async function administer(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = new Client({ connectionString: siblingUrl(databaseUrl, 'postgres') });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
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
