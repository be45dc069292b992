import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { Segment, TimelineEvent } from '@/lib/light/timeline';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';
import { formatPercent } from '@/utils/formatPercent';

import { SegmentRect } from './SegmentRect';

/** The length over which the bar of an event with no known end fades out. */
const FADE_LENGTH = 0.14;
const LABEL_LENGTH = 0.22;

type TimelineEventBarProps = { event: TimelineEvent; overlaps: Segment[]; height: number };

type LabelLayout = Segment & { className: string; color: 'accent' | 'on-tint' };

/** The label stands beside the bar where there is room, as inside it could cover an overlap. */
function getLabelLayout({ start, end }: Segment): LabelLayout {
  if (start >= LABEL_LENGTH) {
    return { start: 0, end: start, className: 'justify-end', color: 'accent' };
  }
  return end <= 1 - LABEL_LENGTH
    ? { start: end, end: 1, className: 'justify-start', color: 'accent' }
    : { start: 0, end: 1, className: 'justify-center', color: 'on-tint' };
}

/** The event, amber where it overlaps golden hour, with a chevron where it leaves the axis. */
export function TimelineEventBar({ event, overlaps, height }: TimelineEventBarProps): ReactElement {
  const colors = useThemeColors();
  const fadeId = useId();

  const { start, startsEarlier, endsLater, isEndUnknown } = event;
  const isFading = isEndUnknown && !startsEarlier && !endsLater;
  const bar = { start, end: isFading ? Math.min(1, start + FADE_LENGTH) : event.end };
  const label = getLabelLayout(bar);

  return (
    <View className="overflow-hidden rounded-full bg-surface">
      <Svg width="100%" height={height}>
        {isFading && (
          <Defs>
            <LinearGradient id={fadeId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0.25" stopColor={colors.accent} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
        )}
        <SegmentRect
          segment={bar}
          height={height}
          rx={4}
          fill={isFading ? `url(#${fadeId})` : colors.accent}
        />
        {overlaps.map((overlap) => (
          <SegmentRect
            key={overlap.start}
            segment={overlap}
            height={height}
            fill={colors['golden-fill']}
          />
        ))}
      </Svg>
      <View
        className={`absolute inset-y-0 flex-row items-center px-1.5 ${label.className}`}
        style={{ left: formatPercent(label.start), right: formatPercent(1 - label.end) }}
      >
        {startsEarlier && <Icon name="chevron-double-left" size={14} color={label.color} />}
        <AppText
          variant="caption"
          color={label.color}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Event
        </AppText>
        {endsLater && <Icon name="chevron-double-right" size={14} color={label.color} />}
      </View>
    </View>
  );
}
