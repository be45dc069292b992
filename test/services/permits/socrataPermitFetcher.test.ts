import {
  createSocrataPermitFetcher,
  PAGE_ROW_COUNT,
} from '@/services/permits/socrataPermitFetcher';

import { installFakePortal, PORTAL_FAULTS } from '../../fakes/fakePortal';

const buildRows = (rowCount) => Array.from({ length: rowCount }, (_, index) => index);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs every timeout and retry delay. */
async function fetchWeek(options = {}) {
  const fetcher = createSocrataPermitFetcher({ baseUrl: 'https://portal.test/', ...options });
  const rows = fetcher.fetchRows('2027-06-13');
  await Promise.allSettled([rows, jest.runAllTimersAsync()]);
  return rows;
}

test('requests the week and earlier starts in progress, in a total order', async () => {
  const requests = installFakePortal([]);
  await fetchWeek();
  const [{ url }] = requests;
  expect(url.origin + url.pathname).toBe('https://portal.test/resource/tvpp-9vvx.json');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    $where:
      "start_date_time < '2027-06-20T00:00:00' AND (start_date_time >= '2027-06-13T00:00:00' OR end_date_time > '2027-06-13T00:00:00')",
    $order: 'start_date_time, :id',
    $limit: String(PAGE_ROW_COUNT),
    $offset: '0',
  });
});

test.each([
  ['secret', { 'X-App-Token': 'secret' }],
  ['', {}],
  [undefined, {}],
])('the app token %p gives the headers %p', async (appToken, expectedHeaders) => {
  const requests = installFakePortal([]);
  await fetchWeek({ appToken });
  expect(requests[0].headers).toEqual(expectedHeaders);
});

test.each([1, PAGE_ROW_COUNT, PAGE_ROW_COUNT * 2 + 1])(
  'pages through %i rows',
  async (rowCount) => {
    installFakePortal(buildRows(rowCount));
    expect(await fetchWeek()).toEqual(buildRows(rowCount));
  },
);

test.each(['status 202', 'status 429', 'status 503'])('retries after %s', async (faultName) => {
  installFakePortal([1], (requestIndex) =>
    requestIndex < 2 ? PORTAL_FAULTS[faultName] : undefined,
  );
  expect(await fetchWeek()).toEqual([1]);
});

test('does not retry a refused token', async () => {
  const requests = installFakePortal([1], () => PORTAL_FAULTS['status 403']);
  await expect(fetchWeek()).rejects.toThrow('status 403');
  expect(requests).toHaveLength(1);
});

test('rejects when a later page fails', async () => {
  installFakePortal(buildRows(PAGE_ROW_COUNT + 1), (requestIndex) =>
    requestIndex > 0 ? PORTAL_FAULTS['status 503'] : undefined,
  );
  await expect(fetchWeek()).rejects.toThrow('status 503');
});

test('aborts a request after 15 seconds', async () => {
  installFakePortal([], () => PORTAL_FAULTS.timeout);
  const startMs = Date.now();
  await expect(fetchWeek()).rejects.toThrow('Aborted');
  expect(Date.now() - startMs).toBe(15_000);
});

test('stops paging when every page is full', async () => {
  installFakePortal([], () => ({ status: 200, body: JSON.stringify(buildRows(PAGE_ROW_COUNT)) }));
  await expect(fetchWeek()).rejects.toThrow('200000 rows or more');
});
