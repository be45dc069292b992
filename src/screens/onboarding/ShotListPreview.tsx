import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScoreMark } from '@/components/assignments/ScoreMark';
import { AppIcon } from '@/components/icons/AppIcon';
import { CATEGORY_ICONS } from '@/components/icons/categoryIcons';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { TimeText } from '@/components/text/TimeText';
import { useIsLargeText } from '@/hooks/useIsLargeText';

function AssignmentPreview(): ReactElement {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel="Example assignment: a festival in Queens that scores 88, with 40 minutes of golden hour"
      className="flex-row gap-2 rounded-[22px] bg-surface py-3 pl-3 pr-4"
    >
      <ScoreMark score={88} isDimmed={false} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="rowName">Summer Carnival</AppText>
          <TimeText minuteOfDay={16 * 60} />
        </View>
        <IconText icon={CATEGORY_ICONS.festival}>Festival · Queens · 2.4 km</IconText>
        <IconText icon="weather-sunset" variant="chip" color="golden">
          40 min of golden hour
        </IconText>
      </View>
    </View>
  );
}

export function ShotListPreview(): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View className="gap-5 p-4">
      <View className="flex-row items-center justify-center gap-2.5">
        <AppIcon size={32} />
        <AppText variant="headline" color="on-sky" allowFontScaling={false}>
          Sidelight
        </AppText>
      </View>
      {!isLargeText && <AssignmentPreview />}
    </View>
  );
}
