import { nameKey } from '@turnout/core/wording/spelling';

import { readWeekdays } from '../cells/calendarNames';
import { readClock } from '../cells/clock';
import { readDate } from '../cells/date';
import { readFigure, readScore } from '../cells/score';
import { isNo, isYes, readSide } from '../cells/side';
import { readTitle } from '../cells/title';
import { holds, namedAs, type Column } from './column';
import { headerRank, isUnnamed } from './headers';

/** Home, then away. */
type Pair = [Column, Column];

const VISITS = /^(?:@|at)$/i;

export const isFigure = (cell: string) => readFigure(cell) !== undefined;
export const hasLetters = (cell: string) => /\p{L}/u.test(cell) && !/^https?:/.test(cell);

export const isName = (cell: string) =>
  hasLetters(cell) && ![readSide, readScore, readClock, isYes, isNo].some(test => test(cell));

export const isTitle = (cell: string) =>
  readTitle(cell).cuts.some(([, second]) => hasLetters(second));

const mayHoldTeams = (column: Column) =>
  headerRank(column.header, 'venue') < 0 &&
  holds(column, isName, 0.8) &&
  !holds(column, cell => readDate(cell) ?? readWeekdays(cell));

/** One letter all the way down is more likely a group or a league. */
export function tellsSides(column: Column): boolean {
  const { header, values } = column;
  if (headerRank(header, 'outcome') >= 0 || headerRank(header, 'eventType') >= 0) return false;
  const hasBoth = new Set(values.map(readSide).filter(Boolean)).size > 1;
  return holds(column, readSide, 0.7) && (hasBoth || !values.some(cell => /^\w$/.test(cell)));
}

export function opponentBesideSide(columns: Column[]): Column | undefined {
  const side = columns.find(column => tellsSides(column) && new Set(column.values).size > 1);
  const neighbours = columns.filter(
    column => side && Math.abs(column.index - side.index) === 1 && mayHoldTeams(column),
  );
  // "@" and "vs" stand before the opponent, and H or A mostly after.
  const beside = neighbours.at(side?.values.some(cell => VISITS.test(cell)) ? -1 : 0);
  if (!beside || holds(beside, isTitle)) return undefined;
  const isOneOfTwo = columns.some(
    other => Math.abs(other.index - beside.index) === 1 && playEachOther([beside, other]),
  );
  return isOneOfTwo ? undefined : beside;
}

const pairsOf = (homes: Column[], aways: Column[]) =>
  homes.flatMap(home => aways.filter(away => away !== home).map((away): Pair => [home, away]));

/** Teams turn up on both sides, but never against themselves. */
function playEachOther([home, away]: Pair): boolean {
  const hosts = new Set(home.values.map(nameKey));
  const clashes = home.cells.filter((cell, row) => hasLetters(cell) && cell === away.cells[row]);
  return (
    clashes.length <= home.values.length / 5 && away.values.some(cell => hosts.has(nameKey(cell)))
  );
}

/** Referees also turn up in two columns, but only now and then. */
function oftenSwap(pair: Pair): boolean {
  const [home, away] = pair.map(({ values }) => new Set(values.map(nameKey)));
  const isInBoth = (cell: string) => home?.has(nameKey(cell)) && away?.has(nameKey(cell));
  return playEachOther(pair) && pair.some(column => holds(column, isInBoth, 0.3));
}

export function namedTeamColumns(columns: Column[]): Pair | undefined {
  const homes = namedAs(columns, 'home', hasLetters);
  const named = pairsOf(homes.slice(0, 4), namedAs(columns, 'away', hasLetters).slice(0, 4));
  const withOpponent = pairsOf(homes.slice(0, 1), namedAs(columns, 'opponent', isName).slice(0, 1));
  return [...named, ...withOpponent].find(playEachOther) ?? named[0];
}

/** The names on either side of a column of "vs" or "@", or else the first two that play each other. */
export function unnamedTeamColumns(columns: Column[]): Pair | undefined {
  const names = columns.filter(mayHoldTeams).slice(0, 10);
  const around = (marks: RegExp): Pair | undefined => {
    const middle = columns.find(
      ({ cells }) =>
        cells.some(cell => marks.test(cell)) &&
        cells.every(cell => marks.test(cell) || !isName(cell)),
    );
    const left = middle && names.findLast(({ index }) => index < middle.index);
    const right = middle && names.find(({ index }) => index > middle.index);
    return left && right && [left, right];
  };
  const visiting = around(VISITS);
  if (visiting) return [visiting[1], visiting[0]];

  const pair = pairsOf(names, names).find(oftenSwap) ?? around(/^(?:[vV][sS]\.?|v|x)$/);
  const isReversed =
    pair && (headerRank(pair[0].header, 'away') >= 0 || headerRank(pair[1].header, 'home') >= 0);
  return isReversed ? [pair[1], pair[0]] : pair;
}

/** Two columns of figures between, beside or after the teams, with no header or "Score" on both. */
export function scoreColumnsBeside(
  columns: Column[],
  home: number,
  away: number,
): Pair | undefined {
  const [left, right] = [Math.min(home, away), Math.max(home, away)];
  const [first, second] = columns.filter(
    column =>
      column.index > left &&
      column.index <= right + 2 &&
      (isUnnamed(column.header) || headerRank(column.header, 'score') >= 0) &&
      holds(column, isFigure, 0.8),
  );
  if (!first || !second) return undefined;
  return home < away ? [first, second] : [second, first];
}
