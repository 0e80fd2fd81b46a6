import { SPORT_TRAITS } from '../model/sports';
import type { TeamState } from '../model/teamState';
import { leadersBy, playerFigures, type Leader } from '../stats/players';
import { finishedMatches } from '../stats/record';
import { spendingOf, type Spending } from '../stats/spending';

export const REPORT_KINDS = ['scorers', 'assists', 'expenses'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export type LeaderReport = {
  kind: 'scorers' | 'assists';
  year: number;
  /** What the sport calls a player's `goals`. */
  unit: 'goals' | 'points';
  leaders: (Leader & { shirtNumber: number | null })[];
};

/** Its expenses are in the order of an account book, oldest first. */
export type ExpenseReport = Spending & { kind: 'expenses'; year: number; currency: string };

export type Report = LeaderReport | ExpenseReport;

export function reportOf(state: TeamState, kind: ReportKind, year: number): Report {
  const { sport, currency } = state.team;
  if (kind === 'expenses') {
    const spending = spendingOf(state.expenses, year);
    return { ...spending, expenses: spending.expenses.reverse(), kind, year, currency };
  }
  const players = playerFigures(state, finishedMatches(state, year));
  const leaders = leadersBy(kind === 'scorers' ? 'goals' : 'assists', players).map(leader => ({
    ...leader,
    shirtNumber: state.memberships[leader.membershipId]?.shirtNumber ?? null,
  }));
  return { kind, year, leaders, unit: SPORT_TRAITS[sport].playerUnit };
}

/** Without an ending. */
export function reportFileName({ kind, year }: Report): string {
  return `turnout-${kind}-${year}`;
}
