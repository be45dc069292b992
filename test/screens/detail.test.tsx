import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform, StatusBar } from 'react-native';

import type { Services } from '@/services/services';

import { createFakeCalendar } from '../fakes/fakeCalendar';
import { createFakeStreetImagery } from '../fakes/fakeStreetImagery';
import { createCachedRuntime, renderApp } from '../setup/renderApp';

const HIDDEN = { includeHiddenElements: true };

async function openParade(overrides: Partial<Services> = {}) {
  await renderApp(await createCachedRuntime(overrides));
  await userEvent.press(await screen.findByRole('button', { name: /^Score 96,/ }));
  await screen.findByText('Light on this street');
}

function createImagery(scenario: string) {
  return { streetImagery: createFakeStreetImagery(new URLSearchParams(scenario)) };
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
}

test('a screen reader moves the time in steps of 15 minutes', async () => {
  await openParade();
  await fireEvent(screen.getByRole('adjustable', { name: 'Time of day' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText(/^At 2:15 PM the sun is/)).toBeOnTheScreen();
});

test('the illustration stays until the street image has loaded', async () => {
  await openParade(createImagery('streetImage=drawn'));
  const image = await screen.findByTestId('hero-street', HIDDEN);
  expect(screen.getByRole('img', { name: 'Parade illustration' })).toBeOnTheScreen();

  await fireEvent(image, 'load', { nativeEvent: {} });

  expect(screen.getByRole('img', { name: /^Street view of 5th Ave/ })).toBeOnTheScreen();
});

test('Google imagery is neither cached nor cropped', async () => {
  await openParade(createImagery('streetImage=drawn'));

  expect((await screen.findByTestId('hero-street', HIDDEN)).props).toMatchObject({
    cachePolicy: 'none',
    contentFit: 'contain',
  });
});

test('scrolling past the image removes the light status bar style', async () => {
  const popStackEntry = jest.spyOn(StatusBar, 'popStackEntry');
  await openParade();
  await fireEvent.scroll(screen.getByTestId('detail-scroll'), {
    nativeEvent: { contentOffset: { y: 900 } },
  });

  expect(popStackEntry).toHaveBeenLastCalledWith(
    expect.objectContaining({ barStyle: expect.objectContaining({ value: 'light-content' }) }),
  );
});

test('a denied calendar permission is explained, with a link to Settings', async () => {
  await openParade({ calendar: createFakeCalendar(new URLSearchParams('calendar=denied')) });
  await pressButton('Add to calendar');

  expect(screen.getByText('Calendar access is off, so nothing was added.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

describe('open in maps', () => {
  const openUrl = jest.mocked(Linking.openURL);

  beforeEach(() => openUrl.mockReset().mockResolvedValue(undefined));

  test('opens the platform app at the coordinates', async () => {
    await openParade();
    await pressButton('Open in maps');

    const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?ll=40.' : 'geo:0,0?q=40.';
    expect(openUrl.mock.calls).toEqual([[expect.stringContaining(prefix)]]);
  });

  test('falls back to the browser without a maps app', async () => {
    openUrl.mockRejectedValueOnce(new Error('No handler'));
    await openParade();
    await pressButton('Open in maps');

    expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining('google.com/maps/search'));
  });

  test('reports that nothing can open the link', async () => {
    openUrl.mockRejectedValue(new Error('No handler'));
    await openParade();
    await pressButton('Open in maps');

    expect(screen.getByText(/^Couldn’t open a maps app/)).toBeOnTheScreen();
  });
});
