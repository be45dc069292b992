import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { is24HourAtom, nowMsAtom } from '@/atoms/clockAtoms';
import { AppText } from '@/components/text/AppText';
import { findGoldenOverlaps, type LightTimes } from '@/lib/light/lightTimes';
import { getTimelineAxis, projectEvent, projectInstant, projectSpan } from '@/lib/light/timeline';
import type { EventTimes } from '@/lib/permits/assignment';
import { formatEventTimes } from '@/lib/permits/eventTiming';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';
import { formatMinuteOfDay } from '@/lib/time/formatTime';
import { getEpochMs } from '@/lib/time/newYorkTime';
import { containsInstant } from '@/lib/time/timeSpan';
import { formatPercent } from '@/utils/formatPercent';

import { SkyBar } from './SkyBar';
import { TimelineEventBar } from './TimelineEventBar';

const BAR_HEIGHT = 20;
const TICKS = [
  { hour: 6, label: '6 AM' },
  { hour: 9, label: '9' },
  { hour: 12, label: 'Noon' },
  { hour: 15, label: '3' },
  { hour: 18, label: '6' },
  { hour: 21, label: '9 PM' },
];

type LightTimelineProps = { event: EventTimes; light: LightTimes };

/** The sky over the event from 05:00 to 22:00, with a frame around each golden-hour overlap. */
export function LightTimeline({ event, light }: LightTimelineProps): ReactElement {
  const is24Hour = useAtomValue(is24HourAtom);
  const nowMs = useAtomValue(nowMsAtom);

  const axis = getTimelineAxis(light.date);
  const isNowShown = containsInstant(axis, nowMs);
  const overlaps = findGoldenOverlaps(event, light).map((span) => projectSpan(span, axis));
  const formatTimes = (times: EventTimes): string => formatEventTimes(times, light.date, is24Hour);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Timeline. Event ${formatTimes(event)}. Golden hour ${formatTimes(light.morningGolden)} and ${formatTimes(light.eveningGolden)}.`}
      className={`gap-1.5 ${isNowShown ? 'pt-2' : 'pt-0'}`}
    >
      <View className="gap-1">
        <SkyBar light={light} axis={axis} height={BAR_HEIGHT} />
        <TimelineEventBar
          event={projectEvent(event, axis)}
          overlaps={overlaps}
          height={BAR_HEIGHT}
        />
        {overlaps.map(({ start, end }) => (
          <View
            key={start}
            testID="timeline-overlap"
            className="absolute -inset-y-1"
            style={{ left: formatPercent(start), width: formatPercent(end - start) }}
          >
            <View className="absolute -inset-x-[3px] inset-y-0 rounded-md border-2 border-label" />
          </View>
        ))}
        {isNowShown && (
          <View
            className="absolute -top-[19px] -ml-6 w-12 items-center"
            style={{ left: formatPercent(projectInstant(nowMs, axis)) }}
          >
            <AppText variant="caption" color="success" maxFontSizeMultiplier={1}>
              Now
            </AppText>
            <View className="h-7 w-0.5 rounded-full bg-success" />
          </View>
        )}
      </View>
      <View className="h-5">
        {TICKS.map(({ hour, label }) => (
          <AppText
            key={hour}
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="absolute -ml-6 w-12 text-center"
            style={{ left: formatPercent(projectInstant(getEpochMs(light.date, hour * 60), axis)) }}
          >
            {is24Hour ? formatMinuteOfDay(hour * 60, true) : label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
