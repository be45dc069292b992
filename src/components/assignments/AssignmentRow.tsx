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
import { getEventPhase } from '@/lib/permits/eventTiming';
import { formatRowTime, listRowTimes } from '@/lib/permits/rowTimes';
import { BAND_LABELS, getImpactBand } from '@/lib/scoring/impactBand';

import { RowTimes } from './RowTimes';
import { ScoreMark } from './ScoreMark';

type AssignmentRowProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  assignment: Assignment;
  /** A routine permit always shows its location, as its name says little. */
  isLocationShown?: boolean;
  isStarShown?: boolean;
  /** Further lines under the row's own, with `spokenDetails` as their text for screen readers. */
  children?: ReactNode;
  spokenDetails?: string[];
  onPress: (assignment: Assignment) => void;
};

export const AssignmentRow = memo(function AssignmentRow({
  assignment,
  isLocationShown = false,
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

  const { name, score, category, borough, locationLabel } = assignment;
  const hasLocationLine = isLocationShown || assignment.isRoutine;
  const hasEnded = phase === 'ended';
  const goldenMinutes = countGoldenMinutes(assignment, light);
  const goldenLine = goldenMinutes > 0 && `${goldenMinutes} min of golden hour`;
  const times = listRowTimes(assignment);
  const facts = [CATEGORY_LABELS[category], BOROUGH_LABELS[borough]];
  const unbrokenDistance = `· ${formatDistance(distanceKm)}`.replaceAll(' ', '\u00A0');
  // The visible text in its visible order, as voice control needs, then what only colour shows.
  const spokenParts = [
    `Score ${score}`,
    name,
    ...facts,
    distanceKm !== null && formatDistance(distanceKm),
    hasLocationLine && locationLabel,
    phase === 'running' && 'Now',
    goldenLine,
    ...spokenDetails,
    times.map((time) => formatRowTime(time, is24Hour)).join(' – '),
    BAND_LABELS[getImpactBand(score)],
    hasEnded && 'ended',
    isPlanned && 'in your plan',
  ];
  const goldenText = goldenLine && (
    <IconText icon="weather-sunset" variant="chip" color={hasEnded ? 'secondary' : 'golden'}>
      {goldenLine}
    </IconText>
  );

  return (
    <Touchable
      testID="assignment-row"
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(assignment)}
      className="flex-row gap-2 pl-3"
      {...accessibilityProps}
    >
      <ScoreMark score={score} isDimmed={hasEnded} className="pt-2.5" />
      <View
        className={`flex-1 border-b-hairline border-separator py-3 pr-4 ${isLargeText ? 'flex-col' : 'flex-row gap-2'}`}
      >
        <View className={`gap-0.5 ${isLargeText ? 'flex-none' : 'flex-1'}`}>
          <AppText
            variant="rowName"
            color={hasEnded ? 'secondary' : 'label'}
            numberOfLines={isLargeText ? undefined : 2}
          >
            {name} {isPlanned && isStarShown && <Icon name="star" size={15} color="accent" />}
          </AppText>
          <IconText icon={CATEGORY_ICONS[category]}>
            {`${facts.join(' · ')} ${unbrokenDistance}`}
          </IconText>
          {hasLocationLine && (
            <IconText icon="map-marker-outline" numberOfLines={isLargeText ? 2 : 1}>
              {locationLabel}
            </IconText>
          )}
          {phase === 'running' ? (
            <View className="flex-row flex-wrap gap-x-2">
              <IconText icon="record-circle-outline" variant="chip" color="success">
                Now
              </IconText>
              {goldenText}
            </View>
          ) : (
            goldenText
          )}
          {children}
        </View>
        <RowTimes times={times} isDimmed={hasEnded} isInline={isLargeText} />
      </View>
    </Touchable>
  );
});
