import type { ColumnChoices, ColumnRole } from '@turnout/core/imports/preview';

import { readWeekdays } from '../cells/calendarNames';
import { isLikelyKickOff, readClock } from '../cells/clock';
import { readDate, readSureDate, readTimeOfDay } from '../cells/date';
import { readDuration } from '../cells/duration';
import { countSets, readOutcome, readScore } from '../cells/score';
import { isNo, isYes, readSide } from '../cells/side';
import { isLabel, isOtherEvent } from '../cells/words';
import { zoneOfHeader } from '../cells/zone';
import type { Row } from '../files/sheet';
import { startCasting, type Casting, type Layout } from './casting';
import { columnsOf, holds, namedAs, type Column } from './column';
import { headerRank, isUnnamed, namesLoser, namesOtherMoment, namesWinner } from './headers';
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
  byHeader('date', readSureDate, 0.3);
  byCells('date', readDate, ({ header }) => headerRank(header, 'date') === 0, 0.2);
  byCells('date', cell => readSureDate(cell) && !readScore(cell), mayBeKickOff, 0.5);
  byCells('date', readSureDate, mayBeKickOff);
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
  byHeader('time', readTimeOfDay, 0.2);
  if (!dates || !holds(dates, cell => readDate(cell)?.clock?.hour, 0.8))
    byCells('time', isLikelyKickOff, mayBeKickOff);
}

function castLength({ byHeader, cast, columnOf }: Casting) {
  const zone = zoneOfHeader((columnOf('time') ?? columnOf('date'))?.header ?? '');
  cast('end', free =>
    namedAs(free, 'end', readTimeOfDay).find(({ header }) => zoneOfHeader(header) === zone),
  );
  byHeader('duration', readDuration);
}

function castTeams({ byHeader, byCells, castPair, has, cast, columnOf, free }: Casting) {
  const sides = free().filter(tellsSides);
  const isOpen = () => !has('home', 'away', 'opponent', 'title');
  if (isOpen()) castPair(['home', 'away'], namedTeamColumns);
  if (isOpen()) byHeader('opponent', isName);
  if (isOpen()) byHeader('title', isTitle, 0.1);
  if (isOpen())
    castPair(['team', 'opponent'], others =>
      [namesWinner, namesLoser].map(names =>
        others.find(each => names(each.header) && holds(each, hasLetters)),
      ),
    );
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
  byHeader('score', countSets, 0.3);
  byCells('score', cell => readScore(cell) && !readClock(cell), hasNoHeader);
  if (has('score')) byHeader('outcome', readOutcome, 0.2);
  else if (home !== undefined && away !== undefined)
    castPair(['homeScore', 'awayScore'], free => scoreColumnsBeside(free, home, away));
  // A spreadsheet turns 2-1 into a date. The column is kept so that its scores are reported as lost.
  if (!has('homeScore')) byHeader('score', readDate, 0.3);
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
  for (const step of [castKickOff, castLength, castTeams, castScores, castDetails]) step(casting);
  return casting.layout;
}
