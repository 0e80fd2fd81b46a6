import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import type { Size } from '../canvas';
import type { Star } from '../content/content';
import { GOLD, WHITE, type FlyerPalette } from '../palette';
import { Art, Fade, Glow } from '../parts/Art';
import { Box, Line, Page } from '../parts/Box';
import { TeamCrest } from '../parts/Crests';
import { Figures } from '../parts/Figures';
import { Fixture } from '../parts/Fixture';
import { Portrait } from '../parts/Portrait';
import { rays, rectangle } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const NIGHT = '#0C0A05';
const EDGE = 3;

function Card({ star, palette, width, height }: Size & { star: Star; palette: FlyerPalette }) {
  const photo = { width, height: Math.round(height * (star.figures.length > 0 ? 0.64 : 0.78)) };
  const size = Math.min(width * 0.19, height * 0.115);
  return (
    <Box padding={EDGE} borderRadius={16} backgroundColor={GOLD}>
      <Box
        width={width}
        height={height}
        borderRadius={16 - EDGE}
        overflow="hidden"
        backgroundColor={NIGHT}
      >
        <Art size={photo} ground={palette.dark}>
          <Glow
            x={width / 2}
            y={photo.height / 2}
            radius={photo.height}
            color={palette.bright}
            opacity={0.45}
          />
          <Path d={rays([width / 2, photo.height / 2], 14)} fill={palette.deep} opacity={0.2} />
          <Fade
            d={rectangle(0, photo.height / 2, width, photo.height / 2)}
            color={NIGHT}
            from={0}
            to={1}
          />
        </Art>
        <Portrait player={star} {...photo} shirt={GOLD} ink={NIGHT} />
        <Box flex={1} justifyContent="space-evenly" paddingBottom={4}>
          <FitText
            text={star.name}
            color={WHITE}
            size={size}
            width={width - 14}
            height={height * 0.15}
          />
          <Figures star={star} width={width - 8} size={size} color={GOLD} labelColor={WHITE} />
        </Box>
      </Box>
    </Box>
  );
}

export function StarCards({ content, palette, canvas }: LayoutProps) {
  const { t } = useTranslation('flyers');
  const [lead, second, third] = content.stars;
  const height = canvas.pick(330, 460);
  const pairWidth = second ? 224 : 320;
  const leadCard = { palette, width: third ? 188 : pairWidth, height };
  const sideCard = third
    ? { palette, width: 136, height: height * canvas.pick(0.8, 0.72) }
    : leadCard;
  return (
    <>
      <Art size={canvas} ground={NIGHT}>
        <Glow
          x={270}
          y={canvas.height / 2}
          radius={canvas.height * 0.66}
          color="#D99A1C"
          opacity={0.62}
        />
        <Path d={rays([270, canvas.height / 2], 26)} fill={NIGHT} opacity={0.55} />
        <Path
          d={rectangle(12, 12, 516, canvas.height - 24)}
          fill="none"
          stroke={GOLD}
          strokeOpacity={0.6}
        />
      </Art>
      <Page paddingVertical={canvas.inset - 6}>
        <Box gap={2}>
          <Line gap={10}>
            <TeamCrest team={content.team} size={canvas.pick(46, 58)} ground={NIGHT} />
            <FitText
              hugs
              text={content.team.name}
              voice="label"
              color={WHITE}
              size={23}
              tracking={0.2}
              width={380}
              height={40}
              align="left"
            />
          </Line>
          <FitText
            text={t('art.toWatch', { count: content.stars.length })}
            voice="italic"
            color={GOLD}
            size={86}
            width={470}
            height={86}
          />
        </Box>
        <Box gap={9}>
          <Line gap={7}>
            {third && second && <Card star={second} {...sideCard} />}
            <Card star={lead} {...leadCard} />
            {second && <Card star={third ?? second} {...sideCard} />}
          </Line>
          <FitText
            text={content.figuresCaption}
            voice="label"
            color={GOLD}
            size={13}
            tracking={0.24}
            width={400}
          />
        </Box>
        <Fixture content={content} width={460} color={WHITE} highlight={GOLD} />
      </Page>
    </>
  );
}
