import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';
import { MAX_FONT_SCALE } from '@/lib/theme/layout';
import { TEXT_STYLES, type TextVariant } from '@/lib/theme/typography';

const variantStyles = StyleSheet.create(TEXT_STYLES);

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorToken };

export function AppText({
  variant = 'body',
  color = 'label',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`text-${color} ${className}`}
      style={style ? StyleSheet.flatten([variantStyles[variant], style]) : variantStyles[variant]}
      {...textProps}
    />
  );
}
