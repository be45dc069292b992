import type { Assignment } from '@/lib/permits/assignment';
export function KitSuggestions(_props: { assignment: Assignment }): null {
  return null;
}
