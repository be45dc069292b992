import { computeDistanceKm, formatDistance } from '@/lib/geo/distance';

test('a degree of latitude is 111.2 km', () => {
  expect(computeDistanceKm({ lat: 40, lon: -74 }, { lat: 41, lon: -74 })).toBeCloseTo(111.2, 1);
});

test('a degree of longitude in New York is 84.3 km', () => {
  expect(computeDistanceKm({ lat: 40.7, lon: -74 }, { lat: 40.7, lon: -73 })).toBeCloseTo(84.3, 1);
});

test.each([
  [null, '—'],
  [2.44, '2.4 km'],
  [9.96, '10 km'],
  [21.4, '21 km'],
])('%s km is shown as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
