import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { selectedDateAtom } from '@/atoms/dayAtoms';
import { hasCompletedOnboardingAtom } from '@/atoms/settingsAtoms';
import { useRuntime } from '@/hooks/useRuntime';
import type { RootStackParamList } from '@/lib/routes';

/** Opens the day or the assignment of a pressed notification, also one that launched the app. */
export function useNotificationNavigation(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
  isReady: boolean,
): void {
  const { scheduler } = useRuntime().services;
  const hasCompletedOnboarding = useAtomValue(hasCompletedOnboardingAtom);
  const selectDate = useSetAtom(selectedDateAtom);

  const canNavigate = isReady && hasCompletedOnboarding;

  useEffect(() => {
    if (!canNavigate) return undefined;
    return scheduler.subscribeToPresses(({ date, assignmentId }) => {
      selectDate(date);
      navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      if (assignmentId) navigationRef.navigate('Detail', { id: assignmentId, date });
    });
  }, [canNavigate, navigationRef, scheduler, selectDate]);
}
