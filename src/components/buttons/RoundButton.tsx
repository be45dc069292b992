import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';

import { Touchable } from './Touchable';

type RoundButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  isPrimary?: boolean;
  onPress: () => void;
};

export function RoundButton({
  icon,
  accessibilityLabel,
  isPrimary = false,
  onPress,
}: RoundButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress}>
      {isPrimary ? (
        <View className="size-11 items-center justify-center rounded-full bg-accent">
          <Icon name={icon} color="on-tint" />
        </View>
      ) : (
        <TranslucentSurface className="size-11 items-center justify-center rounded-full">
          <Icon name={icon} />
        </TranslucentSurface>
      )}
    </Touchable>
  );
}
