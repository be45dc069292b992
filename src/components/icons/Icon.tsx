import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorToken; className?: string };

const fontFamily = MaterialCommunityIcons.getFontFamily();

/** Decorative: the control or text around an icon carries its meaning for screen readers. */
export function Icon({
  name,
  size = 22,
  color = 'label',
  className = '',
}: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`text-${color} ${className}`}
      style={{ fontFamily, fontSize: size }}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
