import { useRef, useState } from 'react';

import { useErrorText } from '../i18n/useErrorText';
import { useToast } from '../overlays/Toasts';

/** Wraps what a button does: a second tap is ignored while it runs, and a failure is shown. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const toast = useToast();
  const errorText = useErrorText();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two taps in one frame through.
  const isTaken = useRef(false);

  async function run(...args: Args) {
    if (isTaken.current) return;
    isTaken.current = true;
    setIsRunning(true);
    try {
      await work(...args);
    } catch (error) {
      toast(errorText(error), 'failed');
    } finally {
      isTaken.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
