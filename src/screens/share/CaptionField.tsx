import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { CharacterCount } from '@/components/plan/CharacterCount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemeColors } from '@/hooks/useThemeColors';
import { CAPTION_MAX_LENGTH } from '@/lib/share/shareCard';
import { MAX_FONT_SCALE } from '@/lib/theme/layout';
import { TEXT_STYLES } from '@/lib/theme/typography';

type CaptionFieldProps = { value: string; onChangeText: (text: string) => void };

export function CaptionField({ value, onChangeText }: CaptionFieldProps): ReactElement {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-surface px-4">
      <Icon name="text" size={20} color="secondary" />
      <TextInput
        accessibilityLabel="Caption"
        placeholder={isLargeText ? 'Caption' : 'Add a caption'}
        placeholderTextColor={colors.secondary}
        returnKeyType="done"
        maxLength={CAPTION_MAX_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        className="min-h-[50px] min-w-0 flex-1 text-label outline-none"
        style={{ fontSize: TEXT_STYLES.body.fontSize }}
      />
      <CharacterCount count={value.length} maxCount={CAPTION_MAX_LENGTH} />
    </View>
  );
}
