import { MINUTE_MS } from './duration';

export type TimeSpan = { startMs: number; endMs: number };

/** The time that two spans share, or null when they share none. */
export function intersectSpans(first: TimeSpan, second: TimeSpan): TimeSpan | null {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  return startMs < endMs ? { startMs, endMs } : null;
}

export function countMinutes(span: TimeSpan): number {
  return Math.round((span.endMs - span.startMs) / MINUTE_MS);
}

/** Both ends of `span` are inclusive. */
export function containsInstant(span: TimeSpan, epochMs: number): boolean {
  return epochMs >= span.startMs && epochMs <= span.endMs;
}
