import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Job,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';

import type { Database } from '../db/database';

/** A job with the `key` of one that is still waiting replaces it. A bulk job lets others go first. */
type JobOptions = { key?: string; delaySeconds?: number; isBulk?: boolean };

/** Adds jobs in one statement. Given a transaction, they exist only if that commits. */
export async function addJobs(
  db: Database,
  name: string,
  jobs: { payload: unknown; key?: string }[],
  { delaySeconds = 0, isBulk = false }: Omit<JobOptions, 'key'> = {},
) {
  // The spec's fields: task, payload, queue, time, attempts, key, priority and flags.
  // In the order of their keys, so that two callers cannot deadlock.
  await sql`SELECT FROM graphile_worker.add_jobs(ARRAY(
    SELECT (${name}::text, payload, NULL, now() + make_interval(secs => ${delaySeconds}), NULL,
      key, ${Number(isBulk)}::int, NULL)::graphile_worker.job_spec
    FROM json_to_recordset(${JSON.stringify(jobs)}) AS given(payload json, key text)
    ORDER BY key))`.execute(db);
}

export function addJob(
  db: Database,
  name: string,
  payload: unknown = {},
  { key, ...options }: JobOptions = {},
) {
  return addJobs(db, name, [{ payload, key }], options);
}

/** A job that has run out of attempts stays for a week, to be looked into. */
function dropDeadJobs(pool: pg.Pool) {
  return pool.query(`SELECT FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs
    WHERE attempts >= max_attempts AND updated_at < now() - interval '7 days'))`);
}

const RESTART_MS = 1000;

const loggerOver = (log: FastifyBaseLogger) =>
  new Logger(() => (level, message, meta = {}) => {
    if (level !== 'error') return;
    // The library's own message about a failed job has the whole stack in it.
    const { job, error: err } = meta as { job?: Job; error?: unknown };
    if (job) log.error({ err, job: job.task_identifier, attempt: job.attempts }, 'job failed');
    else log.error(message);
  });

/** Durable jobs in PostgreSQL. Each runs in one process, and again with backoff if it throws. */
export function createJobQueue(pool: pg.Pool) {
  const taskList: TaskList = {};
  const recurring: CronItem[] = [];
  let runner: Runner | undefined;
  let isStopped = false;

  function define<Payload>(name: string, work: (payload: Payload) => Promise<unknown>) {
    taskList[name] = async payload => void (await work(payload as Payload));
    return (db: Database, payload: Payload, options?: JobOptions) =>
      addJob(db, name, payload, options);
  }

  /** `cron` is in UTC. */
  function repeat(name: string, cron: string, work: () => Promise<unknown>) {
    define(name, work);
    recurring.push({ task: name, match: cron, options: { maxAttempts: 3, jobKey: name } });
  }
  repeat('dropDeadJobs', '50 3 * * *', () => dropDeadJobs(pool));

  async function start(log: FastifyBaseLogger) {
    runner = await run({
      pgPool: pool,
      taskList,
      parsedCronItems: parseCronItems(recurring),
      concurrency: 4,
      noHandleSignals: true,
      logger: loggerOver(log),
      // Unbatched, failing to record a job's outcome is a rejection that ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    // Batched, that failure ends only the runner, which is then started again.
    const startLater = () => {
      runner = undefined;
      setTimeout(() => isStopped || start(log).catch(startLater), RESTART_MS).unref();
    };
    runner.promise.then(startLater, startLater);
  }

  return {
    /** Returns the function that adds such a job. */
    define,

    repeat,

    start,

    async stop() {
      isStopped = true;
      await runner?.stop();
    },
  };
}

export type JobQueue = ReturnType<typeof createJobQueue>;
