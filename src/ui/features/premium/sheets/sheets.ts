import type { Report } from '@turnout/core/reports/report';
import { inGroups } from '@ui/shared/flyers/parts/grid';

/** One picture of a report. Its `report` holds that page's rows, and the totals of all pages. */
export type Sheet = { report: Report; page: number; pages: number };

export const REPORT_TITLES = {
  scorers: 'terms:topScorers',
  assists: 'terms:assistLeaders',
  expenses: 'terms:expenses',
} as const;

const MOST_LEADERS = 18;
const MOST_EXPENSES = 14;

const inPages = <Row>(rows: Row[], most: number) => inGroups(rows, Math.ceil(rows.length / most));

/** As many pages as keep every row readable, and none for an empty report. */
export function sheetsOf(whole: Report): Sheet[] {
  const parts: Report[] =
    whole.kind === 'expenses'
      ? inPages(whole.expenses, MOST_EXPENSES).map(expenses => ({ ...whole, expenses }))
      : inPages(whole.leaders, MOST_LEADERS).map(leaders => ({ ...whole, leaders }));
  return parts.map((report, at) => ({ report, page: at + 1, pages: parts.length }));
}
