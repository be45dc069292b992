import type { Assignment, EventTimes } from '@/lib/permits/assignment';
import { getEventPhase, isWithinDay } from '@/lib/permits/eventTiming';
import { DAY_MS, MINUTE_MS } from '@/lib/time/duration';
import type { IsoDate } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';
import { intersectSpans, type TimeSpan } from '@/lib/time/timeSpan';

import { findCurrentAssignment, type PermitReader } from './currentAssignment';
import { getStarredPermit, type PlanItem } from './planItem';

/** `unlisted` needs evidence: a cache that covers the date and lacks an event still to end. */
export type PlanStatus = 'active' | 'unlisted' | 'ended' | 'past';

/** A plan item checked against the cache, the clock and the other items. */
export type PlanEntry = {
  item: PlanItem;
  /** The cached assignment, or else the item's copy. */
  assignment: Assignment;
  status: PlanStatus;
  /** The starred times, when an active entry no longer has them. */
  previousTimes: EventTimes | null;
  overlappingNames: string[];
};

type PlanContext = { permits: PermitReader; cachedDates: IsoDate[]; nowMs: number };

function getStatus(assignment: Assignment, isMissing: boolean, nowMs: number): PlanStatus {
  const phase = getEventPhase(assignment, nowMs);
  const isRunningOvernight = phase === 'running' && isWithinDay(nowMs, assignment.date);
  if (assignment.date < getIsoDate(nowMs) && !isRunningOvernight) return 'past';
  if (phase === 'ended') return 'ended';
  return isMissing ? 'unlisted' : 'active';
}

/** A starred permit that was folded under another keeps its times among `relatedPermits`. */
function findPreviousTimes(item: PlanItem, assignment: Assignment): EventTimes | null {
  const { startMs, endMs } = getStarredPermit(item);
  const isUnchanged = [assignment, ...assignment.relatedPermits].some(
    (times) => times.startMs === startMs && times.endMs === endMs,
  );
  return isUnchanged ? null : { startMs, endMs };
}

function buildEntry(item: PlanItem, { permits, cachedDates, nowMs }: PlanContext): PlanEntry {
  const current = findCurrentAssignment(item, permits);
  const assignment = current ?? item.assignment;
  const status = getStatus(assignment, !current && cachedDates.includes(assignment.date), nowMs);
  const previousTimes = status === 'active' ? findPreviousTimes(item, assignment) : null;
  return { item, assignment, status, previousTimes, overlappingNames: [] };
}

/** An event with an unknown end is certain only of its first minute. */
function getKnownSpan({ startMs, endMs }: EventTimes): TimeSpan {
  return { startMs, endMs: endMs ?? startMs + MINUTE_MS };
}

/** An event of more than a day can be shot at any time, so it competes with no other. */
function isTimeBound({ status, assignment }: PlanEntry): boolean {
  const { startMs, endMs } = getKnownSpan(assignment);
  return status === 'active' && endMs - startMs <= DAY_MS;
}

function isOverlapping(first: PlanEntry, second: PlanEntry): boolean {
  return (
    isTimeBound(first) &&
    isTimeBound(second) &&
    first.assignment.date === second.assignment.date &&
    first.assignment.id !== second.assignment.id &&
    intersectSpans(getKnownSpan(first.assignment), getKnownSpan(second.assignment)) !== null
  );
}

function compareEntries(first: PlanEntry, second: PlanEntry): number {
  return (
    Date.parse(first.assignment.date) - Date.parse(second.assignment.date) ||
    first.assignment.startMs - second.assignment.startMs ||
    first.item.createdAtMs - second.item.createdAtMs
  );
}

/** In order of date and start. */
export function buildPlanEntries(items: PlanItem[], context: PlanContext): PlanEntry[] {
  const entries = items.map((item) => buildEntry(item, context)).sort(compareEntries);
  return entries.map((entry) => ({
    ...entry,
    overlappingNames: entries
      .filter((other) => isOverlapping(entry, other))
      .map((other) => other.assignment.name),
  }));
}
