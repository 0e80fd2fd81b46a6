import { useIsFocused } from '@react-navigation/native';
import {
  countdownParts,
  millisecondsToNextTick,
  type CountdownParts,
} from '@turnout/core/schedule/countdown';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { watchAppState } from '@ui/shared/hooks/watchAppState';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** The time left. The caller renders again when one of `units` changes while its screen is in front. */
export function useCountdown<Unit extends keyof CountdownParts>(
  startsAt: string,
  units: Unit[],
): Pick<CountdownParts, Unit> {
  const { clock } = useRuntime();
  const isAppVisible = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const isInFront = useIsFocused() && isAppVisible;

  const watchTicks = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function tick() {
        timer = setTimeout(tick, millisecondsToNextTick(clock.now(), startsAt));
        onTick();
      }
      if (isInFront) tick();
      return () => clearTimeout(timer);
    },
    [clock, startsAt, isInFront],
  );
  const read = () => countdownParts(clock.now(), startsAt);
  useSyncExternalStore(watchTicks, () => units.map(unit => read()[unit]).join());

  return read();
}
