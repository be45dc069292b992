import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icons/Icon';

import { MarkerFrame } from './MarkerFrame';

/** The home point, or the dot of the user's last GPS fix. */
export function OriginPin({ kind }: { kind: 'home' | 'position' }): ReactElement {
  return (
    <MarkerFrame>
      {kind === 'position' && (
        <View className="absolute size-10 rounded-full bg-accent opacity-20" />
      )}
      <View
        className={`items-center justify-center rounded-full border-2 border-surface bg-accent ${kind === 'home' ? 'size-7' : 'size-[18px]'}`}
      >
        {kind === 'home' && <Icon name="home" size={16} color="on-tint" />}
      </View>
    </MarkerFrame>
  );
}
