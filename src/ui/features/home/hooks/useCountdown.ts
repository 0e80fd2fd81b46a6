import { useFocusEffect } from '@react-navigation/native';
import {
  countdownParts,
  millisecondsToNextTick,
  type CountdownParts,
} from '@turnout/core/schedule/countdown';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { watchAppState } from '@ui/shared/hooks/watchAppState';
import { useCallback, useReducer, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** One unit of the time left. The caller renders again when it changes while its screen is in front. */
export function useCountdown(startsAt: string, unit: keyof CountdownParts): number {
  const { clock } = useRuntime();
  const isAppVisible = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const [, render] = useReducer((count: number) => count + 1, 0);
  const shown = countdownParts(clock.now(), startsAt)[unit];

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      function tick() {
        const now = clock.now();
        timer = setTimeout(tick, millisecondsToNextTick(now, startsAt));
        if (countdownParts(now, startsAt)[unit] !== shown) render();
      }
      if (isAppVisible) tick();
      return () => clearTimeout(timer);
    }, [clock, startsAt, unit, shown, isAppVisible]),
  );

  return shown;
}
