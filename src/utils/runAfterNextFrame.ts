/**
 * Runs `callback` once the pending changes have been drawn, and returns a function that cancels it.
 * Use this, not a React transition, to postpone a list's update: FlashList changes its internal
 * state while rendering, and fails when that render is interrupted.
 */
export function runAfterNextFrame(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // An animation frame's callback runs before that frame is drawn.
  const frameId = requestAnimationFrame(() => {
    timer = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timer);
  };
}
