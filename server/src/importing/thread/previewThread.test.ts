import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calendarOf, event, lines } from '../../../../test/support/schedules';
import { createPreviewThread } from './previewThread';

test('gives up on a calendar whose zone changes every 30 February', async () => {
  const zone = lines(
    'BEGIN:VTIMEZONE',
    'TZID:Never',
    'BEGIN:STANDARD',
    'DTSTART:19700101T000000',
    'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'TZOFFSETFROM:+0000',
    'TZOFFSETTO:+0100',
    'END:STANDARD',
    'END:VTIMEZONE',
  );
  const file = calendarOf(zone, event('SUMMARY:vs Rovers', 'DTSTART;TZID=Never:20270213T150000'));
  const team = { name: 'Thursday FC', sport: 'soccer', timeZone: 'UTC' };

  const thread = createPreviewThread(300);
  const reading = thread.preview({ file }, { team, calendar: [], now: '2027-01-08T12:00:00Z' });
  await assert.rejects(reading.finally(thread.stop), { code: 'file_damaged' });
});
