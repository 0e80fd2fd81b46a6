import {
  button,
  expect,
  field,
  group,
  openTab,
  radio,
  setSwitches,
  takeSharedText,
  test,
  text,
} from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { restartApp } from '../support/restartApp';
import { confirmFor, play, scored } from '../support/results';

test('acceptance 4: a 2–1 with 3 goals is blocked with a message', async ({
  server,
  openPhone,
}) => {
  const { team, manager, player, schedule } = await setUpTeam(server.backend);
  const match = await schedule({ startsAt: inDays(-1) });
  const stored = () => manager.call('GET', `/matches/${match.id}`);
  const page = await openPhone(manager, { team });

  await button(page, 'Record Result').click();
  await field(page, 'Score of Thursday FC').fill('2');
  await field(page, 'Score of River Rovers').fill('1');
  await field(page, 'Goals of Dev Rao').fill('3');
  await button(page, 'Save result').click();
  const refusal = text(page, 'The players have 3 between them, but the team scored 2.');
  await expect(refusal).toBeVisible();
  expect(await stored()).toMatchObject({ status: 'scheduled' });

  await test.step('put right without a connection, it shows at once and syncs later', async () => {
    await setSwitches(page, { network: 'offline' });
    await button(page, 'Decrease Goals of Dev Rao').click();
    await expect(refusal).toBeHidden();
    await page.getByRole('radio', { name: 'Assists' }).click();
    await button(page, 'Increase Assists of Dev Rao').click();
    await button(page, /^Player of the match/).click();
    await button(page, 'Ana Lima').click();
    await button(page, 'Save result').click();
    await button(page, 'Not now').click();
    await restartApp(page);
    await expect(text(page, '2–1 v River Rovers')).toBeVisible();
    await expect(text(page, 'Offline – changes pending')).toBeVisible();
    expect(await stored()).toMatchObject({ status: 'scheduled' });

    await setSwitches(page, { network: 'online' });
    await expect.poll(stored).toMatchObject({
      status: 'finished',
      playerStats: [scored(player.membership, 2, 1)],
      playerOfMatchId: manager.membership.id,
    });
  });
});

test('acceptance 5: once a match is finished, Home counts down to the next', async ({
  server,
  openPhone,
}) => {
  const { team, manager, schedule } = await setUpTeam(server.backend);
  await schedule();
  await schedule({ opponent: 'Dock Street', startsAt: inDays(8.5) });
  const page = await openPhone(manager, { team });

  await text(page, 'River Rovers').click();
  await button(page, 'More').click();
  await button(page, 'Record Result').click();
  await button(page, 'Save result').click();
  await expect(text(page, 'This match has not started')).toBeVisible();
  await button(page, 'Save anyway').click();
  await button(page, 'Not now').click();
  await button(page, 'Back').click();

  await expect(text(page, 'Dock Street')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/^08\s*d/);
  await expect(text(page, '0–0 v River Rovers')).toBeVisible();
});

test('a 3–1 with three scorers takes at most 10 taps from Home, its flyer included', async ({
  server,
  openPhone,
}) => {
  const { team, manager, player, schedule, addPlayer } = await setUpTeam(server.backend);
  const match = await schedule({ startsAt: inDays(-1) });
  const scorers = [manager.membership, player.membership, await addPlayer('Iris Novak')];
  await confirmFor(manager, match, scorers);
  const page = await openPhone(manager, { team });
  let taps = 0;
  async function tap(...names) {
    for (const name of names) await button(page, name).click();
    taps += names.length;
  }

  await tap(
    'Record Result',
    ...Array(3).fill('Increase Score of Thursday FC'),
    'Increase Score of River Rovers',
  );
  await tap('Increase Goals of Ana Lima', 'Increase Goals of Dev Rao');
  await expect(text(page, '2 of 3 goals assigned')).toBeVisible();
  await tap('Increase Goals of Iris Novak', 'Save result', 'Make Flyer');

  await expect(page.getByRole('heading', { name: /Flyer ?Studio/ })).toBeVisible();
  expect(taps).toBeLessThanOrEqual(10);
  await expect
    .poll(() => player.call('GET', `/matches/${match.id}`))
    .toMatchObject({
      teamScore: 3,
      opponentScore: 1,
      playerStats: expect.arrayContaining(scorers.map(member => scored(member, 1))),
    });
});

test("acceptance 6: a year's stats count that year's matches and goals", async ({
  server,
  openPhone,
}) => {
  const club = await setUpTeam(server.backend);
  const [ana, dev] = [club.manager.membership, club.player.membership];
  const on = (date, opponent = 'River Rovers') => ({ opponent, startsAt: `${date}T19:00:00Z` });
  await play(club, on('2026-02-05'), [3, 1], [scored(dev, 2), scored(ana, 1, 2)]);
  await play(club, on('2026-02-12', 'Atlético Norte'), [2, 2], [scored(dev, 2)]);
  await play(club, on('2026-10-01'), [0, 1]);
  await play(club, on('2025-11-06', 'atletico norte'), [5, 0], [scored(ana, 5)]);
  const page = await openPhone(club.player, { team: club.team });
  const scorers = page.getByRole('list', { name: 'Top scorers' }).getByRole('listitem');
  async function selectYear(year) {
    await button(page, /^Year/).click();
    await radio(page, year).click();
  }

  await openTab(page, 'Stats');
  await selectYear('2025');
  await expect(scorers).toHaveText([/Ana Lima1 match5$/]);
  await selectYear('2026');
  for (const name of ['Wins: 1', 'Draws: 1', 'Losses: 1', 'Goals: 5 for, 4 against'])
    await expect(group(page, name)).toBeVisible();
  await expect(scorers).toHaveText([/Dev Rao2 matches4$/, /Ana Lima1 match1$/]);
  await expect(page.getByRole('img', { name: 'Feb: 5 for, 3 against' })).toBeVisible();

  await test.step('the year outlasts another tab, and goes to the reports', async () => {
    await selectYear('2025');
    await openTab(page, 'Home');
    await openTab(page, 'Stats');
    await button(page, 'Export reports').click();
    await expect(page.getByRole('heading', { name: /2025/ }).first()).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('a player has their figures of all time', async () => {
    await scorers.last().click();
    await expect(group(page, 'Goals: 6')).toBeVisible();
    await expect(text(page, '1 goal · 2 assists')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('History finds an opponent however it was spelt, and leads to the record', async () => {
    await button(page, /^History/).click();
    const rows = button(page, /\d–\d/);
    await expect(rows).toHaveText([/0–1/, /2–2/, /3–1/, /5–0/]);
    await field(page, 'Search by opponent').fill('ATLETICO');
    await expect(rows).toHaveText([/2–2/, /5–0/]);
    await page.getByRole('checkbox', { name: '2025' }).click();
    await expect(rows).toHaveText([/5–0/]);
    await rows.click();
    await expect(group(page, 'Goals: 7 for, 2 against')).toBeVisible();
  });
});

test('a pitch fee is split among those going, chased, paid, corrected and deleted', async ({
  server,
  openPhone,
}) => {
  const { team, manager, player, schedule, addPlayer } = await setUpTeam(server.backend, {
    paymentNote: 'Cash to Ana',
  });
  const match = await schedule({ startsAt: '2025-05-15T19:00:00Z' });
  await confirmFor(manager, match, [manager.membership, player.membership]);
  await addPlayer('Iris Novak');
  const page = await openPhone(manager, { team });

  await openTab(page, 'Stats');
  await openTab(page, 'Expenses');
  await button(page, 'Add expense').click();
  await field(page, 'Description').fill('Pitch hire');
  await field(page, 'Amount').fill('1,234');
  await button(page, 'Save').click();
  await expect(text(page, 'Do you mean 1234 or 1,23?')).toBeVisible();
  await field(page, 'Amount').fill('86,40');
  await field(page, 'Date').fill('2025-05-15');
  await page.getByRole('switch', { name: 'Split among players' }).click();
  await field(page, 'Match (optional)').selectOption(match.id);
  await expect(text(page, '2 players pay £43.20 each')).toBeVisible();
  await button(page, 'Save').click();

  await page.getByRole('checkbox', { name: 'Ana Lima Owes £43.20' }).click();
  await expect(text(page, '£43.20 unpaid')).toBeVisible();
  await button(page, 'Share').click();
  expect(await takeSharedText(page)).toBe(
    'Thursday FC · Pitch hire\n15 May 2025 · £86.40\n1 of 2 paid\n\nStill to pay:\n1. Dev Rao – £43.20\n\nCash to Ana',
  );

  const playerPage = await openPhone(player, { team });
  await text(playerPage, 'You owe £43.20').click();
  await expect(text(playerPage, 'Cash to Ana')).toBeVisible();
  await expect(playerPage.getByRole('checkbox').or(button(playerPage, 'Edit'))).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Dev Rao Owes £43.20' }).click();
  await expect(text(playerPage, 'Everyone has paid')).toBeVisible();

  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('90');
  await button(page, 'Save').click();
  await expect(text(playerPage, 'You owe £1.80')).toBeVisible();
  await button(page, 'Back').click();
  await expect(group(page, 'Total in 2025: £90.00')).toBeVisible();

  await text(page, 'Pitch hire').click();
  await button(page, 'Delete expense').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No expenses in 2025')).toBeVisible();
  await expect(text(playerPage, 'This expense was deleted')).toBeVisible();
});
