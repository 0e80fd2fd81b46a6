import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { signUp } from '../../../../../test/support/people';
import { showApp } from '../../../../../test/support/showApp';

test('offline it says so and keeps what was typed, so that one more tap signs in', async () => {
  const backend = createFakeBackend();
  const { email, password, user } = await signUp(backend);
  const { device, faults } = await showApp(backend, { faults: { failure: 'unreachable' } });
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  faults.failure = 'none';
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByRole('button', { name: 'Settings' });
  await waitFor(async () => expect(await device.vault.read()).toMatchObject({ userId: user.id }));
});
