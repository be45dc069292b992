import * as fc from 'fast-check';
import { DateTime } from 'luxon';

import type { ScheduledAlert } from '@/lib/alerts/alert';
import { buildAlerts } from '@/lib/alerts/buildAlerts';
import { buildRecord, reconcileAlerts } from '@/lib/alerts/reconcileAlerts';
import { ALERT_LEAD_MINUTES } from '@/lib/settings/settings';
import { MINUTE_MS } from '@/lib/time/duration';
import { addDays } from '@/lib/time/isoDate';
import { getEpochMs } from '@/lib/time/newYorkTime';

import {
  buildAlertInputs,
  buildProEntitlement,
  buildStarredItem,
} from '../../fakes/buildAlertInputs';
import { buildAssignment } from '../../fakes/buildAssignment';

fc.configureGlobal({ seed: 20270613, numRuns: 60 });

const minuteOfDayArbitrary = fc.integer({ min: 0, max: 24 * 60 - 1 });

const eventArbitrary = fc.record({
  dayIndex: fc.integer({ min: 0, max: 6 }),
  startMinute: minuteOfDayArbitrary,
  score: fc.integer({ min: 70, max: 100 }),
});

/** One rebuild: the time since the previous one, and what the user changed meanwhile. */
const stepArbitrary = fc.record({
  elapsedMinutes: fc.integer({ min: 0, max: 8 * 60 }),
  starInterval: fc.integer({ min: 1, max: 3 }),
  settings: fc.record({
    isBriefOn: fc.boolean(),
    isReminderOn: fc.boolean(),
    isHighAlertOn: fc.boolean(),
    briefMinuteOfDay: minuteOfDayArbitrary,
    reminderMinuteOfDay: minuteOfDayArbitrary,
    alertLeadMinutes: fc.constantFrom(...ALERT_LEAD_MINUTES),
  }),
});

const historyArbitrary = fc.record({
  // The first two weeks contain the start and the end of DST.
  firstDate: fc.constantFrom('2027-03-12', '2027-11-05', '2027-06-13'),
  events: fc.array(eventArbitrary, { maxLength: 90, size: 'max' }),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs each step against a model of the OS that delivers on time. */
function simulateHistory({ firstDate, events, steps }: History) {
  const assignments = events.map(({ dayIndex, startMinute, score }, index) => {
    const date = addDays(firstDate, dayIndex);
    const startMs = getEpochMs(date, startMinute);
    return buildAssignment({ sourceId: String(index), date, score, startMs, endMs: null });
  });
  const validityKey = 'constant';
  let nowMs = getEpochMs(firstDate, 0);
  let pending: ScheduledAlert[] = [];
  let records: ScheduledAlert[] = [];

  return steps.map(({ elapsedMinutes, starInterval, settings }) => {
    nowMs += elapsedMinutes * MINUTE_MS;
    const delivered = pending.filter(({ fireAtMs }) => fireAtMs <= nowMs);
    pending = pending.filter(({ fireAtMs }) => fireAtMs > nowMs);

    const planItems = assignments
      .filter((_assignment, index) => index % starInterval === 0)
      .map((assignment) => buildStarredItem(assignment));
    const entitlement = buildProEntitlement();
    const alerts = buildAlerts(
      buildAlertInputs(assignments, { nowMs, settings, planItems, entitlement }),
    );
    const reconcile = () =>
      reconcileAlerts(alerts, {
        nowMs,
        validityKey,
        records,
        pendingIds: pending.map(({ id }) => id),
      });

    const changes = reconcile();
    const newRecords = changes.alertsToSchedule.map((alert) => buildRecord(alert, validityKey));
    const removedIds = [...changes.idsToCancel, ...newRecords.map(({ id }) => id)];
    pending = [...pending.filter(({ id }) => !removedIds.includes(id)), ...newRecords];
    records = [...changes.keptRecords, ...newRecords];
    return { nowMs, settings, alerts, delivered, pending, changes, secondChanges: reconcile() };
  });
}

function assertForEachStep(assertStep: (step: ReturnType<typeof simulateHistory>[number]) => void) {
  fc.assert(
    fc.property(historyArbitrary, (history) => simulateHistory(history).forEach(assertStep)),
  );
}

function listDuplicateIds(items: { id: string }[]) {
  const ids = items.map(({ id }) => id);
  return ids.filter((id, index) => ids.indexOf(id) !== index);
}

test('no alert is scheduled in the past', () => {
  assertForEachStep(({ nowMs, changes }) => {
    expect(changes.alertsToSchedule.filter(({ fireAtMs }) => fireAtMs <= nowMs)).toEqual([]);
  });
});

test('no alert is pending twice', () => {
  assertForEachStep(({ pending }) => expect(listDuplicateIds(pending)).toEqual([]));
});

test('no alert is delivered twice, whatever the user changes in between', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const delivered = simulateHistory(history).flatMap((step) => step.delivered);
      expect(listDuplicateIds(delivered)).toEqual([]);
    }),
  );
});

test('every pending alert is still expected, at its expected time', () => {
  assertForEachStep(({ alerts, pending }) => {
    const fireAtMsById = new Map(alerts.map(({ id, fireAtMs }) => [id, fireAtMs]));
    expect(pending.filter(({ id, fireAtMs }) => fireAtMsById.get(id) !== fireAtMs)).toEqual([]);
  });
});

test('at most 50 alerts are pending', () => {
  let largestCount = 0;
  assertForEachStep(({ pending }) => {
    largestCount = Math.max(largestCount, pending.length);
  });
  expect(largestCount).toBe(50);
});

test('a second reconciliation changes nothing', () => {
  assertForEachStep(({ secondChanges }) => {
    expect(secondChanges).toMatchObject({ idsToCancel: [], alertsToSchedule: [] });
  });
});

test('briefs and reminders keep their New York time across DST', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('2027-03-12', '2027-11-05'),
      fc.integer({ min: 1, max: 4 }),
      minuteOfDayArbitrary,
      (firstDate, dayIndex, minuteOfDay) => {
        const assignment = buildAssignment({ date: addDays(firstDate, dayIndex) });
        const inputs = buildAlertInputs([assignment], {
          nowMs: getEpochMs(firstDate, 0),
          planItems: [buildStarredItem(assignment)],
          settings: {
            isReminderOn: true,
            briefMinuteOfDay: minuteOfDay,
            reminderMinuteOfDay: minuteOfDay,
          },
        });
        const time = DateTime.utc().startOf('day').plus({ minutes: minuteOfDay }).toFormat('HH:mm');
        const expectedTimes = [addDays(assignment.date, -1), assignment.date].map((date) =>
          DateTime.fromISO(`${date}T${time}`, { zone: 'America/New_York' }).toFormat('F'),
        );

        const actualTimes = buildAlerts(inputs).map(({ fireAtMs }) =>
          DateTime.fromMillis(fireAtMs, { zone: 'America/New_York' }).toFormat('F'),
        );
        expect(actualTimes).toEqual(expectedTimes);
      },
    ),
    { numRuns: 300 },
  );
});
