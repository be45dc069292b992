import type { Geocode } from '@/lib/geo/geocode';
import { buildDayMapContent, canZoomSeparatePins, summarizePins } from '@/lib/geo/mapPins';

import { buildAssignment } from '../../fakes/buildAssignment';
import { buildGeocodeResult } from '../../fakes/fakeGeocoder';

const GEOCODES: Record<string, Geocode> = {
  plaza: { status: 'ok', result: buildGeocodeResult({ lat: 40.75, lon: -73.99 }) },
  nextDoor: { status: 'ok', result: buildGeocodeResult({ lat: 40.7503, lon: -73.99 }) },
  avenue: {
    status: 'ok',
    result: buildGeocodeResult({
      lat: 40.76,
      lon: -73.97,
      paths: [
        [
          [-73.98, 40.75],
          [-73.96, 40.77],
        ],
      ],
    }),
  },
  unknown: { status: 'failed', failedAtMs: 0 },
  unseen: { status: 'pending' },
};

/** One assignment for each text, scoring 90, 80, and so on. */
function buildContent(...locationTexts: string[]) {
  const assignments = locationTexts.map((locationText, index) =>
    buildAssignment({ sourceId: `${index}`, locationText, score: 90 - 10 * index }),
  );
  return buildDayMapContent(assignments, ({ locationText }) => GEOCODES[locationText]!);
}

test('assignments at one point share a pin with the highest score', () => {
  const { pins } = buildContent('plaza', 'avenue', 'plaza');

  expect(pins.map((pin) => [pin.topScore, pin.assignments.length])).toEqual([
    [90, 2],
    [80, 1],
  ]);
});

test('a traced path becomes a route with latitude and longitude in their own fields', () => {
  expect(buildContent('avenue').routes).toMatchObject([
    {
      score: 90,
      path: [
        { lat: 40.75, lon: -73.98 },
        { lat: 40.77, lon: -73.96 },
      ],
    },
  ]);
});

test('failed and pending locations get no pin and are counted apart', () => {
  expect(buildContent('unknown', 'unseen', 'unseen')).toMatchObject({
    pins: [],
    unmapped: [{ locationText: 'unknown' }],
    pendingCount: 2,
  });
});

test('zooming separates pins that are blocks apart, not pins 30 m apart', () => {
  expect(canZoomSeparatePins(buildContent('plaza', 'avenue').pins)).toBe(true);
  expect(canZoomSeparatePins(buildContent('plaza', 'nextDoor').pins)).toBe(false);
});

test('a cluster counts assignments, not pins, and names the highest-scoring one', () => {
  expect(summarizePins(buildContent('plaza', 'avenue', 'avenue').pins.reverse())).toEqual({
    topScore: 90,
    count: 3,
    scorePoint: { lat: 40.75, lon: -73.99 },
    spokenLabel: 'Score 90, +2 more in this area, led by Harbor Day Parade, Top tier',
  });
});
