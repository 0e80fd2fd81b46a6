import type { ColumnRole } from '@turnout/core/imports/preview';

import { isStatus } from '../cells/status';
import { isBlank } from '../cells/words';
import type { Row } from '../files/sheet';
import { headerRank } from './headers';

export const SAMPLE_SIZE = 200;

/** `cells` are those of the first rows, and `values` the first that say anything. */
export type Column = { index: number; header: string; cells: string[]; values: string[] };

export type CellTest = (cell: string) => unknown;

export function columnsOf(headers: string[], rows: Row[]): Column[] {
  // A cell alone in its row is a heading or a footnote.
  const data = rows.filter(row => row.cells.findIndex(Boolean) < row.cells.findLastIndex(Boolean));
  return headers.map((header, index) => {
    const cells = data.map(row => row.cells[index] ?? '');
    const values = cells
      .filter(Boolean)
      .slice(0, SAMPLE_SIZE)
      .filter(cell => !isBlank(cell) && !isStatus(cell));
    return { index, header, cells: cells.slice(0, SAMPLE_SIZE), values };
  });
}

/** Whether at least this share of a column's values pass the test. */
export function holds({ values }: Column, test: CellTest, share = 0.5): boolean {
  return values.length > 0 && values.filter(cell => test(cell)).length >= values.length * share;
}

/** The columns whose header names the role and whose cells bear it out, the surest first. */
export function namedAs(columns: Column[], role: ColumnRole, test: CellTest, share?: number) {
  return columns
    .filter(column => headerRank(column.header, role) >= 0 && holds(column, test, share))
    .sort((a, b) => headerRank(a.header, role) - headerRank(b.header, role));
}
