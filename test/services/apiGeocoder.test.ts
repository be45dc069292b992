import { createApiGeocoder } from '@/services/geocoder/apiGeocoder';

import { buildGeocodeResult } from '../fakes/fakeGeocoder';

type BatchBody = { queries: { text: string }[] };

const API_URL = 'https://api.test';

function buildQuery(locationText: string) {
  return { locationText, borough: 'Queens' as const, facilityIds: ['12'] };
}

/** A geocoder whose requests are recorded and answered by `respond`. */
function createGeocoder(
  respond: (body: BatchBody, request: Request) => Response | Promise<Response>,
) {
  const requests: { url: string; method: string; body: string }[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (input) => {
    const request = input as Request;
    const body = await request.text();
    requests.push({ url: request.url, method: request.method, body });
    return respond(JSON.parse(body), request);
  });
  return { geocoder: createApiGeocoder(API_URL), requests };
}

/** Finds each text but "Nowhere", and returns the text as the street name. */
function echoQueries({ queries }: BatchBody): Response {
  return Response.json({
    results: queries.map(({ text }) =>
      text === 'Nowhere'
        ? null
        : { ...buildGeocodeResult({ streetName: text }), precision: 'street' },
    ),
  });
}

afterEach(() => jest.mocked(fetch).mockRestore());

test('a batch sends only the text, borough and facility ids', async () => {
  const { geocoder, requests } = createGeocoder(echoQueries);
  const assignment = { ...buildQuery('A'), name: 'Parade' };
  await geocoder.geocodeLocations([assignment]);

  expect(requests).toEqual([
    {
      url: `${API_URL}/v1/geocode/batch`,
      method: 'POST',
      body: '{"queries":[{"text":"A","borough":"Queens","facilityIds":["12"]}]}',
    },
  ]);
});

test('results keep their order, with null for a location that was not found', async () => {
  const results = await createGeocoder(echoQueries).geocoder.geocodeLocations(
    ['Nowhere', 'A'].map(buildQuery),
  );

  expect(results).toEqual([null, buildGeocodeResult({ streetName: 'A' })]);
});

test('a text over 4,000 characters is not sent and does not fail the others', async () => {
  const { geocoder, requests } = createGeocoder(echoQueries);
  const results = await geocoder.geocodeLocations(['x'.repeat(4_001), 'A'].map(buildQuery));

  expect(results.map((result) => result?.streetName)).toEqual([undefined, 'A']);
  expect(JSON.parse(requests[0]!.body).queries).toHaveLength(1);
});

test.each([
  ['long texts', 200, '街'.repeat(3_990)],
  ['many texts', 1_100, 'Park'],
])('%s are split into requests of at most 1 MiB and 500 queries', async (_name, count, prefix) => {
  const { geocoder, requests } = createGeocoder(echoQueries);
  const texts = Array.from({ length: count }, (_, index) => prefix + index);
  const results = await geocoder.geocodeLocations(texts.map(buildQuery));

  expect(results.map((result) => result?.streetName)).toEqual(texts);
  for (const { body } of requests) {
    expect(Buffer.byteLength(body)).toBeLessThanOrEqual(2 ** 20);
    expect(JSON.parse(body).queries.length).toBeLessThanOrEqual(500);
  }
});

test.each([
  ['status 503', () => Response.json({ code: 'unavailable' }, { status: 503 })],
  ['a captive portal', () => new Response('<html>Sign in</html>')],
  ['too few results', () => Response.json({ results: [] })],
  ['a malformed result', () => Response.json({ results: [{ lat: 'north' }] })],
])('%s rejects instead of reporting not found', async (_name, respond) => {
  await expect(
    createGeocoder(respond).geocoder.geocodeLocations([buildQuery('A')]),
  ).rejects.toThrow();
});

test('a request that hangs is aborted by its timeout', async () => {
  const controller = new AbortController();
  const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  const { geocoder } = createGeocoder(
    (_body, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('aborted')));
        controller.abort();
      }),
  );

  await expect(geocoder.geocodeLocations([buildQuery('A')])).rejects.toThrow('aborted');
  expect(timeout).toHaveBeenCalledWith(15_000);
});

test('an address travels in a POST body, never in the URL', async () => {
  const candidate = { label: '350 5th Ave, Manhattan', lat: 40.7484, lon: -73.9857 };
  const { geocoder, requests } = createGeocoder(() =>
    Response.json({ candidates: [{ ...candidate, borough: 'Manhattan' }] }),
  );

  expect(await geocoder.searchAddress('350 5th Ave #4')).toEqual([candidate]);
  expect(requests).toEqual([
    { url: `${API_URL}/v1/geocode/address`, method: 'POST', body: '{"text":"350 5th Ave #4"}' },
  ]);
});
