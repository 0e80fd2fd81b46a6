import {
  COLUMN_ROLES,
  IMPORT_LIMITS,
  type ColumnChoices,
  type ColumnRole,
} from '@turnout/core/imports/preview';

import { readDate } from '../cells/date';
import { isBlank } from '../cells/words';
import { MAX_HEADING_ROWS, refuseTooManyRows, type Row, type Sheet } from '../files/sheet';
import type { Layout } from './casting';
import { findColumns } from './findColumns';
import { headerRank } from './headers';
import { splitLine, withHeadingDates } from './looseRows';
import { withOneMatchEach, withSetsJoined, withWholeKickOffs } from './reshape';
import { withReturnLegs } from './returnLegs';

/** A sheet's data rows, and which column holds what. `headers` is empty if there is no choice in that. */
export type Table = { name: string; headers: string[]; rows: Row[]; layout: Layout };

export const cellOf = ({ layout }: Table, { cells }: Pick<Row, 'cells'>, role: ColumnRole) =>
  cells[layout[role] ?? cells.length] ?? '';

export const headerOf = (table: Table, role: ColumnRole) =>
  cellOf(table, { cells: table.headers }, role);

const widthOf = (row: Row) => row.cells.filter(Boolean).length;
// "Set 1" would be the first of September in Portuguese.
const hasDate = (row: Row) =>
  row.cells.some(cell => readDate(cell)?.strayWords === 0 && !/^set.?\d$/i.test(cell));

function headerScore({ cells }: Row): number {
  const named = COLUMN_ROLES.filter(role => cells.some(cell => headerRank(cell, role) >= 0));
  return named.includes('date') ? named.length : 0;
}

/** The row that names most columns or, in an unknown language, the words just above the first date. */
function findHeader(rows: Row[]): Row | undefined {
  const opening = rows.slice(0, MAX_HEADING_ROWS);
  const candidates = opening.filter(row => widthOf(row) > 1 && !hasDate(row));
  const scores = candidates.map(headerScore);
  if (scores.some(Boolean)) return candidates[scores.indexOf(Math.max(...scores))];

  const firstData = opening.findIndex(row => widthOf(row) > 2 && hasDate(row));
  const above = candidates.find(row => row === opening[firstData - 1] && widthOf(row) > 2);
  return above?.cells.some(cell => /^\d/.test(cell) || (/\w/.test(cell) && isBlank(cell)))
    ? undefined
    : above;
}

/** A stray delimiter moves every cell after it under the wrong header. */
function markingOverflow(rows: Row[], header: Row): Row[] {
  const overflows = (row: Row) => row.cells.slice(header.cells.length).some(Boolean);
  if (rows.filter(overflows).length > rows.length / 2) return rows;
  return rows.map(row => (overflows(row) ? { ...row, flaw: 'extra_cells' } : row));
}

function dataUnder(header: Row | undefined, rows: Row[]): Row[] {
  if (!header) return withHeadingDates(rows);
  const repeated = header.cells.join();
  const others = markingOverflow(rows, header).filter(row => row.cells.join() !== repeated);
  // The heading of the first day may stand above the header.
  const data = withHeadingDates(others).filter(row => row.number > header.number);
  const steps = [withWholeKickOffs, withSetsJoined, withOneMatchEach];
  return steps.reduce((shaped, step) => step(header.cells, shaped), data);
}

function tableOf({ name, rows: all }: Sheet, choices: ColumnChoices): Table | undefined {
  const header = findHeader(all);
  const rows = dataUnder(header, all);
  if (rows.length > IMPORT_LIMITS.rows) refuseTooManyRows();
  const width = Math.max(0, ...rows.map(row => row.cells.findLastIndex(Boolean) + 1));
  const headers = Array.from({ length: width }, (_, index) => header?.cells[index] ?? '');
  const layout = findColumns(headers, rows, choices);
  if (!('date' in layout || 'date' in choices)) return undefined;
  return { name, headers, rows: withReturnLegs(headers, rows, layout), layout };
}

/** The sheet's table, if it has dates. `choices` are the manager's corrections. */
export function findTable(sheet: Sheet, choices: ColumnChoices): Table | undefined {
  const { name, rows, roles } = sheet;
  if (roles) {
    const layout = Object.fromEntries(roles.map((role, index) => [role, index]));
    return { name, rows, headers: [], layout };
  }
  // Only where no column holds dates are the rows read as typed lines.
  const table = tableOf(sheet, {});
  if (table && Object.keys(choices).length === 0) return table;
  return tableOf(table ? sheet : { name, rows: rows.map(splitLine) }, choices);
}
