import type { ColumnRole, SkipReason } from '@turnout/core/imports/preview';
import { nameKey, shortened } from '@turnout/core/wording/spelling';

import { readDate } from '../cells/date';
import { readOutcome, type Score } from '../cells/score';
import { isYes, otherSide, readSide, type Side } from '../cells/side';
import { readStatus, type Status } from '../cells/status';
import { isBlank, isBye, isOtherEvent } from '../cells/words';
import type { Row } from '../files/sheet';
import { cellOf, headerOf, type Table } from '../table/findTable';
import { namesWinner } from '../table/headers';
import { areAlike } from './likeness';
import type { Matchup } from './matchups';
import { isTeamName, type ListedTeam } from './ourTeam';

/** A row from our team's point of view. */
export type OurRow = {
  row: Row;
  /** What the manager will know the row by. */
  text: string;
  flaw?: SkipReason;
  opponent: string;
  side?: Side;
  venueName: string;
  competition: string;
  importId?: string;
  status?: Status;
  score?: {
    figures: Score;
    first?: 'ours' | 'theirs' | 'home';
    outcome?: 'win' | 'loss';
    isCounted?: boolean;
  };
  /** What stands where the score should, whether or not it could be read. */
  scoreText: string;
};

const TELLING_ROLES: ColumnRole[] = ['date', 'time', 'home', 'away', 'title', 'team', 'opponent'];
const SCORE_ROLES: ColumnRole[] = ['score', 'homeScore', 'awayScore', 'teamScore', 'opponentScore'];

const listsWinnerFirst = (table: Table) => namesWinner(headerOf(table, 'team'));

function venueOf(table: Table, row: Row): string {
  const [venue, pitch] = [cellOf(table, row, 'venue'), cellOf(table, row, 'pitch')];
  const place = venue.length > 1 && readSide(venue) ? '' : venue;
  const pitchWord = /^\p{L}\p{Ll}+|^\p{L}+/u.exec(headerOf(table, 'pitch'))?.[0] ?? '';
  const part = /^\w\d?$/.test(pitch) ? `${pitchWord} ${pitch}`.trim() : pitch;
  const parts = place.includes(part) ? [place] : [place, part];
  return shortened(parts.filter(each => !isBlank(each)).join(', '), 160);
}

function idOf(cell: string): string | undefined {
  // The next export may write 12 as 12.0.
  if (/^\d+(?:\.0+|(?:\.\d+)?e\+\d+)$/i.test(cell)) return String(Number(cell));
  return isBlank(cell) ? undefined : shortened(cell, 200);
}

function flawOf(opponent: string | undefined, eventType: string): SkipReason | undefined {
  if (opponent === undefined || isOtherEvent(eventType) || isOtherEvent(opponent))
    return 'not_a_match';
  if (isBye(opponent) || isBye(eventType)) return 'bye';
  return isBlank(opponent) ? 'no_opponent' : undefined;
}

function scoreSeenFrom(place: number, table: Table, matchup: Matchup): OurRow['score'] {
  const { row, names, firstSide, ourSide, score } = matchup;
  // A return leg's score may be in the order of either leg.
  if (!score || row.isReturnLeg) return undefined;
  if (listsWinnerFirst(table))
    return { ...score, first: undefined, outcome: place === 0 ? 'win' : 'loss' };
  const hasOpponentColumn = 'opponent' in table.layout;
  const named = place === 0 ? 'ours' : 'theirs';
  // "Us vs Them (A)" is not in the home-first order that a score beside it may be in.
  const saidSide = hasOpponentColumn ? firstSide : ourSide;
  const isOrderOpen = 'score' in table.layout && saidSide === 'away' && place === 0;
  const isOurView = place === 0 && (isOrderOpen || hasOpponentColumn || !names?.[0]);
  const outcome =
    readOutcome(cellOf(table, row, 'score')) ?? readOutcome(cellOf(table, row, 'outcome'));
  const first = score.first === 'named' ? named : score.first;
  return {
    ...score,
    first: isOrderOpen ? undefined : first,
    outcome: isOurView ? outcome : undefined,
  };
}

/** `place` is where our name stands among the two. */
function seenFrom(place: number, table: Table, matchup: Matchup): OurRow {
  const { row, names, firstSide, ourSide } = matchup;
  const cell = (role: ColumnRole) => cellOf(table, row, role);
  const opponent = names?.[1 - place]?.trim();
  const ticked = table.headers.filter((_, index) => isYes(row.cells[index] ?? ''));
  const shown = TELLING_ROLES.concat(opponent ? [] : 'eventType').map(cell);
  return {
    row,
    text: shown.filter(Boolean).join(' · '),
    flaw: row.flaw ?? flawOf(opponent, cell('eventType')),
    opponent: shortened(opponent ?? '', 60),
    side: ourSide ?? (firstSide && place === 1 ? otherSide(firstSide) : firstSide),
    venueName: venueOf(table, row),
    competition: cell('competition'),
    importId: idOf(cell('id')),
    status: readStatus(...row.cells, ...ticked),
    score: scoreSeenFrom(place, table, matchup),
    scoreText: SCORE_ROLES.map(cell)
      .filter(text => /\d/.test(text))
      .join(' '),
  };
}

/** A file with a team and an opponent column may list each match once for either team. */
function withoutMirrors(table: Table, placed: { matchup: Matchup; place: number }[]) {
  if (!('team' in table.layout) || listsWinnerFirst(table)) return placed;
  const meeting = ({ matchup: { row, names }, place }: (typeof placed)[number]) =>
    `${cellOf(table, row, 'date')} ${names?.[1 - place]}`;
  const own = new Set(placed.filter(({ place }) => place === 0).map(meeting));
  return placed.filter(each => each.place !== 1 || !own.has(meeting(each)));
}

/** The rows that are, or may be, about our team. Other teams' rows, headings and notes are left out. */
export function ourRows(table: Table, matchups: Matchup[], teams: ListedTeam[], us?: ListedTeam) {
  // A club's second team has a like name too, but as many rows as we have.
  const misspellings = new Set(
    teams
      .filter(({ key, rows }) => us && rows <= us.rows / 2 && areAlike(key, us.key))
      .map(({ key }) => key),
  );
  const placed = matchups.map(matchup => {
    const keys = matchup.names?.map(nameKey) ?? [];
    return { matchup, place: keys[0] === '' ? 0 : keys.findIndex(key => key === us?.key) };
  });

  return withoutMirrors(table, placed).flatMap(({ matchup, place }): OurRow[] => {
    const { row, names = [] } = matchup;
    const flawed = (flaw: SkipReason) => [{ ...seenFrom(0, table, matchup), flaw }];
    if (!names.some(isTeamName)) {
      const isDated = readDate(cellOf(table, row, 'date')) && row.cells.filter(Boolean).length > 1;
      return isDated ? [seenFrom(0, table, matchup)] : [];
    }
    if (place >= 0) return [seenFrom(place, table, matchup)];
    if (!us) return flawed('not_a_match');
    if (row.flaw && row.cells.some(cell => nameKey(cell) === us.key)) return flawed(row.flaw);
    return names.some(name => misspellings.has(nameKey(name))) ? flawed('similar_name') : [];
  });
}
