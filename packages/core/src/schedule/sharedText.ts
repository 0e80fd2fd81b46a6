import type { TFunction } from 'i18next';

import { isFinished, type FinishedMatch, type Match } from '../model/match';
import { findMember, type TeamState } from '../model/teamState';
import { formatsFor, type Reader } from '../wording/formats';
import { mapsLink } from './mapsLink';
import { foreignCity } from './teamTime';

/** The team, and the language and region of whoever shares. Times are the team's. */
export type Sharer = Pick<TeamState, 'team' | 'memberships'> & {
  reader: Reader;
  t: TFunction<['sharing', 'terms']>;
};

type Part = string | null | undefined | false;

const joinedBy = (separator: string) => (parts: Part[]) => parts.filter(Boolean).join(separator);
const [phrases, lines, paragraphs] = [joinedBy(' · '), joinedBy('\n'), joinedBy('\n\n')];

const formatsOf = ({ reader, team }: Sharer) => formatsFor({ ...reader, timeZone: team.timeZone });

function when({ startsAt }: Match, sharer: Sharer, dayStyle: 'longDay' | 'day' | 'date') {
  const { t, team, reader } = sharer;
  const formats = formatsOf(sharer);
  const kickOff = { day: formats[dayStyle](startsAt), time: formats.time(startsAt) };
  const city = foreignCity(startsAt, team.timeZone, reader.timeZone);
  return city ? t('whenAbroad', { ...kickOff, city }) : t('when', kickOff);
}

function where({ venueName, isHome }: Match, { t }: Sharer) {
  return phrases([t(isHome ? 'terms:side.home' : 'terms:side.away'), venueName]);
}

function resultText(match: FinishedMatch, sharer: Sharer): string {
  const { t, team } = sharer;
  const { opponent, teamScore, opponentScore, playerStats, playerOfMatchId } = match;
  const nameOf = (id: string) => findMember(sharer, id)?.playerName;
  const credits = (figure: 'goals' | 'assists') => {
    const names = playerStats
      .map(stat => ({ name: nameOf(stat.membershipId), times: stat[figure] }))
      .filter(({ name, times }) => name && times > 0)
      .sort((a, b) => b.times - a.times)
      .map(({ name, times }) => (times > 1 ? `${name} (${times})` : name))
      .join(', ');
    return names && t(figure, { names });
  };
  const star = playerOfMatchId && nameOf(playerOfMatchId);
  return paragraphs([
    lines([
      t('score', { team: team.name, opponent, teamScore, opponentScore }),
      when(match, sharer, 'date'),
      where(match, sharer),
    ]),
    lines([credits('goals'), credits('assists'), star && t('playerOfMatch', { name: star })]),
  ]);
}

/** A match for the group chat: when and where to be or, once it is finished, how it went. */
export function matchText(match: Match, sharer: Sharer): string {
  if (isFinished(match)) return resultText(match, sharer);
  const { t, team } = sharer;
  const fixture = t('terms:fixture', { team: team.name, opponent: match.opponent });
  const kickOff = when(match, sharer, 'longDay');
  if (match.status === 'cancelled') return lines([t('cancelled', { fixture }), kickOff]);
  return paragraphs([
    lines([fixture, kickOff, where(match, sharer), mapsLink(match)]),
    match.notes,
  ]);
}

/** A list of matches. Each venue's map link stands once, with its first match. */
export function fixturesText(matches: Match[], sharer: Sharer): string {
  const { t, team } = sharer;
  const links = matches.map(mapsLink);
  const fixtures = matches.map((match, index) =>
    lines([
      when(match, sharer, 'day'),
      phrases([match.opponent, where(match, sharer)]),
      links.indexOf(mapsLink(match)) === index && mapsLink(match),
    ]),
  );
  return paragraphs([t('fixtures', { team: team.name }), ...fixtures]);
}
