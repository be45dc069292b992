import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import type { ColorToken } from '@/lib/theme/colors';
import { MAX_FONT_SCALE } from '@/lib/theme/layout';
import type { TextVariant } from '@/lib/theme/typography';

import { AppText } from './AppText';

type IconTextProps = {
  icon: IconName;
  variant?: TextVariant;
  color?: ColorToken;
  numberOfLines?: number;
  children: ReactNode;
};

/** A line of small text behind an icon of the same colour. */
export function IconText({
  icon,
  variant = 'metadata',
  color = 'secondary',
  numberOfLines,
  children,
}: IconTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View className="shrink flex-row gap-1">
      <Icon
        name={icon}
        size={14 * Math.min(fontScale, MAX_FONT_SCALE)}
        color={color}
        className="pt-0.5"
      />
      <AppText variant={variant} color={color} numberOfLines={numberOfLines} className="shrink">
        {children}
      </AppText>
    </View>
  );
}
