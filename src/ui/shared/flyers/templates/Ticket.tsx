import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { BLACK, INK, PAPER, WHITE } from '../palette';
import { Art } from '../parts/Art';
import { Ball } from '../parts/Ball';
import { Box, Layer, Line } from '../parts/Box';
import { TeamCrest } from '../parts/Crests';
import { rectangle, repeat } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const CARD = 432;
const COLUMN = 376;
const BARS = repeat(44, at => rectangle(at * 5, 0, 1 + ((at * at + 3 * at) % 7) / 2.2, 48));

function outline(height: number, tear: number) {
  const notch = (sweep: number) => `a16 16 0 0 0 0 ${32 * sweep}`;
  return `M0 0H${CARD}V${tear - 16}${notch(1)}V${height}H0V${tear + 16}${notch(-1)}Z`;
}

type EntryProps = { label: string; value: string; color: string; width: number; height: number };

function Entry({ label, value, color, width, height }: EntryProps) {
  return (
    <Box paddingTop={7} gap={1} borderTopWidth={2} borderColor={INK}>
      <FitText
        text={label}
        voice="label"
        color={color}
        size={14}
        tracking={0.2}
        width={width}
        align="left"
      />
      <FitText text={value} color={INK} size={44} width={width} height={height} align="left" />
    </Box>
  );
}

export function Ticket({ content, palette, canvas }: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { team, opponent, when, venue } = content;
  const card = { width: CARD, height: canvas.pick(596, 780) };
  const place = { ...card, left: 54, top: (canvas.height - card.height) / 2, borderRadius: 16 };
  const [head, stub] = [canvas.pick(116, 150), canvas.pick(96, 120)];
  const tear = card.height - stub;
  const name = {
    voice: 'italic',
    size: 124,
    width: COLUMN,
    height: canvas.pick(88, 138),
    align: 'left',
  } as const;
  const entry = { color: palette.strong, height: canvas.pick(46, 58) };
  return (
    <>
      <Art size={canvas} ground={palette.block}>
        <Path
          d={repeat(16, at => `M${at * 96} 0h48l-960 960h-48Z`)}
          fill={palette.onBlock}
          opacity={0.08}
        />
      </Art>
      <Layer {...place} backgroundColor={BLACK} opacity={0.3} transform={[{ rotate: '4deg' }]} />
      <Layer {...place} overflow="hidden" transform={[{ rotate: '-4deg' }]}>
        <Art size={card}>
          <Path d={outline(card.height, tear)} fill={PAPER} />
          <Path d={rectangle(0, 0, CARD, head)} fill={palette.dark} />
          <Path d={`M24 ${tear}H${CARD - 24}`} stroke={INK} strokeWidth={2} strokeDasharray="7 7" />
        </Art>
        <Line width={COLUMN} height={head} justifyContent="space-between">
          <Box>
            <FitText
              text={t('art.ticket')}
              voice="label"
              color={palette.bright}
              size={16}
              tracking={0.3}
              width={280}
              align="left"
            />
            <FitText
              text={t('art.matchday')}
              voice="italic"
              color={WHITE}
              size={68}
              width={280}
              align="left"
            />
          </Box>
          <TeamCrest team={team} size={86} ground={palette.dark} />
        </Line>
        <Box flex={1} justifyContent="space-evenly">
          <Box gap={2}>
            <FitText text={team.name} color={INK} {...name} />
            <FitText text={t('art.against', { opponent })} color={palette.strong} {...name} />
          </Box>
          <Box gap={canvas.pick(12, 20)}>
            <Line gap={20} alignItems="flex-start">
              <Entry label={t('art.date')} value={when.day} width={226} {...entry} />
              <Entry label={t('art.start')} value={when.time} width={130} {...entry} />
            </Line>
            <Entry label={t('art.venue')} value={venue || content.side} width={COLUMN} {...entry} />
          </Box>
        </Box>
        <Line width={COLUMN} height={stub} justifyContent="space-between">
          <Box width={220} height={48}>
            <Art size={{ width: 220, height: 48 }}>
              <Path d={BARS} fill={INK} />
            </Art>
          </Box>
          <FitText
            text={t('art.admit')}
            color={INK}
            size={22}
            width={94}
            height={50}
            align="right"
          />
          <Ball sport={team.sport} size={46} color={palette.strong} />
        </Line>
      </Layer>
    </>
  );
}
