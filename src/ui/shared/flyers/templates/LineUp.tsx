import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { contrast } from '../../theme/colors';
import { WHITE } from '../palette';
import { Art, Glow } from '../parts/Art';
import { Box, Line, Page } from '../parts/Box';
import { CallUp } from '../parts/CallUp';
import { TeamCrest } from '../parts/Crests';
import { Fixture } from '../parts/Fixture';
import { Pitch, PITCH } from '../parts/Pitch';
import { rectangle, repeat } from '../parts/shapes';
import { ShirtRows } from '../parts/ShirtRows';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

/** The television line-up: shirts on the sport's pitch. */
export function LineUp({ content, palette, canvas }: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { team, players } = content;
  const field = { width: canvas.width, height: canvas.pick(432, 574) };
  const area = { width: 496, height: field.height - 24, color: WHITE };
  const kit =
    contrast(palette.team, palette.dark) > 2.5
      ? { shirt: palette.team, ink: palette.onTeam, edge: WHITE }
      : { shirt: WHITE, ink: palette.strong };
  const stripe = field.height / 11;
  return (
    <Page
      paddingTop={canvas.inset - 18}
      paddingBottom={canvas.inset - 22}
      backgroundColor={palette.deep}
    >
      <Line width={484} justifyContent="space-between">
        <Box>
          <FitText
            text={t('art.lineUp')}
            voice="italic"
            color={WHITE}
            size={92}
            width={380}
            height={canvas.pick(76, 90)}
            align="left"
          />
          <FitText
            text={team.name}
            voice="label"
            color={palette.bright}
            size={20}
            tracking={0.16}
            width={380}
            height={28}
            align="left"
          />
        </Box>
        <TeamCrest team={team} size={canvas.pick(88, 98)} ground={palette.deep} />
      </Line>
      <Box {...field}>
        <Art size={field} ground={palette.dark}>
          <Glow x={270} y={field.height / 2} radius={380} color={palette.bright} opacity={0.14} />
          <Path
            d={repeat(5, at => rectangle(0, (2 * at + 1) * stripe, field.width, stripe))}
            fill={palette.deep}
            opacity={0.22}
          />
          <Pitch
            sport={team.sport}
            place={`translate(270 ${field.height / 2}) scale(${516 / PITCH.breadth} ${(field.height - 20) / PITCH.length}) rotate(90)`}
            color={WHITE}
            opacity={0.16}
          />
        </Art>
        {players.length > 0 ? (
          <ShirtRows players={players} {...kit} {...area} />
        ) : (
          <CallUp shirt={WHITE} {...area} />
        )}
      </Box>
      <Fixture content={content} width={484} color={WHITE} highlight={palette.bright} />
    </Page>
  );
}
