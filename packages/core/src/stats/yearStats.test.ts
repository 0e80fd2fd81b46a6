import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { HOUR } from '../time/instants';
import { careerOf } from './career';
import { yearStats } from './yearStats';

const YEARS = [2024, 2025, 2026, 2027];
const IDS = ['a', 'b', 'c', 'd'];
// One name for all, and one of them removed: neither may change a figure.
const MEMBERS = IDS.map(id => ({ id, playerName: 'Sam', active: id !== 'd' }));

const sum = numbers => numbers.reduce((total, each) => total + each, 0);
const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));

const anyMatch = fc.record({
  // Near the turn of a month, where the time zone decides.
  startsAt: fc
    .tuple(fc.nat(24), fc.integer({ min: -80, max: 80 }))
    .map(([month, hours]) => new Date(Date.UTC(2025, month) + hours * HOUR).toISOString()),
  status: fc.constantFrom('finished', 'finished', 'scheduled', 'cancelled'),
  teamScore: fc.nat(4),
  opponentScore: fc.nat(4),
  playerStats: fc.uniqueArray(
    fc.record({ membershipId: fc.constantFrom(...IDS), goals: fc.nat(2), assists: fc.nat(2) }),
    { selector: stat => stat.membershipId },
  ),
  going: fc.subarray(IDS),
});

const anyTeam = fc
  .tuple(
    fc.constantFrom(
      'America/Sao_Paulo',
      'Europe/London',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
    fc.array(anyMatch, { maxLength: 30, size: 'max' }),
  )
  .map(([timeZone, matches]) => ({
    team: { timeZone },
    memberships: byId(MEMBERS),
    matches: byId(matches.map((match, index) => ({ ...match, id: String(index) }))),
    attendance: matches.map(({ going }) =>
      going.map(membershipId => ({ membershipId, response: 'going' })),
    ),
  }));

const forAnyYear = check =>
  fc.assert(fc.property(anyTeam, fc.constantFrom(...YEARS), check), { seed: 2026, numRuns: 150 });

function finishedIn({ team: { timeZone }, matches }, prefix) {
  const isoDate = new Intl.DateTimeFormat('sv', { timeZone });
  return Object.values(matches).filter(
    match =>
      match.status === 'finished' && isoDate.format(new Date(match.startsAt)).startsWith(prefix),
  );
}

test("the record and the months count the finished matches, in the team's zone", () => {
  forAnyYear((state, year) => {
    const stats = yearStats(state, year);
    const matches = finishedIn(state, year);
    assert.equal(stats.wins, matches.filter(match => match.teamScore > match.opponentScore).length);
    assert.equal(
      stats.losses,
      matches.filter(match => match.teamScore < match.opponentScore).length,
    );
    assert.equal(stats.wins + stats.draws + stats.losses, matches.length);
    assert.equal(stats.goalsFor, sum(stats.goalsPerMonth));
    assert.equal(stats.goalsAgainst, sum(stats.goalsAgainstPerMonth));
    for (let month = 0; month < 12; month++) {
      const own = finishedIn(state, `${year}-${String(month + 1).padStart(2, '0')}`);
      assert.equal(stats.goalsPerMonth[month], sum(own.map(match => match.teamScore)));
      assert.equal(stats.goalsAgainstPerMonth[month], sum(own.map(match => match.opponentScore)));
    }
  });
});

test('each table lists every membership with any of its figure, most first, and ties share a rank', () => {
  const figureIn = (match, id, figure) =>
    figure === 'going'
      ? Number(match.going.includes(id))
      : (match.playerStats.find(stat => stat.membershipId === id)?.[figure] ?? 0);
  forAnyYear((state, year) => {
    const { topScorers: goals, assistLeaders: assists, turnout: going } = yearStats(state, year);
    const matches = finishedIn(state, year);
    for (const [figure, table] of Object.entries({ goals, assists, going })) {
      const totals = IDS.map(id => [id, sum(matches.map(match => figureIn(match, id, figure)))]);
      const expected = totals
        .filter(([, total]) => total > 0)
        .map(([id, total]) => [id, total, 1 + totals.filter(([, other]) => other > total).length])
        .sort((a, b) => b[1] - a[1]);
      assert.deepEqual(
        table.map(row => [row.membershipId, row[figure], row.rank]),
        expected,
      );
    }
  });
});

test("a player's years add up to their figures of all time", () => {
  forAnyYear(state => {
    const { allTime, years } = careerOf(state, MEMBERS[0]);
    for (const figure of ['goals', 'assists', 'going', 'played'])
      assert.equal(allTime?.[figure] ?? 0, sum(years.map(year => year[figure])));
    const wasThere = match =>
      match.going.includes('a') || match.playerStats.some(stat => stat.membershipId === 'a');
    assert.equal(allTime?.played ?? 0, finishedIn(state, '').filter(wasThere).length);
  });
});
