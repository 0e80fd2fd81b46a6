import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { WIDTH } from '../canvas';
import type { Star } from '../content/content';
import { INK, PAPER, WHITE } from '../palette';
import { Art } from '../parts/Art';
import { Box, Layer, Line, Page } from '../parts/Box';
import { TeamCrest } from '../parts/Crests';
import { Figures } from '../parts/Figures';
import { Fixture, FIXTURE_HEIGHT } from '../parts/Fixture';
import { Portrait } from '../parts/Portrait';
import { disc, halftone, rectangle } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const MARGIN = 28;
const COLUMN = WIDTH - 2 * MARGIN;

function CoverLine({ star, palette, width }: LayoutProps & { star: Star; width: number }) {
  return (
    <Line gap={10}>
      <Box borderRadius={36} backgroundColor={palette.block}>
        <Portrait
          player={star}
          width={72}
          height={72}
          shirt={palette.onBlock}
          ink={palette.block}
          isRound
        />
      </Box>
      <Box alignItems="flex-start" gap={2}>
        <FitText
          text={star.name}
          color={INK}
          size={27}
          width={width - 82}
          height={36}
          align="left"
        />
        <Figures
          star={star}
          width={width - 82}
          size={26}
          color={palette.strong}
          labelColor={INK}
          align="left"
        />
      </Box>
    </Line>
  );
}

/** A magazine cover: the lead's name is the masthead, and the others get cover lines. */
export function StarCover(props: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { content, palette, canvas } = props;
  const [lead, ...others] = content.stars;
  const margin = canvas.inset - 20;
  const masthead = canvas.pick(112, 150);
  const footTop = canvas.height - margin - FIXTURE_HEIGHT - 8;
  const top = margin + 44 + masthead;
  const bottom = footTop - (others.length > 0 ? canvas.pick(96, 116) : 16);
  const hasFigures = lead.figures.length > 0;
  const photo = Math.min(bottom - top - 14, hasFigures ? 376 : 440);
  const [x, y] = [hasFigures ? Math.min(330, 512 - photo / 2) : 270, (top + bottom) / 2];

  return (
    <>
      <Art size={canvas} ground={PAPER}>
        <Path d={halftone([x + 20, y], photo * 0.9, 13)} fill={palette.block} opacity={0.3} />
        <Path d={disc(x, y, photo / 2 + 6)} fill={palette.block} />
        <Path d={rectangle(0, footTop, WIDTH, canvas.height)} fill={palette.deep} />
      </Art>
      <Layer left={x - photo / 2} top={y - photo / 2}>
        <Portrait
          player={lead}
          width={photo}
          height={photo}
          shirt={palette.onBlock}
          ink={palette.block}
          isRound
        />
        <Layer
          right={0}
          bottom={0}
          width={84}
          height={84}
          borderRadius={42}
          backgroundColor={palette.deep}
        >
          <TeamCrest team={content.team} size={60} ground={palette.deep} />
        </Layer>
      </Layer>
      <Layer left={MARGIN} top={top} height={bottom - top} justifyContent="space-evenly">
        <FitText
          text={content.figuresCaption}
          color={INK}
          size={17}
          width={92}
          height={36}
          align="left"
        />
        <Figures
          star={lead}
          width={96}
          size={Math.min(90, (bottom - top) * 0.185)}
          color={palette.strong}
          labelColor={INK}
          align="left"
          isStacked
        />
      </Layer>
      <Layer left={MARGIN} top={bottom} height={footTop - bottom} flexDirection="row" gap={12}>
        {others.map(star => (
          <CoverLine key={star.id} {...props} star={star} width={COLUMN / others.length - 6} />
        ))}
      </Layer>
      <Page paddingVertical={margin}>
        <Box>
          <Line
            width={COLUMN}
            height={40}
            justifyContent="space-between"
            borderBottomWidth={3}
            borderColor={INK}
          >
            <FitText
              text={t('art.toWatch', { count: content.stars.length })}
              color={palette.strong}
              size={22}
              tracking={0.12}
              width={220}
              align="left"
            />
            <FitText
              text={content.team.name}
              voice="label"
              color={INK}
              size={19}
              tracking={0.08}
              width={250}
              height={30}
              align="right"
            />
          </Line>
          <Box height={masthead + 4}>
            <FitText
              text={lead.name}
              color={INK}
              size={160}
              width={COLUMN}
              height={masthead - 4}
              align={hasFigures ? 'left' : 'center'}
            />
          </Box>
        </Box>
        <Fixture content={content} width={COLUMN} color={WHITE} highlight={palette.bright} />
      </Page>
    </>
  );
}
