import type { Assignment } from '@/lib/permits/assignment';
import type { Borough } from '@/lib/permits/borough';
import type { Category } from '@/lib/permits/category';
import { BAND_MIN_SCORES } from '@/lib/scoring/impactBand';

export const IMPACT_FILTERS = ['all', '50+', '70+', '85+'] as const;

export type ImpactFilter = (typeof IMPACT_FILTERS)[number];

/** An empty list of categories or boroughs matches all of them. */
export type FilterSet = { impact: ImpactFilter; categories: Category[]; boroughs: Borough[] };

export const NO_FILTERS: FilterSet = { impact: 'all', categories: [], boroughs: [] };

const IMPACT_MIN_SCORES: Record<ImpactFilter, number> = {
  all: 0,
  '50+': BAND_MIN_SCORES.medium,
  '70+': BAND_MIN_SCORES.high,
  '85+': BAND_MIN_SCORES.top,
};

export function hasActiveFilter({ impact, categories, boroughs }: FilterSet): boolean {
  return impact !== 'all' || categories.length > 0 || boroughs.length > 0;
}

export function filterAssignments(assignments: Assignment[], filters: FilterSet): Assignment[] {
  const { impact, categories, boroughs } = filters;
  return assignments.filter(
    ({ score, category, borough }) =>
      score >= IMPACT_MIN_SCORES[impact] &&
      (categories.length === 0 || categories.includes(category)) &&
      (boroughs.length === 0 || boroughs.includes(borough)),
  );
}
