import type { TaskContext } from './taskContext';
export async function refreshEntitlement(_context: TaskContext): Promise<void> {}
