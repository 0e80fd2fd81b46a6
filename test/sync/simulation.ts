import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';

import { Refusal } from '@turnout/core/refusal';
import { applyChanges, HEADERS } from '@turnout/core/sync/changes';
import { DAY, HOUR, MINUTE, shift } from '@turnout/core/time/instants';

import { seededRandom } from '../../dev/seededRandom';
import { join, setUpTeam } from '../support/people';
import { startPhone } from './phone';

const STEPS = 90;
const CLOCK_ERRORS = [0, 3 * MINUTE, -2 * HOUR, 400 * DAY, -30 * DAY];

function drawWrite(view, now, below) {
  const any = list => list[below(list.length)];
  const [match, member, expense] = [view.matches, view.memberships, view.expenses].map(
    rows => any(Object.keys(rows)) ?? crypto.randomUUID(),
  );
  const startsAt = shift(now, below(200) * 10 * MINUTE);
  const text = `Text ${below(1000)}`;
  const answer = [
    'answerMatch',
    match,
    { response: any(['going', 'going', 'notGoing']), forStartsAt: view.matches[match]?.startsAt },
  ];
  return any([
    answer,
    answer,
    answer,
    ['answerMatch', match, { ...answer[2], membershipId: member }],
    ['createMatch', crypto.randomUUID(), { opponent: text, startsAt, maxPlayers: 2 }],
    [
      'editMatch',
      match,
      any([{ notes: text }, { startsAt }, { notes: text, maxPlayers: 1 + below(4) }]),
    ],
    [any(['cancelMatch', 'reinstateMatch', 'deleteMatch']), match, {}],
    [
      'recordResult',
      match,
      {
        teamScore: 2,
        opponentScore: below(4),
        playerStats: [{ membershipId: member, goals: below(3) }],
      },
    ],
    any([
      ['addPlayer', crypto.randomUUID(), { playerName: text }],
      ['editMember', member, { shirtNumber: below(99) }],
    ]),
    [
      'addExpense',
      crypto.randomUUID(),
      {
        description: text,
        amount: '30',
        date: '2027-01-08',
        category: 'field',
        matchId: match,
        splitAmong: [member],
      },
    ],
    any([
      ['editExpense', expense, { amount: String(1 + below(90)) }],
      ['markPaid', expense, { membershipId: member, paid: true }],
      ['deleteExpense', expense, {}],
    ]),
  ]);
}

/** Holds some replies back, keeps each write to send it again later, and notes which were applied. */
function createNetwork(backend, below) {
  const network = {
    address: backend.address,
    isOrderly: true,
    underWay: [],
    held: [],
    writes: [],
    revisionsByKey: new Map(),
    async send(request) {
      network.underWay.push(backend.send(request));
      const reply = await network.underWay.at(-1);
      const key = request.headers?.['idempotency-key'];
      if (key && reply.status < 300) {
        network.writes.push(request);
        network.revisionsByKey.set(
          key,
          new Set(network.revisionsByKey.get(key)).add(reply.headers[HEADERS.revision]),
        );
      }
      if (!network.isOrderly && below(4) === 0)
        await new Promise(release => network.held.push(release));
      return reply;
    },
  };
  return network;
}

/** Five phones with wrong clocks write over a bad network. All must end as the server does. */
export async function simulate(backend, clock, seed) {
  const below = seededRandom(seed);
  const { team, path, manager, player, schedule } = await setUpTeam(backend);
  const people = [
    manager,
    player,
    await join(backend, team, 'C'),
    await join(backend, team, 'D'),
    await join(backend, team, 'E'),
  ];
  for (const { membership } of people.slice(3))
    await manager.call('PATCH', `${path}/memberships/${membership.id}`, { role: 'manager' });
  await schedule({ startsAt: shift(clock.now(), HOUR), maxPlayers: 2 });
  await schedule({ startsAt: shift(clock.now(), DAY) });
  const { revision: firstRevision } = await manager.call('GET', `${path}/changes`);

  const network = createNetwork(backend, below);
  const phones = await Promise.all(
    people.map((person, index) =>
      startPhone(network, person, team, {
        systemTime: () => Date.parse(clock.now()) + CLOCK_ERRORS[index],
      }),
    ),
  );
  const queuedKeys = new Set();
  const unawaited = work => void work.catch(error => assert.ok(error.status, error));

  async function write(phone) {
    if (!phone.view) return;
    await phone
      .queue(...drawWrite(phone.view, clock.now(), below))
      .catch(error => assert.ok(error instanceof Refusal, error));
    for (const { key } of phone.outbox.writes) queuedKeys.add(key);
  }
  const send = phone => unawaited(phone.session.sendOutbox());
  const pull = phone => unawaited(phone.session.pull(team.id));
  const events = [
    write,
    write,
    write,
    write,
    write,
    send,
    send,
    pull,
    pull,
    phone =>
      (phone.faults.failure = ['none', 'none', 'unreachable', 'serverError', 'lostReply', 'portal'][
        below(6)
      ]),
    phone => void phone.session.flush(),
    phone => phone.restart(),
    () => network.held.splice(below(network.held.length), 1)[0]?.(),
    () =>
      network.writes.length > 0 &&
      unawaited(network.send(network.writes[below(network.writes.length)])),
  ];

  network.isOrderly = false;
  for (let step = 0; step < STEPS; step++) {
    // A reply can be hours late, but a request is not hours on its way.
    while (network.underWay.length > 0) await network.underWay.shift();
    clock.advance(below(3 * MINUTE));
    await events[below(events.length)](phones[below(phones.length)]);
    if (below(2) === 0) await settle();
  }

  network.isOrderly = true;
  for (const release of network.held) release();
  for (const phone of phones) phone.faults.failure = 'none';
  for (const phone of [...phones, ...phones]) await phone.sync();

  const server = applyChanges(
    undefined,
    await phones[0].session.api.call('GET', `${path}/changes`),
  );
  for (const phone of phones) {
    assert.deepEqual([phone.view, phone.outbox.writes], [server.state, []]);
    await phone.session.flush();
    await phone.restart();
    assert.deepEqual(phone.view, server.state);
  }

  const applied = network.revisionsByKey;
  const refused = new Set(
    phones.flatMap(phone => phone.outbox.refused.map(each => each.write.key)),
  );
  for (const key of queuedKeys)
    assert.ok(
      applied.get(key)?.size === 1 || (!applied.has(key) && refused.has(key)),
      'applied once, or shown as refused',
    );
  assert.equal(server.revision - firstRevision, applied.size);
  return { applied: applied.size, refused: refused.size };
}
