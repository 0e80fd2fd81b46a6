import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { signUp } from '../../../../../test/support/people';
import { expectText, type } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

test('offline it says so and keeps what was typed, so that one more tap signs in', async () => {
  const backend = createFakeBackend();
  const { email, password, user } = await signUp(backend);
  const { device, faults } = await showApp(backend, { faults: { failure: 'unreachable' } });
  await type('Email', email);
  await type('Password', password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await expectText(/This needs a connection/);
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  faults.failure = 'none';
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('button', { name: 'Settings' });
  await waitFor(async () => expect(await device.vault.read()).toMatchObject({ userId: user.id }));
});
