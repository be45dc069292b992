import { useAtomValue, useSetAtom } from 'jotai';
import { Linking } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { type Toast, toastAtom } from '@/atoms/toastAtoms';
import { useAssignmentLight } from '@/hooks/useAssignmentLight';
import { useRuntime } from '@/hooks/useRuntime';
import { useSingleAction } from '@/hooks/useSingleAction';
import { buildCalendarEvent } from '@/lib/external/calendarEvent';
import type { Assignment } from '@/lib/permits/assignment';

const SAVED_TOAST: Toast = { message: 'Added to your calendar' };
const ERROR_TOAST: Toast = { message: 'Couldn’t open a calendar on this phone.' };
const DENIED_TOAST: Toast = {
  message: 'Calendar access is off, so nothing was added.',
  action: { label: 'Settings', onPress: () => void Linking.openSettings() },
};

export function useAddToCalendar(assignment: Assignment, note: string): () => Promise<void> {
  const { calendar } = useRuntime().services;
  const light = useAssignmentLight(assignment);
  const is24Hour = useAtomValue(is24HourAtom);
  const setToast = useSetAtom(toastAtom);

  return useSingleAction(async () => {
    const event = buildCalendarEvent(assignment, { note, light, is24Hour });
    try {
      const outcome = await calendar.addEvent(event);
      if (outcome === 'saved') setToast(SAVED_TOAST);
      if (outcome === 'denied') setToast(DENIED_TOAST);
    } catch {
      setToast(ERROR_TOAST);
    }
  }).run;
}
