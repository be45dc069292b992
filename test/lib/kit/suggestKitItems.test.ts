import { suggestKitItems } from '@/lib/kit/suggestKitItems';
import { computeLightTimes } from '@/lib/light/lightTimes';
import { getEpochMs } from '@/lib/time/newYorkTime';

import { buildAssignment } from '../../fakes/buildAssignment';

const DATE = '2027-06-13';

test.each([
  ['parade', 12, 15, ['telephoto-zoom', 'wide-prime', 'polarizer']],
  ['festival', 16, 20, ['wide-prime', 'sling-bag', 'fast-prime']],
  ['festival', 18, 23, ['wide-prime', 'sling-bag', 'flash']],
  ['concert', 19, 22, ['telephoto-zoom', 'earplugs', 'fast-prime']],
  ['ceremony', 20, 22, ['compact-camera', 'fast-prime', 'mini-tripod']],
  ['ceremony', 18, 20, ['compact-camera', 'fast-prime']],
] as const)('a %s from %i to %i h suggests %j', (category, startHour, endHour, expected) => {
  const assignment = buildAssignment({
    category,
    startMs: getEpochMs(DATE, startHour * 60),
    endMs: getEpochMs(DATE, endHour * 60),
  });

  expect(suggestKitItems(assignment, computeLightTimes(DATE))).toEqual(expected);
});
