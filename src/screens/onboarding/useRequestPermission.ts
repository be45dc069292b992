import { useSetAtom } from 'jotai';

import { refreshPositionAtom } from '@/atoms/locationAtoms';
import { useRuntime } from '@/hooks/useRuntime';

export type OnboardingPermission = 'location' | 'notifications';

/** Shows the system prompt, then starts the work that needs the permission without awaiting it. */
export function useRequestPermission(): (permission: OnboardingPermission) => Promise<void> {
  const { services, tasks } = useRuntime();
  const refreshPosition = useSetAtom(refreshPositionAtom);

  return async (permission) => {
    const [service, applyPermission] =
      permission === 'location'
        ? [services.location, refreshPosition]
        : [services.scheduler, tasks.syncAlerts];
    // A failed prompt counts as a skipped one: Settings can ask again.
    await Promise.allSettled([service.requestPermission()]);
    void Promise.allSettled([applyPermission()]);
  };
}
