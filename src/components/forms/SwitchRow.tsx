import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';

import type { IconName } from '@/components/icons/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';

import { FormRow } from './FormRow';

export type SwitchRowProps = {
  label: string;
  icon: IconName;
  isOn: boolean;
  /** A second control, before the switch. */
  accessory?: ReactNode;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({
  label,
  icon,
  isOn,
  accessory,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();

  return (
    <FormRow label={label} icon={icon}>
      <View className="flex-row items-center gap-2">
        {accessory}
        {/* The system's switch is under 44 points high; this extends its touch target. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange(!isOn)}
          className="min-h-11 justify-center"
        >
          <Switch
            testID="switch"
            accessibilityLabel={label}
            value={isOn}
            trackColor={{ false: colors.separator, true: colors.accent }}
            thumbColor={Platform.select({ android: colors['on-sky'] })}
            onValueChange={onChange}
          />
        </Pressable>
      </View>
    </FormRow>
  );
}
