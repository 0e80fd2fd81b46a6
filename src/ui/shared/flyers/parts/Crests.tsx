import type { Team } from '@turnout/core/model/team';

import { Shield } from '../../team/Shield';
import { contrast, READABLE_CONTRAST } from '../../theme/colors';
import type { FlyerContent } from '../content/content';
import { flyerPalette, INK, rivalColor, WHITE } from '../palette';
import { Picture } from './Picture';

/** `ground` is the colour behind it, from which a drawn shield has to stand out. */
type TeamCrestProps = {
  team: Pick<Team, 'name' | 'color' | 'crestUrl'>;
  size: number;
  ground: string;
};

function shieldColors(team: string, ground: string) {
  if (contrast(team, ground) >= 4) return { color: team };
  if (contrast(WHITE, ground) >= 2.4) return { color: WHITE, ink: flyerPalette(team).strong };
  return { color: INK, ink: contrast(team, INK) >= READABLE_CONTRAST ? team : WHITE };
}

export function TeamCrest({ team, size, ground }: TeamCrestProps) {
  return (
    <Picture url={team.crestUrl} fit="contain" width={size} height={size}>
      <Shield name={team.name} size={size} {...shieldColors(team.color, ground)} />
    </Picture>
  );
}

type RivalCrestProps = { content: FlyerContent; size: number; isOnOwnColor?: boolean };

export function RivalCrest({ content, size, isOnOwnColor }: RivalCrestProps) {
  const color = rivalColor(content.team.color);
  const colors = isOnOwnColor ? { color: WHITE, ink: color } : { color };
  return <Shield name={content.opponent} size={size} {...colors} />;
}
