import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: { value: Value; label: string; accessibilityLabel: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  function handlePress(value: Value): void {
    void selectionAsync();
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row rounded-xl bg-page">
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.accessibilityLabel}
            onPress={() => handlePress(option.value)}
            className="flex-1 p-1"
          >
            <View
              className={`grow items-center justify-center rounded-lg ${isSelected ? 'bg-accent' : 'bg-page'}`}
            >
              <AppText
                variant="subtitle"
                color={isSelected ? 'on-tint' : 'label'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
