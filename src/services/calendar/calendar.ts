import type { CalendarEvent } from '@/lib/external/calendarEvent';

/** `closed` is a cancellation on iOS and every outcome on Android, which reports none. */
export type CalendarOutcome = 'saved' | 'closed' | 'denied';

export type Calendar = {
  /** Opens the system's sheet for a new event in New York time, and resolves when it closes. */
  addEvent: (event: CalendarEvent) => Promise<CalendarOutcome>;
};
