import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { ColorToken } from '@/lib/theme/colors';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 border-t-hairline border-separator px-4';

type FormRowProps = Pick<AccessibilityProps, 'role' | 'aria-checked' | 'accessibilityHint'> & {
  label: string;
  labelColor?: ColorToken;
  icon?: IconName;
  iconColor?: ColorToken;
  value?: string;
  /** A control or an icon at the row's end. */
  children?: ReactNode;
  onPress?: () => void;
};

export function FormRow({
  label,
  labelColor = 'label',
  icon,
  iconColor = 'secondary',
  value,
  children,
  onPress,
  ...accessibilityProps
}: FormRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={iconColor} />}
      <View className="min-h-[50px] flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-2">
        <AppText color={labelColor} className="shrink">
          {label}
        </AppText>
        {value !== undefined && (
          <AppText variant="subtitle" color="secondary" className="shrink">
            {value}
          </AppText>
        )}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      className={ROW_CLASS_NAME}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
