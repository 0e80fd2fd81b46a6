import type { Sport } from '@turnout/core/model/sports';

import type { Size } from '../canvas';
import { WHITE, type FlyerPalette } from '../palette';
import { Art, Fade, Glow } from './Art';
import { Pitch } from './Pitch';
import { rectangle } from './shapes';

type BackdropProps = { size: Size; palette: FlyerPalette; sport: Sport };

/** A night ground of any size with the sport's pitch across it, for white and `bright` text. */
export function Backdrop({ size, palette, sport }: BackdropProps) {
  const { width, height } = size;
  return (
    <Art size={size} ground={palette.deep}>
      <Fade d={rectangle(0, 0, width, height)} color={palette.dark} from={0.1} to={1} />
      <Glow x={width} y={0} radius={width * 0.8} color={palette.bright} opacity={0.22} />
      <Pitch
        sport={sport}
        place={`translate(${width / 2} ${height / 2}) rotate(-62) scale(${Math.max(width, height) / 290})`}
        color={WHITE}
        opacity={0.06}
      />
    </Art>
  );
}
