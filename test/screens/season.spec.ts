import { button, expect, field, openTab, radio, test, text } from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { confirmFor } from '../support/results';
import { demoPerson, shoot } from '../support/screenshots';

const LONG_OPPONENT = 'Königlich Privilegierte Sportvereinigung Untermenzing 1899';

test('stats and history of a season', async ({ server, openPhone }) => {
  const { person, teams } = await demoPerson(server);
  for (const team of teams) {
    const page = await openPhone(person, { team });
    await openTab(page, 'Stats');
    // Early in a year, the one before makes the fuller picture.
    await button(page, /^Year/).click();
    await radio(page, inDays(-25).slice(0, 4)).click();
    await shoot(page, `stats-${team.sport}`);
    await button(page, /^History/).scrollIntoViewIfNeeded();
    await shoot(page, `stats-${team.sport}-turnout`);
    await button(page, /^History/).click();
    await shoot(page, `history-${team.sport}`);
    await button(page, /\d–\d/).first().click();
    await text(page, /^Record against/).scrollIntoViewIfNeeded();
    await shoot(page, `record-against-${team.sport}`);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await openTab(page, 'Expenses');
    await shoot(page, `expenses-${team.sport}`);
  }
});

test('a first result and a first expense', async ({ server, openPhone }) => {
  const { team, path, manager, player, schedule, addPlayer } = await setUpTeam(server.backend, {
    paymentNote: 'Bank transfer to Ana, or cash on Thursday',
  });
  const page = await openPhone(manager, { team });
  await openTab(page, 'Stats');
  await shoot(page, 'stats-empty');
  await button(page, 'History').click();
  await shoot(page, 'history-empty');
  await button(page, 'Back').click();
  await openTab(page, 'Expenses');
  await shoot(page, 'expenses-empty');

  await schedule({ startsAt: inDays(-8) });
  const match = await schedule({ opponent: LONG_OPPONENT, startsAt: inDays(-1) });
  await addPlayer('Maximiliane Oberhuber-Fernández', { shirtNumber: 14 });
  await addPlayer('Emre Yıldırım', { shirtNumber: 7 });
  await confirmFor(manager, match, (await manager.call('GET', `${path}/memberships`)).items);
  await addPlayer('Iris Novak');

  await openTab(page, 'Home');
  await expect(button(page, '1 more to record')).toBeVisible();
  await shoot(page, 'home-result-needed');
  await button(page, 'Record Result').click();
  await field(page, 'Score of Thursday FC').fill('2');
  await field(page, 'Goals of Dev Rao').fill('1');
  await shoot(page, 'record-result');
  await field(page, 'Goals of Emre Yıldırım').fill('2');
  await button(page, 'Save result').click();
  await shoot(page, 'record-result-blocked');
  await field(page, 'Score of Thursday FC').fill('3');
  await button(page, /^Player of the match/).click();
  await button(page, 'Dev Rao').click();
  await button(page, 'Save result').click();
  await shoot(page, 'result-saved');
  await button(page, 'Not now').click();
  await button(page, /^Last result/).click();
  await shoot(page, 'match-scorers');
  await button(page, /^Dev Rao 1 goal/).click();
  await shoot(page, 'player-figures');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await openTab(page, 'Stats');
  await openTab(page, 'Expenses');
  await button(page, 'Add expense').click();
  await field(page, 'Description').fill('Pitch hire');
  await field(page, 'Amount').fill('86,50');
  await shoot(page, 'expense-editor');
  await field(page, 'Match (optional)').selectOption(match.id);
  await page.getByRole('switch').click();
  await shoot(page, 'expense-editor-split');
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: /^Ana Lima/ }).click();
  await shoot(page, 'expense');
  await button(page, 'Back').click();
  await openTab(page, 'Performance');
  await button(page, /^History/).click();
  await shoot(page, 'history-result-needed');

  const playerPage = await openPhone(player, { team });
  await expect(text(playerPage, /^You owe/)).toBeVisible();
  await shoot(playerPage, 'home-amount-owed');
  await button(playerPage, /^You owe/).click();
  await shoot(playerPage, 'expense-player');
});
