import type { PlanEntry } from '@/lib/plan/planEntries';
import type { IsoDate } from '@/lib/time/isoDate';

export type PlanListItem = { key: string } & (
  | { type: 'heading'; date: IsoDate }
  | { type: 'entry'; entry: PlanEntry }
  | { type: 'empty' }
  | { type: 'pastToggle'; count: number }
);

function listDayItems(entries: PlanEntry[], dates: IsoDate[], keyPrefix: string): PlanListItem[] {
  return dates.flatMap((date): PlanListItem[] => [
    { type: 'heading', key: `${keyPrefix}:${date}`, date },
    ...entries
      .filter((entry) => entry.assignment.date === date)
      .map((entry) => ({ type: 'entry' as const, key: entry.item.id, entry })),
  ]);
}

function listDates(entries: PlanEntry[]): IsoDate[] {
  return [...new Set(entries.map((entry) => entry.assignment.date))];
}

/** The days to come, soonest first, and then the group of past days, latest first. */
export function buildPlanListItems(entries: PlanEntry[], isPastExpanded: boolean): PlanListItem[] {
  const upcoming = entries.filter((entry) => entry.status !== 'past');
  const past = entries.filter((entry) => entry.status === 'past');

  const items = listDayItems(upcoming, listDates(upcoming), 'upcoming');
  if (upcoming.length === 0) items.push({ type: 'empty', key: 'empty' });
  if (past.length > 0) items.push({ type: 'pastToggle', key: 'pastToggle', count: past.length });
  if (isPastExpanded) items.push(...listDayItems(past, listDates(past).reverse(), 'past'));
  return items;
}
