import type { Category } from '@/lib/permits/category';
/** Fills its parent. */
export function CategoryIllustration(_props: { category: Category }): null {
  return null;
}
