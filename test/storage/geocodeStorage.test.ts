import { createGeocodeStorage, GEOCODE_BUCKET_COUNT } from '@/storage/geocodeStorage';

import { buildGeocodeResult } from '../fakes/fakeGeocoder';
import { createMemoryStore } from '../fakes/memoryStore';

const location = { locationText: 'BROADWAY between "A" and B\\C', borough: 'Manhattan' } as const;
const result = buildGeocodeResult();

function buildAnswers(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    location: { ...location, locationText: `Park: Field ${index}` },
    result,
  }));
}

function createStoreWithResult() {
  const store = createMemoryStore();
  createGeocodeStorage(store).save([{ location, result }], 0);
  return store;
}

test('a result survives a relaunch', () => {
  expect(createGeocodeStorage(createStoreWithResult()).read(location)).toEqual({
    status: 'ok',
    result,
  });
});

test('the same text in another borough is another location', () => {
  const geocodes = createGeocodeStorage(createStoreWithResult());

  expect(geocodes.read({ ...location, borough: 'Queens' })).toEqual({ status: 'pending' });
});

test('a result keeps its identity while other results arrive', () => {
  const geocodes = createGeocodeStorage(createStoreWithResult());
  const geocode = geocodes.read(location);
  geocodes.save(buildAnswers(2_000), 0);

  expect(geocodes.read(location)).toBe(geocode);
});

test('a batch notifies subscribers once', () => {
  const geocodes = createGeocodeStorage(createMemoryStore());
  const listener = jest.fn();
  geocodes.revision.subscribe(listener);
  geocodes.save(buildAnswers(50), 0);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a corrupt bucket reads as pending', () => {
  const store = createStoreWithResult();
  store.getAllKeys().forEach((key) => store.set(key, '[{"locationId":'));

  expect(createGeocodeStorage(store).read(location)).toEqual({ status: 'pending' });
});

test('the number of keys does not grow with the number of results', () => {
  const store = createMemoryStore();
  createGeocodeStorage(store).save(buildAnswers(5_000), 0);

  expect(store.getAllKeys().length).toBeLessThanOrEqual(GEOCODE_BUCKET_COUNT);
});

test('the first read decodes under 1% of the stored results', () => {
  const store = createStoreWithResult();
  createGeocodeStorage(store).save(buildAnswers(5_000), 0);
  const getString = jest.spyOn(store, 'getString');
  createGeocodeStorage(store).read(location);

  expect(getString.mock.results.flatMap(({ value }) => JSON.parse(value)).length).toBeLessThan(50);
});
