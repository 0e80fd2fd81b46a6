import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { scorelineOf } from '../../match/scorelineOf';
import { WIDTH } from '../canvas';
import { BLACK, GOLD, WHITE } from '../palette';
import { Art, Fade, Glow } from '../parts/Art';
import { Box, Layer, Line, Page } from '../parts/Box';
import { TeamCrest } from '../parts/Crests';
import { Portrait } from '../parts/Portrait';
import { Scorers } from '../parts/Scorers';
import { around, disc, polygon, repeat, star } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const BRONZE = '#A8741A';

/** Irrational steps scatter the pieces evenly, and the same way each time. */
function confetti(first: number, depth: number): string {
  return repeat(22, piece => {
    const at = first + piece * 3;
    const [x, y] = [((at * at * 0.0755 + at * 0.618) % 1) * WIDTH, ((at * 0.5698) % 1) * depth];
    return polygon(
      [0, 0.14, 0.5, 0.64].map(turn => around([x, y], 4 + (at % 5) * 1.4, turn + at * 0.37)),
    );
  });
}

function laurel(radius: number): string {
  const at = (distance: number, turn: number) => around([0, 0], radius + distance, turn).join(' ');
  const leaf = (turn: number, spread: number) =>
    `M${at(0, turn)}Q${at(spread * 1.3, turn - 0.008)} ${at(spread, turn - 0.042)}Q${at(-spread * 0.1, turn - 0.03)} ${at(0, turn)}`;
  return repeat(9, pair => leaf(0.43 - pair * 0.031, 17) + leaf(0.43 - pair * 0.031, -14));
}

/** The player of the match in a medal, or the team's crest if none was named. */
export function Medal({ content, palette, canvas }: LayoutProps) {
  const { t } = useTranslation(['flyers', 'terms']);
  const { team, result } = content;
  const { playerOfMatch: best } = result;
  const { pick } = canvas;
  const hasScorers = result.scorers.length > 0;
  const [y, radius] = [pick(200, 300) + (hasScorers ? 0 : 40), pick(112, 150)];
  const name = { color: WHITE, size: 30, width: 150, height: 66 };
  return (
    <>
      <Art size={canvas} ground={palette.deep}>
        <Glow x={270} y={y} radius={520} color={palette.dark} />
        <Glow x={270} y={y} radius={radius * 2.4} color={palette.bright} opacity={0.4} />
        {result.outcome === 'win' &&
          [GOLD, WHITE, palette.bright].map((color, at) => (
            <Path key={at} d={confetti(at, y + radius)} fill={color} opacity={0.7} />
          ))}
        {[1, -1].map(side => (
          <G key={side} transform={`translate(270 ${y}) scale(${side} 1)`}>
            <G transform={`translate(0 ${-radius + 20}) skewX(-28)`}>
              <Path d="M-44 0V-400H44V0Z" fill={palette.team} />
              <Path d="M-10 0V-400H10V0Z" fill={palette.onTeam} />
              <Path d="M-44 0V-400H44V0Z" fill={BLACK} opacity={side > 0 ? 0.25 : 0} />
            </G>
            <Path d={laurel(radius + 46)} fill={GOLD} />
          </G>
        ))}
        <Path d={star([270, y], radius + 22, radius + 16, 48)} fill={GOLD} />
        <Fade d={disc(270, y, radius + 11)} color={BRONZE} from={1} to={0.2} />
        <Path d={disc(270, y, radius + 2)} fill={palette.dark} stroke={GOLD} strokeWidth={4} />
      </Art>
      <Layer top={y - radius} left={0} right={0} height={2 * radius}>
        {best ? (
          <Portrait
            player={best}
            width={2 * radius}
            height={2 * radius}
            shirt={GOLD}
            ink={palette.deep}
            isRound
          />
        ) : (
          <TeamCrest team={team} size={radius * 1.36} ground={palette.dark} />
        )}
      </Layer>
      <Page top={y + radius + 50} paddingBottom={canvas.inset - 12}>
        <Box gap={3}>
          <FitText
            text={best ? t('terms:playerOfMatch') : t('art.fullTime')}
            voice="label"
            color={GOLD}
            size={21}
            tracking={0.24}
            width={476}
          />
          <FitText
            text={best?.name ?? t(`art.headline.${result.outcome}`)}
            voice="italic"
            color={WHITE}
            size={104}
            width={476}
            height={pick(80, 98)}
          />
        </Box>
        <Line gap={14}>
          <FitText text={team.name} align="right" {...name} />
          <Box width={156} height={70} borderRadius={10} backgroundColor={GOLD}>
            <FitText
              text={scorelineOf(result)}
              color={palette.deep}
              size={66}
              tracking={0.05}
              width={136}
            />
          </Box>
          <FitText text={content.opponent} align="left" {...name} />
        </Line>
        {hasScorers && (
          <Scorers
            content={content}
            width={476}
            height={pick(68, 120)}
            rowHeight={pick(28, 34)}
            color={WHITE}
            highlight={GOLD}
            isCentered
          />
        )}
        <FitText
          text={content.when.date}
          voice="label"
          color={palette.bright}
          size={17}
          tracking={0.2}
          width={476}
        />
      </Page>
    </>
  );
}
