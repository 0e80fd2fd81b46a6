import type { Answer } from './attendance';
import type { Expense } from './expense';
import type { Match } from './match';
import type { Membership } from './membership';
import type { Team } from './team';

/** A team's rows by id: all of them on a phone, and those that one write needs on the server. */
export type TeamState = {
  team: Team;
  memberships: Record<string, Membership>;
  matches: Record<string, Match>;
  expenses: Record<string, Expense>;
  /** By match id. */
  attendance: Record<string, Answer[]>;
};

/** Changed rows, each whole. */
export type TeamPatch = {
  team?: Team;
  memberships?: Membership[];
  matches?: Match[];
  expenses?: Expense[];
  attendance?: Record<string, Answer[]>;
  deleted?: string[];
};

export const ROW_TABLES = ['memberships', 'matches', 'expenses'] as const;
export type RowTable = (typeof ROW_TABLES)[number];

export function emptyTeamState(team: Team): TeamState {
  return { team, memberships: {}, matches: {}, expenses: {}, attendance: {} };
}

function byId<Row extends { id: string }>(rows: Row[] = []): Record<string, Row> {
  return Object.fromEntries(rows.map(row => [row.id, row]));
}

function patchTable<Row>(
  table: Record<string, Row>,
  changed: Record<string, Row> = {},
  deleted: string[] = [],
) {
  const gone = deleted.filter(id => id in table);
  if (gone.length === 0 && Object.keys(changed).length === 0) return table;
  const next = { ...table, ...changed };
  for (const id of gone) delete next[id];
  return next;
}

/** Tables and rows that the patch leaves alone keep their identity, so screens can skip them. */
export function applyPatch(state: TeamState, patch: TeamPatch): TeamState {
  return {
    team: patch.team ?? state.team,
    memberships: patchTable(state.memberships, byId(patch.memberships), patch.deleted),
    matches: patchTable(state.matches, byId(patch.matches), patch.deleted),
    expenses: patchTable(state.expenses, byId(patch.expenses), patch.deleted),
    attendance: patchTable(state.attendance, patch.attendance, patch.deleted),
  };
}

/** Follows merges: the id of a merged membership leads to the one that remained. */
export function findMember(
  { memberships }: Pick<TeamState, 'memberships'>,
  id: string,
): Membership | undefined {
  return (
    memberships[id] ?? Object.values(memberships).find(member => member.formerIds.includes(id))
  );
}

export function membershipOfUser(
  { memberships }: Pick<TeamState, 'memberships'>,
  userId: string,
): Membership | undefined {
  return Object.values(memberships).find(member => member.userId === userId);
}

/** The order of rows that belong to a match or an expense, the same wherever they are read. */
export function byMembershipId(a: { membershipId: string }, b: { membershipId: string }): number {
  return a.membershipId < b.membershipId ? -1 : 1;
}
