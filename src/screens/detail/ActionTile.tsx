import type { ReactElement } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type ActionTileProps = {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  isActive?: boolean;
  onPress: () => void;
};

export function ActionTile({
  icon,
  label,
  accessibilityLabel,
  isActive = false,
  onPress,
}: ActionTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = isActive ? 'on-tint' : 'accent';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className={`grow items-center gap-0.5 rounded-2xl py-2.5 ${isLargeText ? 'basis-[40%]' : 'basis-0'} ${isActive ? 'bg-accent' : 'bg-surface'}`}
    >
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
