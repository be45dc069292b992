import { selectionAsync } from 'expo-haptics';
import type { ComponentProps, ReactElement } from 'react';

import { Icon } from '@/components/icons/Icon';

import { FormRow } from './FormRow';

const SELECTION_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'check-circle', unchecked: 'circle-outline' },
} as const;

type OptionRowProps = Pick<
  ComponentProps<typeof FormRow>,
  'label' | 'icon' | 'iconColor' | 'value'
> & {
  role: keyof typeof SELECTION_ICONS;
  isChecked: boolean;
  onPress: () => void;
};

export function OptionRow({ role, isChecked, onPress, ...rowProps }: OptionRowProps): ReactElement {
  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <FormRow role={role} aria-checked={isChecked} onPress={handlePress} {...rowProps}>
      <Icon
        name={SELECTION_ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'accent' : 'band-low'}
      />
    </FormRow>
  );
}
