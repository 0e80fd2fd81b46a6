import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../canvas';

export const ScaleContext = createContext(1);

type ScaledProps = { size: Size; width: number; children: ReactNode };

/** Shows artwork of `size` at another width. It is a picture, so its parent names it for screen readers. */
export function Scaled({ size, width, children }: ScaledProps) {
  const scale = width / size.width;
  const height = size.height * scale;
  const artwork = {
    width: size.width,
    height: size.height,
    left: (width - size.width) / 2,
    top: (height - size.height) / 2,
    transform: scale === 1 ? undefined : [{ scale }],
  };
  return (
    <View aria-hidden testID="artwork" style={[styles.frame, { width, height }]}>
      <View style={[styles.artwork, artwork]}>
        <ScaleContext value={scale}>{children}</ScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  artwork: { position: 'absolute' },
});
