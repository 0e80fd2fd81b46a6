import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../../dev/fake/fakeBackend';
import { createLocalBilling } from '../../../../../dev/standIns/localBilling';
import { createMemoryDevice } from '../../../../../test/support/memoryDevice';
import { setUpTeam } from '../../../../../test/support/people';
import { expectText, press, pressInSheet } from '../../../../../test/support/screenSteps';
import { showApp } from '../../../../../test/support/showApp';

async function setUp() {
  const backend = createFakeBackend();
  const club = await setUpTeam(backend);
  const store = { outcome: 'succeeds' };
  const billing = createLocalBilling(createMemoryDevice(), () => store.outcome);
  return {
    ...club,
    backend,
    store,
    billing,
    isPremium: async (id = club.team.id) =>
      (await club.manager.call('GET', `/teams/${id}/changes`)).team.premiumUntil !== null,
    async openPremium(options = {}) {
      const app = await showApp(backend, {
        person: club.manager,
        team: club.team,
        billing,
        ...options,
      });
      await press('Stats');
      fireEvent.press(await screen.findByLabelText('Export reports'));
      await press('See Premium');
      return app;
    },
  };
}

test('shows the price, the renewal terms and the legal links', async () => {
  const { device } = await (await setUp()).openPremium();
  await expectText('£19.99 a year');
  await expectText(/^Renews each year at £19.99/);
  await press('Terms of use');
  await waitFor(() => expect(device.opened).toEqual(['https://turnout.example/terms']));
});

test('a purchase that is cancelled, refused or tried offline says so and changes nothing', async () => {
  const { openPremium, store, billing, isPremium } = await setUp();
  const { faults } = await openPremium();
  await press('Restore');
  await expectText('This store account has no subscription to restore.');
  store.outcome = 'isCancelled';
  await press('Buy');
  await expectText('Purchase cancelled. You were not charged.');
  store.outcome = 'fails';
  await press('Buy');
  await expectText(/^The store refused/);

  store.outcome = 'succeeds';
  faults.failure = 'unreachable';
  await press('Buy');
  await expectText(/^This needs a connection/);
  expect([await billing.restore(), await isPremium()]).toEqual([null, false]);
});

test('without a price there is nothing to buy, until the store answers', async () => {
  const { openPremium, billing } = await setUp();
  jest.spyOn(billing, 'getProduct').mockRejectedValueOnce(new Error('No store'));
  await openPremium();
  await expectText('The store could not be reached');
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  await press('Try again');
  await expectText('£19.99 a year');
});

test('a player sees that a manager buys it', async () => {
  const { openPremium, player } = await setUp();
  await openPremium({ person: player });
  await expectText('A manager buys Premium');
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
});

test('a build with no Billing says that purchases are unavailable', async () => {
  await (await setUp()).openPremium({ billing: undefined });
  await expectText('Purchases are unavailable');
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
});

test('a subscription that serves another team moves only when its buyer says so', async () => {
  const { openPremium, manager, team, billing, isPremium } = await setUp();
  const other = await manager.call('POST', '/teams', { ...team, id: undefined, name: 'Sunday FC' });
  await manager.call(
    'POST',
    `/teams/${other.id}/entitlement`,
    await billing.purchase(manager.user.id),
  );
  await openPremium();
  await press('Buy');
  await expectText(/already serves Sunday FC/);
  expect([await isPremium(other.id), await isPremium()]).toEqual([true, false]);
  await pressInSheet('Move Premium');
  await expectText('Thursday FC has Premium.');
  expect([await isPremium(other.id), await isPremium()]).toEqual([false, true]);
});

test('a payment is found after the app was killed under the store’s sheet', async () => {
  const { openPremium, backend, billing, isPremium } = await setUp();
  const purchase = userId => billing.purchase(userId).then(() => new Promise(() => {}));
  const { device } = await openPremium({ billing: { ...billing, purchase } });
  await press('Buy');
  await waitFor(async () => expect(await billing.restore()).not.toBeNull());
  screen.unmount();
  expect(await isPremium()).toBe(false);

  await showApp(backend, { device, billing });
  await expectText('Thursday FC has Premium.');
  expect(await isPremium()).toBe(true);
});

test('a receipt is sent again while the store is down, and dropped once it is refused', async () => {
  const { openPremium, backend, billing, isPremium } = await setUp();
  jest.spyOn(billing, 'purchase').mockResolvedValueOnce({ source: 'apple', receipt: 'unknown' });
  await openPremium();
  await press('Buy');
  await expectText('The store does not know this as a Turnout Premium purchase.');

  const { send } = backend;
  const storeDown = jest.spyOn(backend, 'send').mockImplementation(async request => {
    if (!request.path.endsWith('/entitlement')) return send(request);
    const body = { code: 'store_unavailable', message: '' };
    return { ...(await send({ ...request, method: 'GET' })), status: 503, body };
  });
  await press('Buy');
  await expectText('Confirming your purchase');
  expect(await isPremium()).toBe(false);
  storeDown.mockRestore();
  await expectText(/^Active until/);
});
