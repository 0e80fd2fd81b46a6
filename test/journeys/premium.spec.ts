import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import {
  button,
  expect,
  openTab,
  setSwitches,
  takeSharedFile,
  test,
  text,
} from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { openPremium } from '../support/premiumSteps';

const banner = page => page.getByRole('complementary', { name: 'Advertisement' });

test('acceptance 9: a purchase removes every member’s banner and enables report export', async ({
  server,
  openPhone,
}) => {
  const { team, manager, player, schedule } = await setUpTeam(server.backend);
  const match = await schedule({ startsAt: inDays(0) });
  await manager.call('POST', `/matches/${match.id}/result`, {
    teamScore: 2,
    opponentScore: 1,
    playerStats: [{ membershipId: player.membership.id, goals: 2 }],
  });
  const [managers, players] = [
    await openPhone(manager, { team }),
    await openPhone(player, { team }),
  ];
  await expect(banner(managers)).toBeVisible();
  await expect(banner(players)).toBeVisible();

  await openPremium(managers);
  await expect(text(managers, '£19.99 a year')).toBeVisible();
  await setSwitches(managers, { billing: 'fails' });
  await button(managers, 'Buy').click();
  await expect(text(managers, 'The store refused or could not be reached')).toBeVisible();
  await setSwitches(managers, { billing: 'succeeds' });
  await button(managers, 'Buy').click();
  await expect(text(managers, /^Active until/)).toBeVisible();
  await expect(banner(players)).toBeHidden();

  await button(managers, 'Back').click();
  await button(managers, 'Share CSV').click();
  const csv = await takeSharedFile(managers);
  expect(csv.name).toMatch(/^turnout-scorers-\d{4}\.csv$/);
  expect(await readFile(csv.path, 'utf8')).toBe(
    `\uFEFFRank,Player,Shirt number,Goals,Assists,Player ID\r\n1,Dev Rao,,2,0,${player.membership.id}\r\n`,
  );
  await button(managers, 'Share picture').click();
  const picture = sharp((await takeSharedFile(managers)).path);
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  expect((await picture.stats()).channels[1].stdev).toBeGreaterThan(20);

  await button(managers, 'Back').click();
  await openTab(managers, 'Home');
  await expect(text(managers, 'No upcoming match')).toBeVisible();
  await expect(banner(managers)).toBeHidden();
});

test('a receipt outlives the app being killed between paying and telling the server', async ({
  server,
  openPhone,
}) => {
  const { team, path, manager } = await setUpTeam(server.backend);
  const page = await openPhone(manager, { team });
  await page.route('**/entitlement', route => route.abort());
  await openPremium(page);
  await button(page, 'Buy').click();
  await expect(text(page, 'Confirming your purchase')).toBeVisible();
  await expect(button(page, 'Buy')).toBeDisabled();
  await page.close();
  expect((await manager.call('GET', path)).premiumUntil).toBeNull();

  const restarted = await page.context().newPage();
  await restarted.goto(server.appUrl);
  await expect.poll(async () => (await manager.call('GET', path)).premiumUntil).not.toBeNull();
  await expect(text(restarted, 'No upcoming match')).toBeVisible();
  await expect(banner(restarted)).toBeHidden();
});
