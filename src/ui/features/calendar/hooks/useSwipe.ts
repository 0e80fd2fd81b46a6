import { useMemo } from 'react';
import { PanResponder } from 'react-native';

const SWIPE_DISTANCE = 30;

/** Props for a view that turns to the next or the previous page. Upright drags are left to scroll. */
export function useSwipe(onTurn: (step: 1 | -1) => void) {
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderRelease: (_, { dx }) => dx !== 0 && onTurn(dx < 0 ? 1 : -1),
      }).panHandlers,
    [onTurn],
  );
}
