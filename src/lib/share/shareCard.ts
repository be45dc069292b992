import type { LightTimes } from '@/lib/light/lightTimes';
import type { Assignment, EventTimes } from '@/lib/permits/assignment';
import { BOROUGH_LABELS } from '@/lib/permits/borough';
import { formatEventTimes } from '@/lib/permits/eventTiming';
import type { TimeSpan } from '@/lib/time/timeSpan';

export const CARD_WIDTH_PX = 1080;
export const CARD_HEIGHT_PX = 1920;
export const CAPTION_MAX_LENGTH = 120;

export type ShareCardText = { timeLine: string; goldenLine: string; caption: string };

/** The golden hour nearest to the event, and the evening one when the event covers both. */
function selectGoldenHour({ startMs, endMs }: EventTimes, light: LightTimes): TimeSpan {
  const measureGapMs = (golden: TimeSpan): number =>
    Math.max(0, golden.startMs - (endMs ?? startMs), startMs - golden.endMs);
  const { morningGolden, eveningGolden } = light;
  return measureGapMs(morningGolden) < measureGapMs(eveningGolden) ? morningGolden : eveningGolden;
}

export function buildShareCardText(
  assignment: Assignment,
  light: LightTimes,
  caption: string,
  is24Hour: boolean,
): ShareCardText {
  const { date, borough } = assignment;
  return {
    timeLine: `${formatEventTimes(assignment, date, is24Hour)} · ${BOROUGH_LABELS[borough]}`,
    goldenLine: `Golden hour ${formatEventTimes(selectGoldenHour(assignment, light), date, is24Hour)}`,
    // The card has a fixed height, which pasted line breaks could exceed.
    caption: caption.replace(/\s+/g, ' ').trim(),
  };
}
