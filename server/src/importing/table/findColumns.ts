import type { ColumnChoices, ColumnRole } from '@turnout/core/imports/preview';

import { readWeekdays } from '../cells/calendarNames';
import { readClock, readTime } from '../cells/clock';
import { readDate } from '../cells/date';
import { readOutcome, readScore } from '../cells/score';
import { isNo, isYes, readSide } from '../cells/side';
import { isLabel, isOtherEvent } from '../cells/words';
import type { Row } from '../files/sheet';
import { startCasting, type Casting, type Layout } from './casting';
import { columnsOf, holds, namedAs, type Column } from './column';
import { headerRank, isUnnamed, namesOtherMoment } from './headers';
import {
  hasLetters,
  isFigure,
  isName,
  isTitle,
  namedTeamColumns,
  opponentBesideSide,
  scoreColumnsBeside,
  tellsSides,
  unnamedTeamColumns,
} from './teamColumns';

const hasNoHeader = ({ header }: Column) => isUnnamed(header);
const mayBeKickOff = ({ header }: Column) =>
  !namesOtherMoment(header) && headerRank(header, 'score') < 0;

function castKickOff({ byHeader, byCells, columnOf }: Casting) {
  // With no header to vouch for them, 2-1, 12.50 and 46100 are a score, a price and a number.
  const isDate = (cell: string) =>
    !/^\d+(?: ?[-.,] ?\d+)?$/.test(cell) && readDate(cell)?.strayWords === 0;
  byHeader('date', isDate, 0.3);
  byCells('date', readDate, ({ header }) => headerRank(header, 'date') === 0, 0.2);
  byCells('date', cell => isDate(cell) && !readScore(cell), mayBeKickOff, 0.5);
  byCells('date', isDate, mayBeKickOff);
  byCells(
    'weekday',
    readWeekdays,
    ({ header }) => isUnnamed(header) || headerRank(header, 'weekday') >= 0,
    0.9,
  );
  byHeader('timeZone', Boolean);

  // A full instant needs no other column, whose time may be in another zone than its date.
  const dates = columnOf('date');
  const isInstant = (cell: string) => {
    const clock = readDate(cell)?.clock;
    return clock?.zone && clock.hour > 0;
  };
  if (dates && holds(dates, isInstant)) return;
  byHeader('time', cell => readTime(cell) ?? readDate(cell)?.clock, 0.2);
  if (!dates || !holds(dates, cell => readDate(cell)?.clock?.hour, 0.8))
    byCells('time', cell => (readClock(cell)?.minute ?? 1) % 5 === 0, mayBeKickOff);
}

function castTeams({ byHeader, byCells, castPair, has, cast, columnOf, free }: Casting) {
  const sides = free().filter(tellsSides);
  const isOpen = () => !has('home', 'away', 'opponent', 'title');
  if (isOpen()) castPair(['home', 'away'], namedTeamColumns);
  if (isOpen()) byHeader('opponent', isName);
  if (isOpen()) byHeader('title', isTitle, 0.1);
  // A club's sheet has an opponent and a side for each of its teams. The manager must say which.
  const mayGuess = () => isOpen() && sides.length < 2;
  if (mayGuess()) cast('opponent', opponentBesideSide);
  if (mayGuess()) castPair(['home', 'away'], unnamedTeamColumns);
  if (mayGuess()) byCells('title', isTitle, ({ header }) => headerRank(header, 'venue') < 0, 0.6);

  if (has('home', 'away')) {
    byHeader('home', hasLetters);
    byHeader('away', hasLetters);
    // "Team 1" need not be at home.
    if (headerRank(columnOf('home')?.header ?? '', 'home') !== 0) byHeader('side', readSide);
  } else {
    byHeader('side', cell => readSide(cell) || isYes(cell) || isNo(cell));
    cast('side', others => others.find(tellsSides));
    if (has('opponent')) byHeader('team', isName);
  }
}

function castScores({ byHeader, byCells, castPair, has, layout: { home, away } }: Casting) {
  const byHeaders = (...roles: ColumnRole[]) =>
    castPair(roles, free => roles.map(role => namedAs(free, role, isFigure)[0]));
  byHeaders('homeScore', 'awayScore');
  if (!has('homeScore')) byHeaders('teamScore', 'opponentScore');
  if (has('homeScore', 'teamScore')) return;
  byHeader('score', readScore, 0.3);
  byCells('score', cell => readScore(cell) && !readClock(cell), hasNoHeader);
  if (has('score')) byHeader('outcome', readOutcome, 0.2);
  else if (home !== undefined && away !== undefined)
    castPair(['homeScore', 'awayScore'], free => scoreColumnsBeside(free, home, away));
}

function castDetails({ byHeader, byCells, cast, layout: { away, opponent, title } }: Casting) {
  byHeader('venue', hasLetters);
  byHeader('pitch', Boolean);
  byHeader('eventType', hasLetters);
  byHeader('competition', Boolean);
  const teams = away ?? opponent ?? title ?? Infinity;
  const isPlace = (cell: string) => isName(cell) && !isLabel(cell) && !isOtherEvent(cell);
  byCells('venue', isPlace, column => hasNoHeader(column) && column.index > teams);
  cast('id', free =>
    namedAs(free, 'id', cell => /^\S+$/.test(cell)).find(
      ({ values }) => new Set(values).size > values.length * 0.6,
    ),
  );
}

/** Tells the columns by their headers and by what they hold. The manager's `choices` come first. */
export function findColumns(headers: string[], rows: Row[], choices: ColumnChoices): Layout {
  const casting = startCasting(columnsOf(headers, rows), choices);
  for (const step of [castKickOff, castTeams, castScores, castDetails]) step(casting);
  return casting.layout;
}
