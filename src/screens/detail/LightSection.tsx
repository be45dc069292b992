import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { LightTimeline } from '@/components/charts/LightTimeline';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { TimeText } from '@/components/text/TimeText';
import { useAssignmentLight } from '@/hooks/useAssignmentLight';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { countGoldenMinutes, listLabelledTimes } from '@/lib/light/lightTimes';
import { describeGoldenOverlap } from '@/lib/light/timeline';
import type { Assignment } from '@/lib/permits/assignment';
import { bindUnits } from '@/lib/text/bindUnits';
import { getMinuteOfDay } from '@/lib/time/newYorkTime';

import { DetailSection } from './DetailSection';

export function LightSection({ assignment }: { assignment: Assignment }): ReactElement {
  const light = useAssignmentLight(assignment);
  const isLargeText = useIsLargeText();
  const is24Hour = useAtomValue(is24HourAtom);

  const goldenMinutes = countGoldenMinutes(assignment, light);

  return (
    <DetailSection
      title="Light"
      trailing={
        goldenMinutes > 0 && (
          <IconText icon="weather-sunset" variant="chip" color="golden">
            {goldenMinutes} min of golden hour
          </IconText>
        )
      }
    >
      <View className="gap-1">
        <LightTimeline event={assignment} light={light} />
        <AppText variant="callout">
          {bindUnits(describeGoldenOverlap(assignment, light, is24Hour))}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-y-2 rounded-2xl bg-surface py-2.5">
        {listLabelledTimes(light).map(({ label, epochMs, isGolden }) => (
          <View
            accessible
            key={label}
            className={`flex-col-reverse items-center ${isLargeText ? 'w-1/2' : 'w-1/4'}`}
          >
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
            <TimeText minuteOfDay={getMinuteOfDay(epochMs)} color={isGolden ? 'golden' : 'label'} />
          </View>
        ))}
      </View>
    </DetailSection>
  );
}
