import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import Papa from 'papaparse';

import { createFakeBackend } from '../../dev/fake/fakeBackend';
import { join, setUpTeam, signUp } from '../support/people';
import { makePremium } from '../support/premium';
import { startScratchServer } from '../support/scratchServer';

const server = await startScratchServer();
after(server.stop);

const rowsOf = (csv, delimiter = ',') => Papa.parse(csv.trim(), { delimiter }).data;

for (const [name, backend] of Object.entries({
  server: server.backend,
  fake: createFakeBackend(),
})) {
  describe(`reports from the ${name}`, () => {
    test('are for the managers of premium teams', async () => {
      const club = await setUpTeam(backend);
      const people = [club.manager, club.player, await signUp(backend)];
      const statuses = () =>
        Promise.all(
          people.map(
            async ({ send }) => (await send('GET', `${club.path}/reports/scorers.csv`)).status,
          ),
        );
      assert.deepEqual(await statuses(), [402, 403, 404]);
      await makePremium(club);
      assert.deepEqual(await statuses(), [200, 403, 404]);
    });

    test('keep names as text, and namesakes apart', async () => {
      const { path, manager, team, addPlayer, schedule } = await setUpTeam(backend);
      await makePremium({ team, manager });
      const players = [
        await addPlayer('=1+1'),
        await addPlayer('Müller, "Zé"', { shirtNumber: 0 }),
        await addPlayer('Sam Lee', { shirtNumber: 4 }),
        await addPlayer('Sam Lee'),
      ];
      const playerStats = players.map(({ id }, index) => ({
        membershipId: id,
        goals: 4 - index,
        assists: index === 1 ? 2 : 0,
      }));
      for (const startsAt of ['2025-05-01T19:00:00Z', '2026-05-01T19:00:00Z']) {
        const { id } = await schedule({ startsAt });
        await manager.call('POST', `/matches/${id}/result`, {
          teamScore: 10,
          opponentScore: 0,
          playerStats,
        });
      }

      const headings = ['Rank', 'Player', 'Shirt number', 'Goals', 'Assists', 'Player ID'];
      assert.deepEqual(rowsOf(await manager.call('GET', `${path}/reports/scorers.csv?year=2026`)), [
        headings,
        ['1', "'=1+1", '', '4', '0', players[0].id],
        ['2', 'Müller, "Zé"', '0', '3', '2', players[1].id],
        ['3', 'Sam Lee', '4', '2', '0', players[2].id],
        ['4', 'Sam Lee', '', '1', '0', players[3].id],
      ]);
      assert.deepEqual(rowsOf(await manager.call('GET', `${path}/reports/assists.csv?year=2026`)), [
        headings,
        ['1', 'Müller, "Zé"', '0', '3', '2', players[1].id],
      ]);
    });

    test('total the expenses by category, in the reader’s way of writing numbers', async () => {
      const { path, manager, team } = await setUpTeam(backend);
      await makePremium({ team, manager });
      for (const [date, description, category, amount] of [
        ['2026-03-02', '@ref; March', 'referee', '30'],
        ['2026-01-09', 'Pitch', 'field', '1659.84'],
        ['2026-02-09', 'Lights', 'field', '0.10'],
        ['2025-12-31', 'Balls', 'equipment', '50'],
      ])
        await manager.call('POST', `${path}/expenses`, { date, description, category, amount });

      const url = `${path}/reports/expenses.csv?year=2026`;
      assert.deepEqual(rowsOf(await manager.call('GET', url)), [
        ['Date', 'Description', 'Category', 'Amount', 'Currency'],
        ['2026-01-09', 'Pitch', 'Field', '1659.84', 'GBP'],
        ['2026-02-09', 'Lights', 'Field', '0.10', 'GBP'],
        ['2026-03-02', "'@ref; March", 'Referee', '30.00', 'GBP'],
        ['', '', '', '', ''],
        ['', 'Total', 'Field', '1659.94', 'GBP'],
        ['', 'Total', 'Referee', '30.00', 'GBP'],
        ['', 'Total', '', '1689.94', 'GBP'],
      ]);

      const german = await join(backend, team, 'Gus Weber', { locale: 'de-DE' });
      await manager.call('PATCH', `${path}/memberships/${german.membership.id}`, {
        role: 'manager',
      });
      assert.deepEqual(
        rowsOf(await german.call('GET', url), ';')
          .at(-1)
          .slice(3),
        ['1689,94', 'GBP'],
      );
    });
  });
}

test('a report downloads as a named file that starts with a byte order mark', async () => {
  const club = await setUpTeam(server.backend);
  await makePremium(club);
  const get = query =>
    fetch(`${server.url}${club.path}/reports/assists.csv?${query}`, {
      headers: { authorization: `Bearer ${club.manager.accessToken}` },
    });
  const reply = await get('year=2026');
  assert.equal(reply.headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(reply.headers.get('content-disposition'), /"turnout-assists-2026.csv"/);
  assert.equal(Buffer.from(await reply.arrayBuffer()).toString('hex', 0, 3), 'efbbbf');
  assert.equal((await get('year=soon')).status, 422);
});
