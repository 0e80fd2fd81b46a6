import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedTranslator } from '../wording/translator';
import { countdownParts, millisecondsToNextTick } from './countdown';
import { NO_PIN } from './mapPin';
import { changesOf } from './matchEntry';
import { firstWeekdayOf, matchDaysOf, monthBeside } from './month';
import { fixturesText, matchText } from './sharedText';
import { usualSlot } from './usualSlot';
import { earlierVenues } from './venues';

const team = { name: 'Thursday FC', sport: 'futsal', timeZone: 'Europe/London' };
const PIN = { lat: 51.55, lng: -0.03, mapUrl: null };
const LINK = 'https://www.google.com/maps/search/?api=1&query=51.55,-0.03';

const matchAt = (startsAt, more = {}) => ({
  id: startsAt,
  startsAt,
  status: 'scheduled',
  opponent: 'River Rovers',
  durationMin: 50,
  isHome: true,
  venueName: 'Mill Lane',
  ...PIN,
  notes: '',
  maxPlayers: null,
  ...more,
});
const match = matchAt('2027-01-14T20:00:00.000Z');

const sharerIn = timeZone => ({
  team,
  memberships: { ana: { playerName: 'Ana Lima' }, dev: { playerName: 'Dev Rao' } },
  reader: { locale: 'en-US', hour12: false, timeZone },
  t: sharedTranslator.getFixedT('en', ['sharing', 'terms']),
});
const sharer = sharerIn('Europe/London');

test('the countdown reaches zero at kick-off, not before', () => {
  const partsAt = now => Object.values(countdownParts(now, match.startsAt));
  assert.deepEqual(partsAt('2027-01-12T12:18:51.000Z'), [2, 7, 41, 9]);
  assert.deepEqual(partsAt('2027-01-13T20:00:00.250Z'), [1, 0, 0, 0]);
  assert.deepEqual(partsAt('2027-01-14T19:59:59.999Z'), [0, 0, 0, 1]);
  assert.deepEqual(partsAt('2027-01-14T20:00:00.500Z'), [0, 0, 0, 0]);
  assert.equal(millisecondsToNextTick('2027-01-13T20:00:00.250Z', match.startsAt), 750);
});

test("a month's match days follow the team's zone", () => {
  const late = matchAt('2027-01-01T01:00:00.000Z');
  const early = matchAt('2026-12-31T20:00:00.000Z');
  assert.deepEqual(matchDaysOf([late, early], '2026-12-01', 'America/Sao_Paulo'), {
    '2026-12-31': [early, late],
  });
  assert.deepEqual(matchDaysOf([late, early], '2027-01-01', 'America/Sao_Paulo'), {});
  assert.deepEqual(matchDaysOf([early], '2027-01-01', 'Pacific/Auckland'), {
    '2027-01-01': [early],
  });
});

test('months turn, and weeks start as the country has them', () => {
  assert.equal(monthBeside('2027-02-01', 1), '2027-03-01');
  assert.equal(monthBeside('2027-01-01', -1), '2026-12-01');
  assert.deepEqual(['US', 'BR', 'GB', 'TR', 'EG', ''].map(firstWeekdayOf), [0, 0, 1, 1, 6, 1]);
});

test('a new match is suggested in the usual slot of the first free week', () => {
  const now = '2027-01-08T12:00:00.000Z';
  assert.deepEqual(usualSlot(team, [], now), {
    date: '2027-01-15',
    time: '19:00',
    durationMin: 60,
  });
  assert.deepEqual(usualSlot(team, [match], now), {
    date: '2027-01-21',
    time: '20:00',
    durationMin: 50,
  });
  assert.equal(usualSlot(team, [match], '2027-07-01T12:00:00.000Z').date, '2027-07-08');
});

test('earlier venues are offered once each, with the last pin that they had', () => {
  const later = [
    matchAt('2027-01-21T20:00:00.000Z', { ...NO_PIN, venueName: 'Park Dome' }),
    matchAt('2027-01-28T20:00:00.000Z', { ...NO_PIN, venueName: 'mill lane' }),
    matchAt('2027-02-04T20:00:00.000Z', { venueName: '' }),
  ];
  assert.deepEqual(earlierVenues([match, ...later]), [
    { venueName: 'mill lane', mapPin: '51.55, -0.03' },
    { venueName: 'Park Dome', mapPin: '' },
  ]);
});

test('an edit carries only what changed, and a venue whole', () => {
  const before = matchAt('2027-01-14T20:00:30.000Z', { lat: 51.55000001 });
  const entry = { ...before, date: '2027-01-14', time: '20:00', mapPin: PIN };
  const changes = edits => changesOf(before, { ...entry, ...edits }, team.timeZone);
  assert.deepEqual(changes({}), {});
  assert.deepEqual(changes({ notes: 'White kit' }), { notes: 'White kit' });
  assert.deepEqual(changes({ date: '2027-07-01' }), { startsAt: '2027-07-01T19:00:00.000Z' });
  assert.deepEqual(changes({ venueName: 'The Mill' }), { venueName: 'The Mill', ...PIN });
  assert.deepEqual(changes({ mapPin: NO_PIN }), { venueName: 'Mill Lane', ...NO_PIN });
});

test('a shared match says when and where, and a cancelled one sends nobody there', () => {
  assert.equal(
    matchText({ ...match, opponent: 'A & <B>', notes: 'White kit' }, sharer),
    `Thursday FC v A & <B>\nThursday, January 14 at 20:00\nHome · Mill Lane\n${LINK}\n\nWhite kit`,
  );
  assert.equal(
    matchText({ ...match, status: 'cancelled' }, sharer),
    'Cancelled: Thursday FC v River Rovers\nThursday, January 14 at 20:00',
  );
});

test("shared from where the clock differs, it names the team's time", () => {
  assert.match(matchText(match, sharerIn('America/New_York')), /at 20:00 \(London time\)\n/);
  assert.match(matchText(match, sharerIn('Europe/Lisbon')), /at 20:00\n/);
});

test('a shared result has the score and the scorers', () => {
  const playerStats = [
    { membershipId: 'ana', goals: 1, assists: 1 },
    { membershipId: 'dev', goals: 2, assists: 0 },
  ];
  const result = {
    status: 'finished',
    teamScore: 3,
    opponentScore: 1,
    playerStats,
    playerOfMatchId: 'dev',
  };
  assert.deepEqual(matchText({ ...match, ...result }, sharer).split('\n\n'), [
    'Thursday FC 3–1 River Rovers\nJan 14, 2027 at 20:00\nHome · Mill Lane',
    'Scorers: Dev Rao (2), Ana Lima\nAssists: Ana Lima\nPlayer of the match: Dev Rao',
  ]);
});

test('shared fixtures give each map link once', () => {
  const second = matchAt('2027-01-21T20:00:00.000Z', { opponent: 'Old Market' });
  assert.deepEqual(fixturesText([match, second], sharer).split('\n\n'), [
    'Thursday FC: coming matches',
    `Thu, Jan 14 at 20:00\nRiver Rovers · Home · Mill Lane\n${LINK}`,
    'Thu, Jan 21 at 20:00\nOld Market · Home · Mill Lane',
  ]);
});
