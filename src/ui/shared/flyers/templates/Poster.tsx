import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { WIDTH } from '../canvas';
import { INK, PAPER } from '../palette';
import { Art } from '../parts/Art';
import { Ball } from '../parts/Ball';
import { Box, Layer, Line, Page } from '../parts/Box';
import { TeamCrest } from '../parts/Crests';
import { disc, repeat } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const MARGIN = 32;
const COLUMN = WIDTH - 2 * MARGIN;

/** A print poster: the ball rises like a sun over plain, large type. */
export function Poster({ content, palette, canvas }: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { team, opponent, when } = content;
  const { inset, pick } = canvas;
  const horizon = pick(340, 490);
  const ball = { x: 366, y: horizon - pick(96, 130), size: pick(400, 480) };
  const name = { size: 112, width: COLUMN, height: pick(96, 122), align: 'left' } as const;
  return (
    <>
      <Art size={canvas} ground={palette.block}>
        <Path
          d={repeat(7, at => disc(ball.x, ball.y, ball.size / 2 + 20 + at * 50))}
          fill="none"
          stroke={palette.onBlock}
          strokeOpacity={0.1}
          strokeWidth={24}
        />
      </Art>
      <Layer left={ball.x - ball.size / 2} top={ball.y - ball.size / 2}>
        <Ball sport={team.sport} size={ball.size} color={palette.deep} fill={PAPER} />
      </Layer>
      <Layer top={inset - 4} left={MARGIN - 6}>
        <TeamCrest team={team} size={pick(112, 124)} ground={palette.block} />
      </Layer>
      <Page
        top={horizon}
        paddingTop={pick(30, 36)}
        paddingBottom={inset - 8}
        borderTopWidth={8}
        borderColor={palette.deep}
        backgroundColor={PAPER}
      >
        <Box flex={1} gap={2}>
          <FitText text={team.name} color={INK} {...name} />
          <FitText text={t('art.against', { opponent })} color={palette.strong} {...name} />
        </Box>
        <Line
          width={COLUMN}
          height={76}
          marginTop={6}
          paddingTop={8}
          justifyContent="space-between"
          borderTopWidth={3}
          borderColor={INK}
        >
          <Box gap={3}>
            <FitText text={when.longDay} color={INK} size={33} width={306} align="left" />
            <FitText
              text={content.venue || content.side}
              voice="label"
              color={INK}
              size={21}
              tracking={0.04}
              width={306}
              height={36}
              align="left"
            />
          </Box>
          <FitText
            text={when.time}
            color={palette.strong}
            size={72}
            width={160}
            height={68}
            align="right"
          />
        </Line>
      </Page>
      <Layer
        top={horizon - 19}
        left={0}
        height={46}
        paddingLeft={MARGIN}
        paddingRight={14}
        backgroundColor={palette.deep}
      >
        <FitText
          hugs
          text={t('art.matchday')}
          color={palette.bright}
          size={29}
          tracking={0.12}
          width={260}
          align="left"
        />
      </Layer>
    </>
  );
}
