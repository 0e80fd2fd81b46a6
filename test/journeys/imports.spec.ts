import { chooseFile, openImport } from '../support/importing';
import { button, expect, field, openTab, test, text } from '../support/journey';
import { setUpTeam } from '../support/people';

const LEAGUE = [
  'Winter league',
  'No;Date;Time;Home;Away;Played on;Result',
  '1;01/02/2020;15:00;The Thursdays;River Rovers;Mill Lane;2-1',
  '2;01/02/2020;15:00;Dock Street;Atlético Norte;Docks;0-3',
  '3;08/02/2020;20:30;Atlético Norte;The Thursdays;Park Dome;',
  '4;TBC;;The Thursdays;Dock Street;Mill Lane;',
];

test("a league's file fills the calendar, and its next version only moves a match", async ({
  server,
  openPhone,
}) => {
  const { team, manager, path } = await setUpTeam(server.backend);
  const saved = async () => (await manager.call('GET', `${path}/matches`)).items;
  const page = await openPhone(manager, { team });
  async function readLeague(rows) {
    await chooseFile(page, rows);
    await button(page, 'The Thursdays').click();
    await button(page, /^Day first/).click();
  }

  await openImport(page);
  await chooseFile(page, ['Name,Shirt', 'Ana,1']);
  await expect(text(page, /does not look like a schedule/)).toBeVisible();
  await readLeague(LEAGUE);
  await button(page, 'Back').click();
  await button(page, /^Day first/).click();
  await expect(text(page, 'No date yet')).toBeVisible();
  await button(page, 'Correct the columns').click();
  await field(page, 'Played on').selectOption('Venue');
  await button(page, 'Continue').click();
  await button(page, 'Add 2 matches').click();

  await expect(text(page, 'February 2020').first()).toBeVisible();
  await expect(text(page, 'River Rovers')).toBeVisible();
  await expect.poll(saved).toMatchObject([
    { opponent: 'River Rovers', venueName: 'Mill Lane', status: 'finished', teamScore: 2 },
    { opponent: 'Atlético Norte', startsAt: '2020-02-08T20:30:00.000Z', isHome: false },
  ]);

  await openImport(page);
  await readLeague(LEAGUE.map(row => row.replace('08/02', '09/02').replace('2-1', '9-9')));
  await expect(text(page, /^Moved from/)).toBeVisible();
  await button(page, 'Save 1 change').click();
  await expect.poll(saved).toMatchObject([
    { teamScore: 2, opponentScore: 1 },
    { startsAt: '2020-02-09T20:30:00.000Z', venueName: 'Park Dome' },
  ]);
});

test('a list from the group chat becomes the roster', async ({ server, openPhone }) => {
  const { team, manager, path } = await setUpTeam(server.backend);
  const page = await openPhone(manager, { team });
  await openTab(page, 'Team');
  await button(page, 'Paste a list').click();
  await field(page, 'Names').fill(
    'Thursday 8pm\n1. dev rao ✅\n2. Caio Duarte #10\n3. Emre\n4. Femi',
  );
  await page.getByRole('checkbox', { name: 'Femi' }).click();
  await button(page, 'Add 2 players').click();

  await expect(button(page, 'Paste a list')).toBeVisible();
  const roster = async () =>
    (await manager.call('GET', `${path}/memberships`)).items
      .map(each => `${each.playerName} ${each.shirtNumber}`)
      .sort();
  await expect
    .poll(roster)
    .toEqual(['Ana Lima null', 'Caio Duarte 10', 'Dev Rao null', 'Emre null']);
});
