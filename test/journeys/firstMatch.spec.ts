import { dateOf } from '@turnout/core/time/zone';

import { button, expect, field, takeSharedText, tap, test, text } from '../support/journey';
import { inDays } from '../support/people';

/** Counts every touch of the app from now on, in the page itself. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, { capture: true });
  });
  return () => page.evaluate(() => window.taps);
}

async function tapAndType(page, label, value) {
  await field(page, label).click();
  await field(page, label).fill(value);
}

async function fillSignUp(page, name) {
  await tap(page, 'Create account');
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await field(page, 'Password').fill(crypto.randomUUID());
}

test('a first match is shared within 12 taps of the sign-up form, and answered in 1 from launch', async ({
  openPhone,
}) => {
  const switches = { build: 'release' };
  const manager = await openPhone(null, { switches });
  await fillSignUp(manager, 'Ana Lima');
  const managersTaps = await countTaps(manager);

  await tap(manager, 'Create account', 'Create team');
  await tapAndType(manager, 'Team name', 'Thursday FC');
  await tap(manager, 'Create team', 'Schedule match');
  await tapAndType(manager, 'Opponent', 'River Rovers');
  await tapAndType(manager, 'Date', dateOf(inDays(3), 'Europe/London'));
  await tapAndType(manager, 'Time', '20:00');
  await tapAndType(manager, 'Venue', 'Mill Lane');
  await tap(manager, 'Save', 'Share');
  expect(await managersTaps()).toBeLessThanOrEqual(12);
  expect(await takeSharedText(manager)).toMatch(/Thursday FC v River Rovers.*20:00.*Mill Lane/s);

  await tap(manager, /^Invite your players/, 'Share invite');
  const [path] = /\/join\/\w+/.exec(await takeSharedText(manager));
  const player = await openPhone(null, { path, switches });
  await fillSignUp(player, 'Dev Rao');
  await tap(player, 'Create account');
  await expect(text(player, 'You are invited')).toBeVisible();
  await tap(player, 'Join team');
  await expect(button(player, 'Going')).toBeVisible();
  await tap(manager, 'Back');
  await expect(text(manager, 'Invite your players')).toBeHidden();

  await player.reload();
  const playersTaps = await countTaps(player);
  await expect(button(player, 'Going')).toBeInViewport({ ratio: 1 });
  await tap(player, 'Going');
  await expect(text(manager, '1 of 11 confirmed')).toBeVisible();
  expect(await playersTaps()).toBe(1);
});
