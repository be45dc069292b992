import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-tint' },
  secondary: { className: 'bg-surface', color: 'accent' },
  plain: { className: '', color: 'accent' },
} as const;

type ButtonProps = {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { className, color } = VARIANTS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-[25px] px-6 py-3.5 ${className} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant="heading" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
