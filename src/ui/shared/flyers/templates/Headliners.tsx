import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { contrast } from '../../theme/colors';
import { breadthOf } from '../../theme/typefaces';
import { WIDTH } from '../canvas';
import { WHITE } from '../palette';
import { Art } from '../parts/Art';
import { Ball } from '../parts/Ball';
import { Box, Line, Page } from '../parts/Box';
import { CallUp } from '../parts/CallUp';
import { TeamCrest } from '../parts/Crests';
import { Fixture, FIXTURE_HEIGHT } from '../parts/Fixture';
import { halftone, repeat } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const COLUMN = 488;
/** In ems: the room for the ball between two names. */
const BETWEEN = 1;

/** The contrast that large text needs. */
const LARGE_TEXT_CONTRAST = 3;

type Act = { id: string; name: string; breadth: number };

const lengthOf = (row: Act[]) => row.reduce((sum, act) => sum + act.breadth + BETWEEN, -BETWEEN);
/** The height of rows that each span the column. */
const heightOf = (rows: Act[][]) => rows.reduce((sum, row) => sum + COLUMN / lengthOf(row), 0);

/** Deals the names, longest first, to whichever row is shortest. The largest type comes on top. */
function inRows(acts: Act[], count: number): Act[][] {
  const rows = Array.from({ length: count }, (): Act[] => []);
  for (const act of [...acts].sort((a, b) => b.breadth - a.breadth)) {
    rows[0]?.push(act);
    rows.sort((a, b) => lengthOf(a) - lengthOf(b));
  }
  return rows;
}

function Bill({ content, palette, height }: LayoutProps & { height: number }) {
  const acts = content.players.map(({ id, name }) => ({
    id,
    name,
    breadth: breadthOf(name.toUpperCase()),
  }));
  let count = 1;
  while (count < acts.length && heightOf(inRows(acts, count + 1)) < height) count += 1;
  const rows = inRows(acts, count);
  const second =
    contrast(palette.bright, palette.team) >= LARGE_TEXT_CONTRAST ? palette.bright : palette.onTeam;
  return (
    <Box height={height} justifyContent="space-evenly">
      {rows.map((row, at) => {
        const em = COLUMN / lengthOf(row);
        const share = (0.94 * height * em) / heightOf(rows);
        const color = at % 2 ? second : palette.onTeam;
        const size = row.length > 1 ? Math.min(em, share) : 220;
        return (
          <Line key={at} gap={size * 0.2}>
            {row.map(({ id, name, breadth }, place) => (
              <Fragment key={id}>
                {place > 0 && (
                  <Ball sport={content.team.sport} size={size * 0.56} color={palette.onTeam} />
                )}
                <FitText
                  hugs
                  text={name}
                  voice="italic"
                  color={color}
                  size={size}
                  width={breadth * em}
                  height={share}
                />
              </Fragment>
            ))}
          </Line>
        );
      })}
    </Box>
  );
}

/** A festival bill, on which the players are the acts. */
export function Headliners(props: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { content, palette, canvas } = props;
  const margin = canvas.inset - 20;
  const band = margin + FIXTURE_HEIGHT + 2;
  const height = canvas.height - 2 * band - 52;
  const teeth = (point: number) => repeat(WIDTH / 20, () => `l10 ${point}l10 ${-point}`);
  return (
    <>
      <Art size={canvas} ground={palette.team}>
        <Path
          d={halftone([0, band], 300) + halftone([WIDTH, canvas.height - band], 300)}
          fill={palette.pattern}
        />
        <Path
          d={`M0 0V${band}${teeth(10)}V0ZM0 ${canvas.height}v${-band}${teeth(-10)}v${band}Z`}
          fill={palette.deep}
        />
      </Art>
      <Page paddingVertical={margin}>
        <Line height={FIXTURE_HEIGHT} gap={12}>
          <TeamCrest team={content.team} size={80} ground={palette.deep} />
          <Box alignItems="flex-start">
            <FitText
              hugs
              text={content.team.name}
              color={WHITE}
              size={54}
              width={390}
              height={58}
              align="left"
            />
            <FitText
              hugs
              text={t(content.players.length > 0 ? 'art.starring' : 'art.matchday')}
              voice="label"
              color={palette.bright}
              size={20}
              tracking={0.4}
              width={390}
              align="left"
            />
          </Box>
        </Line>
        {content.players.length > 0 ? (
          <Bill {...props} height={height} />
        ) : (
          <CallUp width={COLUMN} height={height} shirt={palette.onTeam} color={palette.onTeam} />
        )}
        <Fixture content={content} width={COLUMN} color={WHITE} highlight={palette.bright} />
      </Page>
    </>
  );
}
