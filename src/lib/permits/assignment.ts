import type { IsoDate } from '@/lib/time/isoDate';

import type { Borough } from './borough';
import type { Category } from './category';

export type ScoreParts = { base: number; closure: number; duration: number; rarity: number };

export type EventTimes = {
  startMs: number;
  /** Null when the permit's end is at or before its start. */
  endMs: number | null;
};

/** A further permit of the same event, folded under its highest-scoring permit. */
export type RelatedPermit = EventTimes & { sourceId: string; locationLabel: string };

/** One event on one date. */
export type Assignment = EventTimes & {
  /** `sourceId` and `date`, as the city repeats a permit's id on each of its days. */
  id: string;
  sourceId: string;
  /** The ids that merged duplicates and folded permits would have had on this date. */
  aliasIds: string[];
  date: IsoDate;
  /** Edited for display. */
  name: string;
  category: Category;
  score: number;
  scoreParts: ScoreParts;
  isRoutine: boolean;
  eventType: string;
  agency: string;
  borough: Borough;
  /** The city's full text without padding; the geocoder's input. */
  locationText: string;
  /** A short summary of `locationText` for display. */
  locationLabel: string;
  facilityIds: string[];
  closureType: string | null;
  relatedPermits: RelatedPermit[];
};
