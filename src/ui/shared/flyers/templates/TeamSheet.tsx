import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import type { Size } from '../canvas';
import { INK, PAPER } from '../palette';
import { Art } from '../parts/Art';
import { Box, Layer, Line, Page } from '../parts/Box';
import { CallUp } from '../parts/CallUp';
import { TeamCrest } from '../parts/Crests';
import { Fixture, FIXTURE_HEIGHT } from '../parts/Fixture';
import { gridFor, inGroups } from '../parts/grid';
import { Pitch } from '../parts/Pitch';
import { rectangle, repeat } from '../parts/shapes';
import { ShirtRows } from '../parts/ShirtRows';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const SPINE = 136;
const COLUMN = 352;
const GUTTER = 12;
const FEWEST_FOR_A_LIST = 5;

function Names({ content: { players }, palette, area }: LayoutProps & { area: Size }) {
  if (players.length === 0) return <CallUp {...area} shirt={palette.block} color={INK} />;
  if (players.length < FEWEST_FOR_A_LIST)
    return <ShirtRows {...area} players={players} shirt={palette.block} color={INK} />;

  const { columns, height, width } = gridFor(
    players.length,
    { ...area, width: COLUMN + GUTTER },
    7,
  );
  const size = Math.min(height * 0.68, width / 8.4);
  return (
    <Line gap={GUTTER} alignItems="flex-start">
      {inGroups(players, columns).map((column, at) => (
        <Box key={at}>
          {column.map(({ id, name, number }) => (
            <Line
              key={id}
              height={height}
              gap={size * 0.45}
              borderBottomWidth={1}
              borderColor="#D9D3C4"
            >
              <FitText
                text={number ?? '–'}
                voice="italic"
                color={palette.strong}
                size={size}
                width={size}
                align="right"
              />
              <FitText
                text={name}
                color={INK}
                size={size}
                width={width - GUTTER - size * 1.45}
                height={height - 3}
                align="left"
              />
            </Line>
          ))}
        </Box>
      ))}
    </Line>
  );
}

export function TeamSheet(props: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { content, palette, canvas } = props;
  const inner = canvas.height - 2 * canvas.inset;
  const titleLength = inner - 116;
  return (
    <>
      <Art size={canvas} ground={PAPER}>
        <Pitch
          sport={content.team.sport}
          place={`translate(520 ${canvas.height - 150}) rotate(-58) scale(2.2)`}
          color={INK}
          opacity={0.05}
        />
        <Path d={rectangle(0, 0, SPINE, canvas.height)} fill={palette.block} />
        <Path
          d={repeat(44, at => `M0 ${at * 24}l${SPINE} -60v8L0 ${at * 24 + 8}Z`)}
          fill={INK}
          opacity={0.07}
        />
        <Path d={rectangle(SPINE, 0, 5, canvas.height)} fill={palette.deep} />
      </Art>
      <Layer top={canvas.inset} left={0} width={SPINE}>
        <TeamCrest team={content.team} size={96} ground={palette.block} />
      </Layer>
      <Layer
        left={(SPINE - titleLength) / 2}
        bottom={canvas.inset + (titleLength - SPINE) / 2}
        height={SPINE}
        transform={[{ rotate: '-90deg' }]}
      >
        <FitText
          text={t('art.squad')}
          voice="italic"
          color={palette.onBlock}
          size={132}
          width={titleLength}
          height={SPINE - 12}
          align="left"
        />
      </Layer>
      <Page left={SPINE + 4} top={canvas.inset} justifyContent="flex-start">
        <Box
          height={FIXTURE_HEIGHT + 34}
          justifyContent="flex-start"
          borderBottomWidth={3}
          borderColor={INK}
        >
          <FitText
            text={content.team.name}
            voice="label"
            color={palette.strong}
            size={19}
            height={26}
            tracking={0.16}
            width={COLUMN}
            align="left"
          />
          <Fixture
            content={content}
            width={COLUMN}
            color={INK}
            highlight={palette.strong}
            align="left"
          />
        </Box>
        <Names {...props} area={{ width: COLUMN, height: inner - FIXTURE_HEIGHT - 34 }} />
      </Page>
    </>
  );
}
