import { useDeferredValue, useEffect, useState } from 'react';

import { runAfterNextFrame } from '@/utils/runAfterNextFrame';

type RenderStages = {
  /** True from the second frame on, while the opening transition is still at its start. */
  isPastFirstFrame: boolean;
  /** True in an interruptible render after that, for content below the fold. */
  isComplete: boolean;
};

/** Splits a screen's first render, so that its opening transition starts at once. */
export function useRenderStages(): RenderStages {
  const [isPastFirstFrame, setIsPastFirstFrame] = useState(false);
  const isComplete = useDeferredValue(isPastFirstFrame);

  useEffect(() => runAfterNextFrame(() => setIsPastFirstFrame(true)), []);

  return { isPastFirstFrame, isComplete };
}
