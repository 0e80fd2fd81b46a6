import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { assertRefused } from '../contract/assertRefused';
import { raceBehindLock } from '../support/lockQueue';
import { inDays, join, setUpTeam, signUp } from '../support/people';
import { startScratchServer } from '../support/scratchServer';

let server;
before(async () => (server = await startScratchServer()));
after(() => server.stop());

async function setUp() {
  const made = await setUpTeam(server.backend);
  const { manager, team, path } = made;
  const at = member => `${path}/memberships/${member.id}`;
  return {
    ...made,
    at,
    list: async route => (await manager.call('GET', route)).items,
    enter: (person, code = team.inviteCode) => person.send('POST', '/teams/join', { code }),
    merge: (from, into) => manager.send('POST', `${at(from)}/merge`, { intoMembershipId: into.id }),
    answer: (match, member, response) =>
      manager.call('PUT', `/matches/${match.id}/attendance`, { response, membershipId: member.id }),
  };
}

test('a create that is sent again makes no second team, and nobody else can take its id', async () => {
  const { manager, player, team, list } = await setUp();
  assert.deepEqual(await manager.call('POST', '/teams', team), team);
  assert.equal((await list('/teams')).length, 1);
  await assertRefused(player.send('POST', '/teams', team), 409, 'id_taken');
});

test('a create that is repeated under its key, even at the same moment, makes one team', async () => {
  const { manager, team, list } = await setUp();
  const create = key =>
    manager.call(
      'POST',
      '/teams',
      { ...team, id: undefined },
      { headers: { 'idempotency-key': key } },
    );
  const [first, again] = await Promise.all(['one', 'one', 'two'].map(create));
  assert.deepEqual(again, first);
  assert.equal((await list('/teams')).length, 3);
});

test('joining and deleting the account at the same moment do not deadlock', async () => {
  const { player, team, enter } = await setUp();
  const requests = [() => enter(player), () => player.send('DELETE', '/account')];
  assert.deepEqual(await raceBehindLock(server, team, ...requests), [200, 204]);
});

test('a code ignores case and spaces, joins once, and ends when it is replaced', async () => {
  const { manager, player, team, path, list, enter } = await setUp();
  assert.match(team.inviteCode, /^[^0O1IL2Z5S8Ba-z]{6}$/);
  const again = await enter(player, ` ${[...team.inviteCode.toLowerCase()].join(' ')}\n`);
  assert.equal(again.body.membership.id, player.membership.id);
  assert.equal((await list(`${path}/memberships`)).length, 2);

  const renewed = await manager.call('POST', `${path}/invite-code`);
  const newcomer = await signUp(server.backend, 'Gus Weber');
  const { status, body } = await enter(newcomer);
  assert.deepEqual([status, body.message], [404, 'Code not found']);
  assert.equal((await enter(newcomer, renewed.inviteCode)).body.membership.role, 'player');
});

test('guessing codes is stopped after ten, for that account alone', async () => {
  const { player, enter } = await setUp();
  const guesser = await signUp(server.backend);
  const guesses = await Promise.all(Array.from({ length: 14 }, () => enter(guesser, '000000')));
  assert.deepEqual(guesses.map(({ status }) => status).sort(), [
    ...Array(10).fill(404),
    ...Array(4).fill(429),
  ]);
  await assertRefused(enter(guesser), 429, 'too_many_requests');
  assert.equal((await enter(player)).status, 200);
});

test('players edit their own details only, and a new role counts from the next request', async () => {
  const { manager, player, path, at } = await setUp();
  assert.equal(
    (await player.call('PATCH', at(player.membership), { shirtNumber: 0 })).shirtNumber,
    0,
  );
  await assertRefused(
    player.send('PATCH', at(player.membership), { role: 'manager' }),
    403,
    'managers_only',
  );
  await assertRefused(
    player.send('PATCH', at(manager.membership), { playerName: 'X' }),
    403,
    'managers_only',
  );
  await assertRefused(player.send('DELETE', at(manager.membership)), 403, 'managers_only');

  await manager.call('PATCH', at(player.membership), { role: 'manager' });
  await player.call('PATCH', at(manager.membership), { role: 'player' });
  await assertRefused(manager.send('PATCH', path, { name: 'X' }), 403, 'managers_only');
});

test('the last manager can neither leave nor step down, and a typed player cannot take over', async () => {
  const { manager, at, addPlayer } = await setUp();
  await assertRefused(
    manager.send('PATCH', at(await addPlayer('Ben')), { role: 'manager' }),
    409,
    'manager_needs_account',
  );
  await assertRefused(manager.send('DELETE', at(manager.membership)), 409, 'last_manager');
  for (const body of [{ role: 'player' }, { active: false }])
    await assertRefused(manager.send('PATCH', at(manager.membership), body), 409, 'last_manager');
});

test('when two managers demote or remove each other at once, one remains', async () => {
  for (const body of [{ role: 'player' }, { active: false }]) {
    const { manager, player, path, at } = await setUp();
    await manager.call('PATCH', at(player.membership), { role: 'manager' });
    const replies = await Promise.all([
      manager.send('PATCH', at(player.membership), body),
      player.send('PATCH', at(manager.membership), body),
    ]);
    const winners = [manager, player].filter((_, index) => replies[index].status === 200);
    assert.equal(winners.length, 1);
    const { items } = await winners[0].call('GET', `${path}/memberships`);
    assert.deepEqual(
      items.filter(({ role }) => role === 'manager').map(({ id }) => id),
      [winners[0].membership.id],
    );
  }
});

test('a removed member is shut out at once, until a manager restores them', async () => {
  const { manager, player, path, at, enter } = await setUp();
  const { revision } = await player.call('GET', `${path}/changes`);
  const heldPoll = player.send('GET', `${path}/changes?since=${revision}&wait=5`);
  await manager.call('DELETE', at(player.membership));

  await assertRefused(heldPoll, 404, 'not_found');
  assert.deepEqual(await player.call('GET', '/teams'), { items: [] });
  await assertRefused(
    player.send('PATCH', at(player.membership), { active: true }),
    404,
    'not_found',
  );
  await assertRefused(enter(player), 403, 'removed_from_team');

  await manager.call('PATCH', at(player.membership), { active: true });
  assert.equal((await player.send('GET', path)).status, 200);
});

test('a manager who left cannot be fetched back, and rejoins as the same player', async () => {
  const { manager, player, path, at, enter } = await setUp();
  await manager.call('PATCH', at(player.membership), { role: 'manager' });
  await player.call('DELETE', at(player.membership));
  await assertRefused(player.send('GET', path), 404, 'not_found');
  await assertRefused(
    manager.send('PATCH', at(player.membership), { active: true }),
    409,
    'member_left',
  );
  assert.deepEqual((await enter(player)).body.membership, player.membership);
});

test('a typed player with 5 goals is merged: one row, 5 goals, one answer a match, and their debts', async () => {
  const { manager, player, path, at, list, merge, answer, schedule, addPlayer } = await setUp();
  const joined = player.membership;
  const typed = await addPlayer('Dev', { shirtNumber: 9 });
  for (const goals of [2, 3]) {
    const played = await schedule({ startsAt: inDays(-goals) });
    await manager.call('POST', `/matches/${played.id}/result`, {
      teamScore: 3,
      opponentScore: 0,
      playerStats: [{ membershipId: typed.id, goals }],
      playerOfMatchId: typed.id,
    });
  }
  const [first, second] = [await schedule(), await schedule()];
  await answer(first, typed, 'going');
  await answer(second, joined, 'notGoing');
  await answer(first, joined, 'notGoing');
  await answer(second, typed, 'going');
  await manager.call('POST', `${path}/expenses`, {
    description: 'Pitch',
    amount: '30.00',
    date: '2027-01-07',
    category: 'field',
    splitAmong: [typed.id, joined.id, manager.membership.id],
  });

  const merged = { ...joined, shirtNumber: 9, formerIds: [typed.id] };
  assert.deepEqual((await merge(typed, joined)).body, merged);
  assert.deepEqual(await list(`${path}/memberships`), [manager.membership, merged]);
  const rowsAt = async (route, field) =>
    (await list(route)).map(row => [row.membershipId, row[field]]).sort();
  const answersTo = match => rowsAt(`/matches/${match.id}/attendance`, 'response');
  assert.deepEqual(await rowsAt(`${path}/player-stats`, 'goals'), [
    [joined.id, 2],
    [joined.id, 3],
  ]);
  assert.deepEqual(await answersTo(first), [[joined.id, 'notGoing']]);
  assert.deepEqual(await answersTo(second), [[joined.id, 'going']]);
  const [{ shares }] = await list(`${path}/expenses`);
  assert.deepEqual(Object.fromEntries(shares.map(share => [share.membershipId, share.amount])), {
    [joined.id]: '20.00',
    [manager.membership.id]: '10.00',
  });

  // As from a phone that queued these before it knew of the merge.
  await answer(first, typed, 'going');
  assert.deepEqual(await answersTo(first), [[joined.id, 'going']]);
  assert.equal((await manager.call('PATCH', at(typed), { position: 'Forward' })).id, joined.id);
});

test('after kick-off, neither a no-show nor a merge turns someone who waited into one who played', async () => {
  const { manager, player, list, merge, answer, schedule, addPlayer } = await setUp();
  const match = await schedule({ maxPlayers: 3 });
  const [typed, absent, reserve, ringer] = await Promise.all(
    ['Dev', 'Ben', 'Caio', 'Emre'].map(name => addPlayer(name)),
  );
  for (const member of [player.membership, typed, absent, reserve])
    await answer(match, member, 'going');
  await manager.call('PATCH', `/matches/${match.id}`, { startsAt: inDays(-1), keepAnswers: true });

  assert.equal((await answer(match, ringer, 'going')).waitlisted, false);
  for (const member of [absent, ringer]) await answer(match, member, 'notGoing');
  await merge(typed, player.membership);
  const waiting = (await list(`/matches/${match.id}/attendance`)).filter(row => row.waitlisted);
  assert.deepEqual(
    waiting.map(row => row.membershipId),
    [reserve.id],
  );
});

test('a merge that is made twice succeeds twice, but nobody merges into themselves', async () => {
  const { player, merge, addPlayer } = await setUp();
  const typed = await addPlayer('Dev');
  await assertRefused(merge(typed, typed), 422, 'player_twice');
  const [first, second] = [
    await merge(typed, player.membership),
    await merge(typed, player.membership),
  ];
  assert.deepEqual([second.status, second.body], [200, first.body]);
});

test('an account merged into a typed name keeps its access and role', async () => {
  const { manager, path, merge, addPlayer } = await setUp();
  const typed = await addPlayer('Ana');
  const { body } = await merge(manager.membership, typed);
  assert.deepEqual([body.id, body.userId, body.role], [typed.id, manager.user.id, 'manager']);
  assert.equal((await manager.send('PATCH', path, { name: 'Friday FC' })).status, 200);
});

test('two accounts never merge, and no merge takes a player off the roster', async () => {
  const { manager, player, at, merge, addPlayer } = await setUp();
  await assertRefused(merge(player.membership, manager.membership), 409, 'two_accounts');

  const [present, former] = [await addPlayer('Dev'), await addPlayer('Dev R.')];
  await manager.call('DELETE', at(former));
  await manager.call('DELETE', at(player.membership));
  await assertRefused(merge(present, player.membership), 422, 'unknown_player');
  await assertRefused(merge(player.membership, present), 422, 'unknown_player');
  assert.equal((await merge(present, former)).body.active, true);
});

test('another team’s ids are refused, even from a manager of both', async () => {
  const { manager, player, team, path, at, merge, schedule } = await setUp();
  const other = `/teams/${(await manager.call('POST', '/teams', { ...team, id: undefined })).id}`;
  const stranger = await manager.call('POST', `${other}/memberships`, { playerName: 'Olu' });
  const elsewhere = await manager.call('POST', `${other}/matches`, {
    opponent: 'X',
    startsAt: inDays(1),
  });
  const match = `/matches/${(await schedule()).id}`;
  const score = { teamScore: 1, opponentScore: 0, playerStats: [] };
  const expense = { description: 'Pitch', amount: '30.00', date: '2027-01-07', category: 'field' };

  for (const request of [
    ['PUT', `${match}/attendance`, { response: 'going', membershipId: stranger.id }],
    [
      'POST',
      `${match}/result`,
      { ...score, playerStats: [{ membershipId: stranger.id, goals: 1 }] },
    ],
    ['POST', `${match}/result`, { ...score, playerOfMatchId: stranger.id }],
    ['POST', `${path}/expenses`, { ...expense, splitAmong: [stranger.id] }],
  ])
    await assertRefused(manager.send(...request), 422, 'unknown_player');
  await assertRefused(merge(player.membership, stranger), 422, 'unknown_player');
  await assertRefused(
    manager.send('POST', `${path}/expenses`, { ...expense, matchId: elsewhere.id }),
    422,
    'unknown_match',
  );
  await assertRefused(manager.send('PATCH', at(stranger), { playerName: 'X' }), 404, 'not_found');
  await assertRefused(merge(stranger, player.membership), 404, 'not_found');
});

test('team data holds no mail address', async () => {
  const { manager, team, path, enter, answer, schedule } = await setUp();
  const newcomer = await join(server.backend, team, 'Gus Weber');
  const match = await schedule();
  await answer(match, newcomer.membership, 'going');
  const routes = [
    '/teams',
    path,
    `${path}/changes`,
    `${path}/memberships`,
    `/matches/${match.id}/attendance`,
  ];
  const data = JSON.stringify([
    (await enter(newcomer)).body,
    await Promise.all(routes.map(route => manager.call('GET', route))),
  ]);
  assert.match(data, /Gus Weber/);
  assert.doesNotMatch(data, /@|email|token|receipt/i);
});
