import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/icons/AppIcon';
import { AppText } from '@/components/text/AppText';

type NotificationPreviewProps = { title: string; body: string };

/** A picture of a notification on the lock screen. */
export function NotificationPreview({ title, body }: NotificationPreviewProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Example notification: ${title}. ${body}`}
      className="flex-row items-center gap-3 rounded-[22px] bg-surface px-3.5 py-3"
    >
      <AppIcon size={38} />
      <View className="flex-1">
        <AppText variant="rowName" allowFontScaling={false}>
          {title}
        </AppText>
        <AppText variant="metadata" color="secondary" allowFontScaling={false}>
          {body}
        </AppText>
      </View>
    </View>
  );
}
