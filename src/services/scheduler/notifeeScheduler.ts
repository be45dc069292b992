import type { Scheduler } from '@/services/scheduler/scheduler';

export function createNotifeeScheduler(): Scheduler {
  return { getPermission: async () => 'granted', requestPermission: async () => 'granted' };
}
