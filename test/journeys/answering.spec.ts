import {
  button,
  expect,
  field,
  group,
  nextMatch,
  setSwitches,
  test,
  text,
} from '../support/journey';
import { inDays, setUpTeam } from '../support/people';
import { restartApp } from '../support/restartApp';

const PENDING = 'Offline – changes pending';

const expectChosen = (page, name, isChosen = true) =>
  expect(button(page, name)).toHaveAttribute('aria-pressed', String(isChosen));

async function answerFor(page, name, choice) {
  await button(page, new RegExp(`^${name}`)).click();
  await button(page.getByRole('dialog', { name }), choice).click();
}

test("acceptance 3: a player's Going shows on the manager's phone within 5 seconds", async ({
  server,
  openPhone,
}) => {
  const { team, schedule, ...people } = await setUpTeam(server.backend);
  await schedule();
  const manager = await openPhone(people.manager, { team });
  await nextMatch(manager).click();
  await expect(text(manager, 'No answer 2')).toBeVisible();

  const player = await openPhone(people.player, { team });
  await button(player, 'Going').click();

  await expect(group(manager, 'Going')).toContainText('Dev Rao', { timeout: 5000 });
  await expectChosen(player, 'Going');
  await expect(text(player, '1 of 11 confirmed')).toBeVisible();
});

test('acceptance 10: an offline answer is pending, outlasts a restart and syncs on reconnect', async ({
  server,
  openPhone,
}) => {
  const { team, player, schedule } = await setUpTeam(server.backend);
  const attendance = `/matches/${(await schedule()).id}/attendance`;
  const stored = async () => (await player.call('GET', attendance)).items[0].response;
  await player.call('PUT', attendance, { response: 'going' });
  const page = await openPhone(player, { team });
  await expectChosen(page, 'Going');

  await setSwitches(page, { network: 'offline' });
  await button(page, 'Not going').click();
  await expect(text(page, PENDING)).toBeVisible();

  await restartApp(page);
  await expect(text(page, PENDING)).toBeVisible();
  await expectChosen(page, 'Not going');
  expect(await stored()).toBe('going');

  await setSwitches(page, { network: 'online' });
  await expect(text(page, /^Offline/)).toBeHidden();
  await expect.poll(stored).toBe('notGoing');
});

test('an answer that arrives after kick-off is rolled back, with its message', async ({
  server,
  openPhone,
}) => {
  const { team, manager, player, schedule } = await setUpTeam(server.backend);
  const match = await schedule();
  const page = await openPhone(player, { team });
  await expectChosen(page, 'Going', false);
  await setSwitches(page, { network: 'offline' });
  await expect(text(page, 'Offline')).toBeVisible();
  await button(page, 'Going').click();
  await expectChosen(page, 'Going');

  await manager.call('PATCH', `/matches/${match.id}`, { startsAt: inDays(-0.01) });
  await setSwitches(page, { network: 'online' });

  const refusal = page.getByRole('alert').filter({ hasText: 'Answer not saved' });
  await expect(refusal).toContainText('Only a manager can change answers now.');
  await expect(text(page, 'In progress')).toBeVisible();
  await expectChosen(page, 'Going', false);
  await expect(button(page, 'Going')).toBeDisabled();
  await button(refusal, 'Dismiss').click();
  await expect(refusal).toBeHidden();
});

test('beyond the cap players wait, and move up on a drop-out or by the manager', async ({
  server,
  openPhone,
}) => {
  const { team, schedule, addPlayer, ...people } = await setUpTeam(server.backend, {
    minPlayers: 2,
  });
  await schedule();
  for (const name of ['Ben Okoro', 'Caio Duarte']) await addPlayer(name);
  const player = await openPhone(people.player, { team });
  const manager = await openPhone(people.manager, { team });

  await nextMatch(manager).click();
  for (const name of ['More', 'Edit', 'Limit the number of players'])
    await button(manager, name).click();
  await field(manager, 'Player limit').fill('2');
  await button(manager, 'Save').click();
  await text(manager, 'No answer 4').click();
  for (const name of ['Ana Lima', 'Ben Okoro', 'Caio Duarte'])
    await answerFor(manager, name, 'Going');

  await expect(text(player, 'Full, 1 waiting')).toBeVisible();
  await button(player, 'Going').click();
  await expect(text(player, 'You are number 2 on the waitlist.')).toBeVisible();

  await text(manager, 'Going 2').click();
  await expect(group(manager, 'Waiting')).toContainText(/Caio Duarte.*Dev Rao/);
  await answerFor(manager, 'Ben Okoro', 'Not going');
  await expect(group(manager, 'Going')).toContainText('Caio Duarte');
  await expect(text(player, 'You are number 1 on the waitlist.')).toBeVisible();
  await expect(text(player, '2 of 2 confirmed')).toBeVisible();

  await answerFor(manager, 'Dev Rao', /^Move up/);
  await expect(text(player, '3 confirmed')).toBeVisible();
  await expect(text(player, /^You are number/)).toBeHidden();
});
