import type { Draft } from '@data/sync/writer';
import { useSession } from '@ui/shared/hooks/useSession';
import { useQueue, useTeam } from '@ui/shared/hooks/useTeam';
import { useErrorText } from '@ui/shared/i18n/useErrorText';
import { useEffect, useRef, useState } from 'react';

export type SaveProgress = { saved: number; total: number; failure?: string };

const BATCH_SIZE = 10;

/** Queues groups of writes a few at a time, and lets the outbox empty in between. */
export function useBatchedSave(onSaved: () => void) {
  const { sendOutbox, pull } = useSession();
  const teamId = useTeam().id;
  const queue = useQueue();
  const errorText = useErrorText();
  const [progress, setProgress] = useState<SaveProgress>();
  const job = useRef({ groups: [] as Draft[][], saved: 0, isRunning: false });

  // Leaving stops the save. Importing the file again then adds the rest.
  useEffect(() => () => void (job.current.isRunning = false), []);

  const drain = () =>
    sendOutbox()
      .then(() => pull(teamId))
      .then(
        () => true,
        () => false,
      );

  async function run(groups: Draft[][], saved: number) {
    if (job.current.isRunning) return;
    const work = { groups, saved, isRunning: true };
    job.current = work;
    const total = groups.length;
    let isOnline = true;
    try {
      while (work.isRunning && work.saved < total) {
        setProgress({ saved: work.saved, total });
        // Without a connection the batch waits in the outbox, as far as that has room.
        if (isOnline && work.saved > 0) isOnline = await drain();
        const batch = groups.slice(work.saved, work.saved + BATCH_SIZE);
        await queue(...batch.flat());
        work.saved += batch.length;
      }
      if (work.isRunning) onSaved();
    } catch (error) {
      work.isRunning = false;
      setProgress({ saved: work.saved, total, failure: errorText(error) });
    }
  }

  return {
    progress,
    save: (groups: Draft[][]) => run(groups, 0),
    resume: () => run(job.current.groups, job.current.saved),
  };
}
