import type { Sport } from '@turnout/core/model/sports';

import type { Size } from '../canvas';
import type { FlyerContent } from '../content/content';
import { FitText } from '../text/FitText';
import { Ball } from './Ball';
import { Box, Line } from './Box';
import { gridFor, inGroups } from './grid';

const MOST_BALLS = 3;
const GUTTER = 12;

type TallyProps = { goals: number; sport: Sport; size: number; color: string };

/** A ball for each goal, or one ball and a count where there are many. */
function Tally({ goals, ...ball }: TallyProps) {
  const isCounted = goals > MOST_BALLS;
  return (
    <Line>
      {Array.from({ length: isCounted ? 1 : goals }, (_, goal) => (
        <Ball key={goal} {...ball} />
      ))}
      {isCounted && (
        <FitText
          hugs
          text={`×${goals}`}
          color={ball.color}
          size={ball.size * 1.25}
          width={ball.size * 2}
        />
      )}
    </Line>
  );
}

type ScorersProps = Size & {
  content: FlyerContent;
  color: string;
  highlight: string;
  /** The most that a scorer takes. In a tall row, the tally goes under the name. */
  rowHeight: number;
  isCentered?: boolean;
};

export function Scorers({
  content,
  color,
  highlight,
  rowHeight,
  isCentered,
  ...area
}: ScorersProps) {
  const { scorers } = content.result;
  const grid = gridFor(scorers.length, { ...area, width: area.width + GUTTER }, 9);
  const [width, height] = [grid.width - GUTTER, Math.min(grid.height, rowHeight)];
  const isTall = height > width / 3;
  const size = isTall ? height * 0.4 : Math.min(height * 0.78, width / 7);
  const ball = size * 0.76;
  return (
    <Line gap={GUTTER} alignItems="flex-start">
      {inGroups(scorers, grid.columns).map((column, at) => (
        <Box key={at} width={width} alignItems={isCentered || isTall ? 'center' : 'flex-start'}>
          {column.map(({ id, name, goals }) => {
            const room = isTall
              ? { width, height: height / 2 }
              : { width: width - ball * (Math.min(goals, MOST_BALLS) + 0.5), height: height - 1 };
            return (
              <Box
                key={id}
                flexDirection={isTall ? 'column' : 'row'}
                height={height}
                columnGap={ball / 3}
                rowGap={2}
              >
                <FitText
                  hugs
                  text={name}
                  color={color}
                  size={size}
                  align={isTall ? 'center' : 'left'}
                  {...room}
                />
                <Tally goals={goals} sport={content.team.sport} size={ball} color={highlight} />
              </Box>
            );
          })}
        </Box>
      ))}
    </Line>
  );
}
