import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import ICAL from 'ical.js';

import { inDays, join, setUpTeam } from '../support/people';
import { startScratchServer } from '../support/scratchServer';

const AWKWARD = 'A, B; <b>C</b>';

let server;
before(async () => (server = await startScratchServer()));
after(() => server.stop());

const statusesOf = urls =>
  Promise.all(urls.map(async url => (await fetch(url, { method: 'HEAD' })).status));
const textAt = async url => (await fetch(url)).text();

describe('an answer link', () => {
  const post = (url, fields) => fetch(url, { method: 'POST', body: new URLSearchParams(fields) });

  async function setUp() {
    const club = await setUpTeam(server.backend);
    const rowOf = member => `${club.path}/memberships/${member.id}`;
    return {
      ...club,
      rowOf,
      linkFor: async (member, maker = club.manager) =>
        (await maker.call('POST', `${rowOf(member)}/answer-link`)).url,
      answersTo: async match =>
        (await club.manager.call('GET', `/matches/${match.id}/attendance`)).items
          .filter(({ outdated }) => !outdated)
          .map(({ membershipId, response }) => [membershipId, response]),
    };
  }

  test('answers for its own player only, in their own team, before kick-off, and never by GET', async () => {
    const { manager, player, schedule, linkFor, answersTo } = await setUp();
    const match = await schedule();
    const url = await linkFor(manager.membership);
    const going = { matchId: match.id, response: 'going' };

    await fetch(`${url}?${new URLSearchParams(going)}`);
    assert.deepEqual(await answersTo(match), []);
    await post(url, { ...going, membershipId: player.membership.id });
    assert.deepEqual(await answersTo(match), [[manager.membership.id, 'going']]);

    const started = await schedule({ startsAt: inDays(-0.01) });
    const late = await post(url, { ...going, matchId: started.id });
    assert.equal(late.status, 409);
    assert.match(await late.text(), /role="alert">The match has started/);
    const foreign = await (await setUpTeam(server.backend)).schedule({ opponent: 'Strangers' });
    assert.equal((await post(url, { ...going, matchId: foreign.id })).status, 404);
    assert.doesNotMatch(await textAt(`${url}?match=${foreign.id}`), /Strangers/);
    assert.equal((await post(url, { ...going, response: 'maybe' })).status, 422);
  });

  test('asks again when the match moved while the page was open', async () => {
    const { manager, player, schedule, linkFor, answersTo } = await setUp();
    const match = await schedule();
    await manager.call('PATCH', `/matches/${match.id}`, { startsAt: inDays(5) });
    const stale = { matchId: match.id, response: 'going', forStartsAt: match.startsAt };
    const page = await post(await linkFor(player.membership), stale);
    assert.match(await page.text(), /This match has moved/);
    assert.deepEqual(await answersTo(match), []);
  });

  test('stays under 20 KB with a long season of long texts, and holds the match asked for', async () => {
    const { player, schedule, linkFor } = await setUp();
    const wordy = {
      opponent: '東'.repeat(60),
      venueName: '京'.repeat(160),
      notes: '語'.repeat(1000),
    };
    for (let day = 1; day < 10; day++) await schedule({ ...wordy, startsAt: inDays(day) });
    const last = await schedule({ ...wordy, opponent: AWKWARD, startsAt: inDays(99) });
    const page = await textAt(`${await linkFor(player.membership)}?match=${last.id}`);
    assert.ok(Buffer.byteLength(page) < 20_000);
    assert.ok(page.includes('A, B; &lt;b&gt;C&lt;/b&gt;') && page.includes(wordy.opponent));
    assert.doesNotMatch(page, /<script|<b>/);
  });

  test('ends on request, with its player’s removal, and when its maker stops managing', async () => {
    const { manager, player, team, addPlayer, rowOf, linkFor } = await setUp();
    const [ben, caio] = [await addPlayer('Ben'), await addPlayer('Caio')];
    const third = await join(server.backend, team, 'Emre');
    for (const { membership } of [player, third])
      await manager.call('PATCH', rowOf(membership), { role: 'manager' });
    const links = [
      await linkFor(ben),
      await linkFor(ben),
      await linkFor(caio, player),
      await linkFor(caio, third),
      await linkFor(caio),
    ];
    assert.deepEqual(await statusesOf([...new Set(links)]), [200, 200, 200, 200, 200]);

    await manager.call('DELETE', `${rowOf(ben)}/answer-link`);
    assert.deepEqual(await statusesOf(links), [404, 404, 200, 200, 200]);
    await manager.call('PATCH', rowOf(player.membership), { role: 'player' });
    assert.deepEqual(await statusesOf(links), [404, 404, 404, 200, 200]);
    await manager.call('DELETE', rowOf(third.membership));
    assert.deepEqual(await statusesOf(links), [404, 404, 404, 404, 200]);
    await manager.call('DELETE', rowOf(caio));
    assert.equal((await manager.send('POST', `${rowOf(caio)}/answer-link`)).status, 404);
    await manager.call('PATCH', rowOf(caio), { active: true });
    assert.deepEqual(await statusesOf(links), [404, 404, 404, 404, 404]);
  });

  test('follows its player through a merge, and ends with their account', async () => {
    const { manager, player, addPlayer, schedule, rowOf, linkFor, answersTo } = await setUp();
    const [typed, match] = [await addPlayer('Dev'), await schedule()];
    const url = await linkFor(typed);
    await manager.call('POST', `${rowOf(typed)}/merge`, { intoMembershipId: player.membership.id });
    await post(url, { matchId: match.id, response: 'notGoing' });
    assert.deepEqual(await answersTo(match), [[player.membership.id, 'notGoing']]);

    await player.call('DELETE', '/account');
    assert.deepEqual(await statusesOf([url]), [404]);
  });
});

describe('the calendar feed', () => {
  const subscribe = async person => (await person.call('POST', '/account/calendar-link')).url;

  async function eventsAt(url) {
    const calendar = new ICAL.Component(ICAL.parse(await textAt(url)));
    return calendar.getAllSubcomponents('vevent').map(component => {
      const { uid, sequence, summary, location, description, startDate, duration } = new ICAL.Event(
        component,
      );
      const alarm = component.getFirstSubcomponent('valarm')?.getFirstPropertyValue('trigger');
      return {
        uid,
        sequence,
        summary,
        location,
        description,
        startsAt: startDate.toJSDate().toISOString(),
        minutes: duration.toSeconds() / 60,
        status: component.getFirstPropertyValue('status'),
        alarmMinutes: alarm && alarm.toSeconds() / 60,
      };
    });
  }

  test('holds place, answer and alarm, and keeps an event’s UID through a move and a cancellation', async () => {
    const { manager, player, schedule } = await setUpTeam(server.backend);
    const [startsAt, later] = ['2099-03-05T20:00:00.000Z', '2099-03-05T20:30:00.000Z'];
    const place = { venueName: 'Mill Lane, pitch 2', lat: 51.55, lng: -0.03 };
    const match = await schedule({
      ...place,
      opponent: AWKWARD,
      startsAt,
      notes: 'White kit\r\nEND:VEVENT',
    });
    await player.call('PUT', `/matches/${match.id}/attendance`, { response: 'going' });
    await player.call('PATCH', '/account', { reminderMinutes: 30 });
    const url = await subscribe(player);
    const event = {
      uid: match.id,
      sequence: 0,
      summary: `Thursday FC v ${AWKWARD}`,
      location: place.venueName,
      description:
        'Your answer: Going\nWhite kit\nEND:VEVENT\nMap: https://www.google.com/maps/search/?api=1&query=51.55,-0.03',
      startsAt,
      minutes: 90,
      status: 'CONFIRMED',
      alarmMinutes: -30,
    };
    assert.deepEqual(await eventsAt(url), [event]);

    await manager.call('PATCH', `/matches/${match.id}`, { startsAt: later });
    assert.deepEqual(await eventsAt(url), [{ ...event, sequence: 1, startsAt: later }]);
    await manager.call('POST', `/matches/${match.id}/cancel`);
    const cancelled = {
      status: 'CANCELLED',
      summary: `Cancelled: ${event.summary}`,
      alarmMinutes: undefined,
    };
    assert.deepEqual(await eventsAt(url), [
      { ...event, ...cancelled, sequence: 2, startsAt: later },
    ]);
  });

  test('covers the teams that its user is in now, at one address that can be replaced or ended', async () => {
    const own = await setUpTeam(server.backend);
    const second = await setUpTeam(server.backend, { name: 'Sunday FC' });
    const { player } = own;
    for (const days of [-91, 1]) await own.schedule({ startsAt: inDays(days) });
    await second.schedule({ startsAt: inDays(2) });
    const url = await subscribe(player);
    const teamsInFeed = async () =>
      (await eventsAt(url)).map(({ summary }) => summary.split(' v ')[0]);

    const { membership } = await player.call('POST', '/teams/join', {
      code: second.team.inviteCode,
    });
    assert.deepEqual(await teamsInFeed(), ['Thursday FC', 'Sunday FC']);
    await second.manager.call('DELETE', `${second.path}/memberships/${membership.id}`);
    assert.deepEqual(await teamsInFeed(), ['Thursday FC']);

    const replacement = await subscribe(player);
    assert.deepEqual(await statusesOf([url, replacement]), [404, 200]);
    await player.call('DELETE', '/account/calendar-link');
    assert.deepEqual(await statusesOf([replacement]), [404]);
  });
});
