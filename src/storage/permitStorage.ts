import type { Assignment } from '@/lib/permits/assignment';
import type { IsoDate } from '@/lib/time/isoDate';
import type { Observable } from '@/utils/observable';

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
};

export type PermitStorage = {
  /** Null before the first refresh. Changes once for each refresh. */
  manifest: Observable<PermitManifest | null>;
  /** In display order. Decoded at the first read; the same array until the manifest changes. */
  readListed: (date: IsoDate) => Assignment[];
  readRoutine: (date: IsoDate) => Assignment[];
};
