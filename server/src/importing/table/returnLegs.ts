import type { ColumnRole } from '@turnout/core/imports/preview';

import { isLikelyKickOff } from '../cells/clock';
import { readSureDate } from '../cells/date';
import { readScore } from '../cells/score';
import type { Row } from '../files/sheet';
import type { Layout } from './casting';
import { columnsOf, holds, type Column } from './column';
import { headerRank, isUnnamed, namesReturnLeg } from './headers';

const SAME_IN_BOTH: ColumnRole[] = [
  'home',
  'away',
  'title',
  'team',
  'opponent',
  'side',
  'competition',
  'timeZone',
];

function dayIn(cell: string): string | undefined {
  const date = readSureDate(cell);
  return date && `${date.day}/${date.month}`;
}

/**
 * Gives a second date in a row a row of its own: the return leg if its header says so,
 * and one to report if no header says what it is.
 */
export function withReturnLegs(headers: string[], rows: Row[], layout: Layout): Row[] {
  const columns = columnsOf(headers, rows);
  const first = columns[layout.date ?? -1];
  const free = columns.filter(({ index }) => !Object.values(layout).includes(index));
  const mayBeSecond = ({ header }: Column) =>
    namesReturnLeg(header) || isUnnamed(header) || header === first?.header;
  const second = free.find(column => mayBeSecond(column) && holds(column, dayIn));
  if (!first || !second) return rows;

  const isReturnLeg = namesReturnLeg(second.header);
  const itsOwn = (role: ColumnRole) =>
    free.filter(
      ({ index, header }) =>
        index !== second.index &&
        (namesReturnLeg(header) || (index > second.index && headerRank(header, role) >= 0)),
    );
  const time = itsOwn('time').find(column => holds(column, isLikelyKickOff, 0.8));
  const score = itsOwn('score').find(column => column !== time && holds(column, readScore));
  const sources = new Map([
    ...SAME_IN_BOTH.map(role => [layout[role], layout[role]] as const),
    [layout.date, second.index],
    [layout.time, time?.index],
    [layout.score, score?.index],
  ]);

  const secondLegs = rows.flatMap((row): Row[] => {
    const cell = (index = -1) => row.cells[index] ?? '';
    const cells = headers.map((_, index) => cell(sources.get(index)));
    const [firstDate, date] = [cell(first.index), cell(second.index)];
    // A row with neither date may take both from the row above.
    if (isReturnLeg) return date || !firstDate ? [{ ...row, cells, isReturnLeg }] : [];
    const isAnotherDay = dayIn(date) && dayIn(date) !== dayIn(firstDate);
    return isAnotherDay ? [{ ...row, cells, flaw: 'second_date' }] : [];
  });
  return [...rows, ...secondLegs];
}
