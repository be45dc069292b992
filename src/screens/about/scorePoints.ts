import type { ScoreParts } from '@/lib/permits/assignment';
import { CATEGORIES, type Category } from '@/lib/permits/category';
import type { Permit } from '@/lib/permits/permit';
import { computeScoreParts } from '@/lib/scoring/score';
import { DAY_MS } from '@/lib/time/duration';

const EMPTY_TEXT = { text: '', key: '' };

/** The score parts of a rare, day-long permit, so that the page states what the scorer does. */
function computeMaxParts(category: Category, closureKey: string): ScoreParts {
  const permit: Permit = {
    sourceId: '',
    name: EMPTY_TEXT,
    eventType: EMPTY_TEXT,
    agency: EMPTY_TEXT,
    location: EMPTY_TEXT,
    closureType: { text: closureKey, key: closureKey },
    borough: 'Manhattan',
    facilityIds: [],
    startDate: '1970-01-01',
    startMs: 0,
    endMs: DAY_MS,
  };
  return computeScoreParts(permit, category, true);
}

const { closure, duration, rarity } = computeMaxParts('other', 'full street closure');

export const CATEGORY_POINTS = CATEGORIES.map((category) => ({
  category,
  points: computeMaxParts(category, '').base,
})).sort((first, second) => second.points - first.points);

export const BONUS_POINTS = {
  fullClosure: closure,
  partialClosure: computeMaxParts('other', 'partial sidewalk closure').closure,
  maxDuration: duration,
  rarity,
};
