import { button, expect, field, nextMatch, openTab, test, text } from '../support/journey';
import { inDays, setUpTeam, signUp } from '../support/people';
import { demoPerson, shoot } from '../support/screenshots';

test('a team in mid-season', async ({ server, openPhone }) => {
  const { person, team } = await demoPerson(server);
  const page = await openPhone(person, { team });
  await expect(nextMatch(page)).toBeVisible();
  await shoot(page, 'home');

  await button(page, /switch team$/).click();
  await shoot(page, 'home-switcher');
  await button(page, 'Close').click();

  await nextMatch(page).click();
  await shoot(page, 'match');
  await button(page, 'More').click();
  await shoot(page, 'match-menu');
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await openTab(page, 'Calendar');
  await shoot(page, 'calendar');
  await button(page, 'Schedule match').click();
  await shoot(page, 'match-editor');
  await button(page, 'Back').click();

  await button(page, 'Previous month').click();
  await shoot(page, 'calendar-past');
  await button(page, /\d–\d/).first().click();
  await shoot(page, 'match-finished');
});

test('a new team', async ({ server, openPhone }) => {
  const person = await signUp(server.backend);
  const team = await person.call('POST', '/teams', {
    name: 'Night Owls',
    sport: 'volleyball',
    currency: 'GBP',
    timeZone: 'Europe/London',
  });
  const page = await openPhone(person, { team });
  await expect(text(page, 'No upcoming match')).toBeVisible();
  await shoot(page, 'home-empty');

  await openTab(page, 'Calendar');
  await shoot(page, 'calendar-empty');

  await button(page, 'Schedule match').click();
  await field(page, 'Map link or coordinates').fill('behind the station');
  await field(page, 'Repeat weekly').fill('21');
  await button(page, 'Limit the number of players').click();
  await button(page, 'Save').click();
  await shoot(page, 'match-editor-errors');
});

test('long names, a waitlist and a phone abroad', async ({ server, openPhone }) => {
  const { team, manager, player, schedule } = await setUpTeam(server.backend, {
    name: 'Associação Atlética Veteranos da Vila Madalena',
    sport: 'basketball',
  });
  const match = await schedule({
    opponent: 'Sportfreunde Mönchengladbach-Rheindahlen Alte Herren 1921 II',
    venueName: 'Queen Elizabeth Olympic Park Community Sports Centre, court 12',
    startsAt: inDays(120),
    maxPlayers: 1,
  });
  for (const person of [manager, player])
    await person.call('PUT', `/matches/${match.id}/attendance`, { response: 'going' });
  const page = await openPhone(player, { team, locale: 'en-US', timezoneId: 'America/New_York' });
  await expect(nextMatch(page)).toBeVisible();
  await expect(text(page, 'The player limit is below the minimum')).toBeVisible();
  await shoot(page, 'home-long');

  await openTab(page, 'Calendar');
  await shoot(page, 'calendar-long');
  await button(page, /Sportfreunde/).click();
  await shoot(page, 'match-long');

  await schedule({ startsAt: inDays(-0.01) });
  await manager.call('DELETE', `/matches/${match.id}`);
  await expect(text(page, 'This match no longer exists')).toBeVisible();
  await button(page, 'Clear notification').click();
  await shoot(page, 'match-missing');

  await button(page, 'Open the calendar').click();
  await openTab(page, 'Home');
  await expect(text(page, /^Cancelled:/)).toBeVisible();
  await expect(button(page, 'View match')).toBeHidden();
  await shoot(page, 'home-in-progress');
});
