import { millisecondsBetween, SECOND } from '@turnout/core/time/instants';
import { instantOf, isTimeZone } from '@turnout/core/time/zone';
import ICAL from 'ical.js';

class NamedZone extends ICAL.Timezone {
  override utcOffset(wall: ICAL.Time): number {
    const [date = '', time = '00:00'] = wall.toString().slice(0, 16).split('T');
    return millisecondsBetween(instantOf({ date, time }, this.tzid), `${date}T${time}Z`) / SECOND;
  }
}

/** Many files name a zone without describing it, or describe it wrongly, so the name comes first. */
class Calendar extends ICAL.Component {
  override getTimeZoneByID(tzid: string): ICAL.Timezone {
    return isTimeZone(tzid) ? new NamedZone({ tzid }) : super.getTimeZoneByID(tzid);
  }
}

export function parseEvents(text: string): ICAL.Component[] {
  // Hand-made exports leave blank lines and raw line breaks in a text, at which the parser stops.
  const lines = text
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .filter(line => /^[\w-]+(?::|;[\w-]+=.*:)/.test(line))
    .map(line => line.trimEnd().replace(/^DTSTART:(?=\d{8}$)/, 'DTSTART;VALUE=DATE:'));
  const parsed = ICAL.parse(lines.join('\n'));
  const calendars: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
  return calendars.flatMap(calendar => new Calendar(calendar).getAllSubcomponents('vevent'));
}

export const textOf = (event: ICAL.Component, name: string) =>
  String(event.getFirstPropertyValue(name) ?? '');

/** Nothing if the value is missing or malformed. */
export function valueOf(event: ICAL.Component, name: string) {
  try {
    return event.getFirstPropertyValue(name);
  } catch {
    return undefined;
  }
}

export function timeOf(event: ICAL.Component, name: string): ICAL.Time | undefined {
  const value = valueOf(event, name);
  return value instanceof ICAL.Time ? value : undefined;
}
