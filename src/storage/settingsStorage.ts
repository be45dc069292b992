import * as z from 'zod/mini';

import { IMPACT_FILTERS } from '@/lib/filters/filterSet';
import { BOROUGHS } from '@/lib/permits/borough';
import { CATEGORIES } from '@/lib/permits/category';
import {
  ALERT_LEAD_MINUTES,
  ALERT_RADIUS_KM,
  DEFAULT_SETTINGS,
  type Settings,
} from '@/lib/settings/settings';
import type { KeyValueStore } from '@/services/keyValueStore/keyValueStore';
import type { WritableObservable } from '@/utils/observable';

import { STORAGE_KEYS } from './storageKeys';
import { createStoredValue } from './storedValue';

const minuteOfDaySchema = z.int().check(z.gte(0), z.lt(24 * 60));
const radiusSchema = z.int().check(z.gte(ALERT_RADIUS_KM.min), z.lte(ALERT_RADIUS_KM.max));
const homePointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  source: z.enum(['gps', 'address']),
  label: z.string(),
});
const filterSetSchema = z.object({
  impact: z.enum(IMPACT_FILTERS),
  categories: z.array(z.enum(CATEGORIES)),
  boroughs: z.array(z.enum(BOROUGHS)),
});

// A corrupt or absent field takes its default and leaves the others as they are.
const settingsSchema = z.object({
  hasCompletedOnboarding: z.catch(z.boolean(), DEFAULT_SETTINGS.hasCompletedOnboarding),
  isBriefOn: z.catch(z.boolean(), DEFAULT_SETTINGS.isBriefOn),
  briefMinuteOfDay: z.catch(minuteOfDaySchema, DEFAULT_SETTINGS.briefMinuteOfDay),
  isReminderOn: z.catch(z.boolean(), DEFAULT_SETTINGS.isReminderOn),
  reminderMinuteOfDay: z.catch(minuteOfDaySchema, DEFAULT_SETTINGS.reminderMinuteOfDay),
  homePoint: z.catch(z.nullable(homePointSchema), DEFAULT_SETTINGS.homePoint),
  alertRadiusKm: z.catch(radiusSchema, DEFAULT_SETTINGS.alertRadiusKm),
  isHighAlertOn: z.catch(z.boolean(), DEFAULT_SETTINGS.isHighAlertOn),
  alertLeadMinutes: z.catch(z.literal(ALERT_LEAD_MINUTES), DEFAULT_SETTINGS.alertLeadMinutes),
  isSavingFilters: z.catch(z.boolean(), DEFAULT_SETTINGS.isSavingFilters),
  savedFilters: z.catch(z.nullable(filterSetSchema), DEFAULT_SETTINGS.savedFilters),
});

export function createSettingsStorage(store: KeyValueStore): WritableObservable<Settings> {
  return createStoredValue<Settings>(store, {
    key: STORAGE_KEYS.settings,
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });
}
