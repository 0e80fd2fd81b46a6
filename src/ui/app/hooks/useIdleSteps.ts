import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** Counts up to `last` in the background: what a step renders gives way to taps. */
export function useIdleSteps(last: number): number {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step >= last) return undefined;
    const timer = setTimeout(() => startTransition(() => setStep(step + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [step, last]);
  return step;
}
