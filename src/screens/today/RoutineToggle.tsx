import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { formatCount } from '@/utils/formatCount';

type RoutineToggleProps = { count: number; isExpanded: boolean; onPress: () => void };

export function RoutineToggle({ count, isExpanded, onPress }: RoutineToggleProps): ReactElement {
  const label = formatCount(count, 'routine permit');

  return (
    <Touchable
      accessibilityLabel={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="mx-4 mb-1 mt-4 flex-row items-center gap-3 rounded-2xl bg-surface px-4 py-3"
    >
      <View className="flex-1">
        <AppText variant="time">{label}</AppText>
        <AppText variant="metadata" color="secondary">
          League games, private parties, closures
        </AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
    </Touchable>
  );
}
