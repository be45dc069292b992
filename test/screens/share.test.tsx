import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { createFakeSharing } from '../fakes/fakeSharing';
import { createCachedRuntime, renderApp } from '../setup/renderApp';

async function openShare() {
  const sharing = createFakeSharing(new URLSearchParams());
  await renderApp(await createCachedRuntime({ sharing }));
  await userEvent.press(await screen.findByRole('button', { name: /^Score 96,/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Share card' }));
  await screen.findByRole('button', { name: 'Instagram' });
  await fireEvent(screen.getByTestId('card-preview'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 560 } },
  });
  return sharing;
}

test('the card is laid out at 1080 by 1920 screen pixels', async () => {
  await openShare();

  expect(screen.getByLabelText(/^Share card, /)).toHaveStyle({
    width: 1080 / PixelRatio.get(),
    height: 1920 / PixelRatio.get(),
  });
});

test('the caption appears on the card, at a size that the user’s setting does not change', async () => {
  await openShare();
  await fireEvent.changeText(screen.getByLabelText('Caption'), 'Meet at 74th St');

  expect(screen.getByText('Meet at 74th St')).toHaveProp('allowFontScaling', false);
});
