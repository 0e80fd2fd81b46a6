import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { ImportPreview } from '@turnout/core/imports/preview';
import { refuse } from '@turnout/core/refusal';
import { SECOND } from '@turnout/core/time/instants';

import type { Job, Outcome } from './worker';

// The rules of a made-up time zone can keep ical.js searching for ever.
const DEADLINE = 20 * SECOND;
const MAX_WAITING = 20;

async function startWorker(): Promise<Worker> {
  const worker = new Worker(new URL('./start.js', import.meta.url), { execArgv: [] });
  await once(worker, 'message');
  return worker;
}

/** Reads files one at a time on a thread of their own, since a large one would hold up every poll. */
export function createPreviewThread(deadline = DEADLINE) {
  let worker: Worker | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  async function run(job: Job): Promise<Outcome> {
    worker ??= await startWorker();
    const signal = AbortSignal.timeout(deadline);
    try {
      worker.postMessage(job);
      const [outcome] = await once(worker, 'message', { signal });
      return outcome;
    } catch (error) {
      await worker.terminate();
      worker = undefined;
      if (signal.aborted) refuse('file_damaged');
      throw error;
    }
  }

  return {
    async preview(...job: Job): Promise<ImportPreview> {
      if (waiting >= MAX_WAITING) refuse('try_again');
      waiting++;
      const turn = lastTurn.then(() => run(job)).finally(() => waiting--);
      lastTurn = turn.catch(() => {});
      const outcome = await turn;
      return 'preview' in outcome ? outcome.preview : refuse(outcome.code, outcome.params);
    },

    async stop() {
      await lastTurn;
      await worker?.terminate();
    },
  };
}
