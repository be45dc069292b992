import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';

import { Touchable } from './Touchable';

type LinkButtonProps = { label: string; icon?: IconName; onPress: () => void };

/** A small action that stands in a line of text. */
export function LinkButton({ label, icon, onPress }: LinkButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      className="flex-row items-center justify-center gap-1"
    >
      {icon && <Icon name={icon} size={15} color="accent" />}
      <AppText variant="subtitle" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}
