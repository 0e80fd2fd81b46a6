import { userInfo } from 'node:os';

import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

async function administer(statement: string, values: string[] = []) {
  const client = new pg.Client(SERVER_URL);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL cannot be reached (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  return client.query(statement, values).finally(() => client.end());
}

/** Creates a database on the PostgreSQL server unless it is there, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (!rowCount) await administer(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  return Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
