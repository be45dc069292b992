import type { Scheduler } from '@/services/scheduler/scheduler';

export function createFakeScheduler(_scenario: URLSearchParams): Scheduler {
  return { getPermission: async () => 'granted', requestPermission: async () => 'granted' };
}
