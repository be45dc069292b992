import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DAY_MS } from '@/lib/time/duration';

import { TEST_NOW_MS } from '../fakes/createTestServices';
import { createCachedRuntime, renderApp } from '../setup/renderApp';
import { openSettings, pressButtons } from '../setup/userActions';

test.each([
  [30, 'Until Jul 13, 2027'],
  [-3, 'Ended Jun 10, 2027'],
])('a plan that expires in %i days reads "%s"', async (dayCount, expectedText) => {
  const runtime = await createCachedRuntime();
  runtime.storage.entitlement.write({
    pro: true,
    productId: 'sidelight.pro.monthly',
    expiresAtMs: TEST_NOW_MS + dayCount * DAY_MS,
    checkedAtMs: TEST_NOW_MS,
  });
  await renderApp(runtime);
  await openSettings();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a restore without a subscription says so', async () => {
  await renderApp(await createCachedRuntime());
  await openSettings();
  await pressButtons('Restore purchases');

  expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('a store page that does not open is reported with its address', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity'));
  await renderApp(await createCachedRuntime());
  await openSettings();
  await userEvent.press(await screen.findByRole('link', { name: 'Manage subscription' }));

  expect(
    await screen.findByText(/^Couldn’t open https:.*account\/subscriptions$/),
  ).toBeOnTheScreen();
});
