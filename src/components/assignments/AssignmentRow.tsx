import { useAtomValue } from 'jotai';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { is24HourAtom, nowMsAtom } from '@/atoms/clockAtoms';
import { Touchable } from '@/components/buttons/Touchable';
import { CATEGORY_ICONS } from '@/components/icons/categoryIcons';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { useAssignmentLight } from '@/hooks/useAssignmentLight';
import { useDistanceKm } from '@/hooks/useDistanceKm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsPlanned } from '@/hooks/useIsPlanned';
import { formatDistance } from '@/lib/geo/distance';
import { countGoldenMinutes } from '@/lib/light/lightTimes';
import type { Assignment } from '@/lib/permits/assignment';
import { BOROUGH_LABELS } from '@/lib/permits/borough';
import { CATEGORY_LABELS } from '@/lib/permits/category';
import { formatEventTimes, getEventPhase } from '@/lib/permits/eventTiming';
import { BAND_LABELS, getImpactBand } from '@/lib/scoring/impactBand';

import { RowTimes } from './RowTimes';
import { ScoreMark } from './ScoreMark';

type AssignmentRowProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  assignment: Assignment;
  isLocationShown?: boolean;
  isStarShown?: boolean;
  /** Further lines under the row's own, with `spokenDetails` as their text for screen readers. */
  children?: ReactNode;
  spokenDetails?: string[];
  onPress: (assignment: Assignment) => void;
};

export const AssignmentRow = memo(function AssignmentRow({
  assignment,
  isLocationShown = assignment.isRoutine,
  isStarShown = true,
  children,
  spokenDetails = [],
  onPress,
  ...accessibilityProps
}: AssignmentRowProps): ReactElement {
  const light = useAssignmentLight(assignment);
  const distanceKm = useDistanceKm(assignment);
  const isPlanned = useIsPlanned(assignment);
  const isLargeText = useIsLargeText();
  const phase = getEventPhase(assignment, useAtomValue(nowMsAtom));
  const is24Hour = useAtomValue(is24HourAtom);

  const { name, score, category, borough, locationLabel, date } = assignment;
  const hasEnded = phase === 'ended';
  const goldenMinutes = countGoldenMinutes(assignment, light);
  const goldenLine = goldenMinutes > 0 && `${goldenMinutes} min of golden hour`;
  const timesLine = formatEventTimes(assignment, date, is24Hour);
  const facts = [CATEGORY_LABELS[category], BOROUGH_LABELS[borough]];
  const spokenParts = [
    name,
    `score ${score}`,
    BAND_LABELS[getImpactBand(score)],
    ...facts,
    isLocationShown && locationLabel,
    timesLine,
    phase === 'running' && 'now',
    hasEnded && 'ended',
    distanceKm !== null && formatDistance(distanceKm),
    goldenLine,
    isPlanned && 'in your plan',
    ...spokenDetails,
  ];

  return (
    <Touchable
      testID="assignment-row"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(assignment)}
      className="flex-row gap-2 pl-3"
      {...accessibilityProps}
    >
      <View className="pt-2.5">
        <ScoreMark score={score} isDimmed={hasEnded} />
      </View>
      <View className="flex-1 flex-row gap-2 border-b-hairline border-separator py-3 pr-4">
        <View className="flex-1 gap-0.5">
          <AppText
            variant="rowName"
            color={hasEnded ? 'secondary' : 'label'}
            numberOfLines={isLargeText ? undefined : 2}
          >
            {name} {isPlanned && isStarShown && <Icon name="star" size={15} color="accent" />}
          </AppText>
          {isLargeText && (
            <AppText variant="time" color={hasEnded ? 'secondary' : 'accent'}>
              {timesLine}
            </AppText>
          )}
          <IconText icon={CATEGORY_ICONS[category]}>
            {[...facts, formatDistance(distanceKm).replace(' ', '\u00A0')].join(' · ')}
          </IconText>
          {isLocationShown && (
            <IconText icon="map-marker-outline" numberOfLines={isLargeText ? 2 : 1}>
              {locationLabel}
            </IconText>
          )}
          <View className="flex-row flex-wrap gap-x-2">
            {phase === 'running' && (
              <IconText icon="record-circle-outline" variant="chip" color="success">
                Now
              </IconText>
            )}
            {goldenLine && (
              <IconText
                icon="weather-sunset"
                variant="chip"
                color={hasEnded ? 'secondary' : 'golden'}
              >
                {goldenLine}
              </IconText>
            )}
          </View>
          {children}
        </View>
        {!isLargeText && <RowTimes assignment={assignment} isDimmed={hasEnded} />}
      </View>
    </Touchable>
  );
});
