import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: ComponentProps<typeof Button>;
};

/** Says why there is nothing to show, and offers the next step. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-8 py-6">
      <View className="mb-1 size-14 items-center justify-center rounded-full bg-fill">
        <Icon name={icon} size={28} color="secondary" />
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      {message && (
        <AppText variant="callout" color="secondary" className="text-center">
          {message}
        </AppText>
      )}
      {action && (
        <View className="mt-2">
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
