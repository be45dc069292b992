import { screen } from '@testing-library/react-native';

import { BONUS_POINTS, CATEGORY_POINTS } from '@/screens/about/scorePoints';

import { createCachedRuntime, renderApp } from '../setup/renderApp';
import { openSettings, pressButtons } from '../setup/userActions';

test('About credits the data and leads to the privacy policy', async () => {
  await renderApp(await createCachedRuntime());
  await openSettings();
  await pressButtons('About Sidelight');
  expect(await screen.findByText(/NYC Open Data. Sidelight is not affiliated/)).toBeOnTheScreen();

  await pressButtons('Privacy Policy');
  expect(await screen.findByRole('button', { name: 'Google Privacy Policy' })).toBeOnTheScreen();
});

test("the score guide has the scorer's points, highest category first", () => {
  expect(CATEGORY_POINTS.map(({ points }) => points)).toEqual([60, 55, 50, 45, 40, 35, 30, 20, 15]);
  expect(BONUS_POINTS).toEqual({ fullClosure: 15, partialClosure: 8, maxDuration: 10, rarity: 15 });
});
