/** Divides long synchronous work into slices, so that input and rendering run between them. */
export type TimeSlicer = {
  /** Yields to the event loop if the current slice is used up. */
  yieldIfDue: () => Promise<void>;
  /** `Array.prototype.forEach`, over as many slices as it needs. */
  forEachItem: <Item>(items: Item[], visit: (item: Item, index: number) => void) => Promise<void>;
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

  async function forEachItem<Item>(
    items: Item[],
    visit: (item: Item, index: number) => void,
  ): Promise<void> {
    let index = 0;
    for (const item of items) {
      // An `await` for each item would cost more than most visits.
      if (isDue()) await yieldIfDue();
      visit(item, index++);
    }
  }

  async function mapItems<Item, Result>(
    items: Item[],
    transform: (item: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    await forEachItem(items, (item) => results.push(transform(item)));
    return results;
  }

  return { yieldIfDue, forEachItem, mapItems };
}
