import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { weeklyKickOffs } from '../schedule/repeats';
import { instantOf, isTimeZone, wallTimeOf } from './zone';

// A zone whose gaps differ from those of the teams below.
process.env.TZ = 'America/New_York';

test('weekly repeats keep the local time across a clock change', () => {
  assert.deepEqual(weeklyKickOffs({ date: '2027-03-18', time: '20:00' }, 4, 'Europe/London'), [
    '2027-03-18T20:00:00.000Z',
    '2027-03-25T20:00:00.000Z',
    '2027-04-01T19:00:00.000Z',
    '2027-04-08T19:00:00.000Z',
  ]);
});

test('a time that does not exist moves forward, and one that occurs twice takes the first', () => {
  assert.equal(
    instantOf({ date: '2027-03-28', time: '02:30' }, 'Europe/Berlin'),
    '2027-03-28T01:30:00.000Z',
  );
  assert.equal(
    instantOf({ date: '2027-10-31', time: '02:30' }, 'Europe/Berlin'),
    '2027-10-31T00:30:00.000Z',
  );
  assert.equal(
    instantOf({ date: '2027-03-14', time: '02:30' }, 'America/Chicago'),
    '2027-03-14T08:30:00.000Z',
  );
  assert.equal(
    instantOf({ date: '2027-11-07', time: '01:30' }, 'America/Chicago'),
    '2027-11-07T06:30:00.000Z',
  );
});

test("a gap in the machine's own zone does not shift a team's time", () => {
  assert.deepEqual(wallTimeOf('2027-03-14T02:30:00.000Z', 'Europe/London'), {
    date: '2027-03-14',
    time: '02:30',
  });
});

test('every wall time leads back to an instant that shows it', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );
  const property = fc.property(zones, fc.nat(2 * 365 * 96), (zone, quarter) => {
    const wall = wallTimeOf(new Date(Date.UTC(2026, 0, 1, 0, quarter * 15)).toISOString(), zone);
    assert.deepEqual(wallTimeOf(instantOf(wall, zone), zone), wall);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('only named zones are zones', () => {
  assert.deepEqual(['UTC', 'America/Sao_Paulo', '+01:00', 'Mars/Olympus', ''].map(isTimeZone), [
    true,
    true,
    false,
    false,
    false,
  ]);
});
