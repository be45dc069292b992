import type { Assignment } from '@/lib/permits/assignment';
import { getEpochMs } from '@/lib/time/newYorkTime';

/** A listed parade from 12:00 to 15:00, with `overrides` applied. */
export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  const { sourceId = '1', date = '2027-06-13' } = overrides;
  return {
    id: `${sourceId}_${date}`,
    sourceId,
    aliasIds: [],
    date,
    name: 'Harbor Day Parade',
    category: 'parade',
    score: 93,
    scoreParts: { base: 60, closure: 15, duration: 3, rarity: 15 },
    isRoutine: false,
    eventType: 'Parade',
    agency: 'Police Department',
    borough: 'Manhattan',
    locationText: '5 AVENUE between EAST 44 STREET and EAST 79 STREET',
    locationLabel: '5th Ave, E 44th St to E 79th St',
    facilityIds: [],
    closureType: 'Full Street Closure',
    relatedPermits: [],
    startMs: getEpochMs(date, 12 * 60),
    endMs: getEpochMs(date, 15 * 60),
    ...overrides,
  };
}
