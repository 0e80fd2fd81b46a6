import { button, expect, field, openTab, test, text } from '../support/journey';
import { join, setUpTeam, signUp } from '../support/people';
import { demoPerson, shoot } from '../support/screenshots';

test('a first team', async ({ server, openPhone }) => {
  const page = await openPhone(await signUp(server.backend));
  await expect(text(page, 'Running a team?')).toBeVisible();
  await shoot(page, 'team-picker-empty');
  await button(page, 'Join team').click();
  await field(page, 'Invite code').fill('K7PQ0M');
  await button(page, 'Join team').click();
  await expect(text(page, 'Code not found')).toBeVisible();
  await shoot(page, 'team-join');
  await button(page, 'Back').click();
  await button(page, 'Create team').click();
  await field(page, 'Team name').fill('Thursday FC');
  await shoot(page, 'team-create');
  await button(page, 'Create team').click();
  await openTab(page, 'Team');
  await shoot(page, 'team-new');
  await button(page, 'Add player').click();
  await shoot(page, 'player-new');
});

test('the roster and team settings', async ({ server, openPhone }) => {
  const page = await openPhone((await demoPerson(server)).person);
  await expect(button(page, /Manager/)).toHaveCount(2);
  await shoot(page, 'team-picker');
  await button(page, /Thursday FC/).click();
  await openTab(page, 'Team');
  await shoot(page, 'team');
  await button(page, 'Invite').click();
  await shoot(page, 'team-invite');
  await button(page, 'Back').click();

  await button(page, 'Team settings').click();
  await shoot(page, 'team-settings');
  await button(page, 'Delete team').scrollIntoViewIfNeeded();
  await shoot(page, 'team-settings-end');
  await button(page, /Time zone/).click();
  await field(page, 'Search by city or country').fill('lon');
  await shoot(page, 'team-time-zone');
  await button(page, /United Kingdom/).click();
  await button(page, 'Back').click();

  await button(page, /Dev Rao/).click();
  await shoot(page, 'player');
  await button(page, 'Edit').click();
  await shoot(page, 'player-editor');
});

test('long names, a double and former players', async ({ server, openPhone }) => {
  const { team, path, manager, player, addPlayer } = await setUpTeam(server.backend, {
    name: 'Spielvereinigung Mönchengladbach-Rheindahlen Alte Herren',
    color: '#FFFFFF',
  });
  const { membership } = await join(
    server.backend,
    team,
    'Maximiliane Schwarzenberger-Albuquerque',
  );
  await manager.call('PATCH', `${path}/memberships/${membership.id}`, { role: 'manager' });
  await addPlayer('Maximiliane');
  await manager.call(
    'DELETE',
    `${path}/memberships/${(await addPlayer('Konstantin Papadopoulos')).id}`,
  );
  await player.call('DELETE', `${path}/memberships/${player.membership.id}`);

  const page = await openPhone(manager, { team });
  await openTab(page, 'Team');
  await shoot(page, 'team-long');
  await page.setViewportSize({ width: 320, height: 640 });
  await button(page, 'Leave team').scrollIntoViewIfNeeded();
  await shoot(page, 'team-former');
  await button(page, 'Merge').click();
  await shoot(page, 'team-merge');
});
