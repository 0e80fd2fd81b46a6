import type pg from 'pg';

import type { AccessCheck } from './auth/checkAccess';
import type { Settings } from './config/settings';
import type { Database } from './db/database';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { Stores } from './premium/stores';
import type { TeamSignals } from './teamData/teamSignals';
import type { TeamWriter } from './teamData/teamWriter';

export type Dependencies = {
  settings: Settings;
  /** The time as an ISO instant. Nothing else on the server reads a clock. */
  clock: () => string;
  pool: pg.Pool;
  db: Database;
  checkAccess: AccessCheck;
  teams: TeamWriter;
  signals: TeamSignals;
  jobs: JobQueue;
  mailer: Mailer;
  stores: Stores;
};
