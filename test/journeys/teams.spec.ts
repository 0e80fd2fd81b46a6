import {
  button,
  expect,
  field,
  openTab,
  pickFile,
  setSwitches,
  takeSharedText,
  tap,
  test,
  text,
} from '../support/journey';
import { inDays, setUpTeam, signUp } from '../support/people';
import { halfRed } from '../support/pictures';

const asPng = buffer => ({ name: 'picture.png', mimeType: 'image/png', buffer });
const confirm = (page, action) => tap(page.getByRole('dialog'), action);

async function openRoster(openPhone, person, team) {
  const page = await openPhone(person, { team });
  await openTab(page, 'Team');
  return page;
}

test('acceptance 1: a new team’s Home shows "No upcoming match"', async ({ server, openPhone }) => {
  const ana = await signUp(server.backend);
  const page = await openPhone(ana);
  await button(page, 'Create team').click();
  await field(page, 'Team name').fill('Thursday FC');
  await button(page, 'Create team').click();

  await expect(text(page, 'No upcoming match')).toBeVisible();
  expect((await ana.call('GET', '/teams')).items).toMatchObject([
    { name: 'Thursday FC', sport: 'soccer', timeZone: 'Europe/London', currency: 'GBP' },
  ]);
});

test('an invite link leads through sign-up into the team, and its code lets a leaver back in', async ({
  server,
  openPhone,
}) => {
  const { team, manager } = await setUpTeam(server.backend);
  const ana = await openRoster(openPhone, manager, team);
  await button(ana, 'Invite').click();
  await button(ana, 'Get a new code').click();
  await confirm(ana, 'Replace code');
  await expect(ana.getByText(team.inviteCode)).toHaveCount(0);
  await button(ana, 'Share invite').click();
  const invitation = await takeSharedText(ana);
  const [path, code] = /\/join\/(\w{6})/.exec(invitation);
  expect(invitation).toContain(`Join Thursday FC on Turnout: ${server.appUrl}${path}`);

  const gus = await openPhone(null, { path });
  await button(gus, 'Create account').click();
  await field(gus, 'Name').fill('Gus Weber');
  await field(gus, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await field(gus, 'Password').fill(crypto.randomUUID());
  await button(gus, 'Create account').click();
  await expect(field(gus, 'Invite code')).toHaveValue(code);
  await button(gus, 'Join team').click();

  await openTab(gus, 'Team');
  await expect(text(gus, '3 players')).toBeVisible();
  await button(gus, 'Leave team').click();
  await confirm(gus, 'Leave');

  await button(gus, 'Join team').click();
  await field(gus, 'Invite code').fill(team.inviteCode);
  await button(gus, 'Join team').click();
  await expect(text(gus, 'Code not found')).toBeVisible();
  await field(gus, 'Invite code').fill(code.toLowerCase());
  await button(gus, 'Join team').click();
  await expect(text(gus, 'No upcoming match')).toBeVisible();
});

test('a player’s phone follows as they are promoted, demoted, removed and restored', async ({
  server,
  openPhone,
}) => {
  const { team, manager, player } = await setUpTeam(server.backend);
  const dev = await openRoster(openPhone, player, team);
  const ana = await openRoster(openPhone, manager, team);
  await button(ana, 'Leave team').click();
  await expect(text(ana, 'A team needs a manager.')).toBeVisible();

  await button(ana, /Dev Rao/).click();
  await button(ana, 'Make manager').click();
  await confirm(ana, 'Make manager');
  await expect(button(dev, 'Add player')).toBeVisible();
  await button(ana, 'Remove as manager').click();
  await confirm(ana, 'Remove as manager');
  await expect(button(dev, 'Add player')).toBeHidden();

  await button(ana, 'Remove from team').click();
  await confirm(ana, 'Remove');
  await button(dev, 'Join team').click();
  await field(dev, 'Invite code').fill(team.inviteCode);
  await button(dev, 'Join team').click();
  await expect(text(dev, 'You were removed from this team.')).toBeVisible();

  await button(ana, 'Back').click();
  await button(ana, 'Restore Dev Rao').click();
  await expect(text(ana, 'Dev Rao is back on the roster.')).toBeVisible();
  await button(dev, 'Join team').click();
  await expect(text(dev, 'No upcoming match')).toBeVisible();
});

test('a manager merges typed names into the player who has joined', async ({
  server,
  openPhone,
}) => {
  const { team, path, manager, schedule, addPlayer } = await setUpTeam(server.backend);
  const typed = await addPlayer('Dev R.', { shirtNumber: 9 });
  await addPlayer('Rocket', { position: 'Forward' });
  const match = await schedule({ startsAt: '2026-06-04T19:00:00Z' });
  const playerStats = [{ membershipId: typed.id, goals: 5 }];
  await manager.call('POST', `/matches/${match.id}/result`, {
    teamScore: 5,
    opponentScore: 0,
    playerStats,
  });

  const page = await openRoster(openPhone, manager, team);
  await expect(text(page, 'Is Dev Rao on the roster twice?')).toBeVisible();
  await button(page, 'Merge').click();
  await confirm(page, 'Merge');
  await expect(text(page, '3 players')).toBeVisible();

  await button(page, /Rocket/).click();
  await button(page, /Merge with another player/).click();
  await confirm(page, /Dev Rao/);
  await confirm(page, 'Merge');
  await expect(text(page, '9 · Forward')).toBeVisible();
  const { topScorers } = await manager.call('GET', `${path}/stats?year=2026`);
  expect(topScorers).toMatchObject([{ playerName: 'Dev Rao', goals: 5 }]);
});

test('a manager sets up a team with a crest and a player with a photo, then changes its settings offline', async ({
  server,
  openPhone,
}) => {
  const ana = await signUp(server.backend);
  const picture = await (await halfRed()).toBuffer();
  const page = await openPhone(ana);
  await button(page, 'Create team').click();
  await field(page, 'Team name').fill('Eastside');
  await pickFile(button(page, 'Add crest'), asPng(Buffer.from('no picture')));
  await expect(text(page, 'Choose a JPEG, PNG or WebP picture.')).toBeVisible();
  await pickFile(button(page, 'Add crest'), asPng(picture));
  await expect(button(page, 'Change crest')).toBeVisible();
  await button(page, 'Create team').click();

  await openTab(page, 'Team');
  await button(page, 'Add player').click();
  await field(page, 'Name').fill('Ben Okoro');
  await field(page, 'Shirt number').fill('4');
  await page.getByRole('checkbox', { name: 'Defender' }).click();
  await pickFile(button(page, 'Add photo'), asPng(picture));
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /Ben Okoro.*4 · Defender/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    80,
  );

  await setSwitches(page, { network: 'offline' });
  await button(page, 'Team settings').click();
  await pickFile(button(page, 'Change crest'), asPng(picture));
  await expect(text(page, 'This needs a connection.')).toBeVisible();
  await field(page, 'Sport').selectOption('Basketball');
  await page.getByRole('radio', { name: 'Orange' }).click();
  await field(page, 'Player limit').fill('10');
  await button(page, 'Time zone: Europe/London').click();
  await field(page, 'Search by city or country').fill('sao paulo');
  await confirm(page, /São Paulo/);
  await button(page, 'Currency: GBP').click();
  await field(page, 'Search by code, name or country').fill('brazil');
  await confirm(page, /BRL/);
  await button(page, 'Save').click();
  await expect(text(page, 'Basketball · 2 players')).toBeVisible();
  await expect(text(page, 'Offline – changes pending')).toBeVisible();

  const teamOnServer = async () => (await ana.call('GET', '/teams')).items[0];
  await ana.call('PATCH', `/teams/${(await teamOnServer()).id}`, {
    name: 'Eastside Hoops',
    updatedAt: inDays(-1),
  });
  await setSwitches(page, { network: 'online' });
  await expect.poll(teamOnServer).toMatchObject({
    name: 'Eastside Hoops',
    sport: 'basketball',
    minPlayers: 5,
    maxPlayers: 10,
    color: '#C2410C',
    timeZone: 'America/Sao_Paulo',
    currency: 'BRL',
    crestUrl: expect.stringContaining('/media/'),
  });

  await button(page, 'Team settings').click();
  await button(page, 'Delete team').click();
  await confirm(page, 'Delete for everyone');
  await expect(text(page, 'Running a team?')).toBeVisible();
  expect(await teamOnServer()).toBeUndefined();
});
