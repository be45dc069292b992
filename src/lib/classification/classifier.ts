import type { Category } from '@/lib/permits/category';
import type { Permit } from '@/lib/permits/permit';

export type Classification = { category: Category; isRoutine: boolean };

const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['protest', /rally|demonstration|march for/],
  ['ceremony', /ceremony|procession|vigil|flag raising|religious/],
  ['parade', /parade$|^parade/],
  ['festival', /festival|fair/],
  ['filmShoot', /shoot/],
  ['concert', /concert|jazz|symphony|drum|showcase/],
  ['sport', /sport|race|5k|marathon|derby|chess|contest/],
  ['market', /market|sale/],
];
const ROUTINE_PATTERN = /^sport|birthday|class$|parking|closure/;

export function createClassifier(): (permit: Permit) => Classification {
  return ({ eventType, name }) => {
    const text = `${eventType.key} ${name.key}`;
    return {
      category: CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other',
      isRoutine: ROUTINE_PATTERN.test(text),
    };
  };
}
