import type { FilterSet } from '@/lib/filters/filterSet';
import type { Coordinates } from '@/lib/geo/coordinates';

export const ALERT_RADIUS_KM = { min: 1, max: 30 };
export const ALERT_LEAD_MINUTES = [15, 30, 60, 120] as const;

export type HomePoint = Coordinates & { source: 'gps' | 'address'; label: string };

export type Settings = {
  hasCompletedOnboarding: boolean;
  isBriefOn: boolean;
  /** New York time, in minutes after midnight. */
  briefMinuteOfDay: number;
  isReminderOn: boolean;
  reminderMinuteOfDay: number;
  homePoint: HomePoint | null;
  alertRadiusKm: number;
  isHighAlertOn: boolean;
  alertLeadMinutes: (typeof ALERT_LEAD_MINUTES)[number];
  isSavingFilters: boolean;
  savedFilters: FilterSet | null;
};

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  isBriefOn: true,
  briefMinuteOfDay: 7 * 60,
  isReminderOn: false,
  reminderMinuteOfDay: 20 * 60,
  homePoint: null,
  alertRadiusKm: 5,
  isHighAlertOn: true,
  alertLeadMinutes: 60,
  isSavingFilters: false,
  savedFilters: null,
};
