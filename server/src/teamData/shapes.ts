import type { Answer } from '@turnout/core/model/attendance';
import type { Expense, Share } from '@turnout/core/model/expense';
import type { Match, PlayerStat } from '@turnout/core/model/match';
import type { Membership } from '@turnout/core/model/membership';
import type { Team } from '@turnout/core/model/team';

// Team rows cross to and from PostgreSQL as JSON, so that a whole write is read by one statement
// and stored by another. Both are built from these: each field with its column's type.

export type Columns = Record<string, string>;
type ColumnsOf<Row, Apart extends keyof Row = never> = Record<
  Exclude<keyof Row, Apart> | 'stamps',
  string
>;

export const SHAPES = {
  teams: {
    id: 'uuid',
    name: 'text',
    sport: 'text',
    timeZone: 'text',
    currency: 'text',
    minPlayers: 'int',
    maxPlayers: 'int',
    crestUrl: 'text',
    color: 'text',
    paymentNote: 'text',
    inviteCode: 'text',
    premiumUntil: 'timestamptz',
    createdBy: 'uuid',
    stamps: 'jsonb',
  } satisfies ColumnsOf<Team>,
  memberships: {
    id: 'uuid',
    teamId: 'uuid',
    userId: 'uuid',
    playerName: 'text',
    shirtNumber: 'int',
    position: 'text',
    photoUrl: 'text',
    role: 'text',
    active: 'bool',
    removed: 'bool',
    joinedAt: 'timestamptz',
    formerIds: 'uuid[]',
    stamps: 'jsonb',
  } satisfies ColumnsOf<Membership>,
  matches: {
    id: 'uuid',
    teamId: 'uuid',
    seriesId: 'uuid',
    importId: 'text',
    opponent: 'text',
    startsAt: 'timestamptz',
    durationMin: 'int',
    venueName: 'text',
    lat: 'float8',
    lng: 'float8',
    mapUrl: 'text',
    isHome: 'bool',
    notes: 'text',
    maxPlayers: 'int',
    status: 'text',
    teamScore: 'int',
    opponentScore: 'int',
    playerOfMatchId: 'uuid',
    sequence: 'int',
    movedFrom: 'timestamptz',
    askedAgainAt: 'timestamptz',
    stamps: 'jsonb',
  } satisfies ColumnsOf<Match, 'playerStats'>,
  expenses: {
    id: 'uuid',
    teamId: 'uuid',
    matchId: 'uuid',
    description: 'text',
    amount: 'numeric',
    currency: 'text',
    category: 'text',
    date: 'date',
    stamps: 'jsonb',
  } satisfies ColumnsOf<Expense, 'shares'>,
  attendance: {
    membershipId: 'uuid',
    response: 'text',
    waitlisted: 'bool',
    outdated: 'bool',
    place: 'int',
    updatedAt: 'timestamptz',
  } satisfies Record<keyof Answer, string>,
  player_stats: { membershipId: 'uuid', goals: 'int', assists: 'int' } satisfies Record<
    keyof PlayerStat,
    string
  >,
  expense_shares: { membershipId: 'uuid', amount: 'numeric', paid: 'numeric' } satisfies Record<
    keyof Share,
    string
  >,
};

/** The tables with one row per member of a match or expense, and the column that names it. */
export const PARENT_COLUMNS = {
  attendance: 'match_id',
  player_stats: 'match_id',
  expense_shares: 'expense_id',
};
export type ChildTable = keyof typeof PARENT_COLUMNS;

export const columnOf = (field: string) =>
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
