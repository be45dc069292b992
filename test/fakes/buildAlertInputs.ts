import type { AlertInputs } from '@/lib/alerts/buildAlerts';
import type { Entitlement } from '@/lib/entitlement/entitlement';
import type { Assignment } from '@/lib/permits/assignment';
import type { PlanItem } from '@/lib/plan/planItem';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import { listWeekDates } from '@/lib/time/isoDate';
import { getIsoDate } from '@/lib/time/newYorkTime';

type Overrides = Partial<Omit<AlertInputs, 'settings'>> & { settings?: Partial<Settings> };

export function buildProEntitlement(expiresAtMs = Date.parse('2030-01-01')): Entitlement {
  return { pro: true, productId: 'sidelight.pro.monthly', expiresAtMs, checkedAtMs: 0 };
}

export function buildStarredItem(assignment: Assignment, note = ''): PlanItem {
  return { id: `item-${assignment.id}`, assignment, note, createdAtMs: 0 };
}

/** A free user with default settings and a cached week of `assignments`, at 06:00 on June 13. */
export function buildAlertInputs(
  assignments: Assignment[],
  overrides: Overrides = {},
): AlertInputs {
  const { nowMs = Date.parse('2027-06-13T06:00-04:00') } = overrides;
  const selectDay = (date: string, isRoutine: boolean) =>
    assignments.filter((other) => other.date === date && other.isRoutine === isRoutine);
  return {
    nowMs,
    is24Hour: false,
    entitlement: null,
    planItems: [],
    cachedDates: listWeekDates(getIsoDate(nowMs)),
    permits: {
      readListed: (date) => selectDay(date, false),
      readRoutine: (date) => selectDay(date, true),
    },
    readGeocode: () => ({ status: 'pending' }),
    ...overrides,
    settings: { ...DEFAULT_SETTINGS, ...overrides.settings },
  };
}
