import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';

import { Touchable } from './Touchable';

type GroupToggleProps = {
  label: string;
  description: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
};

/** Expands or collapses a counted group of rows at the end of a list. */
export function GroupToggle({
  label,
  description,
  isExpanded,
  onChange,
}: GroupToggleProps): ReactElement {
  const [isShownExpanded, handleChange] = useOptimisticValue(isExpanded, onChange);

  return (
    <Touchable
      accessibilityLabel={`${label}. ${description}`}
      aria-expanded={isShownExpanded}
      onPress={() => handleChange(!isShownExpanded)}
      className="mx-4 mb-1 mt-4 flex-row items-center gap-3 rounded-2xl bg-surface px-4 py-3"
    >
      <View className="flex-1">
        <AppText variant="time">{label}</AppText>
        <AppText variant="metadata" color="secondary">
          {description}
        </AppText>
      </View>
      <Icon name={isShownExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
    </Touchable>
  );
}
