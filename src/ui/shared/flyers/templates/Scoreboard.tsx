import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import type { Size } from '../canvas';
import { GOLD, WHITE } from '../palette';
import { Art, Glow } from '../parts/Art';
import { Backdrop } from '../parts/Backdrop';
import { Box, Line, Page } from '../parts/Box';
import { RivalCrest, TeamCrest } from '../parts/Crests';
import { Scorers } from '../parts/Scorers';
import { disc, repeat } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const CASING = '#06080B';
const STEEL = '#4A5362';

/** Each digit is seven rows of six bulbs, a bit for each bulb. */
const DIGITS = [
  [30, 51, 51, 51, 51, 51, 30],
  [12, 28, 12, 12, 12, 12, 63],
  [30, 51, 3, 14, 24, 48, 63],
  [30, 51, 3, 14, 3, 51, 30],
  [7, 15, 27, 51, 63, 3, 3],
  [63, 48, 62, 3, 3, 51, 30],
  [30, 48, 48, 62, 51, 51, 30],
  [63, 3, 6, 12, 24, 24, 24],
  [30, 51, 51, 30, 51, 51, 30],
  [30, 51, 51, 31, 3, 3, 30],
];
/** A digit and the dark column before it are this many bulbs each way. */
const CELL = 7;

type BulbsProps = { score: number; places: number; color: string; size: Size };

function Bulbs({ score, places, color, size }: BulbsProps) {
  const digits = [...String(score).padStart(places)].map(digit => DIGITS[parseInt(digit, 10)]);
  const columns = places * CELL + 1;
  const step = Math.min(size.width / columns, size.height / CELL);
  const spareRows = Math.max(0, Math.floor((size.height / step - CELL) / 2));
  const rows = CELL + 2 * spareRows;
  const isLit = (row: number, column: number) => {
    const bits = digits[Math.floor(column / CELL)]?.[row - spareRows] ?? 0;
    return bits.toString(2).padStart(CELL, '0')[column % CELL] === '1';
  };
  const bulbs = (lit: boolean, radius: number) =>
    repeat(rows, row =>
      repeat(columns, column => {
        const x = size.width / 2 + (column - (columns - 1) / 2) * step;
        const y = size.height / 2 + (row - (rows - 1) / 2) * step;
        return isLit(row, column) === lit ? disc(x, y, step * radius) : '';
      }),
    );
  return (
    <Box {...size}>
      <Art size={size}>
        <Glow
          x={size.width / 2}
          y={size.height / 2}
          radius={size.height / 2}
          color={color}
          opacity={0.25}
        />
        <Path d={bulbs(false, 0.36)} fill={WHITE} opacity={0.07} />
        <Path d={bulbs(true, 0.5)} fill={color} opacity={0.3} />
        <Path d={bulbs(true, 0.41)} fill={color} />
        <Path d={bulbs(true, 0.2)} fill={WHITE} opacity={0.7} />
      </Art>
    </Box>
  );
}

function Board({ content, palette, canvas: { pick } }: LayoutProps) {
  const { team, result } = content;
  const places = String(Math.max(result.teamScore, result.opponentScore)).length;
  const bulbs = { places, size: { width: 204, height: pick(168, 204) } };
  const crest = pick(56, 84);
  const name = { color: WHITE, size: 30, width: 204, height: 46 };
  return (
    <Box
      width={484}
      paddingVertical={pick(14, 22)}
      gap={pick(4, 10)}
      borderWidth={5}
      borderRadius={18}
      borderColor={STEEL}
      backgroundColor={CASING}
    >
      <Line gap={236 - crest}>
        <TeamCrest team={team} size={crest} ground={CASING} />
        <RivalCrest content={content} size={crest} />
      </Line>
      <Line gap={32} height={name.height}>
        <FitText text={team.name} {...name} />
        <FitText text={content.opponent} {...name} />
      </Line>
      <Line gap={4}>
        <Bulbs score={result.teamScore} color={palette.bright} {...bulbs} />
        <Box width={24} height={9} borderRadius={5} backgroundColor={WHITE} />
        <Bulbs score={result.opponentScore} color="#DCE4F0" {...bulbs} />
      </Line>
    </Box>
  );
}

export function Scoreboard(props: LayoutProps) {
  const { t } = useTranslation(['flyers', 'terms']);
  const { content, palette, canvas } = props;
  const { scorers, playerOfMatch, outcome } = content.result;
  const foot = {
    width: scorers.length > 0 && playerOfMatch ? 228 : 476,
    height: canvas.pick(116, 170),
  };
  return (
    <>
      <Backdrop size={canvas} palette={palette} sport={content.team.sport} />
      <Page paddingVertical={canvas.inset - 6}>
        <FitText
          text={t('art.finalScore')}
          voice="italic"
          color={WHITE}
          size={canvas.pick(88, 104)}
          height={canvas.pick(84, 104)}
          width={476}
        />
        <Board {...props} />
        <Line gap={20} height={foot.height}>
          {scorers.length > 0 && (
            <Scorers
              content={content}
              {...foot}
              rowHeight={canvas.pick(36, 42)}
              color={WHITE}
              highlight={palette.bright}
              isCentered
            />
          )}
          {playerOfMatch && (
            <Box gap={2}>
              <FitText
                text={t('terms:playerOfMatch')}
                voice="label"
                color={GOLD}
                size={17}
                tracking={0.12}
                width={foot.width}
              />
              <FitText
                text={playerOfMatch.name}
                voice="italic"
                color={WHITE}
                size={48}
                width={foot.width}
                height={80}
              />
            </Box>
          )}
          {scorers.length === 0 && !playerOfMatch && (
            <FitText
              text={t(`art.headline.${outcome}`)}
              voice="italic"
              color={palette.bright}
              size={76}
              {...foot}
            />
          )}
        </Line>
        <Line gap={14} height={34}>
          <FitText
            hugs
            text={content.when.date}
            color={palette.bright}
            size={20}
            tracking={0.06}
            width={140}
          />
          <FitText
            hugs
            text={content.venue}
            voice="label"
            color={WHITE}
            size={20}
            tracking={0.06}
            width={330}
            height={36}
            align="left"
          />
        </Line>
      </Page>
    </>
  );
}
