import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { WHITE } from '../palette';
import { Art } from '../parts/Art';
import { Box, Line, Page } from '../parts/Box';
import { RivalCrest, TeamCrest } from '../parts/Crests';
import { Pitch } from '../parts/Pitch';
import { Scorers } from '../parts/Scorers';
import { halftone } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const NIGHT = '#0D1426';
const STEEL = '#A3B1C6';
const ROW = { width: 480, justifyContent: 'space-between' } as const;

export function FullTime({ content, palette, canvas }: LayoutProps) {
  const { t } = useTranslation(['flyers', 'terms']);
  const { team, result } = content;
  const { height, pick } = canvas;
  const crest = pick(92, 128);
  const name = { size: 32, width: 204, height: pick(50, 68) };
  const digits = String(Math.max(result.teamScore, result.opponentScore)).length;
  const score = {
    voice: 'italic',
    size: Math.min(pick(236, 300), 400 / digits),
    width: 204,
  } as const;
  const foot = pick(144, 200);
  return (
    <>
      <Art size={canvas} ground={palette.team}>
        <Path d={halftone([0, height * 0.55], 330)} fill={palette.pattern} />
        <Path d={`M326 0H540V${height}H236Z`} fill={NIGHT} />
        <Pitch
          sport={team.sport}
          place={`translate(281 ${height / 2}) rotate(${pick(7.6, 5.4)}) scale(${pick(3.4, 4.4)})`}
          color={WHITE}
          opacity={0.06}
        />
        <Path d={`M323 0h6L239 ${height}h-6Z`} fill={WHITE} />
      </Art>
      <Page paddingVertical={canvas.inset}>
        <Line {...ROW} height={76}>
          <FitText
            text={t('art.fullTime')}
            voice="italic"
            color={palette.onTeam}
            size={72}
            width={268}
            height={76}
            align="left"
          />
          <Box gap={2}>
            <FitText text={content.when.date} color={WHITE} size={26} width={168} align="right" />
            <FitText
              text={content.venue}
              voice="label"
              color={STEEL}
              size={16}
              width={168}
              height={58}
              align="right"
            />
          </Box>
        </Line>
        <Line {...ROW} alignItems="flex-start">
          <Box>
            <TeamCrest team={team} size={crest} ground={palette.team} />
            <Box height={name.height + 6}>
              <FitText text={team.name} color={palette.onTeam} {...name} />
            </Box>
            <FitText text={result.teamScore} color={palette.onTeam} {...score} />
          </Box>
          <Box>
            <RivalCrest content={content} size={crest} />
            <Box height={name.height + 6}>
              <FitText text={content.opponent} color={WHITE} {...name} />
            </Box>
            <FitText
              text={result.opponentScore}
              color={result.outcome === 'win' ? STEEL : WHITE}
              {...score}
            />
          </Box>
        </Line>
        <Line {...ROW} minHeight={70} alignItems="flex-end">
          <Scorers
            content={content}
            width={200}
            height={foot}
            rowHeight={pick(34, 40)}
            color={palette.onTeam}
            highlight={palette.onTeam}
          />
          <Box gap={2}>
            {result.playerOfMatch && (
              <FitText
                text={t('terms:playerOfMatch')}
                voice="label"
                color={palette.bright}
                size={17}
                tracking={0.12}
                width={224}
                align="right"
              />
            )}
            <FitText
              text={result.playerOfMatch?.name ?? t(`art.headline.${result.outcome}`)}
              color={WHITE}
              size={44}
              width={224}
              height={84}
              align="right"
            />
          </Box>
        </Line>
      </Page>
    </>
  );
}
