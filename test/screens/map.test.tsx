import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Services } from '@/services/services';

import { buildPortalRow } from '../fakes/buildPortalRow';
import { buildGeocodeResult, createFakeGeocoder } from '../fakes/fakeGeocoder';
import { createFakeLocation, FAKE_POSITION } from '../fakes/fakeLocation';
import { fakeMaps } from '../fakes/fakeMaps';
import { createCachedRuntime, renderApp } from '../setup/renderApp';

const ROWS = [
  { event_name: 'Harbor Day Parade', event_location: 'Avenue' },
  { event_name: 'Lantern Parade', event_location: 'Plaza' },
  { event_name: 'Kite Parade', event_location: 'Plaza' },
  { event_name: 'Mystery Parade', event_location: 'Nowhere' },
  { event_name: 'Soccer', event_location: 'Field', event_type: 'Sport - Youth' },
  { event_name: 'Monday Parade', event_location: 'Boardwalk', date: '2027-06-14' },
].map((fields, index) => buildPortalRow({ ...fields, event_id: `${index + 1}` }));

async function openMap(overrides: Partial<Services> = {}) {
  const runtime = await createCachedRuntime({
    permitFetcher: { fetchRows: async () => ROWS },
    geocoder: createFakeGeocoder({ Nowhere: null, Boardwalk: buildGeocodeResult({ lat: 40.57 }) }),
    ...overrides,
  });
  await runtime.tasks.geocodeAssignments().catch(() => {});
  await renderApp(runtime);
  await userEvent.press(await screen.findByRole('tab', { name: 'Map' }));
  return runtime;
}

function getBounds() {
  return screen.getByTestId('day-map').props.bounds;
}

test('the map has a pin for each point of the day, and none for routine permits', async () => {
  await openMap();

  expect(screen.getAllByTestId('map-pin').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Harbor Day Parade, score 93, Top tier',
    'Score 93, +1 more at one spot, led by Lantern Parade, Top tier',
  ]);
});

test('a pin opens Detail', async () => {
  await openMap();
  await userEvent.press(screen.getByLabelText('Harbor Day Parade, score 93, Top tier'));

  expect(await screen.findByRole('heading', { name: 'Harbor Day Parade' })).toBeOnTheScreen();
});

test('a pin of several assignments lists them', async () => {
  await openMap();
  await userEvent.press(screen.getByLabelText(/at one spot/));

  expect(screen.getAllByRole('button', { name: /^Score \d+, (Lantern|Kite) Parade/ })).toHaveLength(
    2,
  );
});

test('unmapped assignments are counted and listed', async () => {
  await openMap();
  await userEvent.press(screen.getByRole('button', { name: '1 not mapped' }));

  expect(screen.getByRole('button', { name: /^Score \d+, Mystery Parade/ })).toBeOnTheScreen();
});

test('another day moves the camera to its pins', async () => {
  await openMap();
  await userEvent.press(screen.getByRole('tab', { name: /Monday/ }));

  await waitFor(() => expect(getBounds()).toMatchObject({ lat: 40.57 }));
});

test('the locate button centres the map on the position, and a refresh leaves it there', async () => {
  const runtime = await openMap();
  await userEvent.press(screen.getByRole('button', { name: 'Show my location' }));
  await act(() => runtime.tasks.refreshPermits());

  expect(getBounds()).toMatchObject(FAKE_POSITION);
});

test('the locate button explains a denied permission', async () => {
  await openMap({ location: createFakeLocation(new URLSearchParams('location=denied')) });
  await userEvent.press(screen.getByRole('button', { name: 'Show my location' }));

  expect(screen.getByText('Location is off for Sidelight')).toBeOnTheScreen();
});

test('assignments that an unreachable server left pending get pins on retry', async () => {
  const geocoder = createFakeGeocoder();
  const geocodeLocations = jest
    .spyOn(geocoder, 'geocodeLocations')
    .mockRejectedValue(new Error('status 503'));
  await openMap({ geocoder });
  expect(screen.getByText('4 assignments not mapped yet')).toBeOnTheScreen();

  geocodeLocations.mockRestore();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findAllByTestId('map-pin')).toHaveLength(3);
});

test('a build without a Maps key mounts no map', async () => {
  await openMap({ maps: { ...fakeMaps, isAvailable: false } });

  expect(screen.getByText('This version has no map')).toBeOnTheScreen();
  expect(screen.queryByTestId('day-map')).toBeNull();
});
