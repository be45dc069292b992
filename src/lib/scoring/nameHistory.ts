import type { Permit } from '@/lib/permits/permit';
import { DAY_MS } from '@/lib/time/duration';
import type { IsoDate } from '@/lib/time/isoDate';
import { memoize } from '@/utils/memoize';

/** Days since 1970-01-01. */
type DayNumber = number;

/**
 * The first and last start of a name, with no gap between starts longer than the rarity window.
 * Every start in a run except the first therefore has an earlier one within the window.
 */
type Run = [nameKey: string, firstDay: DayNumber, lastDay: DayNumber];

type Start = [nameKey: string, day: DayNumber];

export type NameHistory = {
  pastRuns: Run[];
  /** Starts that were still ahead at the last refresh, so the city may yet withdraw them. */
  upcomingStarts: Start[];
};

export type RarityIndex = {
  isRare: (permit: Permit) => boolean;
  /** The history to store for the next refresh. */
  nextHistory: NameHistory;
};

export const EMPTY_NAME_HISTORY: NameHistory = { pastRuns: [], upcomingStarts: [] };

export const RARITY_WINDOW_DAYS = 300;

function addStart(runByName: Map<string, Run>, [nameKey, day]: Start): void {
  const [, firstDay, lastDay] = runByName.get(nameKey) ?? [nameKey, day, day];
  if (day > lastDay + RARITY_WINDOW_DAYS) {
    runByName.set(nameKey, [nameKey, day, day]);
  } else if (day >= firstDay - RARITY_WINDOW_DAYS) {
    runByName.set(nameKey, [nameKey, Math.min(firstDay, day), Math.max(lastDay, day)]);
  }
}

/** The distinct starts of `permits`, earliest first. */
function listStarts(permits: Permit[], getDay: (date: IsoDate) => DayNumber): Start[] {
  const nameKeysByDate = new Map<IsoDate, Set<string>>();
  for (const { startDate, name } of permits) {
    nameKeysByDate.set(startDate, (nameKeysByDate.get(startDate) ?? new Set()).add(name.key));
  }
  return [...nameKeysByDate]
    .sort(([firstDate], [secondDate]) => getDay(firstDate) - getDay(secondDate))
    .flatMap(([date, nameKeys]) => [...nameKeys].map((key): Start => [key, getDay(date)]));
}

export function buildRarityIndex(
  history: NameHistory,
  permits: Permit[],
  today: IsoDate,
): RarityIndex {
  const getDay = memoize((date: IsoDate) => Date.parse(date) / DAY_MS);
  const currentDay = getDay(today);
  const starts = listStarts(permits, getDay);
  const runByName = new Map(history.pastRuns.map((run) => [run[0], run]));

  for (const start of [...history.upcomingStarts, ...starts]) {
    if (start[1] < currentDay) addStart(runByName, start);
  }
  const nextHistory = {
    pastRuns: [...runByName.values()].filter((run) => run[2] + RARITY_WINDOW_DAYS >= currentDay),
    upcomingStarts: starts.filter((start) => start[1] >= currentDay),
  };
  for (const start of nextHistory.upcomingStarts) addStart(runByName, start);

  return {
    nextHistory,
    isRare: ({ name, startDate }) =>
      getDay(startDate) <= (runByName.get(name.key)?.[1] ?? Infinity),
  };
}
