import type { LeaderReport } from '@turnout/core/reports/report';
import { WHITE, type FlyerPalette } from '@ui/shared/flyers/palette';
import { Box, Line } from '@ui/shared/flyers/parts/Box';
import { FitText } from '@ui/shared/flyers/text/FitText';
import { useTranslation } from 'react-i18next';

import { BlankRows, SOFT_WHITE, stripeAt, TABLE, TableRow } from './TableRow';

const COLUMN = { rank: 30, name: 274, shirt: 40, figure: 62 };
const HEAD = 26;
const LIST_HEIGHT = TABLE.height - HEAD;
const TALLEST_ROW = 67;
const HEADING = { voice: 'label', color: SOFT_WHITE, size: 14, tracking: 0.1 } as const;

export function LeaderTable({ report, palette }: { report: LeaderReport; palette: FlyerPalette }) {
  const { t } = useTranslation(['reports', 'terms']);
  const { kind, unit, leaders } = report;
  const [main, other] =
    kind === 'scorers' ? (['goals', 'assists'] as const) : (['assists', 'goals'] as const);
  const headings = { goals: t(`terms:unit.${unit}`), assists: t('terms:unit.assists') };
  const height = Math.min(TALLEST_ROW, Math.floor(LIST_HEIGHT / leaders.length));
  const size = 11 + height * 0.34;

  return (
    <Box>
      <TableRow height={HEAD}>
        <Box width={COLUMN.rank} />
        <FitText {...HEADING} text={t('player')} width={COLUMN.name} align="left" />
        <FitText {...HEADING} text={headings[other]} width={COLUMN.figure} />
        <FitText {...HEADING} text={headings[main]} width={COLUMN.figure} color={palette.bright} />
      </TableRow>
      {leaders.map((leader, at) => {
        const { membershipId, rank, playerName, shirtNumber } = leader;
        const ink = (color: string) => (rank === 1 ? palette.deep : color);
        return (
          <TableRow
            key={membershipId}
            height={height}
            ground={rank === 1 ? palette.bright : stripeAt(at)}
          >
            <FitText
              text={rank}
              voice="italic"
              color={ink(palette.bright)}
              size={size}
              width={COLUMN.rank}
            />
            <Line width={COLUMN.name} gap={8} justifyContent="flex-start">
              <FitText
                hugs
                text={playerName}
                color={ink(WHITE)}
                size={size}
                width={COLUMN.name - COLUMN.shirt}
                height={height - 2}
                align="left"
              />
              {shirtNumber !== null && (
                <FitText
                  hugs
                  text={`#${shirtNumber}`}
                  voice="label"
                  color={ink(SOFT_WHITE)}
                  size={size * 0.7}
                  width={COLUMN.shirt}
                />
              )}
            </Line>
            <FitText
              text={leader[other]}
              voice="label"
              color={ink(SOFT_WHITE)}
              size={size * 0.85}
              width={COLUMN.figure}
            />
            <FitText
              text={leader[main]}
              color={ink(WHITE)}
              size={size * 1.15}
              width={COLUMN.figure}
            />
          </TableRow>
        );
      })}
      <BlankRows after={leaders.length} height={height} room={LIST_HEIGHT} />
    </Box>
  );
}
