import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { otherThan, takeCodeMail } from '../support/codeMail';
import { tablesHolding } from '../support/databaseSearch';
import { eventually } from '../support/eventually';
import { raceBehindLock } from '../support/lockQueue';
import { inDays, join, setUpTeam, signUp } from '../support/people';
import { uploadPicture } from '../support/pictures';
import { startScratchServer } from '../support/scratchServer';

let server, backend;

before(async () => {
  server = await startScratchServer({
    environment: {
      OPERATOR_NAME: 'Lima & <Rao>',
      OPERATOR_EMAIL: 'help@turnout.example',
      LOG_LEVEL: 'silent',
    },
  });
  ({ backend } = server);
});
after(() => server.stop());

async function memberAs(reader, path, { membership }) {
  const { memberships } = await reader.call('GET', `${path}/changes`);
  return memberships.find(({ id }) => id === membership.id);
}

async function managersOf(reader, path) {
  const { items } = await reader.call('GET', `${path}/memberships`);
  return items.filter(({ role }) => role === 'manager').map(({ playerName }) => playerName);
}

async function postForm(fields) {
  const reply = await fetch(`${server.url}/delete-account`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return { status: reply.status, page: await reply.text() };
}

test('the name and goals stay in the history, and the place in a coming match is passed on', async () => {
  const { manager, player, path, schedule } = await setUpTeam(backend);
  const played = await schedule({ startsAt: '2026-03-05T20:00:00Z' });
  await manager.call('POST', `/matches/${played.id}/result`, {
    teamScore: 2,
    opponentScore: 0,
    playerStats: [{ membershipId: player.membership.id, goals: 2, assists: 0 }],
  });
  const attendance = `/matches/${(await schedule({ maxPlayers: 1 })).id}/attendance`;
  for (const person of [player, manager])
    await person.call('PUT', attendance, { response: 'going' });

  assert.equal((await player.send('DELETE', '/account')).status, 204);

  const { playerName, userId, active } = await memberAs(manager, path, player);
  assert.deepEqual([playerName, userId, active], ['Dev Rao', null, false]);
  const [scorer] = (await manager.call('GET', `${path}/stats?year=2026`)).topScorers;
  assert.deepEqual([scorer.playerName, scorer.goals], ['Dev Rao', 2]);
  const { items } = await manager.call('GET', attendance);
  assert.deepEqual(
    items.map(each => [each.membershipId, each.waitlisted]),
    [[manager.membership.id, false]],
  );

  const { email, password, refreshToken } = player;
  assert.equal((await player.send('GET', '/account')).status, 401);
  assert.equal((await player.send('POST', '/auth/refresh', { refreshToken })).status, 401);
  assert.equal((await player.send('POST', '/auth/login', { email, password })).status, 401);
  assert.deepEqual(await (await signUp(backend, 'Dev Rao', { email })).call('GET', '/teams'), {
    items: [],
  });
});

test('the photo and the links go, and the crest stays with the team', async () => {
  const { manager, player, path } = await setUpTeam(backend);
  const [crestUrl, photoUrl, unused] = await Promise.all(
    [1, 2, 3].map(() => uploadPicture(manager)),
  );
  const pathOf = ({ membership }) => `${path}/memberships/${membership.id}`;
  await manager.call('PATCH', path, { crestUrl });
  await manager.call('PATCH', pathOf(manager), { photoUrl });
  const linkRoutes = [
    `${pathOf(manager)}/answer-link`,
    `${pathOf(player)}/answer-link`,
    '/account/calendar-link',
  ];
  const links = await Promise.all(
    linkRoutes.map(async route => (await manager.call('POST', route)).url),
  );
  const statuses = () =>
    Promise.all([crestUrl, photoUrl, unused, ...links].map(async url => (await fetch(url)).status));
  assert.deepEqual(await statuses(), [200, 200, 200, 200, 200, 200]);

  await manager.call('DELETE', '/account');
  assert.deepEqual(await statuses(), [200, 404, 404, 404, 404, 404]);
});

test('the longest-standing active member with an account succeeds the last manager', async () => {
  const { manager, player, team, path, addPlayer } = await setUpTeam(backend);
  await addPlayer('Typed Name');
  const ben = await join(backend, team, 'Ben Okoro');
  await join(backend, team, 'Abe Adler');
  await player.call('DELETE', `${path}/memberships/${player.membership.id}`);

  await manager.call('DELETE', '/account');
  assert.deepEqual(await managersOf(ben, path), ['Ben Okoro']);
  await player.call('DELETE', '/account');
  assert.equal((await memberAs(ben, path, player)).userId, null);
});

test('a named successor takes over, and naming one who cannot changes nothing', async () => {
  const { manager, team, path, addPlayer } = await setUpTeam(backend);
  const ben = await join(backend, team, 'Ben Okoro');
  const handTo = id => manager.send('DELETE', '/account', { successors: { [team.id]: id } });
  const outsider = (await setUpTeam(backend)).player;
  for (const { id } of [await addPlayer('Typed Name'), manager.membership, outsider.membership])
    assert.equal((await handTo(id)).body.code, 'manager_needs_account');
  assert.deepEqual(await managersOf(manager, path), ['Ana Lima']);

  await handTo(ben.membership.id);
  assert.deepEqual(await managersOf(ben, path), ['Ben Okoro']);
});

test('two managers who delete their accounts at once leave one manager behind', async () => {
  const { manager, player, team, path } = await setUpTeam(backend);
  const ben = await join(backend, team, 'Ben Okoro');
  await join(backend, team, 'Abe Adler');
  await manager.call('PATCH', `${path}/memberships/${ben.membership.id}`, { role: 'manager' });
  await Promise.all([manager, ben].map(person => person.call('DELETE', '/account')));
  assert.deepEqual(await managersOf(player, path), ['Dev Rao']);
});

test('a team goes with its last account', async () => {
  const { manager, player, team, schedule, addPlayer } = await setUpTeam(backend);
  await addPlayer('Typed Name');
  await manager.call('PUT', `/matches/${(await schedule()).id}/attendance`, { response: 'going' });
  for (const person of [player, manager]) await person.call('DELETE', '/account');
  await eventually(async () => assert.deepEqual(await tablesHolding(server, team.id), []));
});

test('no table holds the address afterwards, though mail to it was waiting', async t => {
  const { manager, player, schedule } = await setUpTeam(backend);
  const { email } = player;
  const { code } = await takeCodeMail(server, email, 'confirmEmail');
  await player.call('POST', '/account/confirm-email', { code });
  await player.call('PUT', '/account/push-token', { token: 'this-phone', platform: 'android' });
  await player.send('POST', '/auth/login', { email, password: 'a typing slip' });

  server.inbox.setOutage(true);
  t.after(() => server.inbox.setOutage(false));
  await player.call('POST', '/auth/magic-link', { email });
  await manager.call('POST', `/matches/${(await schedule({ startsAt: inDays(3) })).id}/cancel`);
  await eventually(async () => {
    const { rowCount } = await server.pool.query(
      'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL',
    );
    assert.ok(rowCount > 0);
  });
  assert.deepEqual(await tablesHolding(server, email), ['public.mail_codes', 'public.users']);
  assert.ok(
    (await tablesHolding(server, 'sendCodeMail')).some(name => name.startsWith('graphile_worker.')),
  );

  await player.call('DELETE', '/account');
  for (const trace of [email, 'this-phone'])
    assert.deepEqual(await tablesHolding(server, trace), []);
});

test('the deletion page takes only its own code, and does not tell who has an account', async () => {
  const person = await signUp(backend);
  const { email } = person;
  const unknown = `${crypto.randomUUID()}@example.com`;
  const forUnknown = await postForm({ step: 'email', email: unknown });
  const forKnown = await postForm({ step: 'email', email });
  assert.deepEqual(forKnown, { status: 200, page: forUnknown.page.replaceAll(unknown, email) });

  const { code } = await takeCodeMail(server, email, 'deleteAccount');
  const confirmation = await takeCodeMail(server, email, 'confirmEmail');
  for (const wrong of [otherThan(code), confirmation.code, '', '\0'])
    assert.equal((await postForm({ step: 'confirm', email, code: wrong })).status, 422);
  assert.equal((await postForm({ step: 'code', email, code })).status, 200);
  assert.equal((await person.send('GET', '/account')).status, 200);

  assert.match((await postForm({ step: 'confirm', email, code })).page, /has been deleted/);
  assert.deepEqual(await tablesHolding(server, email), []);
  assert.ok(server.inbox.mails.every(({ recipient }) => recipient !== unknown));
});

test('the deletion page keeps a mistyped address, as text', async () => {
  const { status, page } = await postForm({ step: 'email', email: '"><b>ana' });
  assert.equal(status, 422);
  assert.match(page, /value="&quot;&gt;&lt;b&gt;ana".*Enter an email address/);
});

test('each public page names the operator', async () => {
  for (const path of ['/privacy', '/terms', '/delete-account']) {
    const page = await (await fetch(server.url + path)).text();
    assert.match(page, /run by Lima &amp; &lt;Rao&gt;\..*mailto:help@turnout\.example/);
  }
});

test('a sign-in link that is opened during the deletion neither blocks it nor signs in', async () => {
  const { player, team } = await setUpTeam(server.backend);
  await player.call('POST', '/auth/magic-link', { email: player.email });
  const { token } = await takeCodeMail(server, player.email);
  const requests = [
    () => player.send('DELETE', '/account'),
    () => player.send('POST', '/auth/magic-link/redeem', { token }),
  ];
  assert.deepEqual(await raceBehindLock(server, team, ...requests), [204, 401]);
});
