import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LIMITS } from '@turnout/core/model/limits';
import fc from 'fast-check';

import { apiUser } from '../../dev/apiUser';
import { signUp } from '../support/people';
import { startScratchServer } from '../support/scratchServer';
import { describedRoutes, ROUTES, setUpRoutes } from './routeTable';

const server = await startScratchServer();
const { backend } = server;
after(server.stop);

const ALL_ROUTES = Object.values(ROUTES).flat();

// prettier-ignore
const AWKWARD = [
  null, '', '\0', '\ud800', 'x'.repeat(3000), -1, 0.5, 2 ** 31, 1e308, [], [null], {}, 'constructor',
  '0000-00-00', '9999-12-31T23:59:59-23:00', '00000000-0000-4000-8000-000000000000',
];

test('the table lists every route', async () => {
  assert.deepEqual([...ALL_ROUTES].sort(), Object.keys(await describedRoutes(backend)).sort());
});

test('nobody gets 401, an outsider 404, and a player 403 for what only managers do', async () => {
  const { path, manager, player, requestFor } = await setUpRoutes(backend);
  const people = [apiUser(backend), await signUp(backend), player];
  const expected = { member: [401, 404, 200], manager: [401, 404, 403], signedIn: [401] };
  const { revision } = await manager.call('GET', `${path}/changes`);

  for (const [access, statuses] of Object.entries(expected)) {
    for (const route of ROUTES[access]) {
      const replies = await Promise.all(
        statuses.map((_, who) => people[who].send(...requestFor(route))),
      );
      assert.deepEqual([route, ...replies.map(reply => reply.status)], [route, ...statuses]);
    }
  }
  // The player's own answer is all that went through.
  assert.equal((await manager.call('GET', `${path}/changes`)).revision, revision + 1);
});

test('no bad body or query gives a 500', async () => {
  const { manager, requestFor } = await setUpRoutes(backend);
  const operations = await describedRoutes(backend);

  for (const [seed, route] of ALL_ROUTES.entries()) {
    const [method, path, body] = requestFor(route);
    const { requestBody, parameters = [] } = operations[route];
    const { schema = {} } = Object.values(requestBody?.content ?? {})[0] ?? {};
    const fields = (schema.anyOf ?? [schema]).flatMap(({ properties = {} }) =>
      Object.keys(properties),
    );
    const values = [...AWKWARD, ...fc.sample(fc.jsonValue(), { seed, numRuns: 3 })];
    const queryWith = (name, value) =>
      new URLSearchParams({ [name]: typeof value === 'string' ? value : JSON.stringify(value) });
    const variants = [
      ...fields.map(field => value => [path, { ...body, [field]: value }]),
      ...parameters
        .filter(each => each.in === 'query')
        .map(({ name }) => value => [`${path}?${queryWith(name, value)}`, body]),
      ...(body ? [value => [path, value]] : []),
    ];

    for (const variant of variants) {
      const tries = values.map(async value => {
        const { status } = await manager.send(method, ...variant(value));
        assert.ok(status < 500, `${route} gave ${status} for ${JSON.stringify(variant(value))}`);
      });
      await Promise.all(tries);
    }
  }
});

test('a body that is broken, of another type or too large is refused', async () => {
  async function post(type, body) {
    const reply = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': type },
      body,
    });
    return `${reply.status} ${(await reply.json()).code}`;
  }

  assert.equal(await post('application/json', '{"email":'), '400 bad_request');
  assert.equal(await post('application/json', '{"__proto__":{}}'), '400 bad_request');
  assert.equal(await post('application/xml', '<email/>'), '400 bad_request');
  assert.equal(
    await post('application/json', ' '.repeat(LIMITS.bodyBytes + 1)),
    '413 body_too_large',
  );
});

test('past each limit comes a refusal that names it', async () => {
  const { team, path, manager, requestFor } = await setUpRoutes(backend);
  const rows = await manager.call('GET', `${path}/changes`);
  const refusalOf = async request =>
    (({ status, body }) => [status, body.code, body.params.limit])(await request);

  for (const table of ['memberships', 'matches', 'expenses']) {
    const copy = () => ({ ...rows[table][0], id: crypto.randomUUID(), userId: null, shares: [] });
    const patch = { [table]: Array.from({ length: LIMITS[table] - rows[table].length }, copy) };
    await server.teams.transaction(async ({ open }) => (await open(team.id)).save(patch));
    const create = manager.send(...requestFor(`POST /teams/{teamId}/${table}`));
    assert.deepEqual(await refusalOf(create), [422, `too_many_${table}`, LIMITS[table]]);
  }

  const newcomer = await signUp(backend);
  const join = newcomer.send('POST', '/teams/join', { code: team.inviteCode });
  assert.deepEqual(await refusalOf(join), [422, 'too_many_memberships', LIMITS.memberships]);
  const found = () => newcomer.send(...requestFor('POST /teams'));
  await Promise.all(Array.from({ length: LIMITS.teamsPerUser }, found));
  assert.deepEqual(await refusalOf(found()), [422, 'too_many_teams', LIMITS.teamsPerUser]);
});
