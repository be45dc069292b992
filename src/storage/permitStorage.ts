import * as z from 'zod/mini';

import type { Assignment } from '@/lib/permits/assignment';
import type { RankedDay } from '@/lib/ranking/rankDay';
import type { IsoDate } from '@/lib/time/isoDate';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import type { Observable } from '@/utils/observable';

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

/** A new generation of the cache. Readers see none of it before `commit`. */
export type WeekWriter = {
  writeDay: (date: IsoDate, day: RankedDay) => void;
  commit: (refresh: Pick<PermitManifest, 'fetchedAtMs' | 'skippedRowCount'>) => void;
};

export type PermitStorage = {
  /** Null before the first refresh. Changes once for each refresh, and on a corrupt list. */
  manifest: Observable<PermitManifest | null>;
  /** In display order. Decoded at the first read; the same array until the manifest changes. */
  readListed: (date: IsoDate) => Assignment[];
  readRoutine: (date: IsoDate) => Assignment[];
  beginWeek: () => WeekWriter;
  nameHistory: NameHistoryStorage;
};

type ListKind = keyof RankedDay;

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

  function beginWeek(): WeekWriter {
    const currentGeneration = manifest.read()?.generation ?? 0;
    const generation = currentGeneration + 1;
    const days: Record<IsoDate, DaySummary> = {};
    // An interrupted refresh may have left keys behind.
    removeOtherGenerations(currentGeneration);

    return {
      writeDay(date, day) {
        for (const kind of ['listed', 'routine'] as const) {
          store.set(
            getListKey(generation, date, kind),
            JSON.stringify(encodeAssignments(day[kind])),
          );
        }
        days[date] = {
          listedCount: day.listed.length,
          routineCount: day.routine.length,
          topScore: day.listed[0]?.score ?? null,
        };
      },
      commit(refresh) {
        listByKey.clear();
        manifest.write({ ...refresh, generation, days });
        removeOtherGenerations(generation);
      },
    };
  }

  return {
    manifest,
    readListed: (date) => readList(date, 'listed'),
    readRoutine: (date) => readList(date, 'routine'),
    beginWeek,
    nameHistory: createNameHistoryStorage(store),
  };
}
