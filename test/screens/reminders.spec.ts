import {
  button,
  expect,
  openTab,
  setSwitches,
  takeSharedText,
  test,
  text,
} from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { shoot } from '../support/screenshots';
import { confirmAddress, linkIn, teamMailTo } from '../support/teamMail';

const eveningIn = days => `${inDays(days).slice(0, 10)}T19:00:00.000Z`;
const MILL_LANE = { venueName: 'Mill Lane, pitch 2' };

test('news, reminder settings and the calendar feed', async ({ server, openPhone }) => {
  const { team, manager, player, schedule } = await setUpTeam(server.backend);
  const match = await schedule({ ...MILL_LANE, startsAt: eveningIn(2) });
  const series = { ...MILL_LANE, opponent: 'Dock Street', seriesId: crypto.randomUUID() };
  const [first] = await Promise.all(
    [9, 16, 23, 30].map(day => schedule({ ...series, startsAt: eveningIn(day) })),
  );
  const page = await openPhone(player, { team, switches: { notificationPermission: 'refused' } });
  await expect(button(page, 'Going')).toBeVisible();
  await shoot(page, 'home-out-of-reach');

  await openTab(page, 'Settings');
  await expect(text(page, 'Reminders off')).toBeVisible();
  await shoot(page, 'settings-reminders-off');
  await text(page, 'Calendar feed').click();
  await shoot(page, 'calendar-feed');
  await button(page, 'Share the address').click();
  await takeSharedText(page);
  await shoot(page, 'calendar-feed-on');

  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await manager.call('PATCH', `/matches/${match.id}`, { startsAt: eveningIn(3) });
  await manager.call('POST', `/matches/${first.id}/cancel`, { scope: 'following' });
  await expect(page.getByRole('alert')).toHaveCount(2);
  await shoot(page, 'home-news');
  await button(page, 'View match').click();
  await setSwitches(page, { notificationPermission: 'granted' });
  await manager.call('POST', `/matches/${first.id}/reinstate`);
  await expect(page.getByRole('log')).toContainText('Back on');
  await shoot(page, 'notification');
});

test('the nudge mail and the pages that it leads to', async ({ server, page }) => {
  const { manager, player, schedule } = await setUpTeam(server.backend, { minPlayers: 5 });
  await confirmAddress(server, player);
  const match = await schedule({
    ...MILL_LANE,
    startsAt: eveningIn(3),
    notes: 'Bring the white kit',
  });
  const off = await schedule({ opponent: 'Dock Street', startsAt: eveningIn(10) });
  await schedule({
    opponent: 'Atlético Norte',
    venueName: 'Park Dome',
    isHome: false,
    startsAt: eveningIn(17),
  });
  await manager.call('PUT', `/matches/${match.id}/attendance`, { response: 'going' });
  await manager.call('POST', `/matches/${match.id}/nudge`);
  await expect.poll(() => teamMailTo(server, player)).toHaveLength(1);
  await manager.call('POST', `/matches/${off.id}/cancel`);
  const [mail] = teamMailTo(server, player);

  await page.setContent(mail.html);
  await shoot(page, 'mail-nudge');
  await page.getByRole('link', { name: 'Answer now' }).click();
  await button(page, 'Going').first().click();
  await expect(page.getByText('You’re going.')).toBeVisible();
  await shoot(page, 'page-answer');
  await player.call('PATCH', '/account', { locale: 'de-DE' });
  await manager.call('PATCH', `/matches/${match.id}`, { startsAt: eveningIn(4) });
  const germanMail = () =>
    teamMailTo(server, player).find(({ subject }) => /^Verlegt/.test(subject));
  await expect.poll(germanMail).toBeDefined();
  await page.goto('about:blank');
  await page.setContent(germanMail().html);
  await shoot(page, 'mail-moved-german');
  await page.goto(linkIn(mail.text, 'unsubscribe'));
  await shoot(page, 'page-unsubscribe');
  await button(page, 'Stop team emails').click();
  await expect(page.getByRole('heading')).toHaveText('Team emails are off');
  await page.goto(`${server.appUrl}/answer/ended`);
  await shoot(page, 'page-answer-ended');
});

test('a manager’s ways to chase', async ({ server, openPhone }) => {
  const { team, manager, schedule } = await setUpTeam(server.backend);
  const match = await schedule({ ...MILL_LANE, startsAt: eveningIn(2) });
  const page = await openPhone(manager, { team, path: `/match/${match.id}` });
  await button(page, 'Nudge').click();
  await expect(text(page, 'Share the list instead')).toBeVisible();
  await shoot(page, 'match-nudge');
});
