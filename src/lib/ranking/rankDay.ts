import { isGenericName } from '@/lib/classification/vocabulary';
import { computeLightTimes, countGoldenMinutes } from '@/lib/light/lightTimes';
import type { Assignment } from '@/lib/permits/assignment';
import { buildAssignmentId } from '@/lib/permits/assignmentId';
import type { Permit } from '@/lib/permits/permit';
import type { RarityIndex } from '@/lib/scoring/nameHistory';
import { computeScoreParts, sumScoreParts } from '@/lib/scoring/score';
import type { IsoDate } from '@/lib/time/isoDate';
import type { TimeSlicer } from '@/utils/timeSlicer';

import type { ClassifiedPermit } from './classifiedPermit';
import { selectDayPermits } from './dayPermits';

type PermitWeek = { permits: ClassifiedPermit[]; rarityIndex: RarityIndex; nowMs: number };

/** Both lists are in display order. */
export type RankedDay = { date: IsoDate; listed: Assignment[]; routine: Assignment[] };

type Candidate = { permit: Permit; assignment: Assignment; goldenMinutes: number };

function buildAssignment(classified: ClassifiedPermit, date: IsoDate, isRare: boolean): Assignment {
  const { permit, category } = classified;
  const scoreParts = computeScoreParts(permit, category, isRare);
  return {
    id: buildAssignmentId(permit.sourceId, date),
    sourceId: permit.sourceId,
    aliasIds: [],
    date,
    name: classified.displayName,
    category,
    score: sumScoreParts(scoreParts),
    scoreParts,
    isRoutine: classified.isRoutine,
    eventType: permit.eventType.text,
    agency: permit.agency.text,
    borough: permit.borough,
    locationText: permit.location.text,
    locationLabel: classified.locationLabel,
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
async function combineCandidates(
  candidates: Candidate[],
  slicer: TimeSlicer,
): Promise<Assignment[]> {
  const assignments: Assignment[] = [];
  const assignmentByDuplicateKey = new Map<string, Assignment>();
  const assignmentByEventKey = new Map<string, Assignment>();

  await slicer.forEachItem(candidates, ({ permit, assignment }) => {
    const eventKey = `${permit.borough}|${permit.name.key}`;
    const duplicateKey = `${eventKey}|${permit.location.key}|${permit.startMs}`;
    const original = assignmentByDuplicateKey.get(duplicateKey);
    if (original) {
      original.aliasIds.push(assignment.id);
      return;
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
  });
  return assignments;
}

export async function rankDay(
  { permits, rarityIndex, nowMs }: PermitWeek,
  date: IsoDate,
  slicer: TimeSlicer,
): Promise<RankedDay> {
  const light = computeLightTimes(date);
  const candidates = await slicer.mapItems(
    selectDayPermits(permits, date, nowMs),
    (classified) => ({
      permit: classified.permit,
      assignment: buildAssignment(classified, date, rarityIndex.isRare(classified.permit)),
      goldenMinutes: countGoldenMinutes(classified.permit, light),
    }),
  );
  await slicer.yieldIfDue();
  const assignments = await combineCandidates(candidates.sort(compareCandidates), slicer);
  return {
    date,
    listed: assignments.filter((assignment) => !assignment.isRoutine),
    routine: assignments.filter((assignment) => assignment.isRoutine),
  };
}
