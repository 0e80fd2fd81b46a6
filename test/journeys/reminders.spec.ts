import { HOUR } from '@turnout/core/time/instants';
import ICAL from 'ical.js';

import {
  button,
  expect,
  field,
  openTab,
  setSwitches,
  takeSharedText,
  test,
  text,
} from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { restartApp } from '../support/restartApp';
import { confirmAddress, linkIn, teamMailTo } from '../support/teamMail';

const AWKWARD = 'A, B; <b>C</b>';

const notifications = page =>
  page.getByRole('log', { name: 'Notifications' }).locator('.notification');
const scheduled = page => page.locator('#scheduled option:not([value=""])');

test('acceptance 11: with notifications refused, Settings shows "Reminders off"', async ({
  server,
  openPhone,
}) => {
  const { team, player } = await setUpTeam(server.backend);
  const page = await openPhone(player, { team, switches: { notificationPermission: 'refused' } });
  await expect(text(page, 'Reminders cannot reach you')).toBeVisible();

  await openTab(page, 'Settings');
  await text(page, 'Reminders off').click();
  await page.getByRole('dialog', { name: 'System settings' }).getByRole('button').click();

  await setSwitches(page, { notificationPermission: 'granted' });
  await expect(text(page, 'Reminders on')).toBeVisible();
  await page.getByRole('switch', { name: 'Team emails' }).click();
  await expect.poll(async () => (await player.call('GET', '/account')).mailEnabled).toBe(false);
  await openTab(page, 'Home');
  await expect(text(page, 'No upcoming match')).toBeVisible();
  await expect(text(page, 'Reminders cannot reach you')).toBeHidden();
});

test('the phone asks on the first Going, keeps the soonest 48 reminders, and drops them at sign-out', async ({
  server,
  openPhone,
}) => {
  const { team, player, schedule } = await setUpTeam(server.backend);
  await schedule({ startsAt: inDays(1.02) });
  const page = await openPhone(player, { team, switches: { notificationPermission: 'unasked' } });
  await page.clock.install();

  await button(page, 'Going').click();
  await expect(scheduled(page)).toHaveCount(1);
  await openTab(page, 'Settings');
  await field(page, 'Remind me').selectOption({ label: '1 day before' });
  for (let day = 3; day < 53; day++)
    await schedule({ opponent: 'Dock Street', startsAt: inDays(day) });
  await expect(scheduled(page)).toHaveCount(48);

  await page.context().setOffline(true);
  await page.clock.fastForward(HOUR);
  await expect(notifications(page)).toHaveText([/^Reminder: Thursday FC v River Rovers/]);
  await notifications(page).click();
  await expect(page.getByRole('heading', { name: 'Match', exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(scheduled(page)).toHaveCount(0);
});

test('a cancellation is announced once, and stays on Home until it is seen, in every build', async ({
  server,
  openPhone,
}) => {
  const { team, manager, player, schedule } = await setUpTeam(server.backend);
  const [match, next] = [
    await schedule(),
    await schedule({ opponent: 'Dock Street', startsAt: inDays(8) }),
  ];
  const page = await openPhone(player, { team });
  const notices = page.getByRole('alert');
  await expect(button(page, 'Going')).toBeVisible();

  await manager.call('POST', `/matches/${match.id}/cancel`);
  await expect(notifications(page)).toHaveText([/^Cancelled: Thursday FC v River Rovers/]);
  await expect(notices).toHaveText([/Cancelled: Thursday FC v River Rovers/]);
  await expect(scheduled(page)).toHaveCount(2);

  await restartApp(page);
  await expect(notices).toHaveCount(1);
  await manager.call('PATCH', `/matches/${next.id}`, { venueName: 'Park Dome' });
  await expect(notifications(page)).toHaveText([/^New venue: Thursday FC v Dock Street/]);
  await notices.filter({ hasText: 'Cancelled' }).getByRole('button', { name: 'Dismiss' }).click();
  await expect(notices).toHaveText([/New venue/]);
  await expect(scheduled(page)).toHaveCount(2);

  await setSwitches(page, { build: 'release' });
  await restartApp(page);
  await manager.call('PATCH', `/matches/${next.id}`, { startsAt: inDays(9) });
  await expect(notices).toHaveText([/Moved: Thursday FC v Dock Street/]);
  await button(page, 'View match').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Going')).toBeVisible();
  await expect(notices).toHaveCount(0);
});

test('a manager chases by list, nudge and a link that works without JavaScript', async ({
  server,
  openPhone,
  browser,
}) => {
  const { team, manager, player, schedule, addPlayer } = await setUpTeam(server.backend, {
    minPlayers: 3,
  });
  await confirmAddress(server, player);
  await addPlayer('Ben Okoro');
  const match = await schedule({ opponent: AWKWARD, startsAt: inDays(3), venueName: 'Mill Lane' });
  const page = await openPhone(manager, { team });

  await openTab(page, 'Team');
  await text(page, 'Ben Okoro').click();
  await text(page, 'Send an answer link').click();
  const guest = await browser.newPage({ javaScriptEnabled: false });
  await guest.goto(linkIn(await takeSharedText(page), 'answer'));
  await expect(guest.getByRole('heading', { name: AWKWARD })).toBeVisible();
  await expect(guest.getByRole('link', { name: 'Map' })).toHaveAttribute('href', /Mill%20Lane/);
  for (const choice of ['Not going', 'Going']) {
    await button(guest, choice).click();
    await expect(guest.getByRole('button', { pressed: true })).toHaveText(choice);
  }
  await expect(guest.getByText('1 of 3 confirmed')).toBeVisible();
  await guest.close();

  await page.goto(`${server.appUrl}/match/${match.id}`);
  await expect(text(page, '2 more needed')).toBeVisible();
  await button(page, 'Share list').click();
  expect(await takeSharedText(page)).toContain(
    'Going (1)\n1. Ben Okoro\n\nNo answer (2)\nAna Lima, Dev Rao\n\n2 more needed',
  );
  await button(page, 'Nudge').click();
  await expect(text(page, 'Nudged 1 player by email.')).toBeVisible();
  await expect
    .poll(() => teamMailTo(server, player).map(({ subject }) => subject))
    .toEqual([`Can you play? Thursday FC v ${AWKWARD}`]);
  await button(page, 'Nudge').click();
  await expect(text(page, 'They were nudged less than 6 hours ago.')).toBeVisible();
});

test('the calendar feed is added from Settings, and an address is replaced only by consent', async ({
  server,
  openPhone,
  request,
}) => {
  const { team, player, schedule } = await setUpTeam(server.backend);
  await schedule({ opponent: AWKWARD });
  const fromAnotherPhone = await player.call('POST', '/account/calendar-link');
  const page = await openPhone(player, { team });
  await openTab(page, 'Settings');
  await text(page, 'Calendar feed').click();

  await button(page, 'Share the address').click();
  await expect(text(page, 'Replace your calendar address?')).toBeVisible();
  await expect(await request.get(fromAnotherPhone.url)).toBeOK();
  await button(page, 'Replace').click();
  const address = await takeSharedText(page);
  await expect(await request.get(fromAnotherPhone.url)).not.toBeOK();

  await button(page, 'Add to my calendar').click();
  await expect(page.getByRole('link', { name: address.replace('http', 'webcal') })).toBeVisible();
  const calendar = ICAL.Component.fromString(await (await request.get(address)).text());
  expect(new ICAL.Event(calendar.getFirstSubcomponent('vevent')).summary).toBe(
    `Thursday FC v ${AWKWARD}`,
  );
});
