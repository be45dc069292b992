import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createTestServices } from '../fakes/createTestServices';
import { createCachedRuntime, renderApp } from '../setup/renderApp';
import { openSettings, pressButtons } from '../setup/userActions';

async function openPaywall(scenario = '') {
  const billing = createFakeBilling(new URLSearchParams(scenario), createTestServices().clock);
  const runtime = await createCachedRuntime({ billing });
  await renderApp(runtime);
  await openSettings();
  await pressButtons(/^Alert radius/);
  return runtime;
}

async function expectReturnToUnlockedSettings() {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull());
  expect(screen.getByLabelText('Alert radius')).toBeOnTheScreen();
}

test('the renewal terms follow the selected plan', async () => {
  await openPaywall();
  expect(await screen.findByText(/Renews automatically at \$24.99 a year/)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
  expect(screen.getByText(/Renews automatically at \$3.99 a month/)).toBeOnTheScreen();
});

test('a purchase returns to Settings, unlocked', async () => {
  await openPaywall();
  await pressButtons('Subscribe');

  await expectReturnToUnlockedSettings();
});

test.each([
  ['purchase=cancelled', 'Purchase canceled'],
  ['purchase=failed', 'The purchase didn’t go through'],
])('%s says so and allows another attempt', async (scenario, expectedTitle) => {
  await openPaywall(scenario);
  await pressButtons('Subscribe');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('a restore does not start during a purchase', async () => {
  const { services } = await openPaywall('purchase=loading');
  const restore = jest.spyOn(services.billing, 'restore');
  await pressButtons('Subscribe', 'Restore purchases');

  expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  expect(restore).not.toHaveBeenCalled();
});

test('an unverified purchase offers no second purchase, and a later retry completes it', async () => {
  const { services, tasks } = await openPaywall();
  jest.spyOn(services.entitlementClient, 'verifyReceipt').mockRejectedValueOnce(new Error('503'));
  await pressButtons('Subscribe');

  expect(await screen.findByText('Your purchase is saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

  await act(tasks.refreshEntitlement);
  await expectReturnToUnlockedSettings();
});

test('"Try again" loads the plans after a failure', async () => {
  const { services } = await openPaywall('store=failed');
  jest
    .spyOn(services.billing, 'getProducts')
    .mockResolvedValue([{ id: 'sidelight.pro.monthly', price: 4, displayPrice: '£4.00' }]);
  await pressButtons('Try again');

  expect(await screen.findByRole('radio', { name: 'Monthly, £4.00 a month' })).toBeChecked();
});

test('an unavailable store offers no purchase', async () => {
  await openPaywall('store=unavailable');

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test("the terms bind the user to Google's", async () => {
  await openPaywall();
  await pressButtons('Terms');

  expect(await screen.findByText(/bound by the Google Terms of Service/)).toBeOnTheScreen();
});
