import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { BLACK, GOLD, INK, PAPER, WHITE } from '../palette';
import { Art } from '../parts/Art';
import { Ball } from '../parts/Ball';
import { Box, Layer, Line } from '../parts/Box';
import { TeamCrest } from '../parts/Crests';
import { disc, rays, rectangle, star } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const BRASS = '#C8952B';
const TAILS = 'M14 16H84V80H14L36 48ZM526 16H456V80H526L504 48Z';
const STARS = [-1, 1]
  .map(side => star([270 + side * 92, 0], 15) + star([270 + side * 128, 0], 10))
  .join('');

/** The pennant that captains swap before a match, with a ribbon across it. */
export function Pennant({ content, palette, canvas }: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { team } = content;
  const { pick } = canvas;
  const [rod, ribbon, tip] = [pick(58, 112), pick(382, 548), pick(590, 790)];
  const crest = pick(112, 140);
  const edge = (inset: number) =>
    `M${70 + inset} ${rod}V${ribbon + 80 - inset / 2}L270 ${tip - inset * 1.2}L${470 - inset} ${ribbon + 80 - inset / 2}V${rod}`;
  const name = { color: palette.onBlock, size: 96, width: 336, height: pick(68, 104) };
  const rule = <Box width={90} height={2} backgroundColor={palette.onBlock} />;
  return (
    <>
      <Art size={canvas} ground={PAPER}>
        <Path d={rays([270, ribbon - 80], 20)} fill={palette.block} opacity={0.1} />
        <Path d={edge(-8)} transform="translate(9 10)" fill={BLACK} opacity={0.13} />
        <Path d={edge(-5)} fill="none" stroke={BRASS} strokeWidth={18} strokeDasharray="3 2" />
        <Path d={edge(0)} fill={palette.block} stroke={GOLD} strokeWidth={4} />
        <Path
          d={edge(14)}
          fill="none"
          stroke={palette.onBlock}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          strokeDasharray="6 4"
        />
        <Path
          d={`M60 ${rod}L270 ${pick(14, 36)}L480 ${rod}`}
          fill="none"
          stroke={BRASS}
          strokeWidth={3}
        />
        <Path d={rectangle(44, rod - 6, 452, 12)} fill={palette.deep} />
        <Path
          d={disc(42, rod, 11) + disc(498, rod, 11) + disc(270, pick(14, 36), 6)}
          fill={BRASS}
        />
        <Path d={STARS} transform={`translate(0 ${rod + 18 + crest / 2})`} fill={palette.onBlock} />
        <G transform={`translate(0 ${ribbon})`}>
          <Path d={TAILS} fill={palette.deep} />
          <Path d={rectangle(46, 0, 448, 66)} fill={palette.dark} />
          <Path d="M46 5H494M46 61H494" stroke={GOLD} strokeWidth={1.5} />
        </G>
      </Art>
      <Layer top={rod + 18} left={0} right={0} height={ribbon - rod - 24}>
        <TeamCrest team={team} size={crest} ground={palette.block} />
        <Box flex={1} justifyContent="space-evenly">
          <FitText text={team.name} {...name} />
          <Line>
            {rule}
            <FitText
              text={t('art.versus')}
              voice="italic"
              color={palette.onBlock}
              size={28}
              width={64}
            />
            {rule}
          </Line>
          <FitText text={content.opponent} {...name} />
        </Box>
      </Layer>
      <Layer top={ribbon} left={0} right={0} height={66}>
        <FitText text={content.when.kickOff} color={WHITE} size={46} tracking={0.04} width={410} />
      </Layer>
      <Layer top={ribbon + 66} left={0} right={0} height={tip - ribbon - 98}>
        <Ball sport={team.sport} size={pick(78, 96)} color={palette.deep} fill={PAPER} />
      </Layer>
      <Layer top={tip + 22} left={0} right={0} height={48}>
        <FitText
          text={content.venue || content.side}
          color={INK}
          size={pick(28, 34)}
          tracking={0.1}
          width={470}
          height={48}
        />
      </Layer>
    </>
  );
}
