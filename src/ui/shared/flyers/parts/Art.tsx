import { useContext, useId, type ReactNode } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { Size } from '../canvas';
import { Box, Layer } from './Box';
import { ScaleContext } from './Scaled';

type ArtProps = { size: Size; ground?: string; children?: ReactNode };

/** A drawing from its parent's top left corner. It holds no text, which a capture would set in the wrong font. */
export function Art({ size: { width, height }, ground, children }: ArtProps) {
  // A phone keeps each drawing as a bitmap, so a thumbnail's is made no larger than it is shown.
  const scale = useContext(ScaleContext);
  return (
    <Layer top={0} left={0} width={width} height={height}>
      <Box transform={scale === 1 ? undefined : [{ scale: 1 / scale }]}>
        <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
          {!!ground && <Rect width={width} height={height} fill={ground} />}
          {children}
        </Svg>
      </Box>
    </Layer>
  );
}

type FadeProps = { d: string; color: string; from: number; to: number };

/** A shape whose opacity runs from its top to its bottom. */
export function Fade({ d, color, from, to }: FadeProps) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={from} />
          <Stop offset={1} stopColor={color} stopOpacity={to} />
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}

type GlowProps = { x: number; y: number; radius: number; color: string; opacity?: number };

export function Glow({ x, y, radius, color, opacity = 1 }: GlowProps) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.36} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}
