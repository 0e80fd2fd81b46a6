import { useTranslation } from 'react-i18next';
import { Ellipse, G, Path } from 'react-native-svg';

import { WIDTH } from '../canvas';
import { WHITE } from '../palette';
import { Art, Fade, Glow } from '../parts/Art';
import { Ball } from '../parts/Ball';
import { Box, Line, Page } from '../parts/Box';
import { RivalCrest, TeamCrest } from '../parts/Crests';
import { disc, rectangle, repeat } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const LAMPS = repeat(12, at => disc((at % 6) * 13 - 32, Math.floor(at / 6) * 13 - 6, 4.4));
const BANNER = { width: 480, height: 84 };

function Stadium({ palette, canvas }: LayoutProps) {
  const depth = canvas.pick(205, 310);
  const horizon = canvas.height - depth;
  const mowing = repeat(
    7,
    at => `M${at * 90 - 22} ${horizon}h45L${at * 240 - 390} ${canvas.height}h-120Z`,
  );
  return (
    <Art size={canvas} ground={palette.deep}>
      <Glow x={270} y={horizon - 130} radius={460} color={palette.dark} />
      <Fade d={rectangle(0, horizon, WIDTH, depth)} color={palette.dark} from={0.3} to={1} />
      <Fade d={mowing} color={palette.bright} from={0.01} to={0.12} />
      <Ellipse
        cx={270}
        cy={horizon + depth / 2}
        rx={330}
        ry={depth * 0.44}
        fill="none"
        stroke={WHITE}
        strokeOpacity={0.16}
        strokeWidth={2}
      />
      {['', `translate(${WIDTH} 0) scale(-1 1)`].map(mirror => (
        <G key={mirror} transform={`${mirror} translate(50 ${canvas.pick(34, 56)}) rotate(-22)`}>
          <Glow x={0} y={0} radius={230} color={palette.bright} opacity={0.4} />
          <Fade d={`M-38 0H38L190 ${horizon}H-150Z`} color={palette.bright} from={0.2} to={0} />
          <Glow x={0} y={0} radius={70} color={WHITE} opacity={0.55} />
          <Path d={LAMPS} fill={WHITE} />
        </G>
      ))}
    </Art>
  );
}

export function Floodlights(props: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { content, palette, canvas } = props;
  const crest = canvas.pick(176, 200);
  const name = { color: WHITE, size: 36, width: 216, height: canvas.pick(66, 96) };
  return (
    <>
      <Stadium {...props} />
      <Page paddingTop={canvas.inset + 16} paddingBottom={canvas.inset}>
        <Box>
          <FitText
            text={content.side}
            voice="label"
            color={palette.bright}
            size={19}
            tracking={0.3}
            width={260}
          />
          <FitText
            text={t('art.matchday')}
            voice="italic"
            color={WHITE}
            size={124}
            width={476}
            height={124}
          />
        </Box>
        <Box gap={12}>
          <Line>
            <TeamCrest team={content.team} size={crest} ground={palette.dark} />
            <Box gap={4}>
              <Ball sport={content.team.sport} size={44} color={palette.deep} fill={WHITE} />
              <FitText
                text={t('art.versus')}
                voice="italic"
                color={palette.bright}
                size={62}
                width={274 - crest}
              />
            </Box>
            <RivalCrest content={content} size={crest} />
          </Line>
          <Line gap={58} alignItems="flex-start">
            <FitText text={content.team.name} {...name} />
            <FitText text={content.opponent} {...name} />
          </Line>
        </Box>
        <Box gap={10} paddingTop={canvas.pick(10, 50)}>
          <Box {...BANNER}>
            <Art size={BANNER}>
              <Path d="M14 0H480L466 84H0Z" fill={palette.bright} />
            </Art>
            <FitText
              text={content.when.kickOff}
              voice="italic"
              color={palette.deep}
              size={60}
              width={424}
            />
          </Box>
          <Box height={48}>
            <FitText
              text={content.venue}
              voice="label"
              color={WHITE}
              size={26}
              tracking={0.1}
              width={460}
              height={48}
            />
          </Box>
        </Box>
      </Page>
    </>
  );
}
