import { readWeekdays } from '../cells/calendarNames';
import { readDate, readTimeOfDay } from '../cells/date';
import { readDuration } from '../cells/duration';
import { isBlank } from '../cells/words';
import { readZone, zoneOfHeader } from '../cells/zone';
import type { Row } from '../files/sheet';
import { cellOf, headerOf, type Table } from '../table/findTable';
import type { Matchup } from './matchups';

/**
 * A league's sheet often gives the date on each day's first row only.
 * That cannot be what an empty cell means once a team would play twice.
 */
function dateCells(table: Table, matchups: Matchup[]): Map<Row, string> {
  const games = matchups.filter(({ names }) => names?.some(name => !isBlank(name)));
  const undated = games.filter(({ row }) => !cellOf(table, row, 'date'));
  const carriesDown = undated.length >= Math.max(2, games.length * 0.4);
  let [date, playing] = ['', new Set<string>()];
  return new Map(
    matchups.map(({ row, names = [] }) => {
      const own = cellOf(table, row, 'date');
      if (own || !carriesDown || names.some(name => playing.has(name)))
        [date, playing] = [own, new Set()];
      for (const name of names) playing.add(name);
      return [row, date];
    }),
  );
}

/** What each row says about its kick-off. `zone` is null where it names one that we do not know. */
export function readMoments(table: Table, matchups: Matchup[]) {
  const headerZone = zoneOfHeader(headerOf(table, 'time' in table.layout ? 'time' : 'date'));
  return [...dateCells(table, matchups)].map(([row, dateCell]) => {
    const [timeCell, zoneCell] = [cellOf(table, row, 'time'), cellOf(table, row, 'timeZone')];
    const date = readDate(dateCell);
    if (date) date.weekdays ??= readWeekdays(cellOf(table, row, 'weekday'));
    const written = timeCell ? readTimeOfDay(timeCell) : date?.clock;
    const zone = written?.zone ?? (isBlank(zoneCell) ? headerZone : readZone(zoneCell));
    // Exports write midnight for "no time yet". In UTC it is an evening in the Americas.
    const isMidnight = written?.hour === 0 && written.minute === 0;
    const isTimeLeftEmpty = 'time' in table.layout && !timeCell;
    const clock = isMidnight && (zone !== 'UTC' || isTimeLeftEmpty) ? undefined : written;
    const isTimeUnreadable = !written && /\d/.test(timeCell);
    const end = readTimeOfDay(cellOf(table, row, 'end')) ?? clock?.end;
    const length = readDuration(cellOf(table, row, 'duration'));
    return { row, dateCell, timeCell, zoneCell, date, clock, zone, isTimeUnreadable, end, length };
  });
}

export type Moment = ReturnType<typeof readMoments>[number];
