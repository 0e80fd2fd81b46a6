import { outcomeOf } from '@turnout/core/model/match';
import { byPlayerName } from '@turnout/core/model/membership';
import { SPORT_TRAITS, type Sport } from '@turnout/core/model/sports';
import type { Formats } from '@turnout/core/wording/formats';
import type { i18n, TFunction } from 'i18next';

import { initialsOf } from '../../team/initials';
import type { FlyerContent, FlyerPlayer, Star } from './content';
import type { Candidate, Person, Subject } from './subject';

/** Longer lists would be too small to read, so their last line counts the rest. */
const MOST_PLAYERS = 60;
const MOST_SCORERS = 10;

type Translate = TFunction<'flyers'>;

function playerOf(
  { id, playerName: name, shirtNumber: number, photoUrl }: Person,
  language: string,
): FlyerPlayer {
  return { id, name, number, photoUrl, mark: String(number ?? initialsOf(name, 2, language)) };
}

function standIn(name: string, mark: string) {
  return { id: mark, name, mark, number: null, photoUrl: null, goals: 0, figures: [] };
}

function figuresOf(candidate: Candidate, sport: Sport, t: Translate): Star['figures'] {
  const counts = [
    [SPORT_TRAITS[sport].playerUnit, candidate.goals],
    ['assists', candidate.assists],
    ['matches', candidate.played],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => ({ count, label: t(`art.figure.${unit}`, { count }) }));
}

function atMost<Item>(most: number, items: Item[], t: Translate) {
  if (items.length <= most) return items;
  const listed = items.slice(0, most - 1);
  return [...listed, standIn(t('art.more', { count: items.length - listed.length }), '+')];
}

function byShirtNumber(a: Person, b: Person): number {
  if (a.shirtNumber === b.shirtNumber) return byPlayerName(a, b);
  return (a.shirtNumber ?? Infinity) - (b.shirtNumber ?? Infinity);
}

export function wordContent(subject: Subject, formats: Formats, translator: i18n): FlyerContent {
  const { language } = translator;
  const t = translator.getFixedT(null, 'flyers');
  const { name, color, crestUrl, sport } = subject.team;
  const { opponent, startsAt, venueName, isHome, teamScore, opponentScore } = subject.match;
  const score = { teamScore: teamScore ?? 0, opponentScore: opponentScore ?? 0 };
  const stars = subject.featured.map(candidate => ({
    ...playerOf(candidate, language),
    figures: figuresOf(candidate, sport, t),
  }));
  const [lead = standIn(name, initialsOf(name, 3, language)), ...others] = stars;
  const players = [...subject.confirmed]
    .sort(byShirtNumber)
    .map(person => playerOf(person, language));
  const hasFigures = stars.some(star => star.figures.length > 0);
  const scorers = [...subject.scorers]
    .sort((a, b) => b.goals - a.goals || byPlayerName(a, b))
    .map(scorer => ({ ...playerOf(scorer, language), goals: scorer.goals }));
  return {
    team: { name, color, crestUrl, sport },
    opponent,
    side: t(isHome ? 'art.side.home' : 'art.side.away'),
    venue: venueName,
    when: {
      kickOff: formats.kickOff(startsAt),
      day: formats.day(startsAt),
      longDay: formats.longDay(startsAt),
      date: formats.date(startsAt),
      time: formats.time(startsAt),
    },
    players: atMost(MOST_PLAYERS, players, t),
    stars: [lead, ...others],
    figuresCaption: hasFigures ? t('art.yearFigures', { year: subject.year }) : '',
    result: {
      ...score,
      outcome: outcomeOf(score),
      scorers: atMost(MOST_SCORERS, scorers, t),
      playerOfMatch: subject.playerOfMatch && playerOf(subject.playerOfMatch, language),
    },
  };
}
