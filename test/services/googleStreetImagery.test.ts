import { decode } from '@mapbox/polyline';

import { createGoogleStreetImagery } from '@/services/imagery/googleStreetImagery';

import { buildGeocodeResult } from '../fakes/fakeGeocoder';

const HEADERS = { 'X-Ios-Bundle-Identifier': 'nyc.sidelight.app' };
const PATH: [number, number][] = [
  [-73.9799, 40.7547],
  [-73.9637, 40.7768],
];
const RESULT = buildGeocodeResult({ lat: 40.765, lon: -73.972, paths: [PATH], bearingDeg: 29 });
const SEARCH = { location: '40.765,-73.972', radius: '50', source: 'outdoor', key: 'a&b' };

const imagery = createGoogleStreetImagery({ apiKey: 'a&b', headers: HEADERS });
const fetchMock = jest.fn();

function mockMetadata(status: string) {
  fetchMock.mockResolvedValue({ json: async () => ({ status }) });
}

function parseUrl(url: string) {
  const { pathname, searchParams } = new URL(url);
  return { pathname, ...Object.fromEntries(searchParams) };
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset();
});

test('the metadata request asks for outdoor imagery, with the app headers and a timeout', async () => {
  mockMetadata('OK');
  await imagery.findStreetImage(RESULT);

  const [url, options] = fetchMock.mock.calls[0];
  expect(parseUrl(url)).toEqual({ pathname: '/maps/api/streetview/metadata', ...SEARCH });
  expect(options).toEqual({ headers: HEADERS, signal: expect.any(AbortSignal) });
});

test('the image repeats the search, looks along the street and asks for error codes', async () => {
  mockMetadata('OK');
  const image = await imagery.findStreetImage(RESULT);

  expect(image?.headers).toEqual(HEADERS);
  expect(parseUrl(image!.uri)).toEqual({
    pathname: '/maps/api/streetview',
    ...SEARCH,
    size: '640x440',
    heading: '29',
    return_error_code: 'true',
  });
});

test.each(['ZERO_RESULTS', 'NOT_FOUND'])('the status %s means no image', async (status) => {
  mockMetadata(status);

  expect(await imagery.findStreetImage(RESULT)).toBeNull();
});

test.each(['REQUEST_DENIED', 'OVER_QUERY_LIMIT'])('the status %s rejects', async (status) => {
  mockMetadata(status);

  await expect(imagery.findStreetImage(RESULT)).rejects.toThrow(status);
});

test('the static map draws the route in latitude, longitude order', () => {
  const path = new URL(imagery.getStaticMap(RESULT)!.uri).searchParams.get('path')!;

  expect(decode(path.split('enc:')[1]!)).toEqual(PATH.map(([lon, lat]) => [lat, lon]));
});

test('the static map of a point has a marker and a fixed zoom', () => {
  expect(parseUrl(imagery.getStaticMap({ ...RESULT, paths: [] })!.uri)).toMatchObject({
    markers: 'color:0x0060DF|40.765,-73.972',
    zoom: '16',
  });
});

test('a route of 1,000 paths stays within the URL limit', () => {
  const { uri } = imagery.getStaticMap({ ...RESULT, paths: Array(1000).fill(PATH) })!;

  expect(uri.length).toBeLessThanOrEqual(16_384);
});

test('without a key there is no image and no request', async () => {
  const keylessImagery = createGoogleStreetImagery(null);

  expect(await keylessImagery.findStreetImage(RESULT)).toBeNull();
  expect(keylessImagery.getStaticMap(RESULT)).toBeNull();
  expect(fetchMock).not.toHaveBeenCalled();
});
