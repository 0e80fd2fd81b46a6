import type { Size } from '../canvas';
import type { FlyerPlayer } from '../content/content';
import { Box } from './Box';
import { Picture } from './Picture';
import { Shirt } from './Shirt';

type PortraitProps = Size & {
  player: FlyerPlayer;
  shirt: string;
  ink?: string;
  edge?: string;
  isRound?: boolean;
};

/** A player's photo, or else their shirt. */
export function Portrait({ player, width, height, shirt, ink, edge, isRound }: PortraitProps) {
  const shirtSize = Math.min(width, height) * (isRound ? 0.72 : 0.84);
  return (
    <Box width={width} height={height} borderRadius={isRound ? width / 2 : 0} overflow="hidden">
      <Picture url={player.photoUrl} fit="cover" width={width} height={height}>
        <Shirt mark={player.mark} size={shirtSize} color={shirt} ink={ink} edge={edge} />
      </Picture>
    </Box>
  );
}
