import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderFade } from './HeaderFade';

type PageProps = { header: ReactNode; children: ReactNode };

/** A screen whose content scrolls away under a fixed header. */
export function Page({ header, children }: PageProps): ReactElement {
  return (
    <View className="flex-1 bg-page">
      {header}
      <View className="flex-1">
        {children}
        <View className="pointer-events-none absolute inset-x-0 top-0">
          <HeaderFade />
        </View>
      </View>
    </View>
  );
}
