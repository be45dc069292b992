import * as z from 'zod/mini';

import type { Assignment, EventTimes } from '@/lib/permits/assignment';
import { buildAssignmentId } from '@/lib/permits/assignmentId';
import { BOROUGHS } from '@/lib/permits/borough';
import { CATEGORIES } from '@/lib/permits/category';
import { sumScoreParts } from '@/lib/scoring/score';
import { MINUTE_MS } from '@/lib/time/duration';
import type { IsoDate } from '@/lib/time/isoDate';
import type { TimeSlicer } from '@/utils/timeSlicer';

/**
 * The stored form of a list of assignments. A day repeats most of its values, so each distinct
 * event, location, time and score is stored once and a row holds indexes into those tables.
 */
const encodedListSchema = z.object({
  events: z.array(
    z.tuple([z.string(), z.enum(CATEGORIES), z.string(), z.string(), z.nullable(z.string())]),
  ),
  locations: z.array(z.tuple([z.enum(BOROUGHS), z.string(), z.string(), z.array(z.string())])),
  times: z.array(z.tuple([z.number(), z.nullable(z.number())])),
  scores: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])),
  rows: z.array(z.tuple([z.string(), z.number(), z.number(), z.number(), z.number()])),
  /** The row index, alias ids and related permits of the few rows that have any. */
  links: z.array(
    z.tuple([
      z.number(),
      z.array(z.string()),
      z.array(z.tuple([z.string(), z.string(), z.number()])),
    ]),
  ),
});

type EncodedList = z.infer<typeof encodedListSchema>;

/** Returns a function that adds an entry to `table` unless it is there, and returns its index. */
function createIndexer<Entry extends unknown[]>(table: Entry[]): (entry: Entry) => number {
  const indexByJson = new Map<string, number>();
  return (entry) => {
    const json = JSON.stringify(entry);
    let index = indexByJson.get(json);
    if (index === undefined) {
      index = table.push(entry) - 1;
      indexByJson.set(json, index);
    }
    return index;
  };
}

function getEntry<Entry>(table: Entry[], index: number): Entry {
  const entry = table[index];
  if (entry === undefined)
    throw new RangeError(`index ${index} is not in a table of ${table.length}`);
  return entry;
}

export async function encodeAssignments(
  assignments: Assignment[],
  slicer: TimeSlicer,
): Promise<EncodedList> {
  const list: EncodedList = {
    events: [],
    locations: [],
    times: [],
    scores: [],
    rows: [],
    links: [],
  };
  const indexEvent = createIndexer(list.events);
  const indexLocation = createIndexer(list.locations);
  const indexScore = createIndexer(list.scores);
  const indexMinutes = createIndexer(list.times);
  const indexTimes = ({ startMs, endMs }: EventTimes): number =>
    indexMinutes([startMs / MINUTE_MS, endMs === null ? null : (endMs - startMs) / MINUTE_MS]);

  await slicer.forEachItem(assignments, (assignment, rowIndex) => {
    const { name, category, eventType, agency, closureType, aliasIds } = assignment;
    const { borough, locationText, locationLabel, facilityIds, relatedPermits } = assignment;
    const { base, closure, duration, rarity } = assignment.scoreParts;
    list.rows.push([
      assignment.sourceId,
      indexEvent([name, category, eventType, agency, closureType]),
      indexLocation([borough, locationText, locationLabel, facilityIds]),
      indexTimes(assignment),
      indexScore([base, closure, duration, rarity]),
    ]);
    if (aliasIds.length === 0 && relatedPermits.length === 0) return;
    list.links.push([
      rowIndex,
      aliasIds,
      relatedPermits.map((permit) => [permit.sourceId, permit.locationLabel, indexTimes(permit)]),
    ]);
  });
  return list;
}

/** Throws a RangeError when an index is outside its table. */
function decodeAssignments(list: EncodedList, date: IsoDate, isRoutine: boolean): Assignment[] {
  const times = list.times.map(([startMinute, minuteCount]) => ({
    startMs: startMinute * MINUTE_MS,
    endMs: minuteCount === null ? null : (startMinute + minuteCount) * MINUTE_MS,
  }));
  const scores = list.scores.map(([base, closure, duration, rarity]) => ({
    base,
    closure,
    duration,
    rarity,
  }));

  const assignments = list.rows.map((row): Assignment => {
    const [sourceId, eventIndex, locationIndex, timesIndex, scoreIndex] = row;
    const [name, category, eventType, agency, closureType] = getEntry(list.events, eventIndex);
    const [borough, locationText, locationLabel, facilityIds] = getEntry(
      list.locations,
      locationIndex,
    );
    const { startMs, endMs } = getEntry(times, timesIndex);
    const scoreParts = getEntry(scores, scoreIndex);
    return {
      id: buildAssignmentId(sourceId, date),
      sourceId,
      aliasIds: [],
      date,
      name,
      category,
      score: sumScoreParts(scoreParts),
      scoreParts,
      isRoutine,
      eventType,
      agency,
      borough,
      locationText,
      locationLabel,
      facilityIds,
      closureType,
      relatedPermits: [],
      startMs,
      endMs,
    };
  });

  for (const [rowIndex, aliasIds, relatedPermits] of list.links) {
    const assignment = getEntry(assignments, rowIndex);
    assignment.aliasIds = aliasIds;
    assignment.relatedPermits = relatedPermits.map(([sourceId, locationLabel, timesIndex]) => ({
      sourceId,
      locationLabel,
      ...getEntry(times, timesIndex),
    }));
  }
  return assignments;
}

/** Validates and decodes the output of `encodeAssignments`. */
export function createListSchema(date: IsoDate, isRoutine: boolean): z.ZodMiniType<Assignment[]> {
  return z.pipe(
    encodedListSchema,
    z.transform((list) => decodeAssignments(list, date, isRoutine)),
  );
}
