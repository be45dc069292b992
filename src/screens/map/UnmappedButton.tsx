import type { ReactElement } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { TranslucentSurface } from '@/components/surfaces/TranslucentSurface';
import { AppText } from '@/components/text/AppText';

type UnmappedButtonProps = { count: number; onPress: () => void };

export function UnmappedButton({ count, onPress }: UnmappedButtonProps): ReactElement {
  const label = `${count} not mapped`;

  return (
    <Touchable accessibilityLabel={label} accessibilityHint="Lists them" onPress={onPress}>
      <TranslucentSurface className="min-h-11 flex-row items-center gap-1.5 rounded-full px-4">
        <Icon name="map-marker-off-outline" size={17} />
        <AppText variant="chip">{label}</AppText>
      </TranslucentSurface>
    </Touchable>
  );
}
