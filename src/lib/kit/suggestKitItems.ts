import { countGoldenMinutes, type LightTimes } from '@/lib/light/lightTimes';
import type { Assignment } from '@/lib/permits/assignment';
import type { Category } from '@/lib/permits/category';

import type { KitItemId } from './kitItems';

const ITEMS_BY_CATEGORY: Record<Category, KitItemId[]> = {
  parade: ['telephoto-zoom', 'wide-prime'],
  protest: ['wide-prime', 'wrist-strap'],
  festival: ['wide-prime', 'sling-bag'],
  concert: ['telephoto-zoom', 'earplugs'],
  filmShoot: ['telephoto-zoom', 'compact-camera'],
  ceremony: ['compact-camera', 'fast-prime'],
  sport: ['telephoto-zoom', 'memory-cards'],
  market: ['compact-camera', 'wide-prime'],
  other: ['compact-camera', 'wrist-strap'],
};

/** A flash would disturb these, or would not reach the subject. */
const CATEGORIES_WITHOUT_FLASH: Category[] = ['ceremony', 'concert', 'filmShoot', 'sport'];

function selectItemForLight(assignment: Assignment, light: LightTimes): KitItemId {
  const { category, startMs, endMs } = assignment;
  const hasDarkness = startMs < light.sunriseMs || (endMs ?? startMs) > light.sunsetMs;
  if (hasDarkness && category === 'ceremony') return 'mini-tripod';
  if (hasDarkness) return CATEGORIES_WITHOUT_FLASH.includes(category) ? 'fast-prime' : 'flash';
  return countGoldenMinutes(assignment, light) > 0 ? 'fast-prime' : 'polarizer';
}

/** Two items for the assignment's category, and one for its light unless that repeats one. */
export function suggestKitItems(assignment: Assignment, light: LightTimes): KitItemId[] {
  return [
    ...new Set([...ITEMS_BY_CATEGORY[assignment.category], selectItemForLight(assignment, light)]),
  ];
}
