import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const LEAST_WIDTH = 324;

/** Whether a list is wide enough for a picture beside each row's name and numbers. */
export function useRoomForPictures() {
  const [hasPicture, setHasPicture] = useState(true);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    // A screen that another covers can report no width at all.
    nativeEvent.layout.width > 0 && setHasPicture(nativeEvent.layout.width >= LEAST_WIDTH);
  return { hasPicture, onLayout };
}
