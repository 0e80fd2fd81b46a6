import { SECOND } from '@turnout/core/time/instants';

import { buildApp } from './app';
import { createAccessCheck } from './auth/checkAccess';
import type { Settings } from './config/settings';
import { createDatabase, createPool } from './db/database';
import { migrate } from './db/migrate';
import type { Dependencies } from './dependencies';
import { createJobQueue } from './jobs/jobQueue';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createTeamSignals } from './teamData/teamSignals';
import { createTeamWriter } from './teamData/teamWriter';

type HandedIn = Pick<Dependencies, 'stores'> & Partial<Pick<Dependencies, 'clock'>>;

// For requests that are under way at a stop. A phone that lost its signal halfway never finishes one.
const STOP_GRACE = 5 * SECOND;

/** Migrates the database, then serves HTTP and runs jobs until stopped. */
export async function startServer(
  settings: Settings,
  { stores, clock = () => new Date().toISOString() }: HandedIn,
) {
  const log = createLogger(settings);
  const warn = (error: Error) => log.warn(error);
  const pool = createPool(settings.DATABASE_URL, warn);
  await migrate(pool);

  const db = createDatabase(pool);
  const signals = await createTeamSignals(pool, warn);
  const jobs = createJobQueue(pool);
  const dependencies = {
    settings,
    clock,
    stores,
    pool,
    db,
    signals,
    jobs,
    checkAccess: createAccessCheck(pool, clock),
    teams: createTeamWriter(db, signals),
    mailer: createSmtpMailer(settings),
  };
  const api = await buildApp(dependencies, log);
  await jobs.start(log);
  const url = await api.listen({ host: settings.HOST, port: settings.PORT });

  async function stop() {
    signals.close();
    const cutOff = setTimeout(() => api.server.closeAllConnections(), STOP_GRACE);
    await Promise.all([api.close(), jobs.stop()]);
    clearTimeout(cutOff);
    await pool.end();
  }
  return { url, dependencies, stop };
}
