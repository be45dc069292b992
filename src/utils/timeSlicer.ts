/** Divides long synchronous work into slices, so that input and rendering run between them. */
export type TimeSlicer = {
  /** Yields to the event loop if the current slice is used up. */
  yieldIfDue: () => Promise<void>;
  /** `Array.prototype.map`, over as many slices as it needs. */
  mapItems: <Item, Result>(items: Item[], transform: (item: Item) => Result) => Promise<Result[]>;
};

const SLICE_MS = 10;

export function createTimeSlicer(): TimeSlicer {
  let sliceStartMs = performance.now();
  const isDue = (): boolean => performance.now() - sliceStartMs >= SLICE_MS;

  async function yieldIfDue(): Promise<void> {
    if (!isDue()) return;
    // React Native's `setImmediate` is a microtask and would not yield. Timers also fire in a
    // background task, as expo-task-manager keeps them running until the task ends.
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  }

  return {
    yieldIfDue,
    async mapItems(items, transform) {
      const results = [];
      for (const item of items) {
        // An `await` for each item would cost more than most transforms.
        if (isDue()) await yieldIfDue();
        results.push(transform(item));
      }
      return results;
    },
  };
}
