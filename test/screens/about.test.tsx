import { screen } from '@testing-library/react-native';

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

test("the score guide has the scorer's points", async () => {
  await renderApp(await createCachedRuntime());
  await openSettings();
  await pressButtons('About Sidelight');

  expect((await screen.findByText('Parade')).parent).toHaveTextContent(/60Parade/);
  expect(screen.getByText('Partial closure').parent).toHaveTextContent(/\+8$/);
});
