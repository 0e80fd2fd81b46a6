import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { DAY, HOUR, MINUTE, shift } from '@turnout/core/time/instants';
import { addJob } from '@turnout/server/jobs/jobQueue';
import { startServer } from '@turnout/server/startServer';

import { eventually } from '../support/eventually';
import { join, setUpTeam } from '../support/people';
import { startScratchServer } from '../support/scratchServer';
import { confirmAddress, linkIn, teamMailTo } from '../support/teamMail';

const FIXTURE = 'Thursday FC v River Rovers';
const NUDGE = `Can you play? ${FIXTURE}`;
const REMINDER = `Reminder: ${FIXTURE}`;

let now = '2030-11-01T12:00:00.000Z';
let server;
let twin;

before(async () => {
  server = await startScratchServer({ clock: () => now, environment: { LOG_LEVEL: 'silent' } });
  twin = await startServer({ ...server.settings, PORT: 0 }, server);
});
after(() => twin.stop().then(server.stop));

/** Sets the clock, runs the minute's job several times at once, and waits for the mail that it causes. */
async function travelTo(instant) {
  now = instant;
  await server.pool.query(`UPDATE access_tokens SET expires_at = '2100-01-01'`);
  await Promise.all([1, 2, 3].map(() => addJob(server.db, 'queueDueMail')));
  await eventually(async () => {
    const { rowCount } = await server.pool.query(
      'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (attempts = 0 AND run_at <= now())',
    );
    assert.equal(rowCount, 0);
  });
}
const aMinuteLater = () => travelTo(shift(now, MINUTE));

const mailsTo = person => teamMailTo(server, person);
const subjectsTo = person => mailsTo(person).map(mail => mail.subject);
const answer = (person, match, response) =>
  person.call('PUT', `/matches/${match.id}/attendance`, { response });

/** A team whose two members get mail, with a match at 20:00 UTC in three days. */
async function setUp(matchFields = {}, teamFields = {}) {
  const club = await setUpTeam(server.backend, teamFields);
  for (const person of [club.manager, club.player]) await confirmAddress(server, person);
  const startsAt = `${shift(now, 3 * DAY).slice(0, 10)}T20:00:00.000Z`;
  const match = await club.schedule({ startsAt, ...matchFields });
  async function recruit(name) {
    const person = await join(server.backend, club.team, name);
    await confirmAddress(server, person);
    return person;
  }
  return { ...club, match, recruit, ahead: lead => shift(startsAt, -lead) };
}

test('two servers send each nudge and reminder once and on time, to those who want mail', async () => {
  const { manager, player, team, match, recruit, ahead } = await setUp(
    {},
    { timeZone: 'America/Sao_Paulo' },
  );
  const [absent, optedOut, early] = [
    await recruit('Ben'),
    await recruit('Caio'),
    await recruit('Emre'),
  ];
  const unconfirmed = await join(server.backend, team, 'Femi');
  await answer(manager, match, 'going');
  await answer(absent, match, 'notGoing');
  await optedOut.call('PATCH', '/account', { mailEnabled: false });
  await early.call('PATCH', '/account', { reminderMinutes: 1440 });

  await travelTo(ahead(DAY + MINUTE));
  assert.deepEqual([manager, player, early].flatMap(subjectsTo), []);
  await travelTo(ahead(DAY));
  assert.deepEqual([manager, player, early].map(subjectsTo), [[], [NUDGE], [NUDGE]]);
  await answer(early, match, 'going');
  await travelTo(ahead(2 * HOUR + MINUTE));
  assert.deepEqual([manager, player, early].map(subjectsTo), [[], [NUDGE], [NUDGE]]);
  await travelTo(ahead(2 * HOUR));
  const sent = [[REMINDER], [NUDGE, REMINDER], [NUDGE]];
  assert.deepEqual([manager, player, early].map(subjectsTo), sent);
  await travelTo(ahead(MINUTE));
  assert.deepEqual([manager, player, early].map(subjectsTo), sent);
  assert.deepEqual([absent, optedOut, unconfirmed].flatMap(subjectsTo), []);
  assert.match(mailsTo(manager)[0].text, /· 5:00\sPM\nThursday FC v River Rovers\nYou’re going\./);
});

test('a moved match is announced and reminded of at its new time only, a cancelled one not at all', async () => {
  const { manager, player, match, schedule, ahead } = await setUp();
  const dropped = await schedule({ opponent: 'Dock Street', startsAt: match.startsAt });
  await manager.call('PATCH', `/matches/${match.id}`, { notes: 'White kit' });
  await aMinuteLater();
  await manager.call('POST', `/matches/${dropped.id}/cancel`);
  await aMinuteLater();
  await manager.call('PATCH', `/matches/${match.id}`, { startsAt: ahead(-2 * DAY) });
  for (const lead of [DAY, 2 * HOUR, 0]) await travelTo(ahead(lead));
  const news = ['Cancelled: Thursday FC v Dock Street', `Moved: ${FIXTURE}`];
  assert.deepEqual([player, manager].map(subjectsTo), [news, []]);

  await travelTo(ahead(-DAY));
  assert.deepEqual(subjectsTo(player), [...news, NUDGE]);
});

test('deleting a match that people count on is told as its cancellation, and only once', async () => {
  const { manager, player, match, schedule } = await setUp();
  const another = opponent => schedule({ opponent, startsAt: match.startsAt });
  const [mistake, hasty, known] = [
    await another('Mistake'),
    await another('Hasty'),
    await another('Known'),
  ];
  const remove = ({ id }) => manager.call('DELETE', `/matches/${id}`);
  const cancel = ({ id }) => manager.call('POST', `/matches/${id}/cancel`);
  for (const each of [match, known]) await answer(player, each, 'going');

  for (const step of [
    () => remove(mistake),
    () => remove(match),
    () => cancel(hasty).then(remove),
    () => cancel(known),
    () => remove(known),
  ]) {
    await step();
    await aMinuteLater();
  }
  assert.deepEqual(
    subjectsTo(player),
    ['River Rovers', 'Hasty', 'Known'].map(opponent => `Cancelled: Thursday FC v ${opponent}`),
  );
});

test('a series edit, a run of edits and a day full of new matches each make one mail', async () => {
  const seriesId = crypto.randomUUID();
  const { manager, player, match, schedule, ahead } = await setUp({ seriesId });
  const matches = [match];
  for (const week of [1, 2, 3])
    matches.push(await schedule({ seriesId, startsAt: ahead(-week * 7 * DAY) }));
  for (const { id } of matches)
    await manager.call('PATCH', `/matches/${id}`, { venueName: 'Park Dome' });
  await aMinuteLater();
  await manager.call('POST', `/matches/${match.id}/cancel`, { scope: 'following' });
  await aMinuteLater();
  for (const minutes of [10, 20, 30]) await schedule({ startsAt: ahead(-minutes * MINUTE) });
  await travelTo(ahead(HOUR));

  assert.deepEqual(subjectsTo(player), [
    'New venue: 4 matches of Thursday FC',
    'Cancelled: 4 matches of Thursday FC',
    'Reminder: 3 matches of Thursday FC',
  ]);
  assert.equal(mailsTo(player)[1].text.split(FIXTURE).length - 1, 4);
});

test('an outage delays mail and loses none, yet nothing goes that has become untrue', async () => {
  const { manager, player, schedule, ahead } = await setUp();
  const another = (opponent, lead) => schedule({ opponent, startsAt: ahead(lead) });
  await another('Started', 6 * HOUR);
  const cancelled = await another('Dock Street', HOUR);
  const moved = await another('Atlético', HOUR);
  const movedBack = await another('Moved back', -5 * DAY);
  server.inbox.setOutage(true);
  await travelTo(ahead(DAY));
  await manager.call('POST', `/matches/${cancelled.id}/cancel`);
  await manager.call('PATCH', `/matches/${moved.id}`, { startsAt: ahead(-3 * DAY) });
  for (const startsAt of [ahead(-6 * DAY), movedBack.startsAt])
    await manager.call('PATCH', `/matches/${movedBack.id}`, { startsAt });
  await travelTo(ahead(6 * HOUR));
  assert.deepEqual(subjectsTo(player), []);
  const { rows: jobs } = await server.pool.query('SELECT * FROM graphile_worker._private_jobs');
  assert.ok(jobs.some(job => job.last_error));
  assert.doesNotMatch(JSON.stringify(jobs), /@example\.com/);

  server.inbox.setOutage(false);
  await eventually(async () => {
    await travelTo(ahead(5 * HOUR));
    assert.deepEqual(subjectsTo(player).sort(), [
      NUDGE,
      'Cancelled: Thursday FC v Dock Street',
      'Moved: Thursday FC v Atlético',
    ]);
  });
});

test('a mail that a dead process was sending goes out once its claim has run out', async () => {
  const { manager, player, match } = await setUp();
  const claimFor = interval =>
    server.pool.query(
      'UPDATE mail_notices SET claimed_until = now() + $1::interval WHERE match_id = $2',
      [interval, match.id],
    );
  await manager.call('POST', `/matches/${match.id}/cancel`);
  await claimFor('10 minutes');
  await aMinuteLater();
  assert.deepEqual(subjectsTo(player), []);
  await claimFor('0');
  await aMinuteLater();
  assert.deepEqual(subjectsTo(player), [`Cancelled: ${FIXTURE}`]);
});

test('whoever moves up is told, and managers hear once of a late drop-out that leaves them short', async () => {
  const { manager, player, match, recruit, ahead } = await setUp(
    { maxPlayers: 2 },
    { minPlayers: 2 },
  );
  const reserve = await recruit('Ben Okoro');
  for (const person of [manager, player]) await answer(person, match, 'going');
  await answer(player, match, 'notGoing');
  await travelTo(ahead(47 * HOUR));
  for (const person of [player, reserve]) await answer(person, match, 'going');
  await answer(player, match, 'notGoing');
  await aMinuteLater();
  assert.deepEqual([reserve, manager].map(subjectsTo), [[`You’re in: ${FIXTURE}`], []]);

  for (const response of ['notGoing', 'going', 'notGoing']) {
    await answer(reserve, match, response);
    await aMinuteLater();
  }
  assert.deepEqual([manager, player].map(subjectsTo), [[`Short of players: ${FIXTURE}`], []]);
  assert.match(mailsTo(manager)[0].text, /Ben Okoro dropped out\. 1 more player is needed\./);
});

test('Nudge mails an answer link to those who have not answered, once in six hours', async () => {
  const opponent = 'A, B; <b>C</b>';
  const { manager, player, match, recruit, addPlayer, ahead } = await setUp({ opponent });
  const keen = await recruit('Ben');
  await answer(keen, match, 'going');
  await addPlayer('Caio');
  const nudge = (person = manager) => person.send('POST', `/matches/${match.id}/nudge`);

  assert.equal((await nudge(player)).status, 403);
  const [first, second] = (await Promise.all([nudge(), nudge()])).sort(
    (a, b) => a.status - b.status,
  );
  assert.deepEqual(
    [first.body, second.body.code],
    [{ unanswered: 2, reached: 1 }, 'nudged_recently'],
  );
  await travelTo(shift(now, 6 * HOUR - MINUTE));
  assert.equal((await nudge()).status, 409);
  await aMinuteLater();
  assert.equal((await nudge()).status, 200);
  await aMinuteLater();

  assert.deepEqual(
    [manager, keen, player].map(person => mailsTo(person).length),
    [0, 0, 2],
  );
  const [mail, again] = mailsTo(player);
  assert.equal(mail.subject, `Can you play? Thursday FC v ${opponent}`);
  assert.ok(mail.text.includes(opponent));
  assert.ok(mail.html.includes('A, B; &lt;b&gt;C&lt;/b&gt;') && !mail.html.includes('<b>'));
  assert.notEqual(linkIn(mail.text, 'answer'), linkIn(again.text, 'answer'));
  const body = new URLSearchParams({ matchId: match.id, response: 'going' });
  const page = await fetch(linkIn(mail.text, 'answer'), { method: 'POST', body });
  assert.match(await page.text(), /Hi Dev Rao.*You’re going\./);

  await travelTo(ahead(0));
  assert.equal((await nudge()).body.code, 'match_not_open');
});

test('one POST unsubscribes, and a mail scanner’s GET does not', async () => {
  const { manager, player, ahead } = await setUp();
  await travelTo(ahead(DAY));
  const isMailed = async person => (await person.call('GET', '/account')).mailEnabled;
  const [mail] = mailsTo(player);
  const { url } = mail.headers.get('list').unsubscribe;
  assert.equal(url, linkIn(mail.text, 'unsubscribe'));
  assert.ok(
    mail.headerLines.some(
      ({ line }) => line === 'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ),
  );

  for (const method of ['HEAD', 'GET']) assert.equal((await fetch(url, { method })).status, 200);
  assert.equal((await fetch(`${url}x`, { method: 'POST' })).status, 404);
  assert.equal(await isMailed(player), true);

  for (const body of [new FormData(), new URLSearchParams()]) {
    body.set('List-Unsubscribe', 'One-Click');
    assert.equal((await fetch(url, { method: 'POST', body })).status, 200);
  }
  await travelTo(ahead(HOUR));
  assert.deepEqual([player, manager].map(subjectsTo), [[NUDGE], [NUDGE, REMINDER]]);
});
