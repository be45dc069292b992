import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

type TouchableProps = PressableProps & { accessibilityLabel: string };

/** The base of every control: a role, a label, a 44-point target and press feedback. */
export function Touchable({ className = '', ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...pressableProps}
    />
  );
}
