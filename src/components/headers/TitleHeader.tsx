import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useHeaderInset } from '@/hooks/useHeaderInset';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';

type TitleHeaderProps = { title: string; subtitle: string; action?: ReactNode };

/** The large title of a tab, below the status bar. */
export function TitleHeader({ title, subtitle, action }: TitleHeaderProps): ReactElement {
  const headerInset = useHeaderInset();

  return (
    <View className="flex-row items-center gap-3 bg-page px-4" style={{ paddingTop: headerInset }}>
      <View className="flex-1">
        <AppText role="heading" variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="subtitle"
          color="secondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      {action}
    </View>
  );
}
