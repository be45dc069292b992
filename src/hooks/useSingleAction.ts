import { useRef, useState } from 'react';

type SingleAction<Args extends unknown[]> = {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
};

/**
 * Ignores calls to `run` until the pending `action` settles, so a double tap starts one action.
 * `action` handles its own errors; a rejection propagates to the caller of `run`.
 */
export function useSingleAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): SingleAction<Args> {
  // State alone is stale for a second call that arrives before the next render.
  const isLockedRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isLockedRef.current) return;

    isLockedRef.current = true;
    setIsRunning(true);
    await action(...args).finally(() => {
      isLockedRef.current = false;
      setIsRunning(false);
    });
  }

  return { run, isRunning };
}
