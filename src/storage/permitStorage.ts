import * as z from 'zod/mini';

import type { Assignment } from '@/lib/permits/assignment';
import type { RankedDay } from '@/lib/ranking/rankDay';
import type { IsoDate } from '@/lib/time/isoDate';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import type { Observable } from '@/utils/observable';
import { createTimeSlicer } from '@/utils/timeSlicer';

import { createListSchema, encodeAssignments } from './assignmentCodec';
import { createNameHistoryStorage, type NameHistoryStorage } from './nameHistoryStorage';
import { STORAGE_KEYS } from './storageKeys';
import { createStoredValue, readJson } from './storedValue';

export type DaySummary = {
  listedCount: number;
  routineCount: number;
  /** Null when the day has no listed assignment. */
  topScore: number | null;
};

export type PermitManifest = {
  fetchedAtMs: number;
  skippedRowCount: number;
  days: Partial<Record<IsoDate, DaySummary>>;
  /** Set once a stored list fails validation and reads as empty. The cache is then stale. */
  hasCorruptList?: boolean;
};

type Refresh = Pick<PermitManifest, 'fetchedAtMs' | 'skippedRowCount'>;

export type PermitStorage = {
  /** Null before the first refresh. Changes once for each refresh, and on a corrupt list. */
  manifest: Observable<PermitManifest | null>;
  /** In display order. Decoded at the first read; the same array until the manifest changes. */
  readListed: (date: IsoDate) => Assignment[];
  readRoutine: (date: IsoDate) => Assignment[];
  /** Replaces the cache. Readers see none of `days` until all of them are stored. */
  writeWeek: (days: RankedDay[], refresh: Refresh) => Promise<void>;
  nameHistory: NameHistoryStorage;
};

const LIST_KINDS = ['listed', 'routine'] as const;
type ListKind = (typeof LIST_KINDS)[number];

const manifestSchema = z.object({
  generation: z.int(),
  fetchedAtMs: z.number(),
  skippedRowCount: z.int(),
  hasCorruptList: z.optional(z.boolean()),
  days: z.record(
    z.string(),
    z.object({ listedCount: z.int(), routineCount: z.int(), topScore: z.nullable(z.int()) }),
  ),
});

const NO_ASSIGNMENTS: Assignment[] = [];

/** Whether the cache is absent, corrupt, or from a refresh before `cutoffMs`. */
export function isCacheStale(manifest: PermitManifest | null, cutoffMs: number): boolean {
  return !manifest || manifest.hasCorruptList === true || manifest.fetchedAtMs < cutoffMs;
}

function summarizeDay({ listed, routine }: RankedDay): DaySummary {
  return {
    listedCount: listed.length,
    routineCount: routine.length,
    topScore: listed[0]?.score ?? null,
  };
}

function getGenerationPrefix(generation: number): string {
  return `${STORAGE_KEYS.permitDay}${generation}:`;
}

function getListKey(generation: number, date: IsoDate, kind: ListKind): string {
  return `${getGenerationPrefix(generation)}${date}:${kind}`;
}

export function createPermitStorage(store: KeyValueStore): PermitStorage {
  const manifest = createStoredValue(store, {
    key: STORAGE_KEYS.permitManifest,
    schema: z.nullable(manifestSchema),
    defaultValue: null,
  });
  const listByKey = new Map<string, Assignment[]>();

  function markCorrupt(generation: number): void {
    const current = manifest.read();
    if (current?.generation !== generation || current.hasCorruptList) return;
    manifest.write({ ...current, hasCorruptList: true });
  }

  function readList(date: IsoDate, kind: ListKind): Assignment[] {
    const current = manifest.read();
    if (!current?.days[date]) return NO_ASSIGNMENTS;
    const key = getListKey(current.generation, date, kind);
    let assignments = listByKey.get(key);
    if (!assignments) {
      assignments = readJson(store, key, createListSchema(date, kind === 'routine'));
      if (!assignments) {
        assignments = NO_ASSIGNMENTS;
        // Lists are read while rendering, when subscribers must not be notified.
        queueMicrotask(() => markCorrupt(current.generation));
      }
      listByKey.set(key, assignments);
    }
    return assignments;
  }

  function removeOtherGenerations(generation: number): void {
    const prefix = getGenerationPrefix(generation);
    for (const key of store.getAllKeys()) {
      if (key.startsWith(STORAGE_KEYS.permitDay) && !key.startsWith(prefix)) store.remove(key);
    }
  }

  async function writeWeek(days: RankedDay[], refresh: Refresh): Promise<void> {
    const slicer = createTimeSlicer();
    const currentGeneration = manifest.read()?.generation ?? 0;
    const generation = currentGeneration + 1;
    // An interrupted refresh may have left keys behind.
    removeOtherGenerations(currentGeneration);

    for (const day of days) {
      for (const kind of LIST_KINDS) {
        const encodedList = await encodeAssignments(day[kind], slicer);
        store.set(getListKey(generation, day.date, kind), JSON.stringify(encodedList));
        await slicer.yieldIfDue();
      }
    }

    const summaries = Object.fromEntries(days.map((day) => [day.date, summarizeDay(day)]));
    listByKey.clear();
    manifest.write({ ...refresh, generation, days: summaries });
    removeOtherGenerations(generation);
  }

  return {
    manifest,
    readListed: (date) => readList(date, 'listed'),
    readRoutine: (date) => readList(date, 'routine'),
    writeWeek,
    nameHistory: createNameHistoryStorage(store),
  };
}
