import { parentPort } from 'node:worker_threads';

import type { ImportPreview } from '@turnout/core/imports/preview';
import { Refusal } from '@turnout/core/refusal';

import { previewImport } from '../previewImport';

export type Job = Parameters<typeof previewImport>;

/** An error loses its class on the way between threads, so a refusal travels as data. */
export type Outcome = { preview: ImportPreview } | Pick<Refusal, 'code' | 'params'>;

async function run(job: Job): Promise<Outcome> {
  try {
    return { preview: await previewImport(...job) };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, params: error.params };
    throw error;
  }
}

parentPort?.on('message', async (job: Job) => parentPort?.postMessage(await run(job)));
parentPort?.postMessage('ready');
