import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { is24HourAtom, nowMsAtom } from '@/atoms/clockAtoms';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { TimeText } from '@/components/text/TimeText';
import { useDistanceKm } from '@/hooks/useDistanceKm';
import { formatDistance } from '@/lib/geo/distance';
import type { Assignment } from '@/lib/permits/assignment';
import { BOROUGH_LABELS } from '@/lib/permits/borough';
import { formatEventTimes, getEventPhase, isWithinDay } from '@/lib/permits/eventTiming';
import { BAND_LABELS, getImpactBand } from '@/lib/scoring/impactBand';
import { bindUnits } from '@/lib/text/bindUnits';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';
import { formatDayHeading } from '@/lib/time/formatDate';
import { getMinuteOfDay } from '@/lib/time/newYorkTime';

/** A longer name takes the smaller type, to keep the actions on the first screen. */
const MAX_TITLE_LENGTH = 36;

function EventSchedule({ assignment }: { assignment: Assignment }): ReactElement {
  const is24Hour = useAtomValue(is24HourAtom);
  const phase = getEventPhase(assignment, useAtomValue(nowMsAtom));

  const { date, startMs, endMs } = assignment;
  const day = formatDayHeading(date);
  const times = formatEventTimes(assignment, date, is24Hour);
  const isSingleDay = endMs !== null && isWithinDay(startMs, date) && isWithinDay(endMs, date);

  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      <AppText variant="subtitle" color="secondary">
        {day}
      </AppText>
      {isSingleDay ? (
        <View className="shrink flex-row flex-wrap gap-x-1">
          <TimeText minuteOfDay={getMinuteOfDay(startMs)} />
          <AppText variant="time" color="accent">
            –
          </AppText>
          <TimeText minuteOfDay={getMinuteOfDay(endMs)} />
        </View>
      ) : (
        <AppText variant="time" color="accent" className="shrink">
          {bindUnits(times)}
        </AppText>
      )}
      {phase === 'running' && (
        <IconText icon="record-circle-outline" variant="chip" color="success">
          Now
        </IconText>
      )}
      {phase === 'ended' && (
        <IconText icon="history" variant="chip">
          Ended
        </IconText>
      )}
    </View>
  );
}

export function DetailHeading({ assignment }: { assignment: Assignment }): ReactElement {
  const distanceKm = useDistanceKm(assignment);

  const { name, score, locationLabel, borough } = assignment;
  const band = getImpactBand(score);
  const scoreProps = {
    color: `band-${band}`,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;
  const distance = distanceKm !== null && bindUnits(formatDistance(distanceKm));

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <AppText
            selectable
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {name}
          </AppText>
          <EventSchedule assignment={assignment} />
        </View>
        <View
          accessible
          role="img"
          accessibilityLabel={`Score ${score}, ${BAND_LABELS[band]}`}
          className="-mt-1.5 items-end"
        >
          <AppText variant="display" {...scoreProps}>
            {score}
          </AppText>
          <AppText variant="chip" {...scoreProps}>
            {BAND_LABELS[band]}
          </AppText>
        </View>
      </View>
      <IconText icon="map-marker-outline">
        {[locationLabel, BOROUGH_LABELS[borough], distance].filter(Boolean).join(' · ')}
      </IconText>
    </View>
  );
}
