import { DAY, SECOND } from '@turnout/core/time/instants';
import ICAL from 'ical.js';

const ENDLESS_REPEATS_FOR = 365 * DAY;
const MAX_INTERVAL = 60;

/** ical.js never returns from a rule that no day meets, such as every 30 February. */
function isPlainRule({ freq, interval, parts }: ICAL.Recur): boolean {
  const [part, ...others] = Object.keys(parts);
  if (interval > MAX_INTERVAL || others.length > 0) return false;
  if (part === 'BYMONTHDAY') return freq === 'MONTHLY';
  if (part !== 'BYDAY') return part === undefined;
  const isWeekly = freq === 'WEEKLY' || (freq === 'DAILY' && interval === 1);
  return freq === 'MONTHLY' || (isWeekly && !/\d/.test(String(parts.BYDAY)));
}

function* expand(event: ICAL.Component, start: ICAL.Time, until: number) {
  // With extra dates alone, the library leaves the first one out.
  const leadsWithStart = !event.hasProperty('rrule');
  if (leadsWithStart) yield start;
  const expansion = new ICAL.RecurExpansion({ component: event, dtstart: start });
  for (let next = expansion.next(); next; next = expansion.next()) {
    if (next.toUnixTime() * SECOND > until) return;
    if (!leadsWithStart || next.compare(start) !== 0) yield next;
  }
}

/** Each start of a repeating event, worked out as it is asked for. Nothing if the rule is odd. */
export function repeatsOf(event: ICAL.Component, start: ICAL.Time, now: string) {
  const rules = event.getAllProperties('rrule').map(rule => rule.getFirstValue() as ICAL.Recur);
  if (!rules.every(isPlainRule)) return undefined;
  const horizon = Math.max(Date.parse(now), start.toUnixTime() * SECOND) + ENDLESS_REPEATS_FOR;
  return expand(event, start, rules.every(rule => rule.isFinite()) ? Infinity : horizon);
}
