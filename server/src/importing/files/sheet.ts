import { IMPORT_LIMITS, type ColumnRole, type SkipReason } from '@turnout/core/imports/preview';
import { tidy } from '@turnout/core/wording/spelling';
import { refuse } from '@turnout/core/refusal';

export type Row = {
  number: number;
  cells: string[];
  /** Set when the row cannot be trusted, whatever its cells say. */
  flaw?: SkipReason;
  /** Its cells name the teams and sides as they were in the first leg. */
  isReturnLeg?: boolean;
};

/** What every kind of file is read into. A calendar also knows what each of its columns holds. */
export type Sheet = { name: string; rows: Row[]; roles?: ColumnRole[] };

/** How many filled rows may stand above a table's data. */
export const MAX_HEADING_ROWS = 30;
const MAX_COLUMNS = 150;
const MAX_CELL_LENGTH = 300;

export const refuseTooManyRows = () => refuse('too_many_rows', { limit: IMPORT_LIMITS.rows });

export function rowOf(number: number, cells: string[]): Row {
  return {
    number,
    cells: cells.slice(0, MAX_COLUMNS).map(cell => cell && tidy(cell.slice(0, MAX_CELL_LENGTH))),
  };
}

/** The rows that hold anything, numbered as in the file. */
export function filledRows(grid: string[][]): Row[] {
  const rows: Row[] = [];
  grid.forEach((cells, index) => {
    if (cells.some(cell => cell.trim())) rows.push(rowOf(index + 1, cells));
    if (rows.length > IMPORT_LIMITS.rows + MAX_HEADING_ROWS) refuseTooManyRows();
  });
  return rows;
}
