import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type NoticeProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: ComponentProps<typeof LinkButton>;
};

/** A banner about a condition that lasts, such as being offline. */
export function Notice({ icon, title, message, action }: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  const actionButton = action && <LinkButton {...action} />;

  return (
    <View role="alert" className="min-h-11 flex-row items-center gap-3 rounded-2xl bg-surface px-4">
      <Icon name={icon} size={20} color="secondary" />
      <View className="flex-1 items-start py-2">
        <AppText variant="subtitle">{title}</AppText>
        {message && (
          <AppText variant="metadata" color="secondary">
            {message}
          </AppText>
        )}
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}
