import { CITY_BOUNDS, computeBounds } from '@/lib/geo/bounds';

test('bounds are centred on the outermost points, with a margin', () => {
  const points = [
    { lat: 40, lon: -74 },
    { lat: 40.25, lon: -73.5 },
    { lat: 41, lon: -72 },
  ];

  expect(computeBounds(points, 0.01)).toEqual({ lat: 40.5, lon: -73, latSpan: 1.25, lonSpan: 2.5 });
});

test('one point gets the minimum span', () => {
  expect(computeBounds([{ lat: 40, lon: -74 }], 0.01)).toMatchObject({
    latSpan: 0.01,
    lonSpan: 0.01,
  });
});

test('no points give the whole city', () => {
  expect(computeBounds([], 0.01)).toBe(CITY_BOUNDS);
});
