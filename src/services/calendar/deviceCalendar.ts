// The package root exports the same names, but they throw at run time.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { NEW_YORK_ZONE } from '@/lib/time/newYorkTime';

import type { Calendar } from './calendar';

/** The system sheet needs no permission on Android, or from iOS 17 on. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const deviceCalendar: Calendar = {
  async addEvent({ startMs, endMs, ...textFields }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await createEventInCalendarAsync(
      {
        ...textFields,
        startDate: new Date(startMs),
        endDate: new Date(endMs),
        timeZone: NEW_YORK_ZONE,
      },
      // In a new task, Android resolves at once and a second tap would open a second sheet.
      { startNewActivityTask: false },
    );
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
