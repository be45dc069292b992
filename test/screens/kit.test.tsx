import { screen, userEvent } from '@testing-library/react-native';

import { KIT_ITEMS } from '@/lib/kit/kitItems';

import { createCachedRuntime, renderApp } from '../setup/renderApp';

test('a card opens its full note', async () => {
  await renderApp(await createCachedRuntime());
  await userEvent.press(await screen.findByRole('tab', { name: 'Kit' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Polarizer, Light' }));

  expect(await screen.findByText(KIT_ITEMS.polarizer.tip)).toBeOnTheScreen();
});
