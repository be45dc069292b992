import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useSingleAction } from '@/hooks/useSingleAction';
import type { PermissionStatus } from '@/lib/permissionStatus';

type AccessState = { permission: PermissionStatus; canScheduleExactly: boolean };

export type NotificationAccess = AccessState & { requestPermission: () => Promise<void> };

/** Assumed until the OS answers, so that no warning flashes for users who granted everything. */
const FULL_ACCESS: AccessState = { permission: 'granted', canScheduleExactly: true };

/** What the OS allows, read again whenever the user returns from the system settings. */
export function useNotificationAccess(): NotificationAccess {
  const { services, tasks } = useRuntime();
  const { scheduler } = services;
  const [state, setState] = useState(FULL_ACCESS);

  const refreshState = useCallback(
    () =>
      Promise.all([scheduler.getPermission(), scheduler.canScheduleExactly()]).then(
        ([permission, canScheduleExactly]) => setState({ permission, canScheduleExactly }),
      ),
    [scheduler],
  );

  const { run: requestPermission } = useSingleAction(async () => {
    await scheduler.requestPermission();
    await Promise.allSettled([refreshState(), tasks.syncAlerts()]);
  });

  useEffect(() => {
    void refreshState();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshState();
    });
    return () => subscription.remove();
  }, [refreshState]);

  return { ...state, requestPermission };
}
