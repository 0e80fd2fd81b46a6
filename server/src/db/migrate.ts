import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import type pg from 'pg';

export async function migrate(pool: pg.Pool): Promise<void> {
  const dbClient = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `the database at DATABASE_URL cannot be reached (${error.message || error.code})`,
    );
  });
  try {
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('../../db/migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      // Several processes may start at once.
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
}
