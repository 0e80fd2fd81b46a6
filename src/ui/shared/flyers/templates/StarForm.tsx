import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { joinFacts } from '../../i18n/joinFacts';
import { WIDTH } from '../canvas';
import type { Star } from '../content/content';
import { WHITE } from '../palette';
import { Art, Glow } from '../parts/Art';
import { Backdrop } from '../parts/Backdrop';
import { Box, Line, Page } from '../parts/Box';
import { TeamCrest } from '../parts/Crests';
import { Figures } from '../parts/Figures';
import { Fixture } from '../parts/Fixture';
import { Portrait } from '../parts/Portrait';
import { repeat } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const GAP = 8;

type BandProps = LayoutProps & { star: Star; height: number; isFlipped: boolean };

function Band({ star, palette, height, isFlipped }: BandProps) {
  const size = { width: WIDTH, height };
  const photo = Math.min(290, 104 + height * 0.55);
  const isTall = height > photo;
  const nameShare = isTall ? 0.28 : 0.42;
  const lean = Math.min(36, height * 0.16);
  const column = WIDTH - photo - 44;
  const [ground, color] = isFlipped ? [WHITE, palette.deep] : [palette.team, palette.onTeam];
  const mirror = isFlipped ? `translate(${WIDTH} ${height}) rotate(180)` : undefined;
  return (
    <Box {...size} alignItems={isFlipped ? 'flex-end' : 'flex-start'}>
      <Art size={size} ground={palette.dark}>
        <G transform={mirror}>
          <Glow x={photo / 2} y={height / 2} radius={photo} color={palette.bright} opacity={0.35} />
        </G>
      </Art>
      <Portrait
        player={star}
        width={photo}
        height={height}
        shirt={palette.team}
        ink={palette.onTeam}
        edge={WHITE}
      />
      <Art size={size}>
        <G transform={mirror}>
          <Path d={`M${photo} 0H${WIDTH}V${height}H${photo - lean}Z`} fill={ground} />
          <Path
            d={repeat(
              7,
              at =>
                `M${WIDTH + lean - at * 22} 0h${at * 2 - 16}l${-lean} ${height}h${16 - at * 2}Z`,
            )}
            fill={palette.deep}
            opacity={0.07}
          />
          <Path d={`M${photo - 1} 0h6l${-lean} ${height}h-6Z`} fill={palette.deep} />
        </G>
      </Art>
      <Page
        left={isFlipped ? 26 : photo + 20}
        alignItems="flex-start"
        justifyContent="center"
        gap={height * 0.04}
      >
        <FitText
          text={star.name}
          voice="italic"
          color={color}
          size={Math.min(104, height * 0.4)}
          width={column}
          height={height * (star.figures.length > 0 ? nameShare : 0.8)}
          align="left"
        />
        <Figures
          star={star}
          width={column}
          size={isTall ? height * 0.15 : Math.min(60, height * 0.33)}
          isStacked={isTall}
          color={color}
          labelColor={color}
          align="left"
        />
      </Page>
    </Box>
  );
}

/** Each featured player gets a band across the whole flyer. */
export function StarForm(props: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { content, palette, canvas } = props;
  const { stars, team } = content;
  const height = Math.floor(canvas.pick(432, 576) / stars.length - GAP);
  return (
    <>
      <Backdrop size={canvas} palette={palette} sport={team.sport} />
      <Page paddingVertical={canvas.inset - 18}>
        <Line gap={14}>
          <TeamCrest team={team} size={90} ground={palette.deep} />
          <Box>
            <FitText
              text={t('art.inForm')}
              voice="italic"
              color={WHITE}
              size={84}
              width={386}
              height={78}
              align="left"
            />
            <FitText
              text={joinFacts([team.name, content.figuresCaption])}
              height={26}
              voice="label"
              color={palette.bright}
              size={17}
              tracking={0.1}
              width={386}
              align="left"
            />
          </Box>
        </Line>
        <Box gap={GAP}>
          {stars.map((star, at) => (
            <Band key={star.id} {...props} star={star} height={height} isFlipped={at === 1} />
          ))}
        </Box>
        <Fixture content={content} width={484} color={WHITE} highlight={palette.bright} />
      </Page>
    </>
  );
}
