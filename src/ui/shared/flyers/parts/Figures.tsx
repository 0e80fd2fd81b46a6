import type { Star } from '../content/content';
import { FitText, type Align } from '../text/FitText';
import { Box, Line } from './Box';

type FiguresProps = {
  star: Star;
  width: number;
  size: number;
  color: string;
  labelColor: string;
  align?: Align;
};

/** A featured player's year, as up to three numbers side by side. */
export function Figures({ star, width, size, color, labelColor, align }: FiguresProps) {
  if (star.figures.length === 0) return null;
  const column = { width: Math.min(width / star.figures.length, size * 1.7) - 4, align };
  return (
    <Line gap={4} alignItems="flex-end">
      {star.figures.map(({ label, count }) => (
        <Box key={label}>
          <FitText text={count} voice="italic" color={color} size={size} {...column} />
          <FitText
            text={label}
            voice="label"
            color={labelColor}
            size={7 + size * 0.16}
            tracking={0.06}
            {...column}
          />
        </Box>
      ))}
    </Line>
  );
}
