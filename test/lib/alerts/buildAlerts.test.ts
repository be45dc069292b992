import { buildAlerts } from '@/lib/alerts/buildAlerts';
import type { Assignment } from '@/lib/permits/assignment';

import {
  buildAlertInputs,
  buildProEntitlement,
  buildStarredItem,
} from '../../fakes/buildAlertInputs';
import { buildAssignment } from '../../fakes/buildAssignment';
import { buildGeocodeResult } from '../../fakes/fakeGeocoder';

type Overrides = Parameters<typeof buildAlertInputs>[1];

const parade = buildAssignment({ date: '2027-06-14' });
const PARADE_LINE = '12:00 PM – 3:00 PM · 5th Ave, E 44th St to E 79th St, Manhattan';

function parseTime(localTime: string) {
  return Date.parse(`${localTime}-04:00`);
}

describe('morning brief', () => {
  test('lists the count and the top three', () => {
    const assignments = [93, 80, 71, 40].map((score) =>
      buildAssignment({ sourceId: String(score), name: `Event ${score}`, score }),
    );

    expect(buildAlerts(buildAlertInputs(assignments))).toMatchObject([
      {
        fireAtMs: parseTime('2027-06-13T07:00'),
        title: '4 assignments today',
        body: '93 · Event 93 · 12:00 PM\n80 · Event 80 · 12:00 PM\n71 · Event 71 · 12:00 PM',
        target: { date: '2027-06-13' },
      },
    ]);
  });

  test('marks a day with a score of 95', () => {
    const [brief] = buildAlerts(buildAlertInputs([buildAssignment({ score: 95 })]));
    expect(brief?.title).toBe('Clear your schedule: 1 assignment today');
  });

  test('omits an event of the night before that ends before the brief', () => {
    const times = { startMs: parseTime('2027-06-12T22:00'), endMs: parseTime('2027-06-13T02:00') };
    const nowMs = parseTime('2027-06-13T01:00');
    expect(buildAlerts(buildAlertInputs([buildAssignment(times)], { nowMs }))).toEqual([]);
  });

  test('gives no start time for an event that began on an earlier day', () => {
    const assignment = buildAssignment({ startMs: parseTime('2027-06-11T09:00') });
    const [brief] = buildAlerts(buildAlertInputs([assignment]));
    expect(brief?.body).toBe('93 · Harbor Day Parade · ongoing');
  });

  test('is skipped on a day with only routine permits', () => {
    expect(buildAlerts(buildAlertInputs([buildAssignment({ isRoutine: true })]))).toEqual([]);
  });
});

describe('day-before reminder', () => {
  function buildReminders(assignments: Assignment[], overrides: Overrides = {}) {
    const settings = { isBriefOn: false, isReminderOn: true };
    const planItems = [buildStarredItem(parade)];
    return buildAlerts(buildAlertInputs(assignments, { settings, planItems, ...overrides }));
  }

  test('fires on the previous evening with the time, the place and the note', () => {
    const planItems = [buildStarredItem(parade, 'Bring the 35 mm')];

    expect(buildReminders([parade], { planItems })).toMatchObject([
      {
        fireAtMs: parseTime('2027-06-13T20:00'),
        title: 'Tomorrow: Harbor Day Parade',
        body: `${PARADE_LINE}\nBring the 35 mm`,
        target: { date: '2027-06-14', assignmentId: parade.id },
      },
    ]);
  });

  test('states the current time of a rescheduled event', () => {
    const [reminder] = buildReminders([{ ...parade, startMs: parseTime('2027-06-14T13:30') }]);
    expect(reminder?.body).toMatch(/^1:30 PM – 3:00 PM/);
  });

  test('says when the city no longer lists the event', () => {
    expect(buildReminders([])[0]?.body).toBe(`No longer listed by the city.\n${PARADE_LINE}`);
  });

  test('does not call an event unlisted when its date is not cached', () => {
    expect(buildReminders([], { cachedDates: [] })[0]?.body).toBe(PARADE_LINE);
  });

  test('is one reminder for two starred permits that a refresh merged', () => {
    const duplicate = buildAssignment({ sourceId: '2', date: parade.date });
    const planItems = [buildStarredItem(parade), buildStarredItem(duplicate)];

    expect(buildReminders([{ ...parade, aliasIds: [duplicate.id] }], { planItems })).toHaveLength(
      1,
    );
  });
});

describe('high-priority alert', () => {
  const homePoint = { lat: 40.7069, lon: -74.0113, source: 'address', label: 'Wall St' } as const;
  const unionSquare = buildGeocodeResult({ lat: 40.7359, lon: -73.9911 });

  function buildHighAlerts(assignments: Assignment[], overrides: Overrides = {}) {
    return buildAlerts(
      buildAlertInputs(assignments, {
        entitlement: buildProEntitlement(),
        readGeocode: () => ({ status: 'ok', result: unionSquare }),
        ...overrides,
        settings: { isBriefOn: false, ...overrides.settings },
      }),
    );
  }

  test('fires the lead time before the start, with the score and the distance', () => {
    expect(
      buildHighAlerts([parade], { settings: { homePoint, alertLeadMinutes: 30 } }),
    ).toMatchObject([
      {
        fireAtMs: parseTime('2027-06-14T11:30'),
        title: 'Top tier at 12:00 PM: Harbor Day Parade',
        body: `${PARADE_LINE}\nScore 93 · 3.6 km from home`,
      },
    ]);
  });

  test.each([
    [84, 0],
    [85, 1],
  ])('a score of %i gives %i', (score, expectedCount) => {
    expect(buildHighAlerts([{ ...parade, score }])).toHaveLength(expectedCount);
  });

  test.each([
    [3, 0],
    [4, 1],
  ])('a radius of %i km gives %i for an event 3.6 km away', (alertRadiusKm, expectedCount) => {
    const settings = { homePoint, alertRadiusKm };
    expect(buildHighAlerts([parade], { settings })).toHaveLength(expectedCount);
  });

  test.each([
    { home: homePoint, expectedCount: 0 },
    { home: null, expectedCount: 1 },
  ])('needs coordinates only with a home point ($expectedCount)', ({ home, expectedCount }) => {
    const alerts = buildHighAlerts([parade], {
      settings: { homePoint: home },
      readGeocode: () => ({ status: 'pending' }),
    });
    expect(alerts).toHaveLength(expectedCount);
  });

  test('fires once for a multi-day event', () => {
    const secondDay = buildAssignment({ date: '2027-06-15', startMs: parade.startMs });
    expect(buildHighAlerts([parade, secondDay])).toMatchObject([{ id: `high:${parade.id}` }]);
  });

  test.each<[string, Overrides]>([
    ['for a free user', { entitlement: null }],
    ['when switched off', { settings: { isHighAlertOn: false } }],
    [
      'when the subscription expires before it',
      { entitlement: buildProEntitlement(parseTime('2027-06-14T10:00')) },
    ],
  ])('is absent %s', (_name, overrides) => {
    expect(buildHighAlerts([parade], overrides)).toEqual([]);
  });
});
