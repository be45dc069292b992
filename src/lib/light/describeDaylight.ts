import { MINUTE_MS } from '@/lib/time/duration';
import { formatDuration } from '@/lib/time/formatTime';
import { getIsoDate } from '@/lib/time/newYorkTime';
import { countMinutes } from '@/lib/time/timeSpan';

import { getDaylight, type LightTimes } from './lightTimes';

/** The sky panel's line: a countdown for today, the length of the day for any other. */
export function describeDaylight(light: LightTimes, nowMs: number): string {
  if (light.date !== getIsoDate(nowMs)) {
    return `${formatDuration(countMinutes(getDaylight(light)))} of daylight`;
  }

  function formatTimeUntil(epochMs: number): string {
    return formatDuration(Math.ceil((epochMs - nowMs) / MINUTE_MS));
  }

  const golden = [light.morningGolden, light.eveningGolden].find(({ endMs }) => nowMs < endMs);
  if (!golden) return 'The sun has set';
  return nowMs < golden.startMs
    ? `Golden hour in ${formatTimeUntil(golden.startMs)}`
    : `Golden hour now, ${formatTimeUntil(golden.endMs)} left`;
}
