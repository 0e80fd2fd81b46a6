import { IMPORT_LIMITS } from '@turnout/core/imports/preview';

import { readDate } from '../cells/date';
import { refuseTooManyRows, type Row } from '../files/sheet';
import { SAMPLE_SIZE } from './column';
import { headerRank, KICK_OFF_PARTS, namesOneSet } from './headers';

const VERSUS = / (?:vs?\.?|x) /i;

/** Puts a kick-off that is spread over columns, or replaced in another, into its date and time cells. */
export function withWholeKickOffs(headers: string[], rows: Row[]): Row[] {
  const columnOf = (part: keyof typeof KICK_OFF_PARTS) => headers.findIndex(KICK_OFF_PARTS[part]);
  const [day, month, year] = [columnOf('day'), columnOf('month'), columnOf('year')];
  const [newDate, newTime, half] = [columnOf('newDate'), columnOf('newTime'), columnOf('half')];
  const date = headers.findIndex(header => headerRank(header, 'date') === 0);
  const time = headers.findIndex(header => headerRank(header, 'time') === 0);

  function dateIn(cell: (index: number) => string): string {
    if (readDate(cell(newDate))) return cell(newDate);
    if (date < 0) return [year, month, day].map(cell).filter(Boolean).join('/');
    const lacksYear = /^\d{4}$/.test(cell(year)) && !readDate(cell(date))?.year;
    const withYear = `${cell(date)}/${cell(year)}`;
    return lacksYear && readDate(withYear) ? withYear : cell(date);
  }

  return rows.map(row => {
    const cell = (index: number) => row.cells[index] ?? '';
    const cells = [...row.cells];
    if (date < 0 ? day in cells && month in cells : date in cells)
      cells[date < 0 ? day : date] = dateIn(cell);
    if (time in cells) cells[time] = cell(newTime) || `${cell(time)} ${cell(half)}`.trim();
    return { ...row, cells };
  });
}

/** Puts the points of the columns "Set 1", "Set 2" and so on into the first of them. */
export function withSetsJoined(headers: string[], rows: Row[]): Row[] {
  const sets = headers.flatMap((header, index) => (namesOneSet(header) ? index : []));
  const [first = -1] = sets;
  return rows.map(row => {
    const points = sets.flatMap(index => row.cells[index] || []).join(', ');
    return first in row.cells ? { ...row, cells: row.cells.with(first, points) } : row;
  });
}

/** A grid has a column of "A vs B" for each court or hour. Each match gets a row, ending in that header. */
export function withOneMatchEach(headers: string[], rows: Row[]): Row[] {
  const matchColumns = ({ cells }: Row) =>
    cells.slice(0, headers.length).flatMap((cell, index) => (VERSUS.test(cell) ? index : []));
  const hasSeveral = (row: Row) => {
    const [one = '', other] = matchColumns(row).map(index => row.cells[index]);
    return other && one.split(VERSUS).some(team => !other.includes(team));
  };
  const sample = rows.slice(0, SAMPLE_SIZE);
  const isExport = headers.some(header => headerRank(header, 'title') >= 0);
  if (isExport || sample.filter(hasSeveral).length <= sample.length / 2) return rows;

  const grid = new Set(rows.flatMap(matchColumns));
  if (rows.length * grid.size > IMPORT_LIMITS.rows) refuseTooManyRows();
  const first = Math.min(...grid);
  return rows.flatMap(row =>
    [...grid]
      .filter(index => row.cells[index])
      .map(index => {
        const cells = headers.map((_, column) =>
          grid.has(column) ? '' : (row.cells[column] ?? ''),
        );
        return {
          ...row,
          cells: [...cells.with(first, row.cells[index] ?? ''), headers[index] ?? ''],
        };
      }),
  );
}
