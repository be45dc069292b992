import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { THEME_COLORS } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/typography';

import { convertUnitsToPoints } from './cardSize';

const LINE_HEIGHT_RATIO = 1.25;
const LABEL_SPACING_RATIO = 0.14;

type CardTextProps = Pick<TextProps, 'children' | 'numberOfLines'> & {
  /** In the card's units. */
  size: number;
  weight?: keyof typeof FONT_FAMILIES;
  color?: string;
  /** Spaced capitals. */
  isLabel?: boolean;
};

/** Part of a picture, so it follows neither the theme nor the user's text size. */
export function CardText({
  size,
  weight = 'extraBold',
  color = THEME_COLORS.dark.label,
  isLabel = false,
  ...textProps
}: CardTextProps): ReactElement {
  const fontSize = convertUnitsToPoints(size);

  return (
    <Text
      allowFontScaling={false}
      style={[
        {
          color,
          fontSize,
          fontFamily: FONT_FAMILIES[weight],
          lineHeight: fontSize * LINE_HEIGHT_RATIO,
        },
        isLabel && { textTransform: 'uppercase', letterSpacing: fontSize * LABEL_SPACING_RATIO },
      ]}
      {...textProps}
    />
  );
}
