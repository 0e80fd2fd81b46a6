import type { Size } from '../canvas';
import type { FlyerPlayer } from '../content/content';
import { FitText } from '../text/FitText';
import { Box, Line } from './Box';
import { gridFor, inGroups } from './grid';
import { Shirt } from './Shirt';

type ShirtRowsProps = Size & {
  players: FlyerPlayer[];
  shirt: string;
  ink?: string;
  edge?: string;
  color: string;
};

/** Named shirts in rows like a formation, as large as the area allows. */
export function ShirtRows({ players, shirt, ink, edge, color, ...area }: ShirtRowsProps) {
  const cell = gridFor(players.length, area, 1);
  const size = Math.min(cell.width * 0.8, cell.height * 0.64);
  const name = {
    size: 7 + size * 0.15,
    width: cell.width - 8,
    height: Math.min(cell.height * 0.3, 76),
  };
  return (
    <Box {...area} flexDirection="column-reverse" justifyContent="space-evenly">
      {inGroups(players, cell.rows).map((row, at) => (
        <Line key={at} width={area.width} alignItems="flex-start" justifyContent="space-evenly">
          {row.map(player => (
            <Box key={player.id} gap={size * 0.04}>
              <Shirt mark={player.mark} size={size} color={shirt} ink={ink} edge={edge} />
              <Box minHeight={name.size * 1.14}>
                <FitText text={player.name} color={color} {...name} />
              </Box>
            </Box>
          ))}
        </Line>
      ))}
    </Box>
  );
}
