import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { REMINDER_MINUTES } from '../model/account';
import { applyPatch, emptyTeamState } from '../model/teamState';
import { HOUR, MINUTE, shift } from '../time/instants';
import { newMembership } from '../writes/roster';
import { applyWrite } from '../writes/rulebook';
import { newTeam } from '../writes/team';
import { concerns, eventsBetween, eventsOnRecord } from './events';
import { bulletinsOf, newsOf } from './news';
import { dueReminder, reminderPlan, remindersFor } from './plan';
import { noticeTexts } from './texts';

const NOW = '2027-01-13T12:00:00.000Z';
const inHours = hours => shift(NOW, hours * HOUR);

/** A team whose members' ids are their names. Ana manages it, and makes every write. */
function club(fields = {}) {
  const given = {
    name: 'Thursday FC',
    sport: 'soccer',
    timeZone: 'Europe/London',
    minPlayers: 2,
    ...fields,
  };
  const team = newTeam(given, { id: given.name });
  const memberships = ['Ana', 'Ben', 'Caio', 'Dev', 'Emre', 'Femi'].map(id => ({
    ...newMembership({ id, teamId: team.id, playerName: id, joinedAt: NOW }),
    ...(id === 'Ana' && { userId: 'ana', role: 'manager' }),
  }));
  return {
    state: applyPatch(emptyTeamState(team), { memberships }),
    events: [],
    write(kind, id, body = {}) {
      const before = this.state;
      this.state = applyPatch(
        before,
        applyWrite(before, { kind, id, body }, memberships[0], NOW).patch,
      );
      this.events.push(...eventsBetween(before, this.state, NOW));
      return this;
    },
    schedule(id, hours, more = {}) {
      return this.write('createMatch', id, { opponent: id, startsAt: inHours(hours), ...more });
    },
    answer(id, response, ...names) {
      for (const membershipId of names) this.write('answerMatch', id, { response, membershipId });
      return this;
    },
    newsFor(name, now = NOW) {
      const events = this.events.filter(event => concerns(event, this.state.memberships[name]));
      return newsOf(events, this.state, now).map(({ kind }) => kind);
    },
  };
}

test('the plan spans teams, spares those not going, and nudges those who have not answered', () => {
  const thursday = club().schedule('silent', 30).schedule('declined', 40).schedule('soon', 1);
  thursday.answer('declined', 'notGoing', 'Ana').schedule('off', 50).write('cancelMatch', 'off');
  const sunday = club({ name: 'Sunday FC' }).schedule('going', 27).answer('going', 'going', 'Ana');
  const planWith = reminderMinutes =>
    reminderPlan([thursday.state, sunday.state], { id: 'ana', reminderMinutes }, NOW).map(
      ({ kind, match, at }) => [kind, match.id, at],
    );

  assert.deepEqual(planWith(120), [
    ['nudge', 'silent', inHours(6)],
    ['reminder', 'going', inHours(25)],
    ['reminder', 'silent', inHours(28)],
  ]);
  assert.deepEqual(planWith(1440), [
    ['reminder', 'going', inHours(3)],
    ['nudge', 'silent', inHours(6)],
  ]);
});

test('what comes due on the server is what the phone schedules', () => {
  const recipients = fc.record({
    standing: fc.constantFrom('going', 'waiting', 'notGoing', 'noAnswer'),
    reminderMinutes: fc.constantFrom(...REMINDER_MINUTES),
  });
  const halfHours = Array.from({ length: 150 }, (_, index) => shift(NOW, index * 30 * MINUTE));
  fc.assert(
    fc.property(recipients, fc.integer({ min: 25, max: 70 }), (recipient, hours) => {
      const match = { status: 'scheduled', startsAt: inHours(hours) };
      const due = halfHours.map(now => dueReminder(match, recipient, now));
      const sent = due.flatMap((reminder, index) =>
        reminder && reminder.at !== due[index - 1]?.at
          ? { kind: reminder.kind, at: halfHours[index] }
          : [],
      );
      assert.deepEqual(sent, remindersFor(match, recipient));
      assert.equal(dueReminder(match, recipient, match.startsAt), undefined);
    }),
    { seed: 6 },
  );
});

test('news is the difference from what the reader last knew, until kick-off', () => {
  const team = club().schedule('m', 72);
  const after = (kind, body) => team.write(kind, 'm', body).newsFor('Ben');
  assert.deepEqual(after('editMatch', { notes: 'White kit' }), []);
  assert.deepEqual(after('editMatch', { startsAt: inHours(96) }), ['moved']);
  assert.deepEqual(after('editMatch', { venueName: 'Park Dome' }), ['moved']);
  assert.deepEqual(after('editMatch', { startsAt: inHours(72) }), ['newVenue']);
  assert.deepEqual(after('cancelMatch'), ['cancelled']);
  assert.deepEqual(team.newsFor('Ben', inHours(72)), []);
  team.events = [];
  assert.deepEqual(after('reinstateMatch'), ['reinstated']);
});

test('a drop-out is news to managers only if it is late and leaves the team short', () => {
  const twoGoing = (hours, more) =>
    club().schedule('m', hours, more).answer('m', 'going', 'Ben', 'Caio');
  const withoutBen = team => team.answer('m', 'notGoing', 'Ben');

  assert.deepEqual(withoutBen(twoGoing(48)).newsFor('Ana'), ['short']);
  assert.deepEqual(twoGoing(48).write('removeMember', 'Ben').newsFor('Ana'), ['short']);
  assert.deepEqual(withoutBen(twoGoing(48)).newsFor('Caio'), []);
  assert.deepEqual(withoutBen(twoGoing(48)).answer('m', 'going', 'Dev').newsFor('Ana'), []);
  assert.deepEqual(withoutBen(twoGoing(49)).events, []);
  assert.deepEqual(
    twoGoing(48).write('mergeMembers', 'Ben', { intoMembershipId: 'Caio' }).events,
    [],
  );
  assert.deepEqual(
    twoGoing(48)
      .write('editMatch', 'm', { startsAt: inHours(24) })
      .newsFor('Ana'),
    ['moved'],
  );

  const refilled = withoutBen(twoGoing(48, { maxPlayers: 2 }).answer('m', 'going', 'Dev', 'Emre'));
  assert.deepEqual(
    ['Ana', 'Dev', 'Emre'].map(name => refilled.newsFor(name)),
    [[], ['movedUp'], []],
  );
});

test('a cancelled series is one short message, in the team’s time, also on a phone that is new to it', () => {
  const team = club();
  for (const week of [0, 1, 2, 3, 4]) team.schedule(`m${week}`, 32 + week * 168, { seriesId: 's' });
  const { state } = team.write('cancelMatch', 'm0', { scope: 'following' });
  const bulletins = bulletinsOf(newsOf(eventsOnRecord(state, NOW), state, NOW));
  const { summary } = noticeTexts(state.team, {
    locale: 'en-US',
    hour12: false,
    timeZone: 'America/New_York',
  });
  const days = [14, 21, 28].map(day => `Thu, Jan ${day} · 20:00 (London time)\n`).join('');
  assert.deepEqual(bulletins.map(summary), [
    { title: 'Cancelled: 5 matches of Thursday FC', body: `${days}and 2 more` },
  ]);
});

test('the group-chat list is numbered in the order of answering', () => {
  const team = club({ minPlayers: 4 }).schedule('Rovers', 32, {
    maxPlayers: 2,
    venueName: 'Mill Lane',
  });
  const { state } = team
    .answer('Rovers', 'going', 'Dev', 'Ana', 'Ben')
    .answer('Rovers', 'notGoing', 'Emre');
  assert.equal(
    noticeTexts(state.team, { locale: 'en-US', hour12: false }).chatList(
      state,
      state.matches.Rovers,
    ),
    [
      'Thursday FC v Rovers\nThu, Jan 14 · 20:00 · Mill Lane',
      'Going (2)\n1. Dev\n2. Ana',
      'Waiting (1)\n1. Ben',
      'No answer (2)\nCaio, Femi',
      '2 more needed',
    ].join('\n\n'),
  );
});

test('a deleted match stays news of its own team when the news is stored and read again', () => {
  const own = club().schedule('Rovers', 30).answer('Rovers', 'going', 'Ben');
  own.write('editMatch', 'Rovers', { venueName: 'Park Dome' }).write('deleteMatch', 'Rovers');
  const stored = newsOf(own.events, own.state, NOW).map(({ event }) => event);

  assert.deepEqual(
    newsOf(stored, own.state, NOW).map(({ kind, match }) => [kind, match.opponent]),
    [['cancelled', 'Rovers']],
  );
  assert.deepEqual(newsOf(stored, club({ name: 'Sunday FC' }).state, NOW), []);
  assert.deepEqual(newsOf(stored, own.state, inHours(30)), []);
});
