import type { Size } from '../canvas';
import type { FlyerContent } from '../content/content';
import { FitText } from '../text/FitText';
import { Ball } from './Ball';
import { Box, Line } from './Box';
import { gridFor, inGroups } from './grid';

const MOST_BALLS = 3;
const GUTTER = 12;

type ScorersProps = Size & {
  content: FlyerContent;
  color: string;
  highlight: string;
  rowHeight?: number;
  isCentered?: boolean;
};

/** Who scored, each with a ball for a goal, or with a count where there are many. */
export function Scorers({
  content,
  color,
  highlight,
  rowHeight = 32,
  isCentered,
  ...area
}: ScorersProps) {
  const { scorers } = content.result;
  const grid = gridFor(scorers.length, { ...area, width: area.width + GUTTER }, 7);
  const [width, height] = [grid.width - GUTTER, Math.min(grid.height, rowHeight)];
  const [size, ball] = [height * 0.78, height * 0.6];
  return (
    <Line gap={GUTTER} alignItems="flex-start">
      {inGroups(scorers, grid.columns).map((column, at) => (
        <Box key={at} width={width} alignItems={isCentered ? 'center' : 'flex-start'}>
          {column.map(({ id, name, goals }) => (
            <Line key={id} height={height} gap={ball / 3}>
              <FitText
                hugs
                text={name}
                color={color}
                size={size}
                width={width - ball * (Math.min(goals, MOST_BALLS) + 0.5)}
                height={height}
                align="left"
              />
              <Line>
                {Array.from({ length: goals > MOST_BALLS ? 1 : goals }, (_, goal) => (
                  <Ball key={goal} sport={content.team.sport} size={ball} color={highlight} />
                ))}
                {goals > MOST_BALLS && (
                  <FitText hugs text={`×${goals}`} color={highlight} size={size} width={ball * 2} />
                )}
              </Line>
            </Line>
          ))}
        </Box>
      ))}
    </Line>
  );
}
