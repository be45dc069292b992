import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';
import { MAX_FONT_SCALE } from '@/lib/theme/layout';
import { TEXT_STYLES } from '@/lib/theme/typography';

type SearchFieldProps = TextInputProps & {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const colors = useThemeColors();

  return (
    <View className="flex-1 flex-row items-center gap-2 rounded-[22px] border-hairline border-separator bg-surface pl-3">
      <Icon name="magnify" size={20} color="secondary" />
      <TextInput
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        className="min-h-11 min-w-0 flex-1 text-label outline-none"
        style={{ fontSize: TEXT_STYLES.body.fontSize }}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          accessibilityLabel="Clear text"
          onPress={() => inputProps.onChangeText('')}
          className="items-center justify-center"
        >
          <Icon name="close-circle" size={18} color="secondary" />
        </Touchable>
      )}
    </View>
  );
}
