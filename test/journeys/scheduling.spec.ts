import { weeklyKickOffs } from '@turnout/core/schedule/repeats';
import { addDaysToDate, dateOf, wallTimeOf } from '@turnout/core/time/zone';

import {
  button,
  expect,
  field,
  nextMatch,
  openTab,
  setSwitches,
  takeSharedText,
  tap,
  test,
  text,
} from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { restartApp } from '../support/restartApp';

const LONDON = 'Europe/London';
const dayIn = days => dateOf(inDays(days), LONDON);

async function storedMatches({ manager, path }) {
  const { items } = await manager.call('GET', `${path}/matches`);
  return items
    .map(match => ({ ...match, ...wallTimeOf(match.startsAt, LONDON) }))
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}

test('acceptance 2: weekly ×4 makes four matches a week apart, and Home counts down to the first', async ({
  server,
  openPhone,
}) => {
  const club = await setUpTeam(server.backend);
  const page = await openPhone(club.manager, { team: club.team });
  const first = dayIn(3);

  await tap(page, 'Schedule match', 'Save');
  await expect(text(page, 'This is required')).toBeVisible();
  await field(page, 'Opponent').fill('River Rovers');
  await field(page, 'Date').fill(first);
  await field(page, 'Time').fill('20:00');
  await field(page, 'Repeat weekly').fill('4');
  await tap(page, 'Save');

  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveText(/^0[23]d\d\dh\d\dm\d\ds$/);
  await expect(countdown).not.toHaveText(await countdown.textContent());
  await expect
    .poll(() => storedMatches(club))
    .toMatchObject(
      [0, 7, 14, 21].map(days => ({ date: addDaysToDate(first, days), time: '20:00' })),
    );
  const series = new Set((await storedMatches(club)).map(match => match.seriesId));
  expect([...series]).toEqual([expect.any(String)]);

  await openTab(page, 'Calendar');
  await expect(button(page, /River Rovers/)).toHaveCount(4);
  await tap(page, 'Share');
  expect((await takeSharedText(page)).match(/at 20:00\nRiver Rovers/g)).toHaveLength(4);
});

test('acceptance 12: a shared match has its date, time, venue and maps link', async ({
  server,
  openPhone,
}) => {
  const { team, manager } = await setUpTeam(server.backend);
  const page = await openPhone(manager, { team });
  const link = 'https://www.google.com/maps/search/?api=1&query=51.55,-0.03';

  await tap(page, 'Schedule match');
  await expect(field(page, 'Opponent')).toBeFocused();
  await page.keyboard.type('Old Market');
  await field(page, 'Date').fill(`${new Date().getFullYear() + 1}-06-14`);
  await field(page, 'Venue').fill('Mill Lane');
  await field(page, 'Map link or coordinates').fill(
    'https://www.google.com/maps/place/Mill+Lane/@51.5,-0.1,17z/data=!3d51.55!4d-0.03',
  );
  await expect(text(page, 'Pinned at 51.55, -0.03')).toBeVisible();
  await tap(page, 'Save', 'Share');

  const shared = await takeSharedText(page);
  for (const part of ['Old Market', '14 June', '19:00', 'Mill Lane', link])
    expect(shared).toContain(part);

  await nextMatch(page).click();
  await tap(page, 'Share');
  expect(await takeSharedText(page)).toBe(shared);
  await tap(page, /^Map: Mill Lane/);
  await expect(page.getByRole('dialog', { name: 'Open link' }).getByRole('link')).toHaveAttribute(
    'href',
    link,
  );
});

test('a series is moved, cancelled and reinstated, and a big move asks the players again', async ({
  server,
  openPhone,
}) => {
  const club = await setUpTeam(server.backend);
  const { team } = club;
  const seriesId = crypto.randomUUID();
  for (const startsAt of weeklyKickOffs({ date: dayIn(2), time: '20:00' }, 3, LONDON))
    await club.schedule({ startsAt, seriesId });
  const expectStored = (name, values) =>
    expect.poll(async () => (await storedMatches(club)).map(match => match[name])).toEqual(values);
  const player = await openPhone(club.player, { team });
  const manager = await openPhone(club.manager, { team });
  await tap(player, 'Going');
  await nextMatch(manager).click();
  await expect(text(manager, 'Going 1')).toBeVisible();

  await tap(manager, 'More', 'Edit');
  await field(manager, 'Time').fill('18:00');
  await tap(manager, 'Save', /^This match/, /^Keep answers/);
  await expectStored('time', ['18:00', '20:00', '20:00']);
  await expect(nextMatch(player)).toContainText('18:00');
  await expect(text(player, '1 of 11 confirmed')).toBeVisible();

  await tap(manager, 'More', 'Edit');
  await field(manager, 'Time').fill('15:00');
  await tap(manager, 'Save', 'Close', 'Save', /^This and following/, /^Ask again/);
  await expectStored('time', ['15:00', '15:00', '15:00']);
  await expect(text(player, /^You were going before the match moved/)).toBeVisible();
  await text(manager, 'No answer 2').click();
  await expect(button(manager, /^Dev Rao/)).toContainText('Was going before the move');
  await tap(player, 'Going');
  await expect(text(manager, 'Going 1')).toBeVisible();

  await tap(manager, 'More', 'Cancel match', /^This and following/);
  await expect(text(player, 'No upcoming match')).toBeVisible();
  await tap(manager, 'More', 'Reinstate match', /^This match/);
  await expectStored('status', ['scheduled', 'cancelled', 'cancelled']);
  await expect(text(player, '1 of 11 confirmed')).toBeVisible();

  await nextMatch(player).click();
  await tap(manager, 'More', 'Delete match');
  await button(manager.getByRole('dialog', { name: 'Delete this match?' }), 'Delete match').click();
  await expect(text(player, 'This match no longer exists')).toBeVisible();
  await expect(text(manager, 'No upcoming match')).toBeVisible();
});

test("on a phone in New York, the 14th stays the 14th and times are the team's", async ({
  server,
  openPhone,
}) => {
  const club = await setUpTeam(server.backend);
  const page = await openPhone(club.manager, {
    team: club.team,
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  const fourteenth = page.getByRole('radio', { name: / 14(,|$)/ });
  const date = `${dayIn(0).slice(0, 8)}14`;

  await openTab(page, 'Calendar');
  await fourteenth.click();
  await tap(page, 'Schedule match');
  await expect(field(page, 'Date')).toHaveValue(date);
  await expect(text(page, 'In the team’s time (London)')).toBeVisible();
  await field(page, 'Opponent').fill('Night Owls');
  await field(page, 'Time').fill('00:30');
  await tap(page, 'Save');

  await expect(fourteenth).toHaveAccessibleName(/1 match$/);
  await expect(button(page, /Night Owls/)).toContainText(/12:30\sAM/);
  await expect.poll(() => storedMatches(club)).toMatchObject([{ date, time: '00:30' }]);
});

test("an open editor leaves another manager's edit alone, and outlasts their delete", async ({
  server,
  openPhone,
}) => {
  const club = await setUpTeam(server.backend);
  const path = `/matches/${(await club.schedule()).id}`;
  const page = await openPhone(club.manager, { team: club.team });
  const expectSynced = words => expect(page.getByText(words).first()).toBeAttached();
  await nextMatch(page).click();

  await tap(page, 'More', 'Edit');
  await field(page, 'Notes').fill('White kit');
  await club.manager.call('PATCH', path, { opponent: 'Canal United' });
  await expectSynced('Canal United');
  await tap(page, 'Save');
  await expect
    .poll(() => storedMatches(club))
    .toMatchObject([{ opponent: 'Canal United', notes: 'White kit' }]);

  await tap(page, 'More', 'Edit');
  await field(page, 'Notes').fill('Blue kit');
  await club.manager.call('DELETE', path);
  await expectSynced('This match no longer exists');
  await tap(page, 'Save');
  await expect(text(page, /^This no longer exists/)).toBeVisible();
  await tap(page, 'Back', 'Keep editing');
  await expect(field(page, 'Notes')).toHaveValue('Blue kit');
});

test('Home shows "In progress" from kick-off, and then moves on by itself', async ({
  server,
  openPhone,
}) => {
  const { team, player, schedule } = await setUpTeam(server.backend);
  await schedule({ startsAt: inDays(1 / 24), durationMin: 60 });
  await schedule({ opponent: 'Old Market' });
  const page = await openPhone(player, { team });
  await expect(nextMatch(page)).toContainText('River Rovers');
  await page.clock.install();
  await restartApp(page);
  await expect(page.getByRole('timer')).toHaveText(/^00d00h5\dm/);
  // Online, the server's clock would put the phone's right again.
  await setSwitches(page, { network: 'offline' });
  await expect(text(page, 'Offline')).toBeVisible();

  await page.clock.fastForward('01:00:00');
  await expect(nextMatch(page)).toContainText(/River Rovers.*In progress/);
  await page.clock.fastForward('01:00:00');
  await expect(nextMatch(page)).toContainText(/Old Market.*00d21h/);
});
