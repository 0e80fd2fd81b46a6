import { DAY, millisecondsBetween } from '@turnout/core/time/instants';
import { useEffect, useReducer } from 'react';

import { useOnForeground } from './useOnForeground';
import { useDeviceState, useRuntime } from './useRuntime';

/**
 * The corrected time of this render. It does not tick: the caller renders again when one of
 * `turningPoints` passes, such as a kick-off, and when the app comes back to the foreground.
 */
export function useNow(turningPoints: string[] = []): string {
  const { clock } = useRuntime();
  const offset = useDeviceState(state => state.preferences.clockOffset);
  const [turns, turn] = useReducer((count: number) => count + 1, 0);
  const now = clock.now();
  const next = turningPoints.filter(point => point > now).sort()[0];

  useOnForeground(turn);
  useEffect(() => {
    if (!next) return undefined;
    // A longer delay would overflow the timer.
    const timer = setTimeout(turn, Math.min(DAY, millisecondsBetween(clock.now(), next)));
    return () => clearTimeout(timer);
  }, [clock, next, offset, turns]);

  return now;
}
