import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { is24HourAtom } from '@/atoms/clockAtoms';
import { NotificationPreview } from '@/components/previews/NotificationPreview';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { getClockParts } from '@/lib/time/formatTime';

/** A lock screen at the time of the morning brief. Large text leaves no room for it. */
export function BriefPreview(): ReactElement | null {
  const isLargeText = useIsLargeText();
  const { digits } = getClockParts(DEFAULT_SETTINGS.briefMinuteOfDay, useAtomValue(is24HourAtom));

  if (isLargeText) return null;
  return (
    <View className="gap-1 px-4 pb-4 pt-2">
      <AppText
        aria-hidden
        variant="display"
        color="on-sky"
        allowFontScaling={false}
        className="text-center"
        style={{ fontSize: 76, lineHeight: 92 }}
      >
        {digits}
      </AppText>
      <NotificationPreview
        title="24 assignments today"
        body={'96 · Fifth Avenue Parade\n88 · Summer Carnival\n79 · Feast Day Procession'}
      />
    </View>
  );
}
