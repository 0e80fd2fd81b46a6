import { HOUR, SECOND } from '@turnout/core/time/instants';
import ical, { type ICalEventData } from 'ical-generator';
import ICAL from 'ical.js';

/** ical-generator folds lines with a new TextEncoder for each character, so ical.js folds the events. */
export function calendarText(events: ICalEventData[]): string {
  const prodId = { company: 'Turnout', product: 'Turnout' };
  const calendar = ical({ name: 'Turnout', prodId, ttl: HOUR / SECOND });
  const empty = calendar.toString();
  const unfolded = events.map(event => calendar.createEvent(event).toString()).join('');
  const folded = unfolded.split('\r\n').map(ICAL.helpers.foldline).join('\r\n');
  return empty.replace('END:VCALENDAR', end => folded + end);
}
