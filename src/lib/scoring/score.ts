import type { EventTimes, ScoreParts } from '@/lib/permits/assignment';
import type { Category } from '@/lib/permits/category';
import type { Permit } from '@/lib/permits/permit';
import { HOUR_MS } from '@/lib/time/duration';

import { MAX_SCORE } from './impactBand';

export const BASE_POINTS: Record<Category, number> = {
  parade: 60,
  protest: 55,
  festival: 50,
  ceremony: 45,
  concert: 40,
  filmShoot: 35,
  sport: 30,
  market: 20,
  other: 15,
};
const FULL_CLOSURE_KEYS = ['full street closure', 'sidewalk and street closure'];
export const FULL_CLOSURE_POINTS = 15;
export const PARTIAL_CLOSURE_POINTS = 8;
export const MAX_DURATION_POINTS = 10;
export const RARITY_POINTS = 15;

function getClosurePoints({ closureType }: Permit): number {
  if (closureType === null) return 0;
  return FULL_CLOSURE_KEYS.includes(closureType.key) ? FULL_CLOSURE_POINTS : PARTIAL_CLOSURE_POINTS;
}

function getDurationPoints({ startMs, endMs }: EventTimes): number {
  if (endMs === null) return 0;
  return Math.min(MAX_DURATION_POINTS, Math.ceil((endMs - startMs) / HOUR_MS));
}

export function computeScoreParts(permit: Permit, category: Category, isRare: boolean): ScoreParts {
  return {
    base: BASE_POINTS[category],
    closure: getClosurePoints(permit),
    duration: getDurationPoints(permit),
    rarity: isRare ? RARITY_POINTS : 0,
  };
}

export function sumScoreParts({ base, closure, duration, rarity }: ScoreParts): number {
  return Math.min(MAX_SCORE, base + closure + duration + rarity);
}
