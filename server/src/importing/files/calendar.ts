import { runInNewContext } from 'node:vm';

import { IMPORT_LIMITS, type ColumnRole } from '@turnout/core/imports/preview';
import { SECOND } from '@turnout/core/time/instants';
import { isTimeZone } from '@turnout/core/time/zone';
import ICAL from 'ical.js';

import { repeatsOf, timeOf } from './repeats';
import { refuseTooManyRows, rowOf, type Row, type Sheet } from './sheet';

const ROLES: ColumnRole[] = ['date', 'timeZone', 'title', 'venue', 'id'];
const DEADLINE = 5 * SECOND;

const textOf = (event: ICAL.Component, name: string) =>
  String(event.getFirstPropertyValue(name) ?? '');

function eventsOf(text: string): ICAL.Component[] {
  // Hand-made exports leave blank lines and raw line breaks in a text, at which the parser stops.
  const lines = text
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .filter(line => /^[\w-]+(?::|;[\w-]+=.*:)/.test(line))
    .map(line => line.trimEnd().replace(/^DTSTART:(?=\d{8}$)/, 'DTSTART;VALUE=DATE:'));
  const file = ICAL.Component.fromString(`BEGIN:FILE\n${lines.join('\n')}\nEND:FILE`);
  return file.getAllSubcomponents().flatMap(calendar => calendar.getAllSubcomponents('vevent'));
}

/** The date cell and the zone cell. A zone that we know by name outranks the file's account of it. */
function startCells(start: ICAL.Time | undefined, event: ICAL.Component): string[] {
  const property = event.getFirstProperty('dtstart');
  if (!start) return [property ? '?' : '', ''];
  const zone = String(property?.getParameter('tzid') ?? '');
  const isDescribed = start.zone.component && !start.isDate && !isTimeZone(zone);
  if (isDescribed) return [start.convertToZone(ICAL.Timezone.utcTimezone).toString(), ''];
  return [start.toString(), zone];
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
      const details = [textOf(event, 'summary'), textOf(event, 'location'), id];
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
  // The rules of a made-up time zone can keep ical.js searching for ever. Only vm can stop a loop.
  const read = () => rowsOf(eventsOf(text), now);
  const rows: Row[] = runInNewContext('read()', { read }, { timeout: DEADLINE });
  return { name: '', rows, roles: ROLES };
}
