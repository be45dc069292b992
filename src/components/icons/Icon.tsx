import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { ColorToken } from '@/lib/theme/colors';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control or text around an icon carries its meaning for screen readers. */
export function Icon({ name, size = 22, color = 'label' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
