import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { setUpTeam, signUp } from '../support/people';
import { brief, lines } from '../support/schedules';
import { startScratchServer } from '../support/scratchServer';

const ROWS = lines(
  'Match No,Date,Time,Home,Away,Result,End',
  '1,01/02/2020,15:00,Thursday FC,Atlético,2-1,15:50',
  '2,01/02/2020,15:00,City,Albion,0-3',
  '3,08/02/2020,15:00,City,Thursday FC,',
);
const CHOICES = { teamName: 'thursday fc', answers: '{"dateOrder":"dayFirst"}' };

let server;
before(async () => (server = await startScratchServer()));
after(() => server.stop());

const send = (person, path, form) =>
  person.send('POST', `${path}/import-preview`, undefined, { form });

test('a preview saves nothing, its matches post as they are, and then it has none to add', async () => {
  const { manager, path } = await setUpTeam(server.backend);
  const file = new Blob([ROWS]);
  const { body: first } = await send(manager, path, { file, ...CHOICES });
  assert.deepEqual(first.matches.map(brief), [
    '2020-02-01 15:00 H Atlético 2-1',
    '2020-02-08 15:00 A City',
  ]);
  assert.deepEqual((await send(manager, path, { ...CHOICES, file })).body, first);
  assert.deepEqual((await send(manager, path, { ...CHOICES, file: ROWS })).body, first);
  assert.deepEqual(await manager.call('GET', `${path}/matches`), { items: [] });

  for (const match of first.matches) {
    const { id, durationMin } = await manager.call('POST', `${path}/matches`, match);
    assert.equal(durationMin, match.isHome ? 50 : 90);
    if ('teamScore' in match) await manager.call('POST', `/matches/${id}/result`, match);
  }
  const { body: second } = await send(manager, path, { file, ...CHOICES });
  assert.deepEqual([second.matches, second.updates, second.unchanged.length], [[], [], 2]);
});

test('only a manager may ask, and bad forms are refused with their cause', async () => {
  const { manager, player, path } = await setUpTeam(server.backend);
  const huge = 'x'.repeat(5 * 1024 * 1024 + 1);
  for (const [person, form, status, cause] of [
    [await signUp(server.backend), { file: ROWS }, 404, /no access/],
    [player, { file: ROWS }, 403, /manager/],
    [manager, CHOICES, 422, /^file/],
    [manager, { file: ROWS, answers: '{' }, 422, /^answers/],
    [manager, { file: ROWS, answers: '{"time":"25:00"}' }, 422, /^answers.time/],
    [manager, { file: ROWS, columns: '{"date":-1}' }, 422, /^columns.date/],
    [manager, { file: 'Dear all, see you on Thursday' }, 422, /no dates/],
    [manager, { file: huge }, 413, /over 5 MB/],
  ]) {
    const reply = await send(person, path, form);
    assert.equal(reply.status, status);
    assert.match(reply.body.message, cause);
  }
});

test('a file at the limit is read, and one a byte over is refused', async () => {
  const { manager, path } = await setUpTeam(server.backend);
  const ofSize = bytes => ({
    ...CHOICES,
    file: new Blob([ROWS, '\n'.repeat(bytes - Buffer.byteLength(ROWS))]),
  });
  const limit = 5 * 1024 * 1024;
  assert.equal((await send(manager, path, ofSize(limit))).body.matches.length, 2);
  assert.equal((await send(manager, path, ofSize(limit + 1))).status, 413);
});
