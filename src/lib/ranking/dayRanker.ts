import { createClassifier } from '@/lib/classification/classifier';
import { buildEventKey } from '@/lib/classification/eventKey';
import { computeLightTimes, countGoldenMinutes } from '@/lib/light/lightTimes';
import type { Assignment } from '@/lib/permits/assignment';
import { buildAssignmentId } from '@/lib/permits/assignmentId';
import type { Permit } from '@/lib/permits/permit';
import type { RarityIndex } from '@/lib/scoring/nameHistory';
import { computeScoreParts, sumScoreParts } from '@/lib/scoring/score';
import { formatEventName } from '@/lib/text/displayName';
import { formatLocationLabel } from '@/lib/text/locationLabel';
import type { IsoDate } from '@/lib/time/isoDate';
import { memoize } from '@/utils/memoize';

import { selectDayPermits } from './dayPermits';

/** Both lists are in display order. */
export type RankedDay = { listed: Assignment[]; routine: Assignment[] };

type Candidate = { permit: Permit; assignment: Assignment; goldenMinutes: number };

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(first.assignment.isRoutine) - Number(second.assignment.isRoutine) ||
    second.assignment.score - first.assignment.score ||
    second.goldenMinutes - first.goldenMinutes ||
    first.permit.startMs - second.permit.startMs ||
    (first.permit.sourceId < second.permit.sourceId ? -1 : 1)
  );
}

/** Merges duplicates and folds further permits of an event into the first of `candidates`. */
function combineCandidates(
  candidates: Candidate[],
  getEventKey: (nameKey: string) => string | null,
): Assignment[] {
  const assignments: Assignment[] = [];
  const assignmentByDuplicateKey = new Map<string, Assignment>();
  const assignmentByEventKey = new Map<string, Assignment>();

  for (const { permit, assignment } of candidates) {
    const duplicateKey = `${permit.name.key}|${permit.location.key}|${permit.borough}|${permit.startMs}`;
    const original = assignmentByDuplicateKey.get(duplicateKey);
    if (original) {
      original.aliasIds.push(assignment.id);
      continue;
    }

    const eventName = assignment.isRoutine ? null : getEventKey(permit.name.key);
    const eventKey = eventName === null ? null : `${eventName}|${permit.borough}`;
    const primary = eventKey === null ? undefined : assignmentByEventKey.get(eventKey);
    assignmentByDuplicateKey.set(duplicateKey, primary ?? assignment);
    if (primary) {
      const { id, sourceId, locationLabel, startMs, endMs } = assignment;
      primary.aliasIds.push(id);
      primary.relatedPermits.push({ sourceId, locationLabel, startMs, endMs });
    } else {
      if (eventKey !== null) assignmentByEventKey.set(eventKey, assignment);
      assignments.push(assignment);
    }
  }
  return assignments;
}

/** Returns a function that ranks one date. The dates share the work on each name and location. */
export function createDayRanker(
  permits: Permit[],
  { isRare }: RarityIndex,
  nowMs: number,
): (date: IsoDate) => RankedDay {
  const classifyPermit = createClassifier();
  const getDisplayName = memoize(formatEventName);
  const getLocationLabel = memoize(formatLocationLabel);
  const getEventKey = memoize(buildEventKey);

  function buildAssignment(permit: Permit, date: IsoDate): Assignment {
    const { category, isRoutine } = classifyPermit(permit);
    const scoreParts = computeScoreParts(permit, category, isRare(permit));
    return {
      id: buildAssignmentId(permit.sourceId, date),
      sourceId: permit.sourceId,
      aliasIds: [],
      date,
      name: getDisplayName(permit.name.text || permit.eventType.text),
      category,
      score: sumScoreParts(scoreParts),
      scoreParts,
      isRoutine,
      eventType: permit.eventType.text,
      agency: permit.agency.text,
      borough: permit.borough,
      locationText: permit.location.text,
      locationLabel: getLocationLabel(permit.location.text),
      facilityIds: permit.facilityIds,
      closureType: permit.closureType?.text ?? null,
      relatedPermits: [],
      startMs: permit.startMs,
      endMs: permit.endMs,
    };
  }

  return (date) => {
    const light = computeLightTimes(date);
    const candidates = selectDayPermits(permits, date, nowMs).map((permit) => ({
      permit,
      assignment: buildAssignment(permit, date),
      goldenMinutes: countGoldenMinutes(permit, light),
    }));
    const assignments = combineCandidates(candidates.sort(compareCandidates), getEventKey);
    return {
      listed: assignments.filter((assignment) => !assignment.isRoutine),
      routine: assignments.filter((assignment) => assignment.isRoutine),
    };
  };
}
