/**
 * Lets pending input and rendering run. React Native's `setImmediate` is a microtask and would not.
 * Timers also fire in a background task, as expo-task-manager keeps them running until it ends.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
