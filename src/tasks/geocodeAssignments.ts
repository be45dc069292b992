import type { TaskContext } from './taskContext';
export async function geocodeAssignments(_context: TaskContext): Promise<void> {}
