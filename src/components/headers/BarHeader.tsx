import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';

type BarHeaderProps = { title: string; leading: ReactNode; trailing?: ReactNode };

/** A centred title between two round buttons. */
export function BarHeader({ title, leading, trailing }: BarHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-4">
      {leading}
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </AppText>
      <View className="min-w-11">{trailing}</View>
    </View>
  );
}
