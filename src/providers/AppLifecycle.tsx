import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { is24HourAtom, nowMsAtom, todayAtom } from '@/atoms/clockAtoms';
import { isProAtom } from '@/atoms/entitlementAtoms';
import { refreshPositionAtom } from '@/atoms/locationAtoms';
import { runtimeAtom } from '@/atoms/runtimeAtoms';
import { MINUTE_MS } from '@/lib/time/duration';
import { startDueTasks, subscribeTasks } from '@/tasks/taskTriggers';

/** Keeps the clock, the GPS fix and the cached data current while the app is open. */
export function AppLifecycle(): null {
  const runtime = useAtomValue(runtimeAtom);
  const today = useAtomValue(todayAtom);
  const isPro = useAtomValue(isProAtom);
  const refreshNow = useSetAtom(nowMsAtom);
  const refreshHourCycle = useSetAtom(is24HourAtom);
  const refreshPosition = useSetAtom(refreshPositionAtom);

  useEffect(() => subscribeTasks(runtime), [runtime]);

  // A new date needs a new week, and an expiry may mean that the subscription has renewed.
  useEffect(() => startDueTasks(runtime), [runtime, today, isPro]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      const delayMs = MINUTE_MS - (runtime.services.clock.getNowMs() % MINUTE_MS);
      timer = setTimeout(() => {
        refreshNow();
        scheduleNextMinute();
      }, delayMs);
    }
    scheduleNextMinute();
    return () => clearTimeout(timer);
  }, [runtime, refreshNow]);

  useEffect(() => {
    void refreshPosition();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      refreshNow();
      refreshHourCycle();
      void refreshPosition();
      startDueTasks(runtime);
    });
    return () => subscription.remove();
  }, [runtime, refreshNow, refreshHourCycle, refreshPosition]);

  return null;
}
