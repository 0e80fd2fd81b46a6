import { useIsFocused } from '@react-navigation/native';
import { countdownParts, millisecondsToNextTick } from '@turnout/core/schedule/countdown';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { watchAppState } from '@ui/shared/hooks/watchAppState';
import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** The time left. Only the caller renders each second, and only while its screen is in front. */
export function useCountdown(startsAt: string) {
  const { clock } = useRuntime();
  const isAppVisible = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const isInFront = useIsFocused() && isAppVisible;
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isInFront) return undefined;
    const timer = setTimeout(tick, millisecondsToNextTick(clock.now(), startsAt));
    return () => clearTimeout(timer);
  }, [clock, startsAt, isInFront, ticks]);

  return countdownParts(clock.now(), startsAt);
}
