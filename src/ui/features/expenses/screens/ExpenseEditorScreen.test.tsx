import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { setUpTeam } from '../../../../../test/support/people';
import { expectText, press, pressInSheet, type } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

/** Opens the editor on 30 split between Ana Lima and Dev Rao, who has paid. */
async function editPitchHire(fields?) {
  const backend = createFakeBackend();
  const { team, path, manager, player } = await setUpTeam(backend, fields);
  const { id } = await manager.call('POST', `${path}/expenses`, {
    description: 'Pitch hire',
    amount: '30',
    date: '2026-05-14',
    category: 'field',
    splitAmong: [manager.membership.id, player.membership.id],
  });
  await manager.call('PUT', `${path}/expenses/${id}/payment`, {
    membershipId: player.membership.id,
    paid: true,
  });
  await showApp(backend, { person: manager, team });
  await press(/^You owe/);
  fireEvent.press(await screen.findByLabelText('Edit'));
  await screen.findByLabelText('Amount');
  return {
    editElsewhere: changes => manager.call('PATCH', `${path}/expenses/${id}`, changes),
    stored: async () => (await manager.call('GET', `${path}/changes`)).expenses[0],
  };
}

test("another manager's edit of another field stands", async () => {
  const { editElsewhere, stored } = await editPitchHire();
  await editElsewhere({ description: 'Hall hire' });
  await screen.findAllByText('Hall hire', { includeHiddenElements: true });
  await type('Amount', '36,5');
  await press('Save');
  await waitFor(async () =>
    expect(await stored()).toMatchObject({ description: 'Hall hire', amount: '36.50' }),
  );
});

test('asks before taking a player who has paid out of the split', async () => {
  const { stored } = await editPitchHire();
  await press('Dev Rao');
  await press('Save');
  await expectText(/out of the split: Dev Rao/);
  expect((await stored()).shares).toHaveLength(2);
  await pressInSheet('Save anyway');
  await expectText('Owes £30.00');
});

test('says beside each field what is wrong with it', async () => {
  await editPitchHire({ currency: 'JPY' });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('30');
  await type('Amount', '30.50');
  await press('Nobody');
  await press('Save');
  await expectText('JPY has no cents. Enter a whole amount.');
  expect(screen.getByText('Choose who shares this expense')).toBeOnTheScreen();
});
