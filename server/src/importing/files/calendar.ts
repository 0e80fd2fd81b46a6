import { IMPORT_LIMITS, type ColumnRole } from '@turnout/core/imports/preview';
import ICAL from 'ical.js';

import { parseEvents, textOf, timeOf, valueOf } from './events';
import { repeatsOf } from './repeats';
import { refuseTooManyRows, rowOf, type Row, type Sheet } from './sheet';

const ROLES: ColumnRole[] = ['date', 'timeZone', 'title', 'venue', 'id', 'duration'];

/** The date cell and the zone cell. A zone that only the file describes is turned into UTC here. */
function startCells(start: ICAL.Time | undefined, event: ICAL.Component): string[] {
  if (!start) return ['', ''];
  const { utcTimezone } = ICAL.Timezone;
  const time = start.zone.component ? start.convertToZone(utcTimezone) : start;
  const written = time.toString().slice(0, 16).replace('T', ' ');
  if (time.zone === utcTimezone) return [`${written} UTC`, ''];
  return [written, String(event.getFirstProperty('dtstart')?.getParameter('tzid') ?? '')];
}

function durationCell(event: ICAL.Component): string {
  const [start, end] = [timeOf(event, 'dtstart'), timeOf(event, 'dtend')];
  const length = start && end ? end.subtractDateTz(start) : valueOf(event, 'duration');
  return length instanceof ICAL.Duration ? `${length.toSeconds() / 3600} hours` : '';
}

/** A repeat is known by the time that it first had, also once it has been moved. */
function idOf(event: ICAL.Component, repeat = timeOf(event, 'recurrence-id')): string {
  const uid = textOf(event, 'uid');
  return uid && repeat ? `${repeat.toUnixTime()}/${uid}` : uid;
}

function rowsOf(events: ICAL.Component[], now: string): Row[] {
  const rows: Row[] = [];
  const listed = new Set(events.map(event => idOf(event)));
  events.forEach((event, index) => {
    function add(start: ICAL.Time | undefined, id: string, flaw?: Row['flaw']) {
      if (rows.length === IMPORT_LIMITS.rows) refuseTooManyRows();
      const details = [
        textOf(event, 'summary'),
        textOf(event, 'location'),
        id,
        durationCell(event),
      ];
      const cells = [...startCells(start, event), ...details, textOf(event, 'status')];
      rows.push({ ...rowOf(index + 1, cells), flaw });
    }

    const start = timeOf(event, 'dtstart');
    const isRepeating = event.hasProperty('rrule') || event.hasProperty('rdate');
    if (!start || !isRepeating) return add(start, idOf(event));
    const repeats = repeatsOf(event, start, now);
    if (!repeats) return add(start, idOf(event), 'odd_repeat');
    for (const repeat of repeats) {
      const id = idOf(event, repeat);
      if (!id || !listed.has(id)) add(repeat, id);
    }
  });
  return rows;
}

export function readCalendar(text: string, now: string): Sheet {
  if ((text.match(/^BEGIN:VEVENT/gim)?.length ?? 0) > IMPORT_LIMITS.rows) refuseTooManyRows();
  return { name: '', rows: rowsOf(parseEvents(text), now), roles: ROLES };
}
