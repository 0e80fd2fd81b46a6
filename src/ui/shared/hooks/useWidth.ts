import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that is given `onLayout`, once it is known. */
export function useWidth() {
  const [width, setWidth] = useState<number>();
  // A screen that another covers can report no width at all.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.width > 0 && setWidth(layout.width);
  return { width, onLayout };
}
