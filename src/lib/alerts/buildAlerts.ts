import { type Entitlement, isProAt } from '@/lib/entitlement/entitlement';
import { computeDistanceKm } from '@/lib/geo/distance';
import { type Geocode, getGeocodedPoint, type LocationKey } from '@/lib/geo/geocode';
import type { Assignment } from '@/lib/permits/assignment';
import { omitEndedOvernightEvents } from '@/lib/permits/eventTiming';
import { findCurrentAssignment, type PermitReader } from '@/lib/plan/currentAssignment';
import type { PlanItem } from '@/lib/plan/planItem';
import { BAND_MIN_SCORES } from '@/lib/scoring/impactBand';
import type { Settings } from '@/lib/settings/settings';
import { MINUTE_MS } from '@/lib/time/duration';
import { addDays, type IsoDate } from '@/lib/time/isoDate';
import { getEpochMs, getIsoDate } from '@/lib/time/newYorkTime';

import type { Alert, AlertKind } from './alert';
import { buildBriefText, buildHighAlertText, buildReminderText } from './alertText';

export type AlertInputs = {
  nowMs: number;
  is24Hour: boolean;
  settings: Settings;
  entitlement: Entitlement | null;
  planItems: PlanItem[];
  /** The dates from today on that `permits` covers. */
  cachedDates: IsoDate[];
  permits: PermitReader;
  readGeocode: (location: LocationKey) => Geocode;
};

function identifyAlert(
  kind: AlertKind,
  { id, aliasIds, date }: Assignment,
): Pick<Alert, 'kind' | 'id' | 'aliasIds' | 'target'> {
  return {
    kind,
    id: `${kind}:${id}`,
    aliasIds: aliasIds.map((aliasId) => `${kind}:${aliasId}`),
    target: { date, assignmentId: id },
  };
}

function buildBrief(date: IsoDate, { permits, settings, is24Hour }: AlertInputs): Alert | null {
  const fireAtMs = getEpochMs(date, settings.briefMinuteOfDay);
  const assignments = omitEndedOvernightEvents(permits.readListed(date), fireAtMs);
  if (assignments.length === 0) return null;
  return {
    kind: 'brief',
    id: `brief:${date}`,
    aliasIds: [],
    target: { date },
    fireAtMs,
    ...buildBriefText(assignments, is24Hour),
  };
}

function buildReminder(item: PlanItem, inputs: AlertInputs): Alert | null {
  const { nowMs, permits, cachedDates, settings, is24Hour } = inputs;
  const { date } = item.assignment;
  if (date < getIsoDate(nowMs)) return null;

  const current = findCurrentAssignment(item, permits);
  const assignment = current ?? item.assignment;
  const isUnlisted = !current && cachedDates.includes(date);
  return {
    ...identifyAlert('reminder', assignment),
    fireAtMs: getEpochMs(addDays(date, -1), settings.reminderMinuteOfDay),
    ...buildReminderText(assignment, { note: item.note, isUnlisted, is24Hour }),
  };
}

function buildHighAlert(assignment: Assignment, inputs: AlertInputs): Alert | null {
  const { settings, entitlement, readGeocode, is24Hour } = inputs;
  const { score, startMs, date } = assignment;
  // A multi-day event is listed on each of its dates but starts on only one.
  if (score < BAND_MIN_SCORES.top || getIsoDate(startMs) !== date) return null;

  const fireAtMs = startMs - settings.alertLeadMinutes * MINUTE_MS;
  // The app may not be running when the subscription expires, so it cannot cancel the alert then.
  if (!isProAt(entitlement, fireAtMs)) return null;

  let distanceKm: number | null = null;
  if (settings.homePoint) {
    const point = getGeocodedPoint(readGeocode(assignment));
    if (!point) return null;
    distanceKm = computeDistanceKm(settings.homePoint, point);
    if (distanceKm > settings.alertRadiusKm) return null;
  }
  return {
    ...identifyAlert('high', assignment),
    fireAtMs,
    ...buildHighAlertText(assignment, { distanceKm, is24Hour }),
  };
}

/**
 * Every alert for today and later dates, with unique ids and soonest first. It includes those whose
 * time has passed, which `reconcileAlerts` needs in order to tell a late alert from a removed one.
 */
export function buildAlerts(inputs: AlertInputs): Alert[] {
  const { nowMs, settings, entitlement, planItems, cachedDates, permits } = inputs;
  const candidates: (Alert | null)[] = [];
  if (settings.isBriefOn) candidates.push(...cachedDates.map((date) => buildBrief(date, inputs)));
  if (settings.isReminderOn)
    candidates.push(...planItems.map((item) => buildReminder(item, inputs)));
  if (settings.isHighAlertOn && isProAt(entitlement, nowMs)) {
    const assignments = cachedDates.flatMap((date) => permits.readListed(date));
    candidates.push(...assignments.map((assignment) => buildHighAlert(assignment, inputs)));
  }

  // Two plan items have one alert id once a refresh has merged their permits.
  const alertById = new Map(
    candidates.filter((alert) => alert !== null).map((alert) => [alert.id, alert]),
  );
  return [...alertById.values()].sort(
    (first, second) => first.fireAtMs - second.fireAtMs || (first.id < second.id ? -1 : 1),
  );
}
