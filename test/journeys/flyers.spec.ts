import sharp from 'sharp';

import { button, expect, radio, setSwitches, shareSheet, test, text } from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { restartApp } from '../support/restartApp';
import { uploadPicture } from '../support/pictures';
import { setPremium } from '../support/setPremium';

const preview = page => page.getByRole('img', { name: /flyer for the match/ });

async function openPng(image) {
  const file = sharp(Buffer.from((await image.getAttribute('src')).split(',')[1], 'base64'));
  const { format, width, height } = await file.metadata();
  return { format, width, height, pixels: await file.removeAlpha().raw().toBuffer() };
}

async function save(page) {
  const gallery = page.locator('#gallery img');
  const before = await gallery.count();
  await button(page, 'Save').click();
  return openPng(gallery.nth(before));
}

function countPixels({ pixels }, isCounted) {
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3)
    if (isCounted(pixels[at], pixels[at + 1], at)) count++;
  return count;
}
const changedPixels = (a, b) =>
  countPixels(a, (_red, green, at) => Math.abs(green - b.pixels[at + 1]) > 60);
/** The uploaded pictures are pure red, which no template uses. */
const picturePixels = png => countPixels(png, (red, green) => red > 240 && green < 15);

test('acceptance 7: a locked template opens Premium', async ({ server, openPhone }) => {
  const { team, manager, schedule } = await setUpTeam(server.backend);
  await schedule();
  const page = await openPhone(manager, { team });
  await button(page, 'Flyer').click();
  await radio(page, 'Derby, locked, needs Premium').click();
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();

  await button(page, 'Back').click();
  await expect(radio(page, 'Floodlights')).toBeChecked();
  await setPremium(server, team, inDays(30));
  await expect(radio(page, 'Derby')).toBeChecked();
  await setPremium(server, team, inDays(-1));
  await expect(preview(page)).toHaveAccessibleName(/^Floodlights/);
});

test('acceptance 8: a Match flyer is saved as a PNG with the opponent and the date', async ({
  server,
  openPhone,
}) => {
  const { team, manager, schedule } = await setUpTeam(server.backend);
  const noonIn = days => `${inDays(days).slice(0, 10)}T12:00:00.000Z`;
  const match = await schedule({ startsAt: noonIn(2) });
  const page = await openPhone(manager, { team, deviceScaleFactor: 2.625 });
  await button(page, 'Flyer').click();

  const first = await save(page);
  await expect(text(page, 'Flyer saved to your gallery')).toBeVisible();
  expect([first.format, first.width, first.height]).toEqual(['png', 1080, 1350]);
  expect(countPixels(first, red => red > 240)).toBeGreaterThan(50_000);
  expect(countPixels(first, red => red < 60)).toBeGreaterThan(500_000);
  expect(changedPixels(first, await save(page))).toBe(0);

  await manager.call('PATCH', `/matches/${match.id}`, { opponent: 'Rock Rangers' });
  await expect(preview(page)).toContainText('ROCK RANGERS');
  const renamed = await save(page);
  expect(changedPixels(first, renamed)).toBeGreaterThan(1000);

  const shown = await preview(page).textContent();
  expect(shown).not.toContain(team.inviteCode);
  await manager.call('PATCH', `/matches/${match.id}`, { startsAt: noonIn(3) });
  await expect(preview(page)).not.toHaveText(shown);
  expect(changedPixels(renamed, await save(page))).toBeGreaterThan(1000);
});

test('offline and after a restart, two taps share the last template with its pictures', async ({
  server,
  openPhone,
}) => {
  const { team, path, manager, player, schedule } = await setUpTeam(server.backend);
  const match = await schedule();
  await player.call('PUT', `/matches/${match.id}/attendance`, { response: 'going' });
  await manager.call('PATCH', path, { crestUrl: await uploadPicture(manager) });
  await manager.call('PATCH', `${path}/memberships/${player.membership.id}`, {
    photoUrl: await uploadPicture(manager),
  });
  await setPremium(server, team, inDays(30));
  const page = await openPhone(manager, { team });
  await button(page, 'Flyer').click();
  await page.getByRole('tab', { name: 'Players' }).click();
  await radio(page, 'Star cover').click();
  await radio(page, 'Story').click();
  const online = await save(page);
  // A round photo 880 pixels across has 608,000, and the crest adds to that.
  expect(picturePixels(online)).toBeGreaterThan(610_000);
  expect(picturePixels(online)).toBeLessThan(630_000);

  await setSwitches(page, { network: 'offline' });
  await page.route('**/media/**', route => route.abort());
  await restartApp(page);
  await button(page, 'Flyer').click();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await button(page, 'Share').click();
  const shared = await openPng(shareSheet(page).getByRole('img'));
  expect([shared.width, shared.height]).toEqual([1080, 1920]);
  expect(changedPixels(online, shared)).toBe(0);
});
