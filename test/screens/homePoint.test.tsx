import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { AddressCandidate } from '@/lib/geo/geocode';
import type { Services } from '@/services/services';
import { createObservable } from '@/utils/observable';

import { buildPortalRow } from '../fakes/buildPortalRow';
import { buildGeocodeResult, createFakeGeocoder } from '../fakes/fakeGeocoder';
import { createFakeLocation, FAKE_POSITION } from '../fakes/fakeLocation';
import { createCachedRuntime, renderApp } from '../setup/renderApp';

/** Launches with one parade, 3.0 km north of `FAKE_POSITION`. */
async function launchApp(scenario = '', overrides: Partial<Services> = {}) {
  const runtime = await createCachedRuntime({
    permitFetcher: { fetchRows: async () => [buildPortalRow({ event_location: 'Plaza' })] },
    geocoder: createFakeGeocoder({
      Plaza: buildGeocodeResult({ ...FAKE_POSITION, lat: FAKE_POSITION.lat + 0.027 }),
    }),
    location: createFakeLocation(new URLSearchParams(scenario)),
    ...overrides,
  });
  await runtime.tasks.geocodeAssignments();
  await renderApp(runtime);
  return { ...runtime.services, readHomePoint: () => runtime.storage.settings.read().homePoint };
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openSheet(scenario = '', overrides: Partial<Services> = {}) {
  const app = await launchApp(scenario, overrides);
  await pressButton('Set location');
  return app;
}

async function searchAddress(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Address'), text);
  await pressButton('Search address');
}

test('with the permission and no home point, distance is from the GPS fix', async () => {
  await launchApp('location=granted');

  expect(await screen.findByRole('button', { name: /3\.0 km/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set location' })).toBeNull();
});

test('the current location becomes the home point', async () => {
  const { readHomePoint } = await openSheet();
  await pressButton('Use current location');

  expect(readHomePoint()).toMatchObject({ ...FAKE_POSITION, source: 'gps' });
});

test('an approximate fix is refused as the home point', async () => {
  const { readHomePoint } = await openSheet('gps=approximate');
  await pressButton('Use current location');

  expect(screen.getByText('Your position is only approximate')).toBeOnTheScreen();
  expect(readHomePoint()).toBeNull();
});

test('the chosen candidate becomes the point that distances are measured from', async () => {
  const { readHomePoint } = await openSheet();
  await searchAddress(' 350 5th ave ');
  await pressButton(/Brooklyn 11215/);

  expect(readHomePoint()).toMatchObject({
    source: 'address',
    label: '350 5th Ave, Brooklyn 11215',
  });
  expect(screen.getByRole('button', { name: /7\.2 km/ })).toBeOnTheScreen();
});

test('typing sends nothing', async () => {
  const { geocoder } = await openSheet();
  const search = jest.spyOn(geocoder, 'searchAddress');
  await fireEvent.changeText(screen.getByLabelText('Address'), '350 5th Ave');

  expect(search).not.toHaveBeenCalled();
});

test('an unknown address says so and keeps the text', async () => {
  await openSheet();
  await searchAddress('1 Nowhere Lane');

  expect(screen.getByText('No such address in New York City')).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('1 Nowhere Lane');
});

test('a search while offline says so', async () => {
  await openSheet('', { connectivity: createObservable(() => false) });
  await searchAddress('11 Wall St');

  expect(screen.getByText(/Connect to search/)).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const { geocoder } = await openSheet();
  jest.spyOn(geocoder, 'searchAddress').mockRejectedValueOnce(new Error('status 503'));
  await searchAddress('11 Wall St');
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /11 Wall St, Manhattan/ })).toBeOnTheScreen();
});

test('a late answer for an earlier text is ignored', async () => {
  const { geocoder } = await openSheet();
  const lateAnswer = Promise.withResolvers<AddressCandidate[]>();
  jest.spyOn(geocoder, 'searchAddress').mockReturnValueOnce(lateAnswer.promise);
  await searchAddress('1 Nowhere Lane');
  await searchAddress('11 Wall St');
  await act(() => lateAnswer.resolve([]));

  expect(screen.getByRole('button', { name: /11 Wall St, Manhattan/ })).toBeOnTheScreen();
});

test('a late GPS fix does not replace a chosen address', async () => {
  const { location, readHomePoint } = await openSheet();
  const lateFix = Promise.withResolvers<Coordinates>();
  jest.spyOn(location, 'getPosition').mockReturnValue(lateFix.promise);
  await pressButton('Use current location');
  await searchAddress('11 Wall St');
  await pressButton(/11 Wall St, Manhattan/);
  await act(() => lateFix.resolve(FAKE_POSITION));

  expect(readHomePoint()?.source).toBe('address');
});

test('a denied permission leads to the system settings', async () => {
  const { location } = await openSheet('location=denied');
  const openSettings = jest.spyOn(location, 'openSettings');
  await pressButton('Use current location');
  await pressButton('Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a GPS timeout says so and sets nothing', async () => {
  const { readHomePoint } = await openSheet('gps=timeout');
  await pressButton('Use current location');

  expect(screen.getByText('Couldn’t find your position')).toBeOnTheScreen();
  expect(readHomePoint()).toBeNull();
});
