import { mkdir, writeFile } from 'node:fs/promises';

import { test } from '../support/flyerProofs';
import { button, expect, setSwitches } from '../support/journey';
import { inDays } from '../support/people';
import { demoPerson, shoot } from '../support/screenshots';
import { setPremium } from '../support/setPremium';

test('every flyer, as it is exported', async ({ openProofs }) => {
  await mkdir('out/flyers', { recursive: true });
  for (const proof of await (await openProofs('usual')).all()) {
    await proof.locator('button').click();
    const png = await fetch(await proof.locator('a').getAttribute('href'));
    await writeFile(`out/flyers/${await proof.locator('a').textContent()}`, png.body);
  }
});

test('every flyer in German', async ({ page, openProofs }) => {
  await page.setViewportSize({ width: 2400, height: 1200 });
  await openProofs('usual', 'de-DE');
  await page.screenshot({ path: 'out/screens/flyers-german.png', fullPage: true });
});

test('Flyer Studio', async ({ server, openPhone }) => {
  const { person, team } = await demoPerson(server);
  await setPremium(server, team, null);
  const page = await openPhone(person, { team });
  await button(page, 'Flyer').click();
  await shoot(page, 'flyer-studio');

  await setPremium(server, team, inDays(30));
  await page.getByRole('tab', { name: 'Players' }).click();
  await page.getByRole('radio', { name: 'Star cards', exact: true }).click();
  await page.getByRole('radio', { name: 'Story' }).click();
  await shoot(page, 'flyer-studio-star');
  await button(page, 'Featured players').click();
  await shoot(page, 'flyer-studio-featured');
  await button(page, 'Done').click();

  await setSwitches(page, { photoPermission: 'refused' });
  await button(page, 'Save').click();
  await expect(page.getByText('No access to your photos')).toBeVisible();
  await shoot(page, 'flyer-studio-refused');
  await setPremium(server, team, team.premiumUntil);
});
