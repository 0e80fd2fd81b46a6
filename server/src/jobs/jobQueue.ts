import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';

import type { Database } from '../db/database';

/** A job with the `key` of one that is still waiting replaces it. */
type JobOptions = { key?: string; delaySeconds?: number };

/** Adds a job. Given a transaction, the job exists only if that commits. */
export async function addJob(
  db: Database,
  name: string,
  payload: unknown = {},
  { key, delaySeconds = 0 }: JobOptions = {},
) {
  await sql`SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)},
    job_key := ${key ?? null}, run_at := now() + make_interval(secs => ${delaySeconds}))`.execute(
    db,
  );
}

/** Durable jobs in PostgreSQL. Each runs in one process, and again with backoff if it throws. */
export function createJobQueue(pool: pg.Pool) {
  const taskList: TaskList = {};
  const recurring: CronItem[] = [];
  let runner: Runner | undefined;

  function define<Payload>(name: string, work: (payload: Payload) => Promise<unknown>) {
    taskList[name] = async payload => void (await work(payload as Payload));
    return (db: Database, payload: Payload, options?: JobOptions) =>
      addJob(db, name, payload, options);
  }

  return {
    /** Returns the function that adds such a job. */
    define,

    /** `cron` is in UTC. */
    repeat(name: string, cron: string, work: () => Promise<unknown>) {
      define(name, work);
      recurring.push({ task: name, match: cron, options: { maxAttempts: 3, jobKey: name } });
    },

    async start(log: FastifyBaseLogger) {
      const logger = new Logger(() => (level, message) => {
        if (level === 'error') log.error(message);
      });
      runner = await run({
        pgPool: pool,
        taskList,
        parsedCronItems: parseCronItems(recurring),
        concurrency: 4,
        noHandleSignals: true,
        logger,
      });
    },

    async stop() {
      await runner?.stop();
    },
  };
}

export type JobQueue = ReturnType<typeof createJobQueue>;
