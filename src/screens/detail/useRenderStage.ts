import { startTransition, useEffect, useState } from 'react';

/**
 * Counts from 0 to `lastStage`, one interruptible render at a time. A screen that shows more of its
 * content at each stage starts its opening transition without waiting for all of it.
 */
export function useRenderStage(lastStage: number): number {
  const [stage, setStage] = useState(0);

  useEffect(() => {
    if (stage < lastStage) startTransition(() => setStage(stage + 1));
  }, [stage, lastStage]);

  return stage;
}
