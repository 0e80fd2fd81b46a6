import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import type { Size } from '../canvas';
import { INK, PAPER, WHITE } from '../palette';
import { Art } from '../parts/Art';
import { Ball } from '../parts/Ball';
import { Box, Line, Page } from '../parts/Box';
import { RivalCrest, TeamCrest } from '../parts/Crests';
import { Portrait } from '../parts/Portrait';
import { Scorers } from '../parts/Scorers';
import { halftone } from '../parts/shapes';
import type { LayoutProps } from '../template';
import { FitText } from '../text/FitText';

const COLUMN = 484;
const SIDEBAR = 212;
const CAPTION = 62;

function PressPhoto({ content: { team, result }, palette, width, height }: LayoutProps & Size) {
  const { t } = useTranslation('terms');
  const { playerOfMatch } = result;
  const photo = { width, height: height - (playerOfMatch ? CAPTION : 0) };
  return (
    <Box>
      <Box {...photo}>
        <Art size={photo} ground={palette.block}>
          <Path
            d={halftone([width / 2, photo.height / 2], width * 0.7, 12)}
            fill={palette.onBlock}
            opacity={0.2}
          />
        </Art>
        {playerOfMatch ? (
          <Portrait
            player={playerOfMatch}
            width={Math.min(width, 256)}
            height={photo.height}
            shirt={palette.onBlock}
            ink={palette.block}
          />
        ) : (
          <Ball sport={team.sport} size={Math.min(width, height) * 0.82} color={INK} fill={PAPER} />
        )}
      </Box>
      {playerOfMatch && (
        <Box width={width} height={CAPTION} backgroundColor={INK}>
          <FitText
            text={t('playerOfMatch')}
            voice="label"
            color={palette.bright}
            size={14}
            tracking={0.16}
            width={width - 20}
          />
          <FitText text={playerOfMatch.name} color={WHITE} size={32} width={width - 20} />
        </Box>
      )}
    </Box>
  );
}

/** The sports page of the next morning's paper. */
export function BackPage(props: LayoutProps) {
  const { t } = useTranslation('flyers');
  const { content, palette, canvas } = props;
  const { team, result } = content;
  const row = canvas.pick(66, 88);
  const story = canvas.pick(246, 320);
  const hasScorers = result.scorers.length > 0;
  const sides = [
    {
      name: team.name,
      score: result.teamScore,
      ground: palette.block,
      color: palette.onBlock,
      crest: <TeamCrest team={team} size={row - 14} ground={PAPER} />,
    },
    {
      name: content.opponent,
      score: result.opponentScore,
      ground: INK,
      color: WHITE,
      crest: <RivalCrest content={content} size={row - 14} />,
    },
  ];
  return (
    <Page paddingVertical={canvas.inset - 12} backgroundColor={PAPER}>
      <Box gap={2}>
        <Line
          width={COLUMN}
          height={50}
          justifyContent="space-between"
          borderBottomWidth={5}
          borderColor={INK}
        >
          <FitText
            text={t('art.extra')}
            voice="italic"
            color={palette.strong}
            size={42}
            width={250}
            height={42}
            align="left"
          />
          <FitText
            text={content.when.longDay}
            voice="label"
            color={INK}
            size={17}
            tracking={0.08}
            width={220}
            align="right"
          />
        </Line>
        <Box width={COLUMN} height={1} backgroundColor={INK} />
      </Box>
      <FitText
        text={t(`art.headline.${result.outcome}`)}
        color={INK}
        size={150}
        width={COLUMN}
        height={canvas.pick(124, 170)}
      />
      <Box borderTopWidth={2} borderColor={INK}>
        {sides.map(({ name, score, ground, color, crest }, at) => (
          <Line
            key={at}
            width={COLUMN}
            justifyContent="space-between"
            borderBottomWidth={2}
            borderColor={INK}
          >
            {crest}
            <FitText
              text={name}
              color={INK}
              size={row * 0.66}
              width={COLUMN - row - 108}
              height={row - 12}
              align="left"
            />
            <Box width={100} height={row} backgroundColor={ground}>
              <FitText text={score} color={color} size={row} width={84} />
            </Box>
          </Line>
        ))}
      </Box>
      <Line gap={16} marginTop={8} alignItems="flex-start">
        <PressPhoto {...props} width={hasScorers ? COLUMN - SIDEBAR - 16 : COLUMN} height={story} />
        {hasScorers && (
          <Box width={SIDEBAR} height={story} borderWidth={2} borderColor={INK}>
            <Box alignSelf="stretch" height={34} backgroundColor={INK}>
              <FitText
                text={t('art.scorers')}
                color={WHITE}
                size={20}
                tracking={0.06}
                width={SIDEBAR - 24}
              />
            </Box>
            <Box flex={1}>
              <Scorers
                content={content}
                width={SIDEBAR - 24}
                height={story - 50}
                rowHeight={120}
                color={INK}
                highlight={palette.strong}
              />
            </Box>
          </Box>
        )}
      </Line>
      <FitText
        text={content.venue || content.side}
        voice="label"
        color={INK}
        size={18}
        tracking={0.12}
        width={COLUMN}
        height={30}
      />
    </Page>
  );
}
