import type { CalendarEvent } from '@/lib/external/calendarEvent';
import type { Calendar } from '@/services/calendar/calendar';

export type FakeCalendar = Calendar & { events: CalendarEvent[] };

const SHEET_OPEN_MS = 400;

/** Records each event. `calendar=denied`, `closed` or `error` replaces the outcome `saved`. */
export function createFakeCalendar(scenario: URLSearchParams): FakeCalendar {
  const outcome = scenario.get('calendar');
  const events: CalendarEvent[] = [];

  return {
    events,
    async addEvent(event) {
      if (outcome === 'denied') return outcome;
      if (outcome === 'error') throw new Error('The scenario has no calendar app');
      events.push(event);
      await new Promise((resolve) => setTimeout(resolve, SHEET_OPEN_MS));
      return outcome === 'closed' ? outcome : 'saved';
    },
  };
}
