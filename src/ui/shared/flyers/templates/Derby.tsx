import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { WIDTH } from '../canvas';
import { INK, rivalColor, WHITE } from '../palette';
import { Art, Glow } from '../parts/Art';
import { Box, Layer } from '../parts/Box';
import { RivalCrest, TeamCrest } from '../parts/Crests';
import { halftone, rays, rectangle, star } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const CRACK = 'M-10 52 128 14 120 42 420 -42 412 -14 550 -52';

/** A fight poster: the two sides on either side of a lightning crack. */
export function Derby({ content, palette, canvas }: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { height, inset, pick } = canvas;
  const rival = rivalColor(palette.team);
  const footTop = height - inset - pick(72, 84);
  const middle = (inset + 24 + footTop) / 2;
  const corner = {
    left: 28,
    right: 28,
    height: pick(176, 250),
    flexDirection: 'row',
    justifyContent: 'space-between',
  } as const;
  const crest = pick(140, 156);
  const name = {
    voice: 'italic',
    size: 136,
    width: 468 - crest,
    height: corner.height - 8,
  } as const;
  return (
    <>
      <Art size={canvas} ground={INK}>
        <Glow x={60} y={footTop - 60} radius={480} color={rival} opacity={0.55} />
        <Path d={halftone([540, footTop], 320)} fill={rival} opacity={0.6} />
        <G transform={`translate(0 ${middle})`}>
          <Path d={`${CRACK}V${-middle}H-10Z`} fill={palette.team} />
          <Path d={rays([270, 0], 22)} fill={INK} opacity={0.1} />
          <Path d={CRACK} fill="none" stroke={INK} strokeWidth={20} />
          <Path d={CRACK} fill="none" stroke={WHITE} strokeWidth={8} />
          <Path d={star([270, 0], 66, 52, 14)} fill={WHITE} stroke={INK} strokeWidth={6} />
        </G>
        <Path d={rectangle(0, footTop, WIDTH, height)} fill={WHITE} />
      </Art>
      <Layer
        top={inset - 6}
        left={28}
        height={32}
        paddingHorizontal={12}
        backgroundColor={palette.onTeam}
      >
        <FitText
          hugs
          text={t('art.matchday')}
          color={palette.team}
          size={22}
          tracking={0.2}
          width={300}
        />
      </Layer>
      <Layer {...corner} top={middle - corner.height - 70}>
        <FitText text={content.team.name} color={palette.onTeam} align="left" {...name} />
        <TeamCrest team={content.team} size={crest} ground={palette.team} />
      </Layer>
      <Layer top={middle - 50} left={218} height={100}>
        <FitText text={t('art.versus')} voice="italic" color={INK} size={70} width={96} />
      </Layer>
      <Layer {...corner} top={middle + 70}>
        <RivalCrest content={content} size={crest} isOnOwnColor />
        <FitText text={content.opponent} color={WHITE} align="right" {...name} />
      </Layer>
      <Layer top={footTop + 6} left={28} height={pick(94, 110)}>
        <Box gap={2}>
          <FitText
            text={content.when.kickOff}
            voice="italic"
            color={INK}
            size={pick(52, 64)}
            width={484}
          />
          <FitText
            text={content.venue}
            voice="label"
            color={palette.strong}
            size={pick(20, 24)}
            tracking={0.1}
            width={484}
            height={pick(28, 36)}
          />
        </Box>
      </Layer>
    </>
  );
}
