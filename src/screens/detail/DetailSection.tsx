import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

type DetailSectionProps = { title: string; trailing?: ReactNode; children: ReactNode };

export function DetailSection({ title, trailing, children }: DetailSectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="heading" className="shrink">
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}
