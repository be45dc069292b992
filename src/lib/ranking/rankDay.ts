import { isGenericName } from '@/lib/classification/vocabulary';
import { computeLightTimes, countGoldenMinutes } from '@/lib/light/lightTimes';
import type { Assignment } from '@/lib/permits/assignment';
import { buildAssignmentId } from '@/lib/permits/assignmentId';
import type { Permit } from '@/lib/permits/permit';
import type { RarityIndex } from '@/lib/scoring/nameHistory';
import { computeScoreParts, sumScoreParts } from '@/lib/scoring/score';
import type { IsoDate } from '@/lib/time/isoDate';

import { selectDayPermits } from './dayPermits';
import type { EditedPermit } from './editedPermit';

export type PermitWeek = { permits: EditedPermit[]; rarityIndex: RarityIndex; nowMs: number };

/** Both lists are in display order. */
export type RankedDay = { listed: Assignment[]; routine: Assignment[] };

type Candidate = { permit: Permit; assignment: Assignment; goldenMinutes: number };

function buildAssignment(edited: EditedPermit, date: IsoDate, isRare: boolean): Assignment {
  const { permit, category } = edited;
  const scoreParts = computeScoreParts(permit, category, isRare);
  return {
    id: buildAssignmentId(permit.sourceId, date),
    sourceId: permit.sourceId,
    aliasIds: [],
    date,
    name: edited.displayName,
    category,
    score: sumScoreParts(scoreParts),
    scoreParts,
    isRoutine: edited.isRoutine,
    eventType: permit.eventType.text,
    agency: permit.agency.text,
    borough: permit.borough,
    locationText: permit.location.text,
    locationLabel: edited.locationLabel,
    facilityIds: permit.facilityIds,
    closureType: permit.closureType?.text ?? null,
    relatedPermits: [],
    startMs: permit.startMs,
    endMs: permit.endMs,
  };
}

/** Listed before routine, so that a routine duplicate never absorbs a listed assignment. */
function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(first.assignment.isRoutine) - Number(second.assignment.isRoutine) ||
    second.assignment.score - first.assignment.score ||
    second.goldenMinutes - first.goldenMinutes ||
    first.permit.startMs - second.permit.startMs ||
    (first.permit.sourceId < second.permit.sourceId ? -1 : 1)
  );
}

/** Merges duplicates, and folds the further permits of an event, into the earliest candidate. */
function combineCandidates(candidates: Candidate[]): Assignment[] {
  const assignments: Assignment[] = [];
  const assignmentByDuplicateKey = new Map<string, Assignment>();
  const assignmentByEventKey = new Map<string, Assignment>();

  for (const { permit, assignment } of candidates) {
    const eventKey = `${permit.borough}|${permit.name.key}`;
    const duplicateKey = `${eventKey}|${permit.location.key}|${permit.startMs}`;
    const original = assignmentByDuplicateKey.get(duplicateKey);
    if (original) {
      original.aliasIds.push(assignment.id);
      continue;
    }

    const isFoldable = !assignment.isRoutine && !isGenericName(permit.name.key);
    const primary = isFoldable ? assignmentByEventKey.get(eventKey) : undefined;
    assignmentByDuplicateKey.set(duplicateKey, primary ?? assignment);
    if (primary) {
      const { id, sourceId, locationLabel, startMs, endMs } = assignment;
      primary.aliasIds.push(id);
      primary.relatedPermits.push({ sourceId, locationLabel, startMs, endMs });
    } else {
      if (isFoldable) assignmentByEventKey.set(eventKey, assignment);
      assignments.push(assignment);
    }
  }
  return assignments;
}

export function rankDay({ permits, rarityIndex, nowMs }: PermitWeek, date: IsoDate): RankedDay {
  const light = computeLightTimes(date);
  const candidates = selectDayPermits(permits, date, nowMs).map((edited) => ({
    permit: edited.permit,
    assignment: buildAssignment(edited, date, rarityIndex.isRare(edited.permit)),
    goldenMinutes: countGoldenMinutes(edited.permit, light),
  }));
  const assignments = combineCandidates(candidates.sort(compareCandidates));
  return {
    listed: assignments.filter((assignment) => !assignment.isRoutine),
    routine: assignments.filter((assignment) => assignment.isRoutine),
  };
}
