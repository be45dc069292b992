import { buildMapsUrls } from '@/lib/external/mapsUrls';

import { buildAssignment } from '../../fakes/buildAssignment';

const POINT = { lat: 40.7484, lon: -73.9857 };
const RESERVED_TEXT = 'R&B #1 (100%) "Live"?\n+ q=x 🎺';

test('a mapped assignment links to a labelled pin', () => {
  expect(buildMapsUrls(buildAssignment(), POINT)).toEqual({
    apple: 'https://maps.apple.com/?ll=40.7484,-73.9857&q=Harbor%20Day%20Parade',
    android: 'geo:0,0?q=40.7484,-73.9857(Harbor%20Day%20Parade)',
    web: 'https://www.google.com/maps/search/?api=1&query=40.7484%2C-73.9857',
  });
});

test('an unmapped stretch links to a search for its first intersection', () => {
  const { apple } = buildMapsUrls(buildAssignment(), null);

  expect(new URL(apple).searchParams.get('q')).toBe('5th Ave & E 44th St, Manhattan, NY');
});

test('reserved characters in a name stay in the label', () => {
  const { apple, android } = buildMapsUrls(buildAssignment({ name: RESERVED_TEXT }), POINT);
  const [, androidLabel = ''] = /^geo:0,0\?q=[-\d.,]+\(([^()&#]*)\)$/.exec(android) ?? [];

  expect(new URL(apple).searchParams.get('q')).toBe(RESERVED_TEXT);
  expect(decodeURIComponent(androidLabel)).toBe(RESERVED_TEXT);
});

test.each([
  ['apple', 'q'],
  ['android', 'q'],
  ['web', 'query'],
] as const)('reserved characters in a location stay in the %s query', (target, parameter) => {
  const urls = buildMapsUrls(buildAssignment({ locationText: RESERVED_TEXT }), null);

  expect(new URL(urls[target]).searchParams.get(parameter)).toBe(`${RESERVED_TEXT}, Manhattan, NY`);
});

test('a long location is cut between code points, within the URL limit', () => {
  const { web } = buildMapsUrls(buildAssignment({ locationText: `a${'🎺'.repeat(999)}` }), null);

  expect(web.length).toBeLessThanOrEqual(2048);
});
