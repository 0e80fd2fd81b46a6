import type { Star } from '../content/content';
import { FitText, type Align } from '../text/FitText';
import { Box } from './Box';

type FiguresProps = {
  star: Star;
  width: number;
  size: number;
  color: string;
  labelColor: string;
  align?: Align;
  isStacked?: boolean;
};

/** A featured player's year, as up to three numbers. */
export function Figures({ star, width, size, color, labelColor, align, isStacked }: FiguresProps) {
  if (star.figures.length === 0) return null;
  const column = {
    width: isStacked ? width : Math.min(width / star.figures.length, size * 1.9) - 4,
    align,
  };
  return (
    <Box
      flexDirection={isStacked ? 'column' : 'row'}
      gap={isStacked ? size * 0.16 : 4}
      alignItems="flex-start"
    >
      {star.figures.map(({ label, count }) => (
        <Box key={label}>
          <FitText text={count} voice="italic" color={color} size={size} {...column} />
          <FitText
            text={label}
            voice="label"
            color={labelColor}
            size={7 + size * 0.16}
            tracking={0.04}
            {...column}
          />
        </Box>
      ))}
    </Box>
  );
}
