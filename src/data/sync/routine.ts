import { SECOND } from '@turnout/core/time/instants';

type Pace = {
  /** The rest after a success. Left out, the work waits until it is woken. */
  restMs?: number;
  longestBackoffMs: number;
};

/** Work that repeats while started, one run at a time, and backs off when it fails. */
export function createRoutine(
  work: (signal: AbortSignal) => Promise<unknown>,
  { restMs, longestBackoffMs }: Pace,
) {
  let isStarted = false;
  let isWanted = false;
  let failures = 0;
  let running: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Spread out, so that a restarted server does not get every phone at once.
  const backoffMs = () =>
    Math.min(longestBackoffMs, SECOND * 2 ** failures++) * (0.5 + Math.random() / 2);

  async function run() {
    isWanted = false;
    running = new AbortController();
    const hasFailed = await work(running.signal).then(
      () => false,
      () => true,
    );
    running = undefined;
    if (!hasFailed) failures = 0;
    const delay = hasFailed ? backoffMs() : restMs;
    if (isWanted || delay === 0) wake();
    else if (isStarted && delay !== undefined) timer = setTimeout(wake, delay);
  }

  /** Runs now, or straight after the run that is under way. */
  function wake() {
    if (timer) clearTimeout(timer);
    isWanted = true;
    if (isStarted && !running) void run();
  }

  return {
    wake,
    /** Starts, giving up the run that is under way. */
    restart() {
      isStarted = true;
      running?.abort();
      wake();
    },
    stop() {
      isStarted = false;
      if (timer) clearTimeout(timer);
      running?.abort();
    },
  };
}
