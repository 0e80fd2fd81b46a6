import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { assertRefused } from '../contract/assertRefused';
import { setUpTeam } from '../support/people';
import { play, scored } from '../support/results';
import { startScratchServer } from '../support/scratchServer';

const IN_MAY = { startsAt: '2026-05-14T19:00:00Z' };
const PITCH = { description: 'Pitch hire', amount: '30.00', date: '2026-05-14', category: 'field' };

let server;
before(async () => (server = await startScratchServer()));
after(() => server.stop());

async function setUp(fields?) {
  const club = await setUpTeam(server.backend, fields);
  const { manager, player, path } = club;
  return {
    ...club,
    ana: manager.membership,
    dev: player.membership,
    statsOf: (year = 2026) => player.call('GET', `${path}/stats?year=${year}`),
    spend: expense => manager.send('POST', `${path}/expenses`, { ...PITCH, ...expense }),
    record: (match, result) =>
      manager.send('POST', `/matches/${match.id}/result`, {
        teamScore: 2,
        opponentScore: 1,
        ...result,
      }),
    mergeIntoDev: typed =>
      manager.call('POST', `${path}/memberships/${typed.id}/merge`, {
        intoMembershipId: player.membership.id,
      }),
  };
}

describe('results', () => {
  test('a bad result gets 422 with a message, and saves nothing', async () => {
    const { ana, dev, manager, schedule, record } = await setUp();
    const match = await schedule(IN_MAY);
    const cases = [
      [
        { playerStats: [scored(ana, 2), scored(dev, 1)] },
        'goals_exceed_score',
        /have 3 between them, but the team scored 2/,
      ],
      [
        { teamScore: 40, playerStats: [scored(dev, 31)] },
        'invalid_input',
        /playerStats.0.goals: Must be at most 30/,
      ],
      [{ playerStats: [scored(dev, 0, 31)] }, 'invalid_input', /assists: Must be at most 30/],
      [{ playerStats: [scored(dev, -1)] }, 'invalid_input', /goals: Must be at least 0/],
      [{ playerStats: [scored(dev, 1), scored(dev, 1)] }, 'player_twice', /listed twice/],
      [
        { playerStats: [scored({ id: crypto.randomUUID() }, 1)] },
        'unknown_player',
        /not on the team/,
      ],
      [{ teamScore: 1000 }, 'invalid_input', /teamScore: Must be at most 999/],
      [{ opponentScore: 1.5 }, 'invalid_input', /opponentScore: Enter a whole number/],
    ];
    for (const [result, code, message] of cases)
      await assertRefused(record(match, result), 422, code, message);
    assert.equal((await manager.call('GET', `/matches/${match.id}`)).status, 'scheduled');
  });

  test('78–71 saves with points unassigned and more assists than points, and is replaced whole', async () => {
    const club = await setUp({ sport: 'basketball' });
    const { ana, dev, player, path, record, statsOf } = club;
    const match = await play(club, IN_MAY, [78, 71], [scored(ana, 4, 12)]);
    await record(match, { teamScore: 70, opponentScore: 71, playerStats: [scored(dev, 30)] });

    const { items } = await player.call('GET', `${path}/player-stats`);
    assert.deepEqual(items, [{ ...scored(dev, 30), matchId: match.id }]);
    const { wins, losses, goalsFor, assistLeaders } = await statsOf();
    assert.deepEqual([wins, losses, goalsFor, assistLeaders], [0, 1, 70, []]);
  });

  test('a cancelled match takes no result, and a finished one cannot be cancelled', async () => {
    const club = await setUp();
    const cancel = match => club.manager.send('POST', `/matches/${match.id}/cancel`);
    const calledOff = await club.schedule();
    await cancel(calledOff);
    await assertRefused(
      club.record(calledOff),
      409,
      'match_cancelled',
      /cancelled match takes no result/,
    );
    await assertRefused(
      cancel(await play(club, IN_MAY, [1, 0])),
      409,
      'match_finished',
      /cannot be cancelled/,
    );
  });

  test('a queued result that names two players since merged gives the one player both rows', async () => {
    const { dev, addPlayer, schedule, record, mergeIntoDev } = await setUp();
    const typed = await addPlayer('Dev');
    await mergeIntoDev(typed);
    const { body } = await record(await schedule(IN_MAY), {
      playerStats: [scored(typed, 1, 1), scored(dev, 1)],
    });
    assert.deepEqual(body.playerStats, [scored(dev, 2, 1)]);
  });
});

describe('stats', () => {
  test('namesakes stay apart, ties share a rank, and a removed player keeps their goals', async () => {
    const club = await setUp();
    const { ana, dev, manager, path } = club;
    const namesake = await club.addPlayer('Dev Rao');
    await play(club, IN_MAY, [5, 5], [scored(dev, 2), scored(namesake, 2), scored(ana, 1)]);
    await club.schedule(IN_MAY);
    await manager.call('DELETE', `${path}/memberships/${namesake.id}`);

    const { played, draws, topScorers } = await club.statsOf();
    assert.deepEqual([played, draws], [1, 1]);
    assert.deepEqual(
      topScorers.map(({ rank, playerName, goals }) => `${rank} ${playerName} ${goals}`),
      ['1 Dev Rao 2', '1 Dev Rao 2', '3 Ana Lima 1'],
    );
  });

  test("New Year falls by the team's zone", async () => {
    const saoPaulo = await setUp({ timeZone: 'America/Sao_Paulo' });
    await play(saoPaulo, { startsAt: '2026-12-31T22:00:00-03:00' }, [3, 1]);
    assert.deepEqual((await saoPaulo.statsOf(2026)).goalsPerMonth, [...Array(11).fill(0), 3]);
    assert.equal((await saoPaulo.statsOf(2027)).played, 0);

    const auckland = await setUp({ timeZone: 'Pacific/Auckland' });
    await play(auckland, { startsAt: '2026-01-01T09:00:00+13:00' }, [2, 0]);
    assert.equal((await auckland.statsOf(2026)).goalsPerMonth[0], 2);
    assert.equal((await auckland.statsOf(2025)).played, 0);
  });

  test('the year is this one unless given, and a bad one is named', async () => {
    const { player, path } = await setUp({ timeZone: 'UTC' });
    assert.equal((await player.call('GET', `${path}/stats`)).year, new Date().getUTCFullYear());
    for (const year of ['last', '20266', '2026.5'])
      await assertRefused(
        player.send('GET', `${path}/stats?year=${year}`),
        422,
        'invalid_input',
        /^year: /,
      );
  });
});

describe('expenses', () => {
  test("either decimal sign is read, and the year's total is exact", async () => {
    const { spend, statsOf } = await setUp();
    const saved = [];
    for (const amount of ['86,40', '86.40', '1.659,84', '1,659.84'])
      saved.push((await spend({ amount })).body.amount);
    await spend({ amount: '0.10', category: 'other', date: '2026-12-31' });
    await spend({ date: '2027-01-01' });

    assert.deepEqual(saved, ['86.40', '86.40', '1659.84', '1659.84']);
    const { expenseTotal, expensesByCategory } = await statsOf();
    assert.equal(expenseTotal, '3492.58');
    assert.deepEqual(expensesByCategory, [
      { category: 'field', total: '3492.48' },
      { category: 'other', total: '0.10' },
    ]);
  });

  test('a bad amount gets 422 with a message', async () => {
    const { spend } = await setUp({ currency: 'JPY' });
    await assertRefused(
      spend({ amount: '1,234' }),
      422,
      'invalid_input',
      /amount: Do you mean 1234 or 1,23/,
    );
    await assertRefused(spend({ amount: '0' }), 422, 'invalid_input', /above 0/);
    await assertRefused(spend({ amount: '100000.00' }), 422, 'invalid_input', /at most 99,999.99/);
    await assertRefused(
      spend({ amount: '10.50' }),
      422,
      'whole_amounts_only',
      /^amount: JPY has no cents/,
    );
  });

  test('the currency can change only while there are no expenses', async () => {
    const { manager, path, spend } = await setUp();
    const toEuros = () => manager.send('PATCH', path, { currency: 'EUR' });
    const { body: expense } = await spend();
    await assertRefused(toEuros(), 409, 'currency_in_use', /currency cannot change/);
    await manager.call('DELETE', `${path}/expenses/${expense.id}`);
    await toEuros();
    assert.equal((await spend()).body.currency, 'EUR');
  });

  test('30.00 among 7 is four of 4.29 and three of 4.28', async () => {
    const { addPlayer, spend } = await setUp();
    const players = await Promise.all([...'ABCDEFG'].map(name => addPlayer(name)));
    const { body } = await spend({ splitAmong: players.map(({ id }) => id) });
    assert.equal(
      body.shares.map(share => share.amount).join(' '),
      '4.29 4.29 4.29 4.29 4.28 4.28 4.28',
    );
  });

  test('what was paid stays paid through a new amount and a merge', async () => {
    const { ana, dev, manager, player, path, addPlayer, spend, mergeIntoDev } = await setUp();
    const typed = await addPlayer('Dev');
    const { body } = await spend({ splitAmong: [ana.id, dev.id, typed.id] });
    const expense = `${path}/expenses/${body.id}`;
    const payment = { membershipId: typed.id, paid: true };
    await assertRefused(
      player.send('PUT', `${expense}/payment`, payment),
      403,
      'managers_only',
      /Only a manager/,
    );
    await manager.call('PUT', `${expense}/payment`, payment);
    await manager.call('PATCH', expense, { amount: '36' });
    await mergeIntoDev(typed);

    const [{ shares }] = (await player.call('GET', `${path}/expenses`)).items;
    assert.deepEqual(
      Object.fromEntries(shares.map(share => [share.membershipId, [share.amount, share.paid]])),
      { [ana.id]: ['12.00', '0.00'], [dev.id]: ['24.00', '10.00'] },
    );
  });
});

describe('kick-offs', () => {
  test('may leave out the seconds, and are checked for their year in UTC', async () => {
    const { manager, path, schedule } = await setUp();
    assert.equal(
      (await schedule({ startsAt: '2030-01-01T20:00+01:00' })).startsAt,
      '2030-01-01T19:00:00.000Z',
    );
    const early = { opponent: 'Rovers', startsAt: '1900-01-01T00:00:00+14:00' };
    await assertRefused(
      manager.send('POST', `${path}/matches`, early),
      422,
      'invalid_input',
      /^startsAt: Check the year/,
    );
  });

  test('stay readable when a series is moved past the last year that can be typed', async () => {
    const { manager, path, schedule } = await setUp();
    const seriesId = crypto.randomUUID();
    const first = await schedule({ seriesId, startsAt: '2030-01-01T20:00:00Z' });
    await schedule({ seriesId, startsAt: '2030-01-08T20:00:00Z' });
    await manager.call('PATCH', `/matches/${first.id}`, {
      startsAt: '2199-12-31T20:00:00Z',
      scope: 'following',
    });
    const { items } = await manager.call('GET', `${path}/matches`);
    assert.equal(items[1].startsAt, '2200-01-07T20:00:00.000Z');
  });
});
