import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { LayoutAnimation } from 'react-native';

import { createGoogleMaps } from '@/components/map/googleMaps';
import { MARKER_TRACKING_MS } from '@/components/map/GoogleMarker';
import { MARKER_SIZE } from '@/components/map/MarkerFrame';
import { CITY_BOUNDS } from '@/lib/geo/bounds';
import { buildDayMapContent, listPinAssignments } from '@/lib/geo/mapPins';
import type { DayMapProps } from '@/services/maps/maps';

import { buildAssignment } from '../fakes/buildAssignment';
import { buildGeocodeResult } from '../fakes/fakeGeocoder';

// The clustering library runs unmocked, on top of views that stand in for the native map.
const mockAnimateToRegion = jest.fn();
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return createElement('MapView', { testID: 'map', ...props });
    },
    Marker: (props: object) => createElement('Marker', { testID: 'marker', ...props }),
    Polyline: (props: object) => createElement('Polyline', { testID: 'polyline', ...props }),
  };
});

const { DayMap, RouteMap } = createGoogleMaps({ apiKey: 'key', headers: {} });

type Event = [name: string, score: number, lat: number];

const PARADE: Event = ['Parade', 96, 40.85];
const FAIR: Event = ['Fair', 80, 40.7];
const MARKET: Event = ['Market', 45, 40.701];

function buildProps(events: Event[]): DayMapProps {
  const { pins, routes } = buildDayMapContent(
    events.map(([name, score, lat]) =>
      buildAssignment({ sourceId: name, name, score, locationText: `${lat}` }),
    ),
    ({ locationText }) => ({
      status: 'ok',
      result: buildGeocodeResult({ lat: Number(locationText), lon: -73.95 }),
    }),
  );
  const insets = { top: 170, bottom: 140 };
  return {
    pins,
    routes,
    insets,
    homePoint: null,
    position: null,
    bounds: CITY_BOUNDS,
    onPinsPress: jest.fn(),
  };
}

async function makeMapReady() {
  await fireEvent(screen.getByTestId('map'), 'layout');
  await fireEvent(screen.getByTestId('map'), 'mapReady');
}

async function renderDayMap(events: Event[]) {
  const props = buildProps(events);
  await render(<DayMap {...props} />);
  await makeMapReady();
  return props;
}

async function zoomTo(latitude: number, delta: number) {
  const region = { latitude, longitude: -73.95, latitudeDelta: delta, longitudeDelta: delta };
  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
}

/** The text of each marker: a score, a score with "+N", or a cluster's count. */
function listMarkerTexts() {
  return screen
    .queryAllByTestId('marker')
    .map((marker) =>
      within(marker)
        .queryAllByText(/./)
        .flatMap((text) => text.children)
        .join(''),
    )
    .sort();
}

function listPressedNames({ onPinsPress }: DayMapProps) {
  return listPinAssignments(jest.mocked(onPinsPress).mock.lastCall![0]).map(({ name }) => name);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
});

afterEach(() => jest.useRealTimers());

test('a build without a key has no map', () => {
  expect(createGoogleMaps(null).isAvailable).toBe(false);
});

test('the route map draws the route and the pin on Google’s map', async () => {
  const result = buildGeocodeResult({
    paths: [
      [
        [-73.98, 40.75],
        [-73.96, 40.77],
      ],
    ],
  });
  await render(<RouteMap result={result} score={93} />);
  const options = { includeHiddenElements: true };

  expect(screen.getByTestId('map', options)).toHaveProp('provider', 'google');
  expect(screen.getByTestId('polyline', options)).toHaveProp('coordinates', [
    { latitude: 40.75, longitude: -73.98 },
    { latitude: 40.77, longitude: -73.96 },
  ]);
  expect(screen.getByText('93', options)).toBeOnTheScreen();
});

test('near pins cluster when zoomed out and separate when zoomed in', async () => {
  await renderDayMap([PARADE, FAIR, MARKET]);
  expect(listMarkerTexts()).toEqual(['2', '96']);

  await zoomTo(40.7, 0.004);
  expect(listMarkerTexts()).toEqual(['45', '80']);
});

test('a cluster with a top-tier assignment shows its score, at its point', async () => {
  await renderDayMap([['Parade', 96, 40.705], FAIR, MARKET]);

  expect(listMarkerTexts()).toEqual(['96+2']);
  expect(screen.getByTestId('marker')).toHaveProp('coordinate', {
    latitude: 40.705,
    longitude: -73.95,
  });
});

test('the camera waits for the map, then moves once for each new bounds', async () => {
  const props = buildProps([PARADE]);
  await render(<DayMap {...props} />);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  await makeMapReady();
  await screen.rerender(<DayMap {...buildProps([PARADE, FAIR])} />);
  await screen.rerender(<DayMap {...props} bounds={{ ...CITY_BOUNDS, lat: 40.8 }} />);
  expect(mockAnimateToRegion.mock.calls.map(([region]) => region.latitude)).toEqual([
    CITY_BOUNDS.lat,
    40.8,
  ]);
});

describe('markers at identical coordinates', () => {
  const events: Event[] = [
    PARADE,
    FAIR,
    ['Concert', 70, 40.7],
    ['Vigil', 60, 40.6],
    ['Race', 50, 40.6],
    MARKET,
  ];

  test('open their own assignments at the closest zoom, after a cluster press', async () => {
    const props = await renderDayMap(events);
    await fireEvent.press(screen.getByLabelText(/in this area/));
    await zoomTo(40.6, 0.0002);
    await fireEvent.press(screen.getByLabelText(/at one spot/));

    expect(listMarkerTexts()).toEqual(['60+1']);
    expect(listPressedNames(props)).toEqual(['Vigil', 'Race']);
  });

  test('count in their own cluster and no other', async () => {
    const props = await renderDayMap(events);
    await fireEvent.press(screen.getByLabelText(/3 assignments in this area/));

    expect(listPressedNames(props)).toEqual(['Fair', 'Concert', 'Market']);
  });
});

describe('markers are not missing or clipped', () => {
  test('they mount once the map is ready, without a camera move', async () => {
    await render(<DayMap {...buildProps([PARADE, FAIR])} />);
    expect(listMarkerTexts()).toEqual([]);

    await makeMapReady();
    expect(listMarkerTexts()).toEqual(['80', '96']);
  });

  test('pins that arrive later appear without a camera move', async () => {
    await renderDayMap([]);
    await screen.rerender(<DayMap {...buildProps([PARADE, FAIR, MARKET])} />);

    expect(listMarkerTexts()).toEqual(['2', '96']);
  });

  test('each is redrawn until its content has been laid out, and no longer', async () => {
    await renderDayMap([PARADE, FAIR, MARKET]);
    const listTracking = () =>
      screen.getAllByTestId('marker').map(({ props }) => props.tracksViewChanges);
    expect(listTracking()).toEqual([true, true]);

    await act(() => jest.advanceTimersByTime(MARKER_TRACKING_MS));
    expect(listTracking()).toEqual([false, false]);
  });

  test('each has one child of a fixed size that Android cannot flatten', async () => {
    await renderDayMap([PARADE, FAIR, MARKET]);

    for (const marker of screen.getAllByTestId('marker')) {
      const frame = within(marker).getByTestId('marker-frame');
      expect(marker.children).toHaveLength(1);
      expect(frame).toHaveProp('collapsable', false);
      expect(frame).toHaveStyle({ width: MARKER_SIZE, height: MARKER_SIZE });
    }
  });
});

describe('no stale marker remains', () => {
  test('after the pins are replaced by fewer', async () => {
    await renderDayMap([PARADE, FAIR, MARKET]);
    await screen.rerender(<DayMap {...buildProps([['Vigil', 60, 40.6]])} />);

    expect(listMarkerTexts()).toEqual(['60']);
  });

  test('a pin or cluster whose content changes is a new marker, drawn afresh', async () => {
    await renderDayMap([PARADE, FAIR, MARKET]);
    await act(() => jest.advanceTimersByTime(MARKER_TRACKING_MS));
    await screen.rerender(
      <DayMap {...buildProps([['Rally', 88, 40.85], FAIR, ['Concert', 70, 40.7], MARKET])} />,
    );

    expect(listMarkerTexts()).toEqual(['3', '88']);
    expect(screen.getAllByTestId('marker').map(({ props }) => props.tracksViewChanges)).toEqual([
      true,
      true,
    ]);
  });

  test('a zoom starts no layout animation, which would empty a marker before removing it', async () => {
    const configureNext = jest.spyOn(LayoutAnimation, 'configureNext');
    await renderDayMap([PARADE, FAIR, MARKET]);
    await zoomTo(40.7, 0.004);

    expect(configureNext).not.toHaveBeenCalled();
  });
});
