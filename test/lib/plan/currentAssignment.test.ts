import type { Assignment } from '@/lib/permits/assignment';
import { findCurrentAssignment } from '@/lib/plan/currentAssignment';

import { buildAssignment } from '../../fakes/buildAssignment';
import { buildPlanItem } from '../../fakes/buildPlanItem';

const first = buildAssignment({ sourceId: '1' });
const second = buildAssignment({ sourceId: '2' });
const merged = { ...second, aliasIds: [first.id] };

function createReader(listed: Assignment[], routine: Assignment[] = []) {
  return { readListed: () => listed, readRoutine: jest.fn(() => routine) };
}

test('a listed match leaves the routine list undecoded', () => {
  const permits = createReader([second, first]);

  expect(findCurrentAssignment(buildPlanItem(first), permits)).toBe(first);
  expect(permits.readRoutine).not.toHaveBeenCalled();
});

test('an item finds a routine permit', () => {
  expect(findCurrentAssignment(buildPlanItem(first), createReader([], [first]))).toBe(first);
});

test('an item follows its permit into a merge', () => {
  expect(findCurrentAssignment(buildPlanItem(first), createReader([merged]))).toBe(merged);
});

test('an item follows an alias when its own permit is withdrawn', () => {
  expect(findCurrentAssignment(buildPlanItem(merged), createReader([first]))).toBe(first);
});

test('an item returns to the starred permit when a merge is undone', () => {
  const item = buildPlanItem(merged, { starredPermit: first });

  expect(findCurrentAssignment(item, createReader([second, first]))).toBe(first);
});

test('an item whose permits are all withdrawn has no assignment', () => {
  expect(findCurrentAssignment(buildPlanItem(first), createReader([second]))).toBeUndefined();
});
