import type { TaskContext } from './taskContext';
export async function syncAlerts(_context: TaskContext): Promise<void> {}
